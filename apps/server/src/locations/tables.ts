import {
  boolean,
  doublePrecision,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core'
import { instant } from '../platform/database/columns'

// Neither table has a foreign key: checking one would lock the partner's row
// on every ping.

export const pings = pgTable(
  'pings',
  {
    partnerId: uuid().notNull(),
    at: instant().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: doublePrecision(),
    mocked: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.partnerId, table.at] })],
)

/** When a partner was last heard from, and their newest ping. */
export const presence = pgTable('presence', {
  partnerId: uuid().primaryKey(),
  heardAt: instant().notNull(),
  pingAt: instant(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  accuracyM: doublePrecision(),
  mocked: boolean().notNull().default(false),
})
