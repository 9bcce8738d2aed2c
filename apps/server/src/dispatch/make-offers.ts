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
import type { OfferStatement } from './offer-statement'

type Offerable = Omit<Offer, 'orderId' | 'offeredAt' | 'offerExpiresAt'> &
  Pick<OrderRow, 'round' | 'skippedPartnerId'>

const noticeOf = (order: Offerable) =>
  wordNotice('offer_made', {
    amount: formatRupees(totalPay(order)),
    slot: `${istClock(order.slotStart).format('D MMM')}, ${slotHours(order.slotStart, order.slotEnd)}`,
    pickup: order.pickupAddress,
    drop: order.dropAddress,
  })

/** Offers an order to those of `askNow` who can take it, or if null to the nearest. */
export async function makeOffers(
  work: Work,
  statement: OfferStatement,
  order: Offerable,
  askNow: string[] | null,
) {
  const { db, now, settings } = work
  const offerExpiresAt = shifted(now, settings.OFFER_SECONDS * SECOND)
  const notice = noticeOf(order)
  const choices = await statement[askNow ? 'named' : 'nearest'](db, {
    ...order,
    ...notice,
    params: JSON.stringify(notice.params),
    now,
    offerExpiresAt,
    askNow,
    offerIds: Array.from({ length: askNow?.length ?? 1 }, newId),
    radiusKm: settings.OFFER_RADIUS_KM,
  })

  const made = choices.flatMap(({ id, partnerId }) =>
    id
      ? { id, partnerId, orderId: order.id, offeredAt: now, offerExpiresAt }
      : [],
  )
  for (const offer of made) {
    const { id, partnerId } = offer
    work.tell(partnerId, 'offer', offerSchema.parse({ ...order, ...offer }))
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
