import { z } from 'zod'
import { activeStatuses, offerEndings, orderStatuses } from '../transitions'
import { because } from '../typed/causes'
import { handoverCode } from '../typed/identifiers'
import { optionalReasonText } from '../typed/text'
import {
  dateInput,
  filter,
  id,
  instant,
  instantInput,
  latitude,
  longitude,
  pageQuery,
} from './common'
import { balanceSchema, transactionSchema } from './ledger'
import { jobFields, listedReason } from './offer'

/** A partner who did not win an order sees how their own offer ended. */
export const partnerOrderStatuses = [
  'offered',
  ...activeStatuses,
  'delivered',
  ...offerEndings,
] as const
export type PartnerOrderStatus = (typeof partnerOrderStatuses)[number]

export const eventStatuses = [
  ...orderStatuses,
  'problem_reported',
  'locked',
  'unlocked',
  'corrected',
] as const

export const orderItemSchema = z.object({
  id,
  orderId: id,
  name: z.string(),
  weightGrams: z.int().describe('Of one pack'),
  quantity: z.int(),
})

export const orderEventSchema = z.object({
  id,
  orderId: id,
  status: z.enum(eventStatuses),
  reason: z.string().nullable(),
  text: z.string().nullable().describe('What was typed beside a listed reason'),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  at: instant,
})

export const orderFields = {
  id,
  version: z.int(),
  partnerId: id.nullable(),
  ...jobFields,
  customerName: z.string().nullable(),
  customerPhone: z.string().nullable(),
  otpAttempts: z.int().describe('Wrong codes so far; 5 locks the order'),
  otpResends: z.int(),
  offeredAt: instant.nullable(),
  offerExpiresAt: instant.nullable(),
  deliveredAt: instant.nullable(),
  cancelledAt: instant.nullable(),
  cancelReason: z.string().nullable(),
  compensationPaise: z.int(),
}

export const orderSummarySchema = z.object({
  ...orderFields,
  status: z.enum(partnerOrderStatuses),
  offerId: id.describe('History has one row for each offer'),
  offeredAt: instant,
})
export type OrderSummary = z.infer<typeof orderSummarySchema>

export const orderSchema = orderSummarySchema.extend({
  items: z.array(orderItemSchema),
  events: z.array(orderEventSchema).describe('Oldest first'),
})
export type Order = z.infer<typeof orderSchema>

export const activeOrderReply = z.object({ order: orderSchema.nullable() })

const dayOrInstant = z
  .union([dateInput, instantInput], because('date_format'))
  .describe('A time, or a whole day in IST')

export const historyQuery = pageQuery.extend({
  status: filter(z.enum(partnerOrderStatuses)),
  from: filter(dayOrInstant),
  to: filter(dayOrInstant),
})
export type HistoryQuery = z.infer<typeof historyQuery>

export const partnerSteps = ['picked_up', 'out_for_delivery'] as const
export type PartnerStep = (typeof partnerSteps)[number]

export const stepRequest = z
  .object({
    status: z.enum(partnerSteps),
    at: instantInput.optional().describe('When it was tapped; now if left out'),
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    overrideReason: optionalReasonText,
  })
  .refine(
    ({ lat, lng }) => (lat == null) === (lng == null),
    because('position_incomplete', 'lng'),
  )
export type StepRequest = z.infer<typeof stepRequest>

export const handoverRequest = z.object({
  code: handoverCode,
  cashCollected: z.boolean().optional(),
})
export type HandoverRequest = z.infer<typeof handoverRequest>

export const handoverSchema = z.object({
  order: orderSchema,
  transaction: transactionSchema,
  balance: balanceSchema,
})
export type Handover = z.infer<typeof handoverSchema>

export const problemReasons = [
  'order_not_ready',
  'customer_unreachable',
  'refused',
  'breakdown',
  'other',
] as const
export const problemRequest = listedReason(problemReasons)
export type ProblemRequest = z.infer<typeof problemRequest>
