import { eq, sql } from 'drizzle-orm'
import type { MigrationMeta } from 'drizzle-orm/migrator'
import type { Cipher } from '../platform/cipher'
import type { Db } from '../platform/database/database'
import { keyMark } from '../platform/database/key-check'
import {
  lastMigration,
  migrate,
  migrationsUpTo,
} from '../platform/database/migrate'
import { serverFacts } from '../platform/tables'
import { listForeignKeys, listTables } from './catalog'
import type { Part } from './format'

const unfit = (cause: string) =>
  new Error(`${cause}. Restore into a new database or data folder.`)

async function lockEmptyTable(db: Db, name: string) {
  const table = sql.identifier(name)
  await db.execute(sql`lock table ${table} in exclusive mode`)
  const { rows } = await db.execute(sql`select 1 from ${table} limit 1`)
  if (rows.length) throw unfit('it already holds data')
}

function insertRows(db: Db, name: string, rows: string[]) {
  const table = sql`public.${sql.identifier(name)}`
  return db.execute(sql`
    insert into ${table} select whole.*
    from json_array_elements_text(${JSON.stringify(rows)}::text::json) line,
      cast(line as ${table}) whole`)
}

/**
 * Builds the tables as they were when the backup was taken, fills them, and
 * migrates on from there. `db` is one transaction.
 */
export async function loadBackup(
  db: Db,
  cipher: Cipher,
  parts: AsyncIterable<Part>,
  { asTaken, current }: Record<'asTaken' | 'current', MigrationMeta[]>,
) {
  if (migrationsUpTo(current, await lastMigration(db)).length > asTaken.length)
    throw unfit('a release newer than the backup has already set it up')
  await migrate(db, asTaken)

  // All that a server with this key leaves in a database that it never used.
  await db.delete(serverFacts).where(eq(serverFacts.value, keyMark(cipher)))
  const tables = (await listTables(db, asTaken)).map(({ name }) => name)
  for (const table of tables) await lockEmptyTable(db, table)

  // Checked once at the end, so that tables can come in any order.
  const foreignKeys = await listForeignKeys(db, tables)
  for (const { drop } of foreignKeys) await db.execute(sql.raw(drop))
  for await (const part of parts)
    if ('table' in part) await insertRows(db, part.table, part.rows)
  for (const table of tables)
    await db.execute(sql`analyze ${sql.identifier(table)}`)
  for (const { add } of foreignKeys) await db.execute(sql.raw(add))

  await migrate(db, current)
}
