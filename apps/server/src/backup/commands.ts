import { createWriteStream, existsSync, readFileSync } from 'node:fs'
import { pipeline } from 'node:stream/promises'
import { migrationsFolder } from '../paths'
import { createCipher } from '../platform/cipher'
import {
  addressFile,
  clusterFolder,
  FolderLocked,
} from '../platform/database/data-folder'
import type { Database } from '../platform/database/database'
import { checkSecretKey } from '../platform/database/key-check'
import {
  lastMigration,
  migrationsUpTo,
  readMigrations,
} from '../platform/database/migrate'
import {
  connectDatabase,
  databaseName,
  type DatabasePlace,
} from '../platform/database/open-database'
import { keptKeys, keysFile } from '../platform/kept-keys'
import { createLog } from '../platform/log'
import { explained, PlainError } from '../platform/plain-error'
import { parseSettings } from '../platform/settings'
import { dumpDatabase } from './dump'
import { encodeParts, readParts, summaryOf } from './format'
import { loadBackup } from './load'
import { createFile } from './new-file'
import { startStep } from './progress'

type Given = ReturnType<typeof parseSettings>
type Save = (bytes: AsyncIterable<Uint8Array>) => Promise<void>

/** Never makes a key, as a server would: a new one could fit no data. */
function keyFrom(given: Given, name: 'SECRET_KEY' | 'OPS_KEY') {
  if (given[name]) return given[name]
  const file = keysFile(given.DATA_DIR)
  if (existsSync(file)) return keptKeys(given.DATA_DIR)[name]
  throw new PlainError(
    `Set ${name} as on the server that the data is from, or copy that server's keys.json to ${file}.`,
  )
}

const nothingIn = (place: DatabasePlace) =>
  new PlainError(
    `There is nothing to back up in ${databaseName(place)}. Set DATA_DIR or DATABASE_URL as the server has it.`,
  )

async function withDatabase(
  place: DatabasePlace,
  use: (database: Database) => Promise<void>,
) {
  const database = await connectDatabase(place, createLog('silent'))
  await use(database).finally(database.close)
}

function saveTo(draft: string, step: string): Save {
  const report = startStep(step)
  return (bytes) => {
    const output = createWriteStream(draft, { flush: true })
    output.on('drain', () => report(output.bytesWritten))
    return pipeline(bytes, output)
  }
}

/** Only the server that has locked a data folder can read it. */
async function copyThroughServer(given: Given, save: Save) {
  const address = readFileSync(addressFile(given.DATA_DIR), 'utf8')
  const reply = await fetch(`${address}/ops/backup`, {
    headers: { authorization: `Bearer ${keyFrom(given, 'OPS_KEY')}` },
  })
  if (reply.ok && reply.body) return save(reply.body)
  const { message } = (await reply.json()) as { message: string }
  throw new PlainError(`The server at ${address} refused: ${message}`)
}

/** Writes all the data to a new file, whether or not servers are running. */
export async function backup(file: string) {
  const given = parseSettings(process.env)
  if (!given.DATABASE_URL && !existsSync(clusterFolder(given.DATA_DIR)))
    throw nothingIn(given)
  const cipher = createCipher(keyFrom(given, 'SECRET_KEY'))
  const migrations = readMigrations(migrationsFolder)

  const { rowsInAll } = await createFile(file, async (draft) => {
    const save = saveTo(draft, `Backing up ${databaseName(given)}`)
    await withDatabase(given, async (database) => {
      if (!(await lastMigration(database.db))) throw nothingIn(given)
      await checkSecretKey(database.db, cipher)
      await dumpDatabase(given, database, migrations, (parts) =>
        save(encodeParts(parts, cipher)),
      )
    }).catch((error: unknown) => {
      if (
        error instanceof FolderLocked &&
        existsSync(addressFile(given.DATA_DIR))
      )
        return copyThroughServer(given, save)
      throw error
    })
    return summaryOf(readParts(draft, cipher, startStep('Checking the backup')))
  }).catch((error: unknown) => {
    throw explained(`Cannot back up to ${file}`, error)
  })
  console.error(
    `Backed up ${rowsInAll} rows to ${file}. Restoring it needs this SECRET_KEY.`,
  )
}

/** Fills an empty database of either kind from a backup, wholly or not at all. */
export async function restore(file: string) {
  const given = parseSettings(process.env)
  const cipher = createCipher(keyFrom(given, 'SECRET_KEY'))
  const { migration, rowsInAll } = await summaryOf(
    readParts(file, cipher, startStep('Checking the backup')),
  ).catch((error: unknown) => {
    throw explained(`Cannot read ${file}`, error)
  })
  const current = readMigrations(migrationsFolder)
  const asTaken = migrationsUpTo(current, migration)

  const target = databaseName(given)
  const parts = readParts(file, cipher, startStep(`Restoring into ${target}`))
  await withDatabase(given, ({ transaction }) =>
    transaction((db) => loadBackup(db, cipher, parts, { asTaken, current })),
  ).catch((error: unknown) => {
    throw explained(`Cannot restore into ${target}`, error)
  })
  console.error(`Restored ${rowsInAll} rows.`)
}
