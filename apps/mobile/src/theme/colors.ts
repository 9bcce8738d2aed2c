const light = {
  page: '#F0F2F5',
  card: '#FFFFFF',
  /** Skeleton bars, secondary buttons and neutral chips. */
  fill: '#E5E7EB',
  line: '#E5E7EB',
  /** The edge of a control, which needs a contrast of 3. */
  edge: '#818896',
  scrim: '#00000066',

  ink: '#111827',
  muted: '#4B5563',

  accent: '#F7A737',
  onAccent: '#111827',
  accentInk: '#AE5009',
  accentTint: '#FEF6EB',
  accentLine: '#FBDCAF',

  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',

  successSolid: '#15803D',
  dangerSolid: '#DC2626',
  onSolid: '#FFFFFF',
}

export type ColorName = keyof typeof light

const dark: Record<ColorName, string> = {
  page: '#0F0F10',
  card: '#1C1C1E',
  fill: '#2E2E31',
  line: '#2E2E2E',
  edge: '#71717A',
  scrim: '#000000A6',

  ink: '#FAFAFA',
  muted: '#9CA3AF',

  accent: '#D68910',
  onAccent: '#111827',
  accentInk: '#FCD34D',
  accentTint: '#2F271D',
  accentLine: '#543D1A',

  success: '#4ADE80',
  successTint: '#15321F',
  warning: '#FCD34D',
  warningTint: '#3A2812',
  danger: '#FCA5A5',
  dangerTint: '#3F1A1A',

  successSolid: '#15803D',
  dangerSolid: '#DC2626',
  onSolid: '#FFFFFF',
}

/** Tailwind makes a colour of each name: `accentTint` is `bg-accent-tint`. */
export const palettes = { light, dark }
