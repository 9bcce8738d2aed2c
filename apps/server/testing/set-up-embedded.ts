import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { migrationsFolder } from '../src/paths'
import { openEmbedded } from '../src/platform/database/embedded'
import { migrate, readMigrations } from '../src/platform/database/migrate'

/** Making an embedded database is slow, so each test copies this one. */
export default async function prepareDatabase({ provide }) {
  const folder = await mkdtemp(join(tmpdir(), 'delivery-partner-'))
  const dataDir = join(folder, 'prepared')
  const database = await openEmbedded(dataDir)
  await database.transaction((db) =>
    migrate(db, readMigrations(migrationsFolder)),
  )
  await database.close()
  provide('preparedDataDir', dataDir)
  return () => rm(folder, { recursive: true })
}
