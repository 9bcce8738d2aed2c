import { sql } from 'drizzle-orm'
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator'
import { PlainError } from '../plain-error'
import type { Db } from './database'

export const migrationLog = sql.raw('drizzle.__drizzle_migrations')

/** Oldest first. A migration is known by its `folderMillis`. */
export const readMigrations = (migrationsFolder: string) =>
  readMigrationFiles({ migrationsFolder })

/** The last migration that a database has had, or null if it has had none. */
export async function lastMigration(db: Db) {
  const log = await db.execute(
    sql`select 1 where to_regclass('${migrationLog}') is not null`,
  )
  if (!log.rows.length) return null
  const { rows } = await db.execute<{ last: number | null }>(
    sql`select max(created_at)::float8 as last from ${migrationLog}`,
  )
  return rows[0]?.last ?? null
}

export function migrationsUpTo(all: MigrationMeta[], last: number | null) {
  const count = all.findIndex(({ folderMillis }) => folderMillis === last) + 1
  if (last !== null && !count)
    throw new PlainError(
      'This data is from a newer release of Delivery Partner. Upgrade first.',
    )
  return all.slice(0, count)
}

/**
 * Runs inside the caller's transaction, which Drizzle's migrator cannot, so
 * that a refused start or restore changes nothing. Servers take turns.
 */
export async function migrate(db: Db, migrations: MigrationMeta[]) {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`)
  const done = migrationsUpTo(migrations, await lastMigration(db)).length
  if (done === migrations.length) return

  await db.execute(sql`create schema if not exists drizzle`)
  await db.execute(sql`create table if not exists ${migrationLog}
    (id serial primary key, hash text not null, created_at bigint)`)
  // Waits for a running backup before taking locks that would stall traffic.
  await db.execute(sql`lock table ${migrationLog}`)
  for (const migration of migrations.slice(done)) {
    for (const statement of migration.sql) await db.execute(sql.raw(statement))
    await db.execute(sql`insert into ${migrationLog} (hash, created_at)
      values (${migration.hash}, ${migration.folderMillis})`)
  }
}
