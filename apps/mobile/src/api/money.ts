import type {
  Balance,
  Earnings,
  Page,
  Payout,
  PayoutRequest,
  Period,
  Transaction,
} from '@delivery-partner/rules'
import { type Call, PAGE_SIZE } from './client'

export const moneyApi = (call: Call) => ({
  balance: () => call<Balance>('GET /balance'),
  earnings: (period: Period) =>
    call<Earnings>('GET /earnings', { params: { period } }),
  transactions: (cursor?: string) =>
    call<Page<Transaction>>('GET /transactions', {
      params: { cursor, limit: PAGE_SIZE },
    }),
  payouts: (cursor?: string) =>
    call<Page<Payout>>('GET /payouts', {
      params: { cursor, limit: PAGE_SIZE },
    }),
  requestPayout: (data: PayoutRequest, idempotencyKey: string) =>
    call<Payout>('POST /payouts', { data, idempotencyKey }),
})
