import { limits } from '@delivery-partner/rules'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { account } from '@/runtime/this-phone'
import { showToast } from '@/stores/toast.store'
import { useAction } from './use-action'
import { useLiveBalance } from './use-live-balance'
import { useActiveOrder, useUnsentStepCount } from './use-order'
import { useSession } from './use-session'

export function useSignOut() {
  const session = useSession()
  const unsentCount = useUnsentStepCount()
  const [warnedOf, setWarnedOf] = useState(0)
  const { run, isBusy } = useAction(() => account.signOut(session))
  return {
    isBusy,
    /** How many steps were unsent at the tap; zero while there is no warning. */
    warnedOf,
    ask: () => (unsentCount ? setWarnedOf(unsentCount) : run()),
    confirm: run,
    cancel: () => setWarnedOf(0),
  }
}

export function useDeletionRequest(onWaiting: () => void) {
  const { t } = useTranslation()
  const session = useSession()
  const activeOrder = useActiveOrder()
  const { state, balance } = useLiveBalance()
  // Against a balance that may be out of date, only the server can refuse.
  const remainingPaise = state === 'live' ? balance.availablePaise : 0

  return {
    activeOrder,
    remainingPaise,
    canWithdraw: remainingPaise >= limits.minimumPayoutPaise,
    isBlocked: activeOrder !== null || remainingPaise > 0,
    request: useAction(() => account.requestDeletion(session), {
      showsFailure: true,
      onDone({ erased }) {
        showToast(t(`settings.deletion.${erased ? 'erased' : 'requested'}`))
        if (!erased) onWaiting()
      },
    }),
  }
}
