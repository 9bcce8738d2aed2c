import { isNotNull } from 'drizzle-orm'
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { instant, sealed } from './database/columns'

export const serverFacts = pgTable('server_facts', {
  name: text().primaryKey(),
  value: text().notNull(),
})

export const idempotencyRecords = pgTable(
  'idempotency_records',
  {
    caller: text().notNull(),
    keyDigest: text().notNull(),
    requestDigest: text().notNull(),
    /** Null once it has been erased with a partner. */
    outcome: sealed(),
    /** The partners named in an outcome that operations were given. */
    aboutPartnerIds: uuid().array(),
    /** Null for a write that moved money, which is remembered for good. */
    expiresAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.caller, table.keyDigest] }),
    index('idempotency_by_partner')
      .using('gin', table.aboutPartnerIds)
      .where(isNotNull(table.aboutPartnerIds)),
    index('idempotency_by_expiry')
      .on(table.expiresAt)
      .where(isNotNull(table.expiresAt)),
  ],
)
