import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'
import { useColors } from '@/theme'

/** Fills its parent with the page's colour, thinning out from one edge. */
export function Fade({ from }: { from: 'top' | 'bottom' }) {
  const { page } = useColors()
  const clear = `${page}00`
  return (
    <LinearGradient
      colors={from === 'top' ? [page, clear] : [clear, page, page]}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    />
  )
}
