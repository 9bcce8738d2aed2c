import { randomInt } from 'node:crypto'
import { type SQLWrapper, sql } from 'drizzle-orm'
import { bigint, customType, uuid } from 'drizzle-orm/pg-core'
import { V7Generator } from 'uuidv7'
import type { Instant } from '../clock'

// `randomInt` draws on a pool, where the default asks the system each time.
const ids = new V7Generator({ nextUint32: () => randomInt(2 ** 32) })

/** Ids rise with time, so "newest first" and paging need no other column. */
export const newId = () => ids.generate().toString()

export const idColumn = () => uuid().primaryKey().$defaultFn(newId)

export const paise = () => bigint({ mode: 'number' }).notNull().default(0)

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
})

/** Bytes from `Cipher.seal`. Every binary column is one of these. */
export const sealed = customType<{ data: Uint8Array }>({
  dataType: () => 'bytea',
})

/** `IN` with the words written out, which a partial index needs to match. */
export const isOneOf = (column: SQLWrapper, words: readonly string[]) =>
  sql`${column} in ${[...words]}`.inlineParams()

/** `IN` with one parameter, however many ids there are. */
export const isAmong = (column: SQLWrapper, ids: readonly string[]) =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`

/** The names of the conditions that hold for a row. */
export const namesThatHold = <Name extends string>(
  conditions: Record<Name, SQLWrapper>,
) =>
  sql<Name[]>`array_remove(array[${sql.join(
    Object.entries<SQLWrapper>(conditions).map(
      ([name, holds]) => sql`case when ${holds} then ${name}::text end`,
    ),
    sql`, `,
  )}], null)`
