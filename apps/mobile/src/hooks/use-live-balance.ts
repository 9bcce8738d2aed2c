import { SECOND } from '@delivery-partner/rules'
import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { heldKeys } from '@/sync/cache'
import type { BalanceHeld } from '@/sync/live-balance'
import { useIsAppInFront } from './use-is-app-in-front'
import { useHeld, useSession, useStatus } from './use-session'

/** There is a figure only in the states that truly have one. */
export function useLiveBalance() {
  const balance = useHeld<BalanceHeld>(heldKeys.balance)
  const isLive = useStatus((status) => status.isBalanceLive)
  const hasFailed = useStatus((status) => status.balanceFailed)

  if (!balance)
    return { state: hasFailed ? 'failed' : 'loading', balance } as const
  return { state: isLive ? 'live' : 'last_known', balance } as const
}

const CHANGE_SHOWN_MS = 6 * SECOND

/** The latest move of the balance, for the first screen that shows the figure. */
export function useBalanceChange() {
  const { status } = useSession()
  const isFocused = useIsFocused()
  const isShowing = useIsAppInFront() && isFocused
  const change = useStatus(({ unseenChange }) =>
    isShowing ? unseenChange : null,
  )

  useEffect(() => {
    if (!change) return
    function markSeen() {
      if (status.getState().unseenChange === change)
        status.setState({ unseenChange: null })
    }
    const timer = setTimeout(markSeen, CHANGE_SHOWN_MS)
    return () => {
      clearTimeout(timer)
      markSeen()
    }
  }, [change, status])

  return change
}
