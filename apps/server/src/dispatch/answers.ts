import type { RejectRequest } from '@delivery-partner/rules'
import { and, desc, eq } from 'drizzle-orm'
import { markRead } from '../notifications/inbox'
import { changeOrder, lockOrder, wrongStatus } from '../orders/orders'
import type { OrderRow } from '../orders/tables'
import type { Work } from '../platform/context'
import { found, Refusal } from '../platform/refusal'
import { offerMoreAfterCommit, passOn } from './dispatcher'
import { closeOffers } from './offers'
import { type OfferRow, offers } from './tables'

/** Locks the order, then the partner's latest offer of it. */
async function lockOffer(work: Work, partnerId: string, orderId: string) {
  const order = await lockOrder(work, orderId)
  const offer = found(
    await work.db
      .select()
      .from(offers)
      .where(and(eq(offers.orderId, orderId), eq(offers.partnerId, partnerId)))
      .orderBy(desc(offers.round))
      .for('no key update'),
  )
  // The deadline holds even if no timer has closed the offer yet.
  const hasRunOut = offer.status === 'open' && offer.offerExpiresAt <= work.now
  return {
    order,
    offerId: offer.id,
    status: hasRunOut ? 'expired' : offer.status,
    thisOffer: and(eq(offers.partnerId, partnerId), eq(offers.id, offer.id)),
  }
}

function tooLate(status: OfferRow['status'], order: OrderRow) {
  if (status === 'taken') return new Refusal('order_taken')
  return status === 'expired' || status === 'rejected'
    ? new Refusal('offer_expired')
    : wrongStatus(order)
}

export async function acceptOffer(
  work: Work,
  partnerId: string,
  orderId: string,
) {
  const { order, offerId, status, thisOffer } = await lockOffer(
    work,
    partnerId,
    orderId,
  )
  if (status === 'accepted' || status === 'delivered') return
  if (status !== 'open') throw tooLate(status, order)

  await work.db.update(offers).set({ status: 'accepted' }).where(thisOffer)
  await changeOrder(
    work,
    order,
    { status: 'accepted', partnerId, wakeAt: null },
    { status: 'accepted' },
  )
  await markRead(work, partnerId, offerId)
  offerMoreAfterCommit(
    work,
    await closeOffers(work, eq(offers.orderId, orderId), 'taken'),
  )
}

export async function rejectOffer(
  work: Work,
  partnerId: string,
  orderId: string,
  why: RejectRequest,
) {
  const { order, offerId, status, thisOffer } = await lockOffer(
    work,
    partnerId,
    orderId,
  )
  if (status === 'rejected') return
  if (status !== 'open') throw tooLate(status, order)

  const closed = await closeOffers(work, thisOffer, 'rejected', why)
  await markRead(work, partnerId, offerId)
  work.afterCommit((platform) => passOn(platform, orderId))
  offerMoreAfterCommit(work, closed)
}

/** Frees the holder of an order that has ended, for the next offer. */
export async function releasePartner(
  work: Work,
  order: OrderRow,
  status: 'delivered' | 'cancelled',
) {
  const freed = await work.db
    .update(offers)
    .set({ status })
    .where(and(eq(offers.orderId, order.id), eq(offers.status, 'accepted')))
    .returning({ partnerId: offers.partnerId })
  offerMoreAfterCommit(work, freed)
}
