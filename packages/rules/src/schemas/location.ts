import { z } from 'zod'
import { limits } from '../limits'
import { idInput, instantInput, latitude, longitude } from './common'
import { notificationSchema } from './notification'
import { offerSchema } from './offer'

export const pingSchema = z.object({
  lat: latitude,
  lng: longitude,
  accuracyM: z.number().min(0).max(40_000_000).nullish(),
  at: instantInput,
  mocked: z.boolean().optional().describe('A hint; absence proves nothing'),
})
export type Ping = z.infer<typeof pingSchema>

export const pingsRequest = z.object({
  pings: z.array(pingSchema).max(limits.pingsPerRequest),
  announced: z
    .array(idInput)
    .max(limits.pageSize)
    .optional()
    .describe('Notifications from earlier replies, which need not come again'),
})
export type PingsRequest = z.infer<typeof pingsRequest>

export const pingsReply = z.object({
  offer: offerSchema.nullable(),
  notifications: z.array(notificationSchema).describe('Oldest first'),
})
export type PingsReply = z.infer<typeof pingsReply>
