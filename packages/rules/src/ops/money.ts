import { z } from 'zod'
import { id, paise, signedPaise } from '../schemas/common'
import { payoutSchema } from '../schemas/payout'
import { payoutStatuses } from '../transitions'
import { because } from '../typed/causes'
import { optionalReasonText, reasonText } from '../typed/text'
import { ownedQuery } from './partners'

export const adjustmentRequest = z.object({
  totalPaise: signedPaise.refine(Boolean, because('amount_zero')),
  reason: reasonText,
})
export type Adjustment = z.infer<typeof adjustmentRequest>

export const cashDepositRequest = z.object({
  amountPaise: paise.refine(Boolean, because('amount_zero')),
})

export const opsPayoutQuery = ownedQuery(payoutStatuses)

/** With the account as it was when requested; null once the partner is erased. */
export const opsPayoutSchema = payoutSchema.extend({
  holderName: z.string().nullable(),
  accountNumber: z.string().nullable(),
  ifsc: z.string().nullable(),
})
export type OpsPayout = z.infer<typeof opsPayoutSchema>

export const payoutStatusRequest = z
  .object({ status: z.enum(payoutStatuses), failureReason: optionalReasonText })
  .refine(
    (change) => change.status !== 'failed' || change.failureReason,
    because('required', 'failureReason'),
  )
export type PayoutStatusChange = z.infer<typeof payoutStatusRequest>

export const auditSchema = z.object({
  partnersChecked: z.int(),
  differences: z.array(
    z.object({
      partnerId: id,
      figure: z.string(),
      kept: z.int(),
      recomputed: z.int(),
    }),
  ),
})
export type Audit = z.infer<typeof auditSchema>
