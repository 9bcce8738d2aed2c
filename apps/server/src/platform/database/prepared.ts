import { type SQL, sql } from 'drizzle-orm'
import { PgDialect } from 'drizzle-orm/pg-core'
import { type Db, drizzleOptions } from './database'

const dialect = new PgDialect(drizzleOptions)

/** A named value of a prepared statement, with its SQL type. */
export const parameter = (name: string, type: string) =>
  sql`${sql.placeholder(name)}::${sql.raw(type)}`

/**
 * SQL that is built once here and parsed once for each connection. Unlike
 * Drizzle's `.prepare()`, it runs in whichever transaction it is given.
 */
export function prepared<Values extends object, Row>(
  name: string,
  statement: SQL,
) {
  const query = dialect.sqlToQuery(statement)
  return async (db: Db, values: Values) => {
    const result = await db._.session
      .prepareQuery(query, undefined, name, false)
      .execute(values as Record<string, unknown>)
    return (result as { rows: Row[] }).rows
  }
}
