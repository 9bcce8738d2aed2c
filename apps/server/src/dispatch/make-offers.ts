import {
  formatRupees,
  istClock,
  type Offer,
  offerSchema,
  SECOND,
  slotHours,
  totalPay,
  wordNotice,
} from '@delivery-partner/rules'
import type { OrderRow } from '../orders/tables'
import { shifted } from '../platform/clock'
import type { Work } from '../platform/context'
import { newId } from '../platform/database/columns'
import type { Offering } from './offer-statement'

type Offerable = Omit<Offer, 'orderId' | 'offeredAt' | 'offerExpiresAt'> &
  Pick<OrderRow, 'round' | 'skippedPartnerId'>

export const noticeOf = (order: Offerable) =>
  wordNotice('offer_made', {
    amount: formatRupees(totalPay(order)),
    slot: `${istClock(order.slotStart).format('D MMM')}, ${slotHours(order.slotStart, order.slotEnd)}`,
    pickup: order.pickupAddress,
    drop: order.dropAddress,
  })

/** Offers an order to those of `askNow` who can take it, or if null to the nearest. */
export async function makeOffers(
  work: Work,
  offering: Offering,
  order: Offerable,
  askNow: string[] | null,
) {
  const { db, now, settings } = work
  const offerExpiresAt = shifted(now, settings.OFFER_SECONDS * SECOND)
  const notice = noticeOf(order)
  const times = { offeredAt: now, offerExpiresAt }
  const choices = await offering(db, {
    askNow,
    offerIds: askNow?.map(newId) ?? [newId()],
    radiusKm: settings.OFFER_RADIUS_KM,
    ...order,
    ...notice,
    ...times,
  })

  const made = choices.flatMap(({ id, partnerId, isMade }) =>
    isMade ? { id, partnerId, orderId: order.id, ...times } : [],
  )
  for (const { id, partnerId, orderId } of made) {
    work.tell(
      partnerId,
      'offer',
      offerSchema.parse({ orderId, ...order, ...times, id }),
    )
    work.tell(partnerId, 'notification', {
      id,
      partnerId,
      refId: order.id,
      ...notice,
      createdAt: now,
      readAt: null,
    })
  }
  const lostTheNearest = !askNow && made.length < choices.length
  return { made, lostTheNearest }
}
