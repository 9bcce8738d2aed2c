import { randomBytes, randomUUID } from 'node:crypto'
import {
  existsSync,
  linkSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { join } from 'node:path'
import { explained, PlainError, rootCause } from './plain-error'

export const DEFAULT_DATA_DIR = '.data/server'

export const keysFile = (dataDir: string) => join(dataDir, 'keys.json')

const newKey = () => randomBytes(32).toString('hex')

/** Linked into place whole, so servers that start together agree on one file. */
function makeKeys(dataDir: string) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 })
  const draft = `${keysFile(dataDir)}.${randomUUID()}`
  const keys = { SECRET_KEY: newKey(), OPS_KEY: newKey() }
  try {
    writeFileSync(draft, JSON.stringify(keys, null, 2), {
      mode: 0o600,
      flush: true,
    })
    linkSync(draft, keysFile(dataDir))
  } catch (error) {
    if (rootCause(error).code !== 'EEXIST') throw error
  } finally {
    rmSync(draft, { force: true })
  }
}

/** The keys of a server outside production: made on first start, then kept. */
export function keptKeys(dataDir: string): {
  SECRET_KEY: string
  OPS_KEY: string
} {
  const file = keysFile(dataDir)
  try {
    if (!existsSync(file)) makeKeys(dataDir)
    const keys = JSON.parse(readFileSync(file, 'utf8').trim())
    if (keys?.SECRET_KEY && keys.OPS_KEY) return keys
  } catch (error) {
    // A syntax error's message would quote the keys.
    if (!(error instanceof SyntaxError))
      throw explained(`Cannot use the data folder ${dataDir}`, error)
  }
  throw new PlainError(
    `${file} is damaged. Put back a copy, or set SECRET_KEY and OPS_KEY.`,
  )
}
