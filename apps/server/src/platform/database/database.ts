import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'

interface RowsResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>
}

/** The pool or one transaction, on either kind of database. */
export type Db = PgDatabase<RowsResult>

export interface Database {
  db: Db
  transaction<Result>(
    this: void,
    run: (db: Db) => Promise<Result>,
  ): Promise<Result>
  /** Upkeep that this kind of database does not do by itself. */
  maintain?(): Promise<void>
  close(): Promise<void>
}

export const drizzleOptions = { casing: 'snake_case' } as const
