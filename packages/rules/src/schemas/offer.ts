import { z } from 'zod'
import { because } from '../typed/causes'
import { optionalReasonText } from '../typed/text'
import { choice, id, instant } from './common'

export const paymentMethods = ['prepaid', 'cod'] as const
export type PaymentMethod = (typeof paymentMethods)[number]

/** What a partner may know of an order before accepting it. */
export const jobFields = {
  code: z.string(),
  slotStart: instant,
  slotEnd: instant,
  pickupAddress: z.string(),
  pickupLat: z.number(),
  pickupLng: z.number(),
  dropAddress: z.string(),
  dropLat: z.number(),
  dropLng: z.number(),
  itemCount: z.int().describe('The sum of the quantities'),
  totalWeightGrams: z.int(),
  paymentMethod: z.enum(paymentMethods),
  codAmountPaise: z.int(),
  basePaise: z.int(),
  bonusPaise: z.int(),
  tipPaise: z.int(),
}

export const offerSchema = z.object({
  id,
  orderId: id,
  version: z.int().describe('The order’s; it rises if the offer is corrected'),
  ...jobFields,
  offeredAt: instant,
  offerExpiresAt: instant,
})
export type Offer = z.infer<typeof offerSchema>

export const openOfferReply = z.object({ offer: offerSchema.nullable() })

/** A reason from a list, which needs its own text when it is "other". */
export const listedReason = <const Reasons extends readonly string[]>(
  reasons: Reasons,
) =>
  z
    .object({ reason: choice(reasons), text: optionalReasonText })
    .refine(
      (given: { reason?: unknown; text?: string }) =>
        given.reason !== 'other' || given.text,
      because('required', 'text'),
    )

export const rejectReasons = [
  'too_far',
  'vehicle_issue',
  'ending_shift',
  'other',
] as const
export const rejectRequest = listedReason(rejectReasons)
export type RejectRequest = z.infer<typeof rejectRequest>
