import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { storage } from '@/device/storage'

const usePrivacy = create(
  persist(() => ({ isBalanceHidden: false }), {
    name: 'privacy',
    storage: createJSONStorage(() => storage),
  }),
)

export const useIsBalanceHidden = () =>
  usePrivacy((state) => state.isBalanceHidden)

export function toggleBalanceHidden() {
  usePrivacy.setState((state) => ({ isBalanceHidden: !state.isBalanceHidden }))
}
