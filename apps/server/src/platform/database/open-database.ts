import type { Logger } from 'pino'
import type { Settings } from '../settings'
import { openPostgres } from './postgres'

export async function openDatabase(
  { DATABASE_URL, DATABASE_CONNECTIONS, DATA_DIR }: Settings,
  migrationsFolder: string,
  log: Logger,
) {
  if (DATABASE_URL)
    return openPostgres(
      DATABASE_URL,
      DATABASE_CONNECTIONS,
      migrationsFolder,
      log,
    )
  const { openEmbedded } = await import('./embedded')
  return openEmbedded(DATA_DIR, migrationsFolder)
}
