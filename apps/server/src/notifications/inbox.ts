import {
  HOUR,
  limits,
  type PageQuery,
  UNREAD_COUNT_CAP,
} from '@delivery-partner/rules'
import { and, eq, gt, isNull, type SQL, sql } from 'drizzle-orm'
import { shifted } from '../platform/clock'
import type { Context } from '../platform/context'
import { isAmong } from '../platform/database/columns'
import { readPage } from '../platform/database/paging'
import { notifications } from './tables'

const WORTH_ANNOUNCING_FOR_MS = HOUR

const isUnread = isNull(notifications.readAt)

export async function readInbox(
  { db }: Context,
  partnerId: string,
  query: PageQuery,
) {
  const mine = eq(notifications.partnerId, partnerId)
  const unread = await db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(mine, isUnread))
    .limit(UNREAD_COUNT_CAP)
  const page = await readPage(
    db.select().from(notifications),
    notifications.id,
    query,
    mine,
  )
  return { ...page, unreadCount: unread.length }
}

const markWhere = ({ db, now }: Context, partnerId: string, which: SQL) =>
  db
    .update(notifications)
    .set({
      readAt: sql`coalesce(${notifications.readAt}, ${now})`,
      toAnnounce: false,
    })
    .where(and(eq(notifications.partnerId, partnerId), which))

export const markRead = (context: Context, partnerId: string, id: string) =>
  markWhere(context, partnerId, eq(notifications.id, id)).returning()

export async function markAllRead(context: Context, partnerId: string) {
  await markWhere(context, partnerId, isUnread)
}

/** By partner, oldest first, and no more than one ping can confirm. */
export async function listToAnnounce(
  { db, now }: Context,
  partnerIds: string[],
) {
  const rows = await db
    .select()
    .from(notifications)
    .where(
      and(
        isAmong(notifications.partnerId, partnerIds),
        sql`${notifications.toAnnounce}`,
        gt(notifications.createdAt, shifted(now, -WORTH_ANNOUNCING_FOR_MS)),
      ),
    )
    .orderBy(notifications.id)
  const byPartner = new Map<string, typeof rows>()
  for (const row of rows) {
    const listed = byPartner.get(row.partnerId) ?? []
    if (listed.length < limits.pageSize) listed.push(row)
    byPartner.set(row.partnerId, listed)
  }
  return byPartner
}

export async function markAnnounced(
  { db }: Context,
  partnerId: string,
  ids: string[],
) {
  await db
    .update(notifications)
    .set({ toAnnounce: false })
    .where(
      and(
        eq(notifications.partnerId, partnerId),
        isAmong(notifications.id, ids),
      ),
    )
}
