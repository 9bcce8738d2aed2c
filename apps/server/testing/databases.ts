import { randomUUID } from 'node:crypto'
import { cp } from 'node:fs/promises'
import { join } from 'node:path'
import pg from 'pg'
import { inject } from 'vitest'

export const onPostgres = Boolean(inject('clusterUrl'))

/** Settings for an empty database of the kind that this run tests. */
export async function freshDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`
  if (!onPostgres) {
    const DATA_DIR = join(inject('preparedDataDir'), '..', name)
    await cp(inject('preparedDataDir'), DATA_DIR, { recursive: true })
    return { DATA_DIR }
  }
  const admin = new pg.Client(inject('clusterUrl'))
  await admin.connect()
  await admin.query(`create database ${name}`)
  await admin.end()
  return { DATABASE_URL: new URL(name, inject('clusterUrl')).href }
}
