import { payoutStatuses } from '@delivery-partner/rules'
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { partnerRef } from '../partners/tables'
import {
  idColumn,
  instant,
  isOneOf,
  paise,
  sealed,
} from '../platform/database/columns'

export const payouts = pgTable(
  'payouts',
  {
    id: idColumn(),
    partnerId: partnerRef().notNull(),
    /** No foreign key: a payout outlives its account. */
    bankAccountId: uuid().notNull(),
    /** The holder, number and IFSC as they were when it was requested. */
    account: sealed(),
    accountLast4: text(),
    amountPaise: paise(),
    status: text({ enum: payoutStatuses }).notNull().default('requested'),
    failureReason: text(),
    requestedAt: instant().notNull(),
    completedAt: instant(),
  },
  (table) => [
    uniqueIndex('one_open_payout')
      .on(table.partnerId)
      .where(isOneOf(table.status, ['requested', 'processing'])),
    index('payouts_by_partner').on(table.partnerId, table.id),
    index('payouts_by_status').on(table.status, table.id),
  ],
)

export type PayoutRow = typeof payouts.$inferSelect
