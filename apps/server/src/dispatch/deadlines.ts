import { isUnassigned } from '@delivery-partner/rules'
import { and, eq, isNotNull, lte } from 'drizzle-orm'
import { orders } from '../orders/tables'
import type { Platform, Work } from '../platform/context'
import { isAmong } from '../platform/database/columns'
import { offerMoreAfterCommit, offerWaitingOrders, passOn } from './dispatcher'
import { closeOffers } from './offers'
import { offers } from './tables'

const ORDERS_AT_ONCE = 50

async function wakeDueOrders(work: Work) {
  const due = await work.db
    .select({ id: orders.id, status: orders.status, slotEnd: orders.slotEnd })
    .from(orders)
    .where(lte(orders.wakeAt, work.now))
    .orderBy(orders.slotEnd, orders.id)
    .limit(ORDERS_AT_ONCE)
    .for('no key update', { skipLocked: true })
  const ids = due.map(({ id }) => id)
  const overdue = and(
    isAmong(offers.orderId, ids),
    lte(offers.offerExpiresAt, work.now),
  )
  const expired = await closeOffers(work, overdue, 'expired')
  const freed = expired.map(({ partnerId }) => partnerId)

  for (const { id, status, slotEnd } of due) {
    if (isUnassigned(status) && slotEnd <= work.now)
      await work.db
        .update(orders)
        .set({ wakeAt: null })
        .where(eq(orders.id, id))
    else
      work.afterCommit(async (platform) => {
        // Waiting orders with earlier slots have first call on those just freed.
        await offerWaitingOrders(platform, freed, slotEnd)
        await passOn(platform, id)
      })
  }
  offerMoreAfterCommit(work, expired)
}

/**
 * Acts on the deadlines that have passed, whichever server set them, and gives
 * the milliseconds until the next. That makes it both the timer and the sweep.
 */
export async function meetDeadlines(platform: Platform) {
  const [next] = await platform.database.db
    .select({ wakeAt: orders.wakeAt })
    .from(orders)
    .where(isNotNull(orders.wakeAt))
    .orderBy(orders.wakeAt)
    .limit(1)
  const waitMs = next?.wakeAt
    ? Date.parse(next.wakeAt) - platform.clock()
    : Infinity
  if (waitMs <= 0) await platform.transact(wakeDueOrders)
  return waitMs
}
