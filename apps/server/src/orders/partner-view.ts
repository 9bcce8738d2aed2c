import {
  DAY,
  type HistoryQuery,
  isActive,
  istDayStart,
  isUnassigned,
  type Order,
  type OrderSummary,
} from '@delivery-partner/rules'
import { and, desc, eq, gte, lte } from 'drizzle-orm'
import { offers } from '../dispatch/tables'
import { batchedLookUp } from '../platform/batch'
import { instantAt, shifted } from '../platform/clock'
import type { Context, Platform } from '../platform/context'
import { isAmong, isOneOf } from '../platform/database/columns'
import { mapPage, readPage } from '../platform/database/paging'
import { found } from '../platform/refusal'
import { listEvents, listItems } from './orders'
import { orders } from './tables'

const PHONE_SHOWN_FOR_MS = DAY

/** An order as it stands before anybody accepts it. */
export const undelivered = {
  partnerId: null,
  otpAttempts: 0,
  otpResends: 0,
  deliveredAt: null,
  cancelledAt: null,
  cancelReason: null,
  compensationPaise: 0,
}

// A partner reaches an order only through an offer of their own.
const select = ({ db }: Context) =>
  db
    .select({
      id: offers.id,
      partnerId: offers.partnerId,
      offer: offers,
      order: orders,
    })
    .from(offers)
    .innerJoin(orders, eq(orders.id, offers.orderId))

type Row = Awaited<ReturnType<typeof select>>[number]

function statusOf({ offer, order }: Row) {
  if (offer.status === 'open') return 'offered'
  return offer.status === 'accepted' && isActive(order.status)
    ? order.status
    : offer.status
}

function summarise({ now }: Context, row: Row): OrderSummary {
  const { offer, order } = row
  const endedAt = order.deliveredAt ?? order.cancelledAt
  const isLongOver =
    endedAt !== null && shifted(endedAt, PHONE_SHOWN_FOR_MS) <= now
  // The holder may also have let an earlier offer of the same order go.
  const wasWon =
    order.partnerId === offer.partnerId && !isUnassigned(offer.status)
  return {
    ...order,
    status: statusOf(row),
    offerId: offer.id,
    offeredAt: offer.offeredAt,
    offerExpiresAt: offer.offerExpiresAt,
    ...(isLongOver && { customerPhone: null }),
    ...(!wasWon && {
      ...undelivered,
      customerName: null,
      customerPhone: null,
    }),
  }
}

async function inFull(context: Context, row: Row): Promise<Order> {
  const events = await listEvents(context, row.order.id)
  return {
    items: await listItems(context, row.order.id),
    events: events.filter((event) => event.partnerId === row.partnerId),
    ...summarise(context, row),
  }
}

const selectActive = (context: Context, partnerIds: string[]) =>
  select(context).where(
    and(
      isAmong(offers.partnerId, partnerIds),
      isOneOf(offers.status, ['accepted']),
    ),
  )

export const hasActiveOrder = async (context: Context, partnerId: string) =>
  (await selectActive(context, [partnerId])).length > 0

/** Phones that reconnect together share the search for their orders. */
export function activeOrderReader({ context }: Platform) {
  const lookUp = batchedLookUp('partnerId', (partnerIds) =>
    selectActive(context(), partnerIds),
  )
  return async (partnerId: string) => {
    const row = await lookUp(partnerId)
    return row ? inFull(context(), row) : null
  }
}

export async function readOrder(
  context: Context,
  partnerId: string,
  id: string,
) {
  const rows = await select(context)
    .where(and(eq(offers.partnerId, partnerId), eq(offers.orderId, id)))
    .orderBy(desc(offers.round))
  return inFull(context, found(rows))
}

function withStatus(status: NonNullable<HistoryQuery['status']>) {
  if (isActive(status))
    return and(eq(offers.status, 'accepted'), eq(orders.status, status))
  return eq(offers.status, status === 'offered' ? 'open' : status)
}

/** A bare date stands for its whole day in India. */
const boundary = (dayOrInstant: string, msIntoDay: number) =>
  dayOrInstant.includes('T')
    ? dayOrInstant
    : instantAt(istDayStart(dayOrInstant) + msIntoDay)

export async function readHistory(
  context: Context,
  partnerId: string,
  query: HistoryQuery,
) {
  const { status, from, to } = query
  const page = await readPage(
    select(context),
    offers.id,
    query,
    eq(offers.partnerId, partnerId),
    status && withStatus(status),
    from ? gte(offers.offeredAt, boundary(from, 0)) : undefined,
    to ? lte(offers.offeredAt, boundary(to, DAY - 1)) : undefined,
  )
  return mapPage(page, (row) => summarise(context, row))
}
