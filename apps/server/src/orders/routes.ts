import {
  activeOrderReply,
  historyQuery,
  orderSchema,
  orderSummarySchema,
  pageOf,
} from '@delivery-partner/rules'
import {
  opsOrderQuery,
  opsOrderSchema,
  opsOrderSummarySchema,
} from '@delivery-partner/rules/ops'
import type { Router } from '../platform/http/router'
import { listOpsOrders, readOpsOrder } from './ops-view'
import { activeOrderReader, readHistory, readOrder } from './partner-view'

export function orderRoutes({ partner, operations, platform }: Router) {
  const readActiveOrder = activeOrderReader(platform)

  partner.read(
    'GET /orders/active',
    { summary: 'The order being delivered, if any', reply: activeOrderReply },
    async (_, { partnerId }) => ({
      order: await readActiveOrder(partnerId),
    }),
  )

  partner.read(
    'GET /orders',
    {
      summary: 'Every order offered to the partner',
      query: historyQuery,
      reply: pageOf(orderSummarySchema),
    },
    (context, { partnerId, query }) => readHistory(context, partnerId, query),
  )

  partner.read(
    'GET /orders/:id',
    { summary: 'An order', reply: orderSchema },
    (context, { partnerId, id }) => readOrder(context, partnerId, id),
  )

  operations.read(
    'GET /ops/orders',
    {
      summary: 'List orders',
      query: opsOrderQuery,
      reply: pageOf(opsOrderSummarySchema),
    },
    (context, { query }) => listOpsOrders(context, query),
  )

  operations.read(
    'GET /ops/orders/:id',
    {
      summary: 'An order, with its offers and handover code',
      reply: opsOrderSchema,
    },
    (context, { id }) => readOpsOrder(context, id),
  )
}
