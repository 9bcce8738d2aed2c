import {
  istDayStart,
  type PageQuery,
  type Period,
  periodStartDate,
} from '@delivery-partner/rules'
import { and, eq, getTableColumns, gte, ne, sql } from 'drizzle-orm'
import { readPartner } from '../partners/partners'
import { payouts } from '../payouts/tables'
import { instantAt } from '../platform/clock'
import type { Context } from '../platform/context'
import { readPage } from '../platform/database/paging'
import { found } from '../platform/refusal'
import { transactions } from './tables'

const isDelivery = sql`${transactions.type} = 'delivery'`

const select = ({ db }: Context) =>
  db
    .select({ ...getTableColumns(transactions), payoutStatus: payouts.status })
    .from(transactions)
    .leftJoin(payouts, eq(payouts.id, transactions.payoutId))

export const listTransactions = (
  context: Context,
  partnerId: string,
  query: PageQuery,
) =>
  readPage(
    select(context),
    transactions.id,
    query,
    eq(transactions.partnerId, partnerId),
  )

export const readDeliveryTransaction = async (
  context: Context,
  orderId: string,
) =>
  found(
    await select(context).where(
      and(eq(transactions.orderId, orderId), isDelivery),
    ),
  )

export async function readEarnings(
  context: Context,
  partnerId: string,
  period: Period,
) {
  if (period === 'all') {
    const partner = await readPartner(context, partnerId)
    return {
      totalPaise: partner.earnedPaise + partner.adjustedPaise,
      count: partner.totalDeliveries,
    }
  }
  const start = instantAt(istDayStart(periodStartDate(period, context.now)))
  return found(
    await context.db
      .select({
        totalPaise: sql`coalesce(sum(${transactions.totalPaise}), 0)`.mapWith(
          Number,
        ),
        count: sql`count(*) filter (where ${isDelivery})`.mapWith(Number),
      })
      .from(transactions)
      .where(
        and(
          eq(transactions.partnerId, partnerId),
          gte(transactions.at, start),
          ne(transactions.type, 'payout_debit'),
        ),
      ),
  )
}
