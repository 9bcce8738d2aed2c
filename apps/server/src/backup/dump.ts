import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import type { MigrationMeta } from 'drizzle-orm/migrator'
import type { Database, Db } from '../platform/database/database'
import {
  lastMigration,
  migrationLog,
  migrationsUpTo,
} from '../platform/database/migrate'
import type { DatabasePlace } from '../platform/database/open-database'
import { listTables } from './catalog'
import type { Part } from './format'

// A row can hold a 5 MB file, so large rows are read apart from the rest.
const ROW_SIZES = [
  { bytes: sql`<= 16384`, rowsAtOnce: 500 },
  { bytes: sql`> 16384`, rowsAtOnce: 1 },
]

/** Cursors over every table, all of which see the same moment. */
async function takeSnapshot(
  db: Db,
  migrations: MigrationMeta[],
  lifetime: 'with hold' | 'without hold',
) {
  await db.execute(sql`set transaction isolation level repeatable read`)
  await db.execute(sql`set local idle_in_transaction_session_timeout = '15min'`)
  // Keeps a migration from running meanwhile.
  await db.execute(sql`lock table ${migrationLog} in access share mode`)
  const migration = (await lastMigration(db)) ?? 0
  const tables = await listTables(db, migrationsUpTo(migrations, migration))

  const cursors = []
  for (const { name: table, binaryColumns } of tables) {
    const size = binaryColumns.reduce(
      (sum, column) =>
        sql`${sum} + coalesce(octet_length(${sql.identifier(column)}), 0)`,
      sql`0`,
    )
    for (const { bytes, rowsAtOnce } of ROW_SIZES) {
      const cursor = sql.identifier(randomUUID())
      await db.execute(sql`
        declare ${cursor} no scroll cursor ${sql.raw(lifetime)} for
        select whole from ${sql.identifier(table)} whole where ${size} ${bytes}`)
      cursors.push({ table, cursor, rowsAtOnce })
    }
  }
  return { migration, cursors }
}

async function* readSnapshot(
  db: Db,
  { migration, cursors }: Awaited<ReturnType<typeof takeSnapshot>>,
): AsyncGenerator<Part> {
  yield { migration }
  let rowsInAll = 0
  for (const { table, cursor, rowsAtOnce } of cursors)
    for (;;) {
      const { rows } = await db.execute<{ whole: string }>(
        sql`fetch ${rowsAtOnce} from ${cursor}`.inlineParams(),
      )
      if (!rows.length) break
      rowsInAll += rows.length
      yield { table, rows: rows.map(({ whole }) => whole) }
    }
  yield { rowsInAll }
}

/** Hands `write` the whole database as of one moment, at its own pace. */
export async function dumpDatabase(
  { DATABASE_URL }: DatabasePlace,
  database: Database,
  migrations: MigrationMeta[],
  write: (parts: AsyncIterable<Part>) => Promise<void>,
) {
  if (DATABASE_URL)
    return database.transaction(async (db) =>
      write(
        readSnapshot(db, await takeSnapshot(db, migrations, 'without hold')),
      ),
    )

  // A transaction would take the embedded database's only connection. Held
  // cursors are copied to temporary files, and read between other requests.
  const snapshot = await database.transaction((db) =>
    takeSnapshot(db, migrations, 'with hold'),
  )
  try {
    await write(readSnapshot(database.db, snapshot))
  } finally {
    for (const { cursor } of snapshot.cursors)
      await database.db.execute(sql`close ${cursor}`)
  }
}
