import type { Page, PageQuery } from '@delivery-partner/rules'
import { and, desc, eq, lt, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

const DEFAULT_PAGE_SIZE = 50

interface Select<Row> {
  where(condition?: SQL): {
    orderBy(order: SQL): { limit(count: number): PromiseLike<Row[]> }
  }
}

/** One page, newest first. `id` is the column that fills each row's `id`. */
export async function readPage<Row extends { id: string }>(
  select: Select<Row>,
  id: PgColumn,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  ...filters: (SQL | undefined)[]
): Promise<Page<Row>> {
  const rows = await select
    .where(and(...filters, cursor ? lt(id, cursor) : undefined))
    .orderBy(desc(id))
    .limit(limit + 1)
  const items = rows.slice(0, limit)
  return {
    items,
    nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null,
  }
}

export const mapPage = <Row, Item>(
  page: Page<Row>,
  toItem: (row: Row) => Item,
) => ({
  ...page,
  items: page.items.map(toItem),
})

/** An equality filter, or none when the value was left out. */
export const matching = (column: PgColumn, value: unknown) =>
  value === undefined ? undefined : eq(column, value)

export type OwnedQuery = PageQuery & { status?: string; partnerId?: string }

/** A page of things that belong to partners, by status and by partner. */
export const readOwnedPage = <Row extends { id: string }>(
  select: Select<Row>,
  table: Record<'id' | 'status' | 'partnerId', PgColumn>,
  query: OwnedQuery,
) =>
  readPage(
    select,
    table.id,
    query,
    matching(table.status, query.status),
    matching(table.partnerId, query.partnerId),
  )
