import { usePermissions } from '@/stores/permissions.store'
import { locationShortfall, usePermissionFixes } from './use-permission-fixes'

const locationStates = {
  location: 'denied',
  locationSwitch: 'switchedOff',
  precise: 'approximate',
} as const

/** Each permission as it stands, and the way to change it. Null until they are read. */
export function usePermissionStates() {
  const permissions = usePermissions()
  const fix = usePermissionFixes()
  const { location, notifications } = permissions
  if (!location || !notifications) return null

  // The demo's position stands in for a permission, and does not grant it.
  const shortfall = locationShortfall({ ...permissions, demoPosition: null })
  return [
    {
      name: 'notifications',
      state: notifications === 'granted' ? 'allowed' : 'denied',
      change: () => fix('notifications'),
    },
    {
      name: 'location',
      state: shortfall ? locationStates[shortfall] : 'allowed',
      change: () => fix(shortfall ?? 'location'),
    },
    {
      name: 'background',
      state: location.background === 'granted' ? 'allowed' : 'denied',
      change: () => fix(shortfall === 'location' ? shortfall : 'background'),
    },
  ] as const
}
