import {
  balanceSchema,
  earningsQuery,
  earningsSchema,
  pageOf,
  pageQuery,
  transactionSchema,
} from '@delivery-partner/rules'
import {
  adjustmentRequest,
  auditSchema,
  cashDepositRequest,
} from '@delivery-partner/rules/ops'
import { sharedPartnerReader } from '../partners/partners'
import type { Router } from '../platform/http/router'
import { auditBalances } from './audit'
import { adjustBalance, recordCashDeposit } from './back-office'
import { balanceOf } from './balance'
import { listTransactions, readEarnings } from './statements'

export function ledgerRoutes({ partner, operations, platform }: Router) {
  const readPartner = sharedPartnerReader(platform)

  partner.read(
    'GET /balance',
    { summary: 'The balance', reply: balanceSchema },
    async (_, { partnerId }) => balanceOf(await readPartner(partnerId)),
  )

  partner.read(
    'GET /earnings',
    {
      summary: 'A period’s earnings, cut in IST',
      query: earningsQuery,
      reply: earningsSchema,
    },
    (context, { partnerId, query }) =>
      readEarnings(context, partnerId, query.period),
  )

  partner.read(
    'GET /transactions',
    {
      summary: 'The partner’s transactions',
      query: pageQuery,
      reply: pageOf(transactionSchema),
    },
    (context, { partnerId, query }) =>
      listTransactions(context, partnerId, query),
  )

  operations.write(
    'POST /ops/partners/:id/adjustments',
    {
      summary: 'Add to or take from a balance',
      body: adjustmentRequest,
      reply: transactionSchema,
    },
    (work, { id, body }) => adjustBalance(work, id, body),
  )

  operations.write(
    'POST /ops/partners/:id/cash-deposits',
    {
      summary: 'Record cash handed in',
      body: cashDepositRequest,
      reply: balanceSchema,
    },
    (work, { id, body }) => recordCashDeposit(work, id, body.amountPaise),
  )

  operations.read(
    'GET /ops/audit',
    { summary: 'Recompute every balance from its rows', reply: auditSchema },
    auditBalances,
  )
}
