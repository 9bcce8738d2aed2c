import {
  openOfferReply,
  orderSchema,
  rejectRequest,
} from '@delivery-partner/rules'
import {
  newOrderRequest,
  offerAgainRequest,
  opsOrderSchema,
} from '@delivery-partner/rules/ops'
import { orderWrites } from '../orders/order-writes'
import { readOrder } from '../orders/partner-view'
import { batchedLookUp } from '../platform/batch'
import type { Router } from '../platform/http/router'
import { acceptOffer, rejectOffer } from './answers'
import { createOrder } from './create-order'
import { offerAgain } from './offer-again'
import { listOpenOffers } from './offers'
import { storingTogether } from './store-and-offer'

export function dispatchRoutes(router: Router) {
  const { partner, operations, platform } = router
  const openOfferOf = batchedLookUp('partnerId', (partnerIds) =>
    listOpenOffers(platform.context(), partnerIds),
  )
  const together = storingTogether(platform.database.db)

  partner.read(
    'GET /offer',
    { summary: 'The open offer, if any', reply: openOfferReply },
    async (_, { partnerId }) => ({
      offer: (await openOfferOf(partnerId)) ?? null,
    }),
  )

  partner.write(
    'POST /orders/:id/accept',
    { summary: 'Accept an offer', reply: orderSchema },
    async (work, { partnerId, id }) => {
      await acceptOffer(work, partnerId, id)
      return readOrder(work, partnerId, id)
    },
  )

  partner.write(
    'POST /orders/:id/reject',
    { summary: 'Reject an offer', body: rejectRequest },
    (work, { partnerId, id, body }) => rejectOffer(work, partnerId, id, body),
  )

  operations.write(
    'POST /ops/orders',
    {
      summary: 'Create an order and offer it',
      body: newOrderRequest,
      reply: opsOrderSchema,
      withoutKey: ({ body }) =>
        platform.perform((work) => createOrder(work, body, together)),
    },
    (work, { body }) => createOrder(work, body),
  )

  orderWrites(router).byOperations(
    'POST /ops/orders/:id/offer',
    { summary: 'Offer an order again', body: offerAgainRequest },
    (work, order, body) => offerAgain(work, order, body?.partnerIds ?? null),
  )
}
