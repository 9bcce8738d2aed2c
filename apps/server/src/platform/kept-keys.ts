import { randomBytes } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

export const DEFAULT_DATA_DIR = '.data/server'

export const keysFile = (dataDir: string) => join(dataDir, 'keys.json')

const newKey = () => randomBytes(32).toString('hex')

/** The keys of a server outside production: made on first start, then kept. */
export function keptKeys(dataDir: string): {
  SECRET_KEY: string
  OPS_KEY: string
} {
  const file = keysFile(dataDir)
  if (!existsSync(file)) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 })
    const keys = { SECRET_KEY: newKey(), OPS_KEY: newKey() }
    writeFileSync(file, JSON.stringify(keys, null, 2), {
      flag: 'wx',
      mode: 0o600,
      flush: true,
    })
  }
  return JSON.parse(readFileSync(file, 'utf8'))
}
