import type { Period } from '@delivery-partner/rules'
import { useToday } from './use-clock'
import { useFetched, usePaged } from './use-fetched'

// Our reading of the server's clock errs late, so its midnight may not have come yet.
const CLOCK_SLACK_MS = 2000

/** The day is part of the key, so every period turns over at midnight. */
export const useEarnings = (period: Period) =>
  useFetched(['earnings', period, useToday(CLOCK_SLACK_MS)], (api) =>
    api.earnings(period),
  )

export const useTransactions = () =>
  usePaged(['transactions'], (api, cursor) => api.transactions(cursor))

export const usePayouts = () =>
  usePaged(['payouts'], (api, cursor) => api.payouts(cursor))
