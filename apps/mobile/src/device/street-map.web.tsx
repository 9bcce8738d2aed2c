import { View } from 'react-native'
import type { StreetMapProps } from './street-map'

export const StreetMap = ({ fallback }: StreetMapProps) => (
  <View>{fallback}</View>
)
