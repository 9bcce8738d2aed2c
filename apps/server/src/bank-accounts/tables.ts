import { bankAccountStatuses } from '@delivery-partner/rules'
import { sql } from 'drizzle-orm'
import { boolean, index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core'
import { partnerRef } from '../partners/tables'
import { idColumn, sealed } from '../platform/database/columns'

export const bankAccounts = pgTable(
  'bank_accounts',
  {
    id: idColumn(),
    partnerId: partnerRef().notNull(),
    holderName: text().notNull(),
    accountLast4: text().notNull(),
    accountEncrypted: sealed().notNull(),
    ifsc: text().notNull(),
    status: text({ enum: bankAccountStatuses }).notNull().default('pending'),
    isPrimary: boolean().notNull().default(false),
  },
  (table) => [
    index('bank_accounts_by_partner').on(table.partnerId),
    index('bank_accounts_by_status').on(table.status, table.id),
    uniqueIndex('one_primary_account')
      .on(table.partnerId)
      .where(sql`${table.isPrimary}`),
  ],
)

export type BankAccountRow = typeof bankAccounts.$inferSelect
