import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { partnerRef } from '../partners/tables'
import { idColumn, instant } from '../platform/database/columns'

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: idColumn(),
    phoneDigest: text().notNull(),
    addressDigest: text().notNull(),
    /** Null once it can no longer be used. */
    codeDigest: text(),
    wrongTries: integer().notNull().default(0),
    /** False once it was used or could not be sent. */
    countsToLimit: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('sign_in_codes_by_phone').on(table.phoneDigest),
    index('sign_in_codes_by_address').on(
      table.addressDigest,
      table.countsToLimit,
    ),
  ],
)

/** One row a partner, so signing in on another phone ends the first session. */
export const sessions = pgTable('sessions', {
  partnerId: partnerRef().primaryKey(),
  id: uuid().notNull(),
  /** Of the newest refresh token used. Older ones are refused. */
  generation: integer().notNull().default(0),
})
