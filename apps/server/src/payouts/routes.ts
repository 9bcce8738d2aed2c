import {
  pageOf,
  pageQuery,
  payoutRequest,
  payoutSchema,
} from '@delivery-partner/rules'
import {
  opsPayoutQuery,
  opsPayoutSchema,
  payoutStatusRequest,
} from '@delivery-partner/rules/ops'
import type { Context } from '../platform/context'
import {
  mapPage,
  type OwnedQuery,
  readOwnedPage,
} from '../platform/database/paging'
import type { Router } from '../platform/http/router'
import {
  makeClosingPayout,
  requestPayout,
  setPayoutStatus,
  withAccountDetails,
} from './payouts'
import { payouts } from './tables'

const listPayouts = ({ db }: Context, query: OwnedQuery) =>
  readOwnedPage(db.select().from(payouts), payouts, query)

export function payoutRoutes({ partner, operations }: Router) {
  partner.read(
    'GET /payouts',
    {
      summary: 'The partner’s payouts',
      query: pageQuery,
      reply: pageOf(payoutSchema),
    },
    (context, { partnerId, query }) =>
      listPayouts(context, { ...query, partnerId }),
  )

  partner.write(
    'POST /payouts',
    { summary: 'Request a payout', body: payoutRequest, reply: payoutSchema },
    (work, { partnerId, body }) => requestPayout(work, partnerId, body),
  )

  operations.read(
    'GET /ops/payouts',
    {
      summary: 'List payouts, with the account to pay',
      query: opsPayoutQuery,
      reply: pageOf(opsPayoutSchema),
    },
    async (context, { query }) =>
      mapPage(await listPayouts(context, query), (payout) =>
        withAccountDetails(context, payout),
      ),
  )

  operations.write(
    'POST /ops/payouts/:id/status',
    {
      summary: 'Mark a payout processing, completed or failed',
      body: payoutStatusRequest,
      reply: payoutSchema,
    },
    (work, { id, body }) => setPayoutStatus(work, id, body),
  )

  operations.write(
    'POST /ops/partners/:id/closing-payout',
    {
      summary: 'Pay out a whole balance to the primary account',
      reply: payoutSchema,
    },
    (work, { id }) => makeClosingPayout(work, id),
  )
}
