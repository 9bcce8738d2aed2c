import { z } from 'zod'
import { SECOND } from '../limits'
import { id } from './common'
import { balanceSchema } from './ledger'
import { notificationSchema } from './notification'
import { offerSchema } from './offer'
import { partnerOrderStatuses } from './order'

export const HEARTBEAT_EVERY_MS = 4 * SECOND

export const streamCloseCodes = {
  badFrame: 4400,
  /** Refresh the access token, then connect again. */
  tokenRefused: 4401,
  signInTooSlow: 4408,
} as const

export const authFrame = z.object({
  type: z.literal('auth'),
  token: z.string(),
})

export const orderUpdateSchema = z.object({
  orderId: id,
  version: z.int(),
  status: z.enum(partnerOrderStatuses),
  reason: z.string().optional(),
  offerId: id.optional().describe('Present when it is an offer that closed'),
})
export type OrderUpdate = z.infer<typeof orderUpdateSchema>

const frame = <Type extends string, Data extends z.ZodType>(
  type: Type,
  data: Data,
) => z.object({ type: z.literal(type), data, serverTime: z.number() })

export const serverFrame = z.discriminatedUnion('type', [
  // Comes again whenever the server may have missed something for this phone.
  frame('ready', z.null()),
  frame('offer', offerSchema),
  frame('order_update', orderUpdateSchema),
  frame('balance', balanceSchema),
  frame('notification', notificationSchema),
  frame('heartbeat', z.null()),
])
export type ServerFrame = z.infer<typeof serverFrame>
export type FrameType = ServerFrame['type']
export type FrameData<Type extends FrameType> = Extract<
  ServerFrame,
  { type: Type }
>['data']
