import { isUnassigned } from '@delivery-partner/rules'
import { and, eq } from 'drizzle-orm'
import { changeOrder, wrongStatus } from '../orders/orders'
import type { OrderRow } from '../orders/tables'
import type { Work } from '../platform/context'
import { advance } from './dispatcher'
import { isOpen } from './offers'
import { offers } from './tables'

/** Starts a new round now, in which anybody can be asked. Open offers run on. */
export async function offerAgain(
  work: Work,
  before: OrderRow,
  partnerIds: string[] | null,
) {
  if (before.status !== 'offered' && !isUnassigned(before.status))
    throw wrongStatus(before)
  const round = before.round + 1
  const order = await changeOrder(work, before, {
    round,
    partnerIds,
    skippedPartnerId: null,
    offerAt: null,
    status: before.status === 'offered' ? 'offered' : 'waiting',
  })
  await advance(work, order, { besideOpenOffers: true })
  // Last, since going offline also locks the partner first and the offer after.
  await work.db
    .update(offers)
    .set({ round })
    .where(and(eq(offers.orderId, order.id), isOpen))
}
