import { SECOND } from '@delivery-partner/rules'
import type { Logger } from 'pino'
import { createCipher } from '../cipher'
import { explained } from '../plain-error'
import type { Settings } from '../settings'
import { checkSecretKey } from './key-check'
import { migrate, readMigrations } from './migrate'
import { openPostgres } from './postgres'

export type DatabasePlace = Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>

export const databaseName = ({ DATABASE_URL, DATA_DIR }: DatabasePlace) =>
  DATABASE_URL ? 'the database at DATABASE_URL' : `the data folder ${DATA_DIR}`

/** The database as it is, for long work: no migration, and no time limit. */
export async function connectDatabase(place: DatabasePlace, log: Logger) {
  try {
    if (place.DATABASE_URL) return await openPostgres(place.DATABASE_URL, log)
    const { openEmbedded } = await import('./embedded')
    return await openEmbedded(place.DATA_DIR)
  } catch (error) {
    throw explained(`Cannot use ${databaseName(place)}`, error)
  }
}

/** The database for a server: migrated, and known to fit `SECRET_KEY`. */
export async function openDatabase(
  settings: Settings,
  migrationsFolder: string,
  log: Logger,
) {
  const database = await connectDatabase(settings, log)
  try {
    await database.transaction(async (db) => {
      await migrate(db, readMigrations(migrationsFolder))
      await checkSecretKey(db, createCipher(settings.SECRET_KEY))
    })
  } catch (error) {
    await database.close()
    throw explained(`Cannot set up ${databaseName(settings)}`, error)
  }
  if (!settings.DATABASE_URL) return database

  await database.close()
  return openPostgres(settings.DATABASE_URL, log, {
    max: settings.DATABASE_CONNECTIONS,
    query_timeout: settings.DATABASE_TIMEOUT_SECONDS * SECOND,
  })
}
