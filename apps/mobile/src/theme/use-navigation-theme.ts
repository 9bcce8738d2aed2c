import { DefaultTheme, type Theme } from '@react-navigation/native'
import { useMemo } from 'react'
import { palettes } from './colors'
import { useColors } from './use-colors'

export function useNavigationTheme(): Theme {
  const colors = useColors()
  return useMemo(
    () => ({
      dark: colors === palettes.dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accentInk,
        background: colors.page,
        card: colors.card,
        text: colors.ink,
        border: colors.line,
        notification: colors.dangerSolid,
      },
    }),
    [colors],
  )
}
