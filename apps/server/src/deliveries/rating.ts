import { changeOrder, wrongStatus } from '../orders/orders'
import type { OrderRow } from '../orders/tables'
import { lockPartner, updatePartner } from '../partners/partners'
import type { Work } from '../platform/context'

/** An order has one rating, so a second one replaces the first. */
export async function rateDelivery(
  work: Work,
  order: OrderRow,
  { stars }: { stars: number },
) {
  if (order.status !== 'delivered' || !order.partnerId) throw wrongStatus(order)
  await changeOrder(work, order, { stars })
  const partner = await lockPartner(work, order.partnerId)
  await updatePartner(work, partner.id, {
    starsTotal: partner.starsTotal + stars - (order.stars ?? 0),
    ratingCount: partner.ratingCount + (order.stars ? 0 : 1),
  })
}
