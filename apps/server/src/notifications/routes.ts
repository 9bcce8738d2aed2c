import {
  inboxSchema,
  notificationSchema,
  pageQuery,
} from '@delivery-partner/rules'
import type { Router } from '../platform/http/router'
import { found } from '../platform/refusal'
import { markAllRead, markRead, readInbox } from './inbox'

export function notificationRoutes({ partner }: Router) {
  partner.read(
    'GET /notifications',
    { summary: 'The inbox', query: pageQuery, reply: inboxSchema },
    (context, { partnerId, query }) => readInbox(context, partnerId, query),
  )

  partner.write(
    'POST /notifications/:id/read',
    { summary: 'Mark a notification read', reply: notificationSchema },
    async (work, { partnerId, id }) =>
      found(await markRead(work, partnerId, id)),
  )

  partner.write(
    'POST /notifications/read-all',
    { summary: 'Mark every notification read' },
    (work, { partnerId }) => markAllRead(work, partnerId),
  )
}
