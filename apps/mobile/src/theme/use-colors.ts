import { useColorScheme } from 'react-native'
import { palettes } from './colors'

/** The current palette, for props that cannot take a class. */
export const useColors = () =>
  palettes[useColorScheme() === 'dark' ? 'dark' : 'light']
