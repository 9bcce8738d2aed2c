import { Platform } from 'react-native'

function readServerUrl() {
  const setting = process.env.EXPO_PUBLIC_API_URL?.trim()
  if (setting) return setting.replace(/\/+$/, '')
  if (Platform.OS === 'web') return window.location.origin
  throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server.')
}

/** Has no trailing slash. */
export const serverUrl: string = readServerUrl()
