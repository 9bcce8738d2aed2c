import { z } from 'zod'
import { notificationKinds } from '../notices'
import { id, instant, pageOf } from './common'

export const UNREAD_COUNT_CAP = 100

export const notificationSchema = z.object({
  id,
  partnerId: id,
  kind: z.enum(notificationKinds),
  refId: id.nullable(),
  title: z.string(),
  body: z.string(),
  messageKey: z.string(),
  params: z.record(z.string(), z.string()),
  createdAt: instant,
  readAt: instant.nullable(),
})
export type Notification = z.infer<typeof notificationSchema>

export const inboxSchema = pageOf(notificationSchema).extend({
  unreadCount: z.int().describe(`Counted up to ${UNREAD_COUNT_CAP}`),
})
export type Inbox = z.infer<typeof inboxSchema>
