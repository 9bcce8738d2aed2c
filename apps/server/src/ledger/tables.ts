import { transactionTypes } from '@delivery-partner/rules'
import { sql } from 'drizzle-orm'
import {
  check,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { orderRef } from '../orders/tables'
import { partnerRef } from '../partners/tables'
import { payouts } from '../payouts/tables'
import { instant, newId, paise } from '../platform/database/columns'

// A trigger refuses any change to a row of these tables.

const moneyRow = () => ({
  partnerId: partnerRef().notNull(),
  id: uuid().notNull().$defaultFn(newId),
  at: instant().notNull(),
})

export const transactions = pgTable(
  'transactions',
  {
    ...moneyRow(),
    type: text({ enum: transactionTypes }).notNull(),
    orderId: orderRef(),
    orderCode: text(),
    payoutId: uuid().references(() => payouts.id),
    basePaise: paise(),
    bonusPaise: paise(),
    tipPaise: paise(),
    totalPaise: paise(),
    reason: text(),
  },
  (table) => [
    primaryKey({ columns: [table.partnerId, table.id] }),
    check(
      'total_is_the_sum',
      sql`${table.totalPaise} = ${table.basePaise} + ${table.bonusPaise} + ${table.tipPaise}`,
    ),
    uniqueIndex('one_credit_for_a_delivery')
      .on(table.orderId)
      .where(sql`${table.type} = 'delivery'`),
    // Holds all that a period's total reads, so the table is not visited.
    index('transactions_by_time').on(
      table.partnerId,
      table.at,
      table.type,
      table.totalPaise,
    ),
  ],
)

export const cashDeposits = pgTable(
  'cash_deposits',
  { ...moneyRow(), amountPaise: paise() },
  (table) => [primaryKey({ columns: [table.partnerId, table.id] })],
)
