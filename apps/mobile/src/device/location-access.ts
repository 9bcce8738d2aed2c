import * as Location from 'expo-location'
import { Platform } from 'react-native'
import { accessOf, type Access } from './access'
import { openAppSettings } from './links'
import { succeeds } from '../utils/promises'

export interface LocationAccess {
  foreground: Access
  background: Access
  precise: boolean
  servicesOn: boolean
}

export async function readLocationAccess(): Promise<LocationAccess> {
  const [foreground, background, servicesOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ])
  return {
    foreground: accessOf(foreground),
    background: accessOf(background),
    precise:
      foreground.android?.accuracy !== 'coarse' &&
      foreground.ios?.accuracy !== 'reduced',
    servicesOn,
  }
}

export async function askForegroundLocation() {
  await Location.requestForegroundPermissionsAsync()
  return readLocationAccess()
}

/** Explain first: on Android 11 and later this opens system settings. */
export async function askBackgroundLocation() {
  const { granted } = await Location.getForegroundPermissionsAsync()
  if (granted) await Location.requestBackgroundPermissionsAsync()
  return readLocationAccess()
}

/** Android has a dialog for the location switch; iOS has only Settings. */
export async function askToTurnOnLocation() {
  await (Platform.OS === 'android'
    ? succeeds(Location.enableNetworkProviderAsync)
    : openAppSettings())
  return readLocationAccess()
}
