import { useTranslation } from 'react-i18next'
import type { Access } from '@/device/access'
import { openAppSettings } from '@/device/links'
import {
  askBackgroundLocation,
  askForegroundLocation,
  askToTurnOnLocation,
} from '@/device/location-access'
import { readPermissions, usePermissions } from '@/stores/permissions.store'
import { showToast } from '@/stores/toast.store'
import { useActiveOrder } from './use-order'
import { usePartner } from './use-partner'
import { useSession } from './use-session'

export type Shortfall =
  'location' | 'locationSwitch' | 'precise' | 'background' | 'notifications'

type Permissions = ReturnType<typeof usePermissions.getState>

/** The gravest thing wrong with location, since each hides those after it. */
export function locationShortfall({ location, demoPosition }: Permissions) {
  if (!location || demoPosition) return null
  if (location.foreground !== 'granted') return 'location'
  if (!location.servicesOn) return 'locationSwitch'
  return location.precise ? null : 'precise'
}

export const useIsAtDemoPosition = () =>
  usePermissions(({ demoPosition }) => demoPosition !== null)

/** Off duty, what has yet to be asked for is no shortfall: going online asks. */
export function useShortfalls(): Shortfall[] {
  const isOnline = usePartner()?.isOnline
  const isOnDuty = useActiveOrder() !== null || isOnline
  const permissions = usePermissions()
  const { location, notifications } = permissions
  const isLacking = (access?: Access | null) =>
    access === 'blocked' || (access === 'askable' && isOnDuty)

  const shortfalls = [
    isOnDuty || isLacking(location?.foreground)
      ? locationShortfall(permissions)
      : null,
    location?.foreground === 'granted' && isLacking(location.background)
      ? 'background'
      : null,
    isLacking(notifications) ? 'notifications' : null,
  ] as const
  return shortfalls.filter((shortfall) => shortfall !== null)
}

/** Asks the system while it will still ask, and otherwise opens its settings. */
export function usePermissionFixes() {
  const { t } = useTranslation()
  const session = useSession()

  return async function fix(shortfall: Shortfall) {
    const { location, notifications } = usePermissions.getState()
    const ways: Record<
      Shortfall,
      [Access | null | undefined, (() => Promise<unknown>)?]
    > = {
      location: [location?.foreground, askForegroundLocation],
      locationSwitch: ['askable', askToTurnOnLocation],
      precise: ['blocked'],
      background: [location?.background, askBackgroundLocation],
      notifications: [notifications, session.registerForPushes],
    }
    const [access, ask] = ways[shortfall]
    if (access === 'askable') await ask?.()
    else if (!(await openAppSettings())) showToast(t('home.useBrowserSettings'))
    await readPermissions()
    await session.onForegroundChange()
  }
}
