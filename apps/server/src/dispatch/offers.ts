import { type OfferEnding, offerSchema } from '@delivery-partner/rules'
import {
  and,
  eq,
  getTableColumns,
  gt,
  inArray,
  type SQL,
  sql,
} from 'drizzle-orm'
import { orderEvents, orders } from '../orders/tables'
import type { Context, Work } from '../platform/context'
import { isAmong } from '../platform/database/columns'
import { offers } from './tables'

// Keeps an insert far below PostgreSQL's limit on parameters.
const EVENTS_PER_INSERT = 1000

export const isOpen = sql`${offers.status} = 'open'`

const openOffers = ({ db, now }: Context, which: SQL) =>
  db
    .select({ ...getTableColumns(orders), ...getTableColumns(offers) })
    .from(offers)
    .innerJoin(orders, eq(orders.id, offers.orderId))
    .where(and(which, isOpen, gt(offers.offerExpiresAt, now)))

export const listOpenOffers = (context: Context, partnerIds: string[]) =>
  openOffers(context, isAmong(offers.partnerId, partnerIds))

/** Sends an order's open offers again, as they now read. */
export async function retellOpenOffers(work: Work, orderId: string) {
  for (const offer of await openOffers(work, eq(offers.orderId, orderId)))
    work.tell(offer.partnerId, 'offer', offerSchema.parse(offer))
}

/**
 * Never waits for an order, as the caller may have locked a partner already.
 * Whoever holds that order is changing it anyway.
 */
async function raiseVersions({ db }: Work, orderIds: string[]) {
  if (!orderIds.length) return []
  const free = db
    .select({ id: orders.id })
    .from(orders)
    .where(isAmong(orders.id, orderIds))
    .for('no key update', { skipLocked: true })
  return db
    .update(orders)
    .set({ version: sql`${orders.version} + 1` })
    .where(inArray(orders.id, free))
    .returning({ orderId: orders.id, version: orders.version })
}

/**
 * Closes the open offers among `which` and tells their partners. One whose
 * time had already run out is expired, whatever closes it.
 */
export async function closeOffers(
  work: Work,
  which: SQL | undefined,
  ending: OfferEnding,
  { reason, text }: { reason?: string; text?: string } = {},
) {
  const { db, now } = work
  const inTime = gt(offers.offerExpiresAt, now)
  const closed = await db
    .update(offers)
    .set({
      status: sql`case when ${inTime} then ${ending} else 'expired' end`,
      reason: sql`case when ${inTime} then ${reason ?? null} end`,
    })
    .from(orders)
    .where(and(eq(orders.id, offers.orderId), isOpen, which))
    .returning({
      offerId: offers.id,
      partnerId: offers.partnerId,
      orderId: offers.orderId,
      status: sql<OfferEnding>`offers.status`,
      reason: offers.reason,
      version: orders.version,
    })

  // Being taken or cancelled is the order's event, not this partner's.
  const events = closed.flatMap(({ orderId, partnerId, status, reason }) =>
    status === 'rejected' || status === 'expired'
      ? { orderId, partnerId, status, reason, text, at: now }
      : [],
  )
  for (let start = 0; start < events.length; start += EVENTS_PER_INSERT)
    await db
      .insert(orderEvents)
      .values(events.slice(start, start + EVENTS_PER_INSERT))

  const raised = await raiseVersions(
    work,
    events.map(({ orderId }) => orderId),
  )
  for (const { partnerId, ...update } of closed)
    work.tell(partnerId, 'order_update', {
      ...update,
      ...raised.find(({ orderId }) => orderId === update.orderId),
      reason: update.reason ?? undefined,
    })
  return closed
}
