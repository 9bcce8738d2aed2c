import { cva } from 'class-variance-authority'
import { useColors } from '@/theme'
import type { TextTone } from './text'

/** The tones that have a pale fill for their text to stand on. */
export type Tone = Exclude<TextTone, 'ink' | 'onAccent' | 'onSolid'>

export const tinted = cva('', {
  variants: {
    tone: {
      muted: 'bg-fill',
      accent: 'bg-accent-tint',
      success: 'bg-success-tint',
      warning: 'bg-warning-tint',
      danger: 'bg-danger-tint',
    },
  },
})

export const useToneColor = (tone: TextTone) =>
  useColors()[tone === 'accent' ? 'accentInk' : tone]
