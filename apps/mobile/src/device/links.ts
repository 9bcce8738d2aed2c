import type { Point } from '@delivery-partner/rules'
import { openSettings, openURL } from 'expo-linking'
import { Linking, Platform } from 'react-native'
import { succeeds } from '../utils/promises'

const MOBILE = /^[6-9]\d{9}$/

// In a browser, expo-linking would leave the app rather than open a new tab.
const open = (url: string) =>
  succeeds(() => (Platform.OS === 'web' ? Linking.openURL(url) : openURL(url)))

export function callPhone(number: string) {
  const dialled = number.replace(/[^\d+]/g, '')
  return open(`tel:${MOBILE.test(dialled) ? '+91' : ''}${dialled}`)
}

export const openDirections = ({ lat, lng }: Point) =>
  open(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  )

/** False in a browser, whose settings no page can open. */
export const openAppSettings = () => succeeds(openSettings)
