import { SECOND } from '@delivery-partner/rules'
import { DrizzleQueryError } from 'drizzle-orm'
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import pg from 'pg'
import type { Logger } from 'pino'
import { type Database, drizzleOptions } from './database'

export const connectionTo = (url: string) => ({
  connectionString: url,
  connectionTimeoutMillis: 10 * SECOND,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
})

/** Any other encoding would fail at the first ₹ or Hindi name. */
async function checkEncoding(pool: pg.Pool) {
  const { rows } = await pool.query('show server_encoding')
  if (!['UTF8', 'SQL_ASCII'].includes(rows[0].server_encoding))
    throw new Error('its encoding must be UTF8')
}

const gotNoAnswer = (error: unknown) =>
  error instanceof DrizzleQueryError &&
  !(error.cause instanceof pg.DatabaseError)

export async function openPostgres(
  url: string,
  log: Logger,
  limits?: Pick<pg.PoolConfig, 'max' | 'query_timeout'>,
): Promise<Database> {
  const pool = new pg.Pool({
    ...connectionTo(url),
    ...limits,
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
  await checkEncoding(pool).catch(async (error: unknown) => {
    await pool.end()
    throw error
  })

  const handles = new WeakMap<pg.PoolClient, NodePgDatabase>()

  return {
    db: drizzle(pool, drizzleOptions),
    // Drizzle's own pool transaction never returns a connection whose BEGIN fails.
    async transaction(run) {
      const client = await pool.connect()
      const handle = handles.get(client) ?? drizzle(client, drizzleOptions)
      handles.set(client, handle)
      try {
        const result = await handle.transaction(run)
        client.release()
        return result
      } catch (error) {
        // A silent connection is closed: its transaction may still be open.
        client.release(gotNoAnswer(error))
        throw error
      }
    },
    close: () => pool.end(),
  }
}
