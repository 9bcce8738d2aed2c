import type { Point } from '@delivery-partner/rules'
import { create } from 'zustand'
import type { Access } from '@/device/access'
import {
  type LocationAccess,
  readLocationAccess,
} from '@/device/location-access'
import { readNotificationAccess } from '@/device/notifications'

interface Permissions {
  /** Each is null until it has been read. */
  location: LocationAccess | null
  notifications: Access | null
  /** Stands in for a browser that gives no position, on the demo server only. */
  demoPosition: Point | null
}

export const usePermissions = create<Permissions>(() => ({
  location: null,
  notifications: null,
  demoPosition: null,
}))

export async function readPermissions() {
  const [location, notifications] = await Promise.all([
    readLocationAccess(),
    readNotificationAccess(),
  ])
  usePermissions.setState({ location, notifications })
}
