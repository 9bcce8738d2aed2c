import { z } from 'zod'
import { periods } from '../ist'
import { payoutStatuses } from '../transitions'
import { id, instant } from './common'

export const balanceCauses = [
  'delivery',
  'adjustment',
  'payout_requested',
  'payout_completed',
  'payout_failed',
  'cash_deposit',
] as const

export const balanceChangeSchema = z.object({
  cause: z.enum(balanceCauses),
  deltaPaise: z.int().describe('How far the available balance moved; may be 0'),
  orderCode: z.string().nullable(),
})
export type BalanceChange = z.infer<typeof balanceChangeSchema>

export const balanceSchema = z.object({
  availablePaise: z.int().describe('earned + adjusted − paid out − on its way'),
  earnedPaise: z.int(),
  adjustedPaise: z.int(),
  paidOutPaise: z.int(),
  onItsWayPaise: z.int(),
  cashToHandInPaise: z.int(),
  lastChange: balanceChangeSchema.nullable(),
  at: instant.describe('Strictly later with each change'),
})
export type Balance = z.infer<typeof balanceSchema>

export const transactionTypes = [
  'delivery',
  'payout_debit',
  'adjustment',
] as const

export const transactionSchema = z.object({
  id,
  partnerId: id,
  orderId: id.nullable(),
  orderCode: z.string().nullable(),
  payoutId: id.nullable(),
  payoutStatus: z.enum(payoutStatuses).nullable(),
  type: z.enum(transactionTypes),
  basePaise: z.int(),
  bonusPaise: z.int(),
  tipPaise: z.int(),
  totalPaise: z.int().describe('base + bonus + tip; negative for a debit'),
  reason: z.string().nullable(),
  at: instant,
})
export type Transaction = z.infer<typeof transactionSchema>

export const earningsQuery = z.object({
  period: z.enum(periods).default('today'),
})

export const earningsSchema = z.object({
  totalPaise: z.int().describe('Deliveries and adjustments'),
  count: z.int().describe('Deliveries'),
})
export type Earnings = z.infer<typeof earningsSchema>
