import type { BalanceChange } from '@delivery-partner/rules'
import { createStore } from 'zustand/vanilla'
import type { QueuedStep } from './queued-step'
import type { Fix } from './phone'

/** `connecting` is the first try only; after a failure it is `down`. */
export type Link = 'connecting' | 'live' | 'down'

/** What only the phone knows. */
export interface Status {
  link: Link
  /** Whether the last try to read each one failed. */
  partnerFailed: boolean
  balanceFailed: boolean
  /** Nothing is waiting to be sent or asked. */
  isCaughtUp: boolean
  /** Nothing can have changed the balance without the phone hearing of it. */
  isBalanceLive: boolean
  /** A move of the balance that the partner has not been shown yet. */
  unseenChange: (Partial<BalanceChange> & { deltaPaise: number }) | null
  steps: QueuedStep[]
  lastFix: Fix | null
  /** The offer whose accept is on its way. */
  acceptingId: string | null
}

export const createStatus = () =>
  createStore<Status>(() => ({
    link: 'connecting',
    partnerFailed: false,
    balanceFailed: false,
    isCaughtUp: false,
    isBalanceLive: false,
    unseenChange: null,
    steps: [],
    lastFix: null,
    acceptingId: null,
  }))
