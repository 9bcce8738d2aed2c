import { z } from 'zod'
import { limits } from '../limits'
import {
  filter,
  id,
  idInput,
  instant,
  instantInput,
  latitude,
  longitude,
  pageQuery,
  paise,
} from '../schemas/common'
import { type PaymentMethod, paymentMethods } from '../schemas/offer'
import {
  orderEventSchema,
  orderFields,
  orderItemSchema,
} from '../schemas/order'
import { offerStatuses, orderStatuses } from '../transitions'
import { because, type InputCause } from '../typed/causes'
import { phoneNumber } from '../typed/identifiers'
import { lineOfText, personName, reasonText } from '../typed/text'

const address = lineOfText(limits.addressLength)
const orderCode = lineOfText(limits.orderCodeLength)
const partnerIds = z.array(idInput).min(1).max(limits.partnersPerOffer)

/** Why a cash amount does not fit its payment method. */
export function paymentCause(payment: {
  paymentMethod: PaymentMethod
  codAmountPaise: number
}): InputCause | null {
  const isCash = payment.paymentMethod === 'cod'
  if (isCash === payment.codAmountPaise > 0) return null
  return isCash ? 'cod_amount_missing' : 'cod_amount_on_prepaid'
}

const correctableFields = {
  dropAddress: address,
  dropLat: latitude,
  dropLng: longitude,
  customerName: personName,
  customerPhone: phoneNumber,
  paymentMethod: z.enum(paymentMethods),
  codAmountPaise: paise,
}

export const newOrderRequest = z
  .object({
    code: orderCode.nullish(),
    slotStart: instantInput,
    slotEnd: instantInput,
    pickupAddress: address,
    pickupLat: latitude,
    pickupLng: longitude,
    ...correctableFields,
    codAmountPaise: paise.default(0),
    items: z
      .array(
        z.object({
          name: lineOfText(2 * limits.nameLength),
          weightGrams: z.int().min(0).max(100_000),
          quantity: z.int().min(1).max(100),
        }),
      )
      .min(1)
      .max(limits.itemsPerOrder),
    basePaise: paise,
    bonusPaise: paise.default(0),
    tipPaise: paise.default(0),
    partnerIds: partnerIds.nullish(),
    offerAt: instantInput.nullish(),
  })
  .refine(
    (order) => order.slotEnd > order.slotStart,
    because('slot_order', 'slotEnd'),
  )
  .refine(
    (order) => !order.offerAt || order.offerAt < order.slotEnd,
    because('offer_after_slot', 'offerAt'),
  )
  .superRefine((order, context) => {
    const message = paymentCause(order)
    if (message)
      context.addIssue({ code: 'custom', message, path: ['codAmountPaise'] })
  })
export type NewOrder = z.infer<typeof newOrderRequest>
export type NewOrderInput = z.input<typeof newOrderRequest>

// Strict, so that a field which cannot be corrected is not silently dropped.
export const correctionRequest = z
  .strictObject(correctableFields)
  .partial()
  .refine(
    ({ dropLat, dropLng }) =>
      (dropLat === undefined) === (dropLng === undefined),
    because('position_incomplete', 'dropLng'),
  )
export type Correction = z.infer<typeof correctionRequest>

export const offerAgainRequest = z
  .object({ partnerIds: partnerIds.nullish() })
  .nullish()

export const shopSteps = ['packing', 'ready_for_pickup'] as const
export type ShopStep = (typeof shopSteps)[number]
export const shopStepRequest = z.object({ status: z.enum(shopSteps) })

export const cancelRequest = z.object({
  reason: reasonText,
  compensationPaise: paise.default(0),
  redispatch: z.boolean().default(false),
})
export type CancelRequest = z.infer<typeof cancelRequest>

export const ratingRequest = z.object({ stars: z.int().min(1).max(5) })

export const attentionReasons = [
  'waiting',
  'late',
  'locked',
  'problem',
  'distance_override',
] as const
export type AttentionReason = (typeof attentionReasons)[number]

export const opsOrderQuery = pageQuery.extend({
  status: filter(z.enum(orderStatuses)),
  code: filter(orderCode),
  attention: filter(z.stringbool()).describe('Only orders that need a person'),
})
export type OpsOrderQuery = z.infer<typeof opsOrderQuery>

export const opsOrderSummarySchema = z.object({
  ...orderFields,
  status: z.enum(orderStatuses),
  partnerIds: z.array(id).nullable(),
  offerAt: instant.nullable(),
  createdAt: instant,
  problem: z.string().nullable().describe('The last one reported'),
  overrideReason: z.string().nullable(),
  stars: z.int().nullable(),
  redispatchedAs: id.nullable().describe('The copy made when it was cancelled'),
  needsAttention: z.array(z.enum(attentionReasons)),
})
export type OpsOrderSummary = z.infer<typeof opsOrderSummarySchema>

export const opsOrderSchema = opsOrderSummarySchema.extend({
  deliveryOtp: z.string(),
  items: z.array(orderItemSchema),
  events: z.array(orderEventSchema.extend({ partnerId: id.nullable() })),
  offers: z.array(
    z.object({
      id,
      partnerId: id,
      status: z.enum(offerStatuses),
      reason: z.string().nullable(),
      offeredAt: instant,
      offerExpiresAt: instant,
    }),
  ),
})
export type OpsOrder = z.infer<typeof opsOrderSchema>
