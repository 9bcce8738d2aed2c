import { type NoticeKey, wordNotice } from '@delivery-partner/rules'
import type { Work } from '../platform/context'
import { newId } from '../platform/database/columns'
import { notifications } from './tables'

/** Puts a notice in a partner's inbox and, after the commit, on their phone. */
export async function notify(
  work: Work,
  partnerId: string,
  messageKey: NoticeKey,
  refId: string | null,
  params: Record<string, string> = {},
) {
  const notification = {
    id: newId(),
    partnerId,
    refId,
    ...wordNotice(messageKey, params),
    createdAt: work.now,
    readAt: null,
  }
  await work.db
    .insert(notifications)
    .values({ ...notification, toAnnounce: true })
  work.tell(partnerId, 'notification', notification)
}
