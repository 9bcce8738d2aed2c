import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { storage } from '@/device/storage'
import { succeeds } from '@/utils/promises'

export const HIDDEN_AMOUNT = '₹ ••••'

const usePrivacy = create(
  persist(() => ({ isBalanceHidden: false }), {
    name: 'privacy',
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  }),
)

/** Resolves once the saved choice is in force. It never rejects. */
export const privacyReady = Promise.resolve(usePrivacy.persist.rehydrate())

export const isBalanceHidden = () => usePrivacy.getState().isBalanceHidden

export const useIsBalanceHidden = () =>
  usePrivacy((state) => state.isBalanceHidden)

/** With storage full, the choice still holds until the app closes. */
export function toggleBalanceHidden() {
  void succeeds(() =>
    usePrivacy.setState({ isBalanceHidden: !isBalanceHidden() }),
  )
}
