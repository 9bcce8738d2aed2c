import { randomUUID } from 'node:crypto'
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, vi } from 'vitest'
import { migrationsFolder } from '../src/paths'
import { connectDatabase } from '../src/platform/database/open-database'
import { createLog } from '../src/platform/log'
import { testKeys } from '../testing/samples'

/** Gives a way to name new paths, in a folder that goes with the test file. */
export function useScratchPaths() {
  const folder = mkdtempSync(join(tmpdir(), 'delivery-partner-'))
  afterAll(() => rmSync(folder, { recursive: true }))
  return () => join(folder, randomUUID())
}

/** The settings that name a test server's database. */
export function placeOf(server) {
  const { DATA_DIR, DATABASE_URL } = server.platform.settings
  return { DATA_DIR, DATABASE_URL }
}

export const rowsOf = async (db, query) => (await db.execute(query)).rows

export async function tableNames(db) {
  const tables = await rowsOf(
    db,
    `select tablename from pg_tables where schemaname = 'public'`,
  )
  return tables.map(({ tablename }) => tablename)
}

/** Each table's row count and a digest of all that it holds. */
export async function fingerprint({ transaction }) {
  const tables = await transaction(async (db) => {
    await db.execute(`set local time zone 'UTC'`)
    const digests = (await tableNames(db)).map(
      (table) => `
        select '${table}' as name, concat(count(*), ' ', md5(string_agg(line, '' order by line))) as digest
        from (select md5(whole::text) collate "C" as line from ${table} whole) lines`,
    )
    return rowsOf(db, digests.join(' union all '))
  })
  return Object.fromEntries(tables.map(({ name, digest }) => [name, digest]))
}

/** Waits for the one thing that a server changes unasked: its SMS queue. */
export async function fingerprintAtRest({ platform: { database } }) {
  await vi.waitUntil(
    async () =>
      !(await rowsOf(database.db, 'select 1 from handover_messages')).length,
    15_000,
  )
  return fingerprint(database)
}

/** Looks into a database that no server holds. */
export async function inspect(place, look = fingerprint) {
  const database = await connectDatabase(place, createLog('silent'))
  try {
    return await look(database)
  } finally {
    await database.close()
  }
}

/** Runs `backup` or `restore` with these settings, and gives what it printed. */
export async function runWith(variables, command, file) {
  const lines = []
  const stderr = vi.spyOn(console, 'error')
  stderr.mockImplementation((line) => lines.push(line))
  const all = { DATABASE_URL: undefined, ...testKeys, ...variables }
  for (const [name, value] of Object.entries(all)) vi.stubEnv(name, value)
  try {
    await command(file)
    return lines.join('\n')
  } finally {
    vi.unstubAllEnvs()
    stderr.mockRestore()
  }
}

/** Fills `folder` with the migrations of a release that has one more. */
export function laterRelease(folder, statement) {
  cpSync(migrationsFolder, folder, { recursive: true })
  const journalFile = join(folder, 'meta/_journal.json')
  const journal = JSON.parse(readFileSync(journalFile, 'utf8'))
  journal.entries.push({ tag: 'later', when: journal.entries.at(-1).when + 1 })
  writeFileSync(journalFile, JSON.stringify(journal))
  writeFileSync(join(folder, 'later.sql'), statement)
  return folder
}
