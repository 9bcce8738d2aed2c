import type { DutyBlock } from '@delivery-partner/rules'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  askForegroundLocation,
  askToTurnOnLocation,
} from '@/device/location-access'
import { demoFix, whereabouts } from '@/runtime/whereabouts'
import { readPermissions, usePermissions } from '@/stores/permissions.store'
import { showToast } from '@/stores/toast.store'
import type { Link } from '@/sync/status'
import { useAction } from './use-action'
import { useActiveOrder } from './use-order'
import { usePartner } from './use-partner'
import { locationShortfall } from './use-permission-fixes'
import { useSession, useStatus } from './use-session'

/** Asks for what going online needs, and gives what is still missing. */
async function secureLocation() {
  let location = await askForegroundLocation()
  if (location.foreground !== 'granted') await demoFix()
  else if (!location.servicesOn) location = await askToTurnOnLocation()
  usePermissions.setState({ location })
  const shortfall = locationShortfall(usePermissions.getState())
  return shortfall === 'precise' ? null : shortfall
}

export function useDutySwitch() {
  const { t } = useTranslation()
  const session = useSession()
  const [isAskingBackground, setAskingBackground] = useState(false)

  async function askForTheRest() {
    await session.registerForPushes()
    await readPermissions()
    const { location } = usePermissions.getState()
    setAskingBackground(
      location?.foreground === 'granted' && location.background === 'askable',
    )
  }

  const change = useAction(async (isOnline: boolean) => {
    const missing = isOnline && (await secureLocation())
    if (missing) return showToast(t(`home.shortfalls.${missing}`), 'warning')
    await session.setOnline(isOnline)
    if (!isOnline) return
    // The first tracked fix can be a whole interval away.
    void whereabouts().then((fix) => session.onFixes(fix ? [fix] : []))
    void askForTheRest()
  })

  return {
    change,
    isAskingBackground,
    endAsking: () => setAskingBackground(false),
  }
}

/** Whether an offer can arrive now, or each reason why not. */
export function useReachability(): (
  Link | DutyBlock | 'offline' | 'delivering'
)[] {
  const partner = usePartner()
  const hasOrder = useActiveOrder() !== null
  const link = useStatus((status) => status.link)

  if (!partner) return [link === 'down' ? 'down' : 'connecting']
  if (partner.dutyBlocks.length) return partner.dutyBlocks
  if (!partner.isOnline) return ['offline']
  return [hasOrder && link === 'live' ? 'delivering' : link]
}
