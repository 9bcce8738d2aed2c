import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular'
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold'
import { BeVietnamPro_700Bold } from '@expo-google-fonts/be-vietnam-pro/700Bold'
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold'
import { FontDisplay, useFonts } from 'expo-font'
import { Platform, type TextStyle } from 'react-native'
import { textScale } from '@/device/text-scale'

const swapped = (uri: number) => ({ uri, display: FontDisplay.SWAP })

const faces = {
  words400: swapped(BeVietnamPro_400Regular),
  words600: swapped(BeVietnamPro_600SemiBold),
  words700: swapped(BeVietnamPro_700Bold),
  figures: swapped(PlusJakartaSans_700Bold),
}

const typeScale = {
  caption: { size: 12, weight: '400' },
  small: { size: 14, weight: '400' },
  body: { size: 15, weight: '400' },
  row: { size: 16, weight: '400' },
  heading: { size: 18, weight: '700' },
  subtotal: { size: 20, weight: '700' },
  total: { size: 24, weight: '700' },
  title: { size: 30, weight: '700' },
  display: { size: 40, weight: '700' },
} as const

export interface Typography {
  variant?: keyof typeof typeScale
  /** Semibold, for the variants that are not bold already. */
  strong?: boolean
  /** Bold digits of equal width: money, codes and the countdown. */
  figure?: boolean
}

const family = (face: keyof typeof faces) =>
  Platform.OS === 'web' ? `${face}, system-ui, sans-serif` : face

export function typeStyle(
  { variant = 'body', strong, figure }: Typography,
  devanagari: boolean,
  largestScale?: number | null,
): TextStyle {
  const { size, weight: usual } = typeScale[variant]
  const fontSize = size * Math.min(textScale, largestScale ?? Infinity)
  const weight = strong && usual === '400' ? '600' : usual
  const lineHeight = Math.round(fontSize * (fontSize > 20 ? 1.3 : 1.45))

  if (figure)
    return {
      fontSize,
      lineHeight,
      fontFamily: family('figures'),
      fontVariant: ['tabular-nums'],
    }
  // Vowel signs stand above and below the letters, so lines need more room.
  if (devanagari)
    return {
      fontSize,
      lineHeight: Math.round(fontSize * 1.6),
      fontWeight: weight,
    }
  return { fontSize, lineHeight, fontFamily: family(`words${weight}`) }
}

/** A phone measures text once, so it waits; a browser swaps the faces in. */
export function useFontsSettled() {
  const [loaded, error] = useFonts(faces)
  return Platform.OS === 'web' || loaded || error !== null
}
