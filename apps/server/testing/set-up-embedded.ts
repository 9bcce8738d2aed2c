import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { migrationsFolder } from '../src/paths'
import { openEmbedded } from '../src/platform/database/embedded'

/** Making an embedded database is slow, so each test copies this one. */
export default async function prepareDatabase({ provide }) {
  const folder = await mkdtemp(join(tmpdir(), 'delivery-partner-'))
  const dataDir = join(folder, 'prepared')
  await (await openEmbedded(dataDir, migrationsFolder)).close()
  provide('preparedDataDir', dataDir)
  return () => rm(folder, { recursive: true })
}
