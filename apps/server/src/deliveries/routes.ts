import {
  handoverRequest,
  handoverSchema,
  problemRequest,
  stepRequest,
} from '@delivery-partner/rules'
import {
  cancelRequest,
  correctionRequest,
  ratingRequest,
  shopStepRequest,
} from '@delivery-partner/rules/ops'
import { orderWrites } from '../orders/order-writes'
import type { Router } from '../platform/http/router'
import { cancelOrder } from './cancel'
import { correctOrder } from './correct'
import { handOver, resendCode, unlockHandover } from './handover'
import { rateDelivery } from './rating'
import { reportProblem, takePartnerStep, takeShopStep } from './steps'

export function deliveryRoutes(router: Router) {
  const { byHolder, byOperations } = orderWrites(router)

  byHolder(
    'POST /orders/:id/status',
    { summary: 'Pick up, or set out', body: stepRequest },
    takePartnerStep,
  )
  byHolder(
    'POST /orders/:id/problem',
    { summary: 'Report a problem', body: problemRequest },
    reportProblem,
  )
  byHolder(
    'POST /orders/:id/otp/resend',
    { summary: 'Send the customer their code again' },
    resendCode,
  )

  router.partner.write(
    'POST /orders/:id/otp',
    {
      summary: 'Hand over against the customer’s code',
      body: handoverRequest,
      reply: handoverSchema,
    },
    (work, { partnerId, id, body }) => handOver(work, partnerId, id, body),
  )

  byOperations(
    'POST /ops/orders/:id/status',
    { summary: 'Start packing, or mark ready', body: shopStepRequest },
    takeShopStep,
  )
  byOperations(
    'PATCH /ops/orders/:id',
    {
      summary: 'Correct the payment, drop or customer',
      body: correctionRequest,
    },
    correctOrder,
  )
  byOperations(
    'POST /ops/orders/:id/cancel',
    { summary: 'Cancel an order', body: cancelRequest },
    cancelOrder,
  )
  byOperations(
    'POST /ops/orders/:id/unlock',
    { summary: 'Restore five handover attempts' },
    unlockHandover,
  )
  byOperations(
    'POST /ops/orders/:id/rating',
    { summary: 'Record the customer’s rating', body: ratingRequest },
    rateDelivery,
  )
}
