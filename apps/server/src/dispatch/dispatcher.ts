import { isUnassigned, SECOND } from '@delivery-partner/rules'
import { and, desc, eq, gt, inArray, lt, not, sql } from 'drizzle-orm'
import { changeOrder, lockOrder } from '../orders/orders'
import { orderEvents, type OrderRow, orders } from '../orders/tables'
import { earlier, type Instant, shifted } from '../platform/clock'
import type { Context, Platform, Work } from '../platform/context'
import { isAmong } from '../platform/database/columns'
import {
  isDueAt,
  isEligibleAt,
  isYetToBeAsked,
  kmToPickup,
} from './eligibility'
import { makeOffers } from './make-offers'
import { offerStatement } from './offer-statement'
import { isOpen } from './offers'
import { offers } from './tables'

/**
 * An order and a partner that become free at the same moment cannot see each
 * other, so an order that finds nobody looks once more after this long.
 */
export const SECOND_LOOK_MS = SECOND

const WAITING_ORDERS_AT_ONCE = 50

const offerStored = offerStatement('offer_stored').one

async function askNext(work: Work, order: OrderRow) {
  for (;;) {
    const { made, lostTheNearest } = await makeOffers(
      work,
      offerStored,
      // The frame carries the version that making the offer gives the order.
      { ...order, version: order.version + 1 },
      order.partnerIds,
    )
    if (!lostTheNearest) return made[0]
  }
}

async function wakeAgainAt(
  { db }: Work,
  order: OrderRow,
  wakeAt: string | null,
) {
  if (wakeAt !== order.wakeAt)
    await db.update(orders).set({ wakeAt }).where(eq(orders.id, order.id))
}

async function howLastOfferEnded({ db }: Work, orderId: string) {
  const [last] = await db
    .select({ status: orderEvents.status })
    .from(orderEvents)
    .where(
      and(
        eq(orderEvents.orderId, orderId),
        inArray(orderEvents.status, ['rejected', 'expired']),
      ),
    )
    .orderBy(desc(orderEvents.id))
    .limit(1)
  return last?.status === 'rejected' ? 'rejected' : 'expired'
}

/**
 * Takes a locked order that nobody holds as far as it can go now: on to
 * whoever is next, or else to rest. True if it made an offer.
 */
export async function advance(
  work: Work,
  order: OrderRow,
  { besideOpenOffers = false } = {},
) {
  const { db, now } = work
  if (order.status !== 'offered' && !isUnassigned(order.status)) return false
  if (order.offerAt && order.offerAt > now) return false

  const open = await db
    .selectDistinct({ until: offers.offerExpiresAt })
    .from(offers)
    .where(and(eq(offers.orderId, order.id), isOpen))
  const deadlines = open.map(({ until }) => until)

  const offer =
    !deadlines.length || besideOpenOffers
      ? await askNext(work, order)
      : undefined
  if (offer) {
    const { offeredAt, offerExpiresAt } = offer
    const wakeAt = deadlines.reduce(earlier, offerExpiresAt)
    await changeOrder(work, order, {
      status: 'offered',
      offeredAt,
      offerExpiresAt,
      wakeAt,
    })
  } else if (deadlines.length) {
    await wakeAgainAt(work, order, deadlines.reduce(earlier))
  } else if (order.status === 'offered') {
    await changeOrder(work, order, {
      status: await howLastOfferEnded(work, order.id),
      wakeAt: shifted(now, SECOND_LOOK_MS),
    })
  } else {
    const wasSecondLook = order.wakeAt !== null && order.wakeAt <= now
    await wakeAgainAt(
      work,
      order,
      wasSecondLook ? null : shifted(now, SECOND_LOOK_MS),
    )
  }
  return offer !== undefined
}

/** In a transaction of its own, so that the order is the first thing locked. */
export const passOn = (platform: Platform, orderId: string) =>
  platform.transact(async (work) =>
    advance(work, await lockOrder(work, orderId)),
  )

function waitingOrdersFor(
  { db, now, settings }: Context,
  partnerIds: string[],
  passedOver: string[],
  endingBefore?: Instant,
) {
  const suitsOneOfThem = sql`exists (
    select from partners join presence on presence.partner_id = partners.id
    where ${isAmong(sql`partners.id`, partnerIds)} and ${isEligibleAt(now)} and ${isYetToBeAsked(orders)}
      and coalesce(
        partners.id = any(${orders.partnerIds}),
        (${kmToPickup(orders, now)} > ${settings.OFFER_RADIUS_KM}) is not true))`
  return db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        isDueAt(now),
        gt(orders.slotEnd, now),
        endingBefore ? lt(orders.slotEnd, endingBefore) : undefined,
        not(isAmong(orders.id, passedOver)),
        suitsOneOfThem,
      ),
    )
    .orderBy(orders.slotEnd, orders.id)
    .limit(Math.min(partnerIds.length, WAITING_ORDERS_AT_ONCE))
}

/** Call when partners may have become free. The earliest slot goes first. */
export async function offerWaitingOrders(
  platform: Platform,
  partnerIds: string[],
  endingBefore?: Instant,
) {
  const passedOver: string[] = []
  while (partnerIds.length) {
    const waiting = await waitingOrdersFor(
      platform.context(),
      partnerIds,
      passedOver,
      endingBefore,
    )
    if (!waiting.length) return
    for (const { id } of waiting) {
      if (await passOn(platform, id)) continue
      passedOver.push(id)
      break
    }
  }
}

export function offerMoreAfterCommit(
  work: Work,
  freed: { partnerId: string }[],
) {
  const partnerIds = freed.map(({ partnerId }) => partnerId)
  work.afterCommit((platform) => offerWaitingOrders(platform, partnerIds))
}
