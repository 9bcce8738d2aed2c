import { SECOND } from '@delivery-partner/rules'
import { sql } from 'drizzle-orm'
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import type { Logger } from 'pino'
import { PlainError, rootCause } from '../plain-error'
import { type Database, drizzleOptions } from './database'

export const connectionTo = (url: string) => ({
  connectionString: url,
  connectionTimeoutMillis: 10 * SECOND,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
})

export async function openPostgres(
  url: string,
  connections: number,
  migrationsFolder: string,
  log: Logger,
): Promise<Database> {
  const pool = new pg.Pool({
    ...connectionTo(url),
    max: connections,
    // Each connection holds its prepared statements, so none is let go.
    idleTimeoutMillis: 0,
    // A server that vanishes mid-write must not keep its locks.
    idle_in_transaction_session_timeout: 30 * SECOND,
  })
  // Without a listener on both, a dropped connection would end the process.
  pool.on('error', () => {})
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'database connection lost')),
  )

  // Drizzle's own pool transaction never returns a connection whose BEGIN fails.
  const handles = new WeakMap<pg.PoolClient, NodePgDatabase>()
  async function onOneConnection<Result>(
    run: (db: NodePgDatabase) => Promise<Result>,
  ) {
    const client = await pool.connect()
    const handle = handles.get(client) ?? drizzle(client, drizzleOptions)
    handles.set(client, handle)
    return run(handle).finally(() => client.release())
  }

  await onOneConnection(async (db) => {
    // Servers that start together take turns.
    await db.execute(sql`select pg_advisory_lock(hashtext('migrations'))`)
    await migrate(db, { migrationsFolder })
    await db.execute(sql`select pg_advisory_unlock_all()`)
  }).catch(async (error: unknown) => {
    await pool.end()
    const { message, code } = rootCause(error)
    throw new PlainError(
      `Cannot use the database at DATABASE_URL: ${message || code}`,
    )
  })

  return {
    db: drizzle(pool, drizzleOptions),
    transaction: (run) => onOneConnection((db) => db.transaction(run)),
    close: () => pool.end(),
  }
}
