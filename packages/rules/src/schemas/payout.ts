import { z } from 'zod'
import { payoutStatuses } from '../transitions'
import { id, idInput, instant, paise } from './common'

export const payoutRequest = z.object({
  amountPaise: paise,
  bankAccountId: idInput,
})
export type PayoutRequest = z.infer<typeof payoutRequest>

export const payoutSchema = z.object({
  id,
  partnerId: id,
  bankAccountId: id,
  accountLast4: z.string().nullable(),
  amountPaise: z.int(),
  status: z.enum(payoutStatuses),
  failureReason: z.string().nullable(),
  requestedAt: instant,
  completedAt: instant.nullable(),
})
export type Payout = z.infer<typeof payoutSchema>
