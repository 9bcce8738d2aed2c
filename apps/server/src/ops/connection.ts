import { existsSync, readFileSync } from 'node:fs'
import { isIPv6 } from 'node:net'
import { demoFolder } from '../demo/folder'
import { addressFile } from '../platform/database/data-folder'
import { keptKeys, keysFile } from '../platform/kept-keys'
import { PlainError } from '../platform/plain-error'
import { parseSettings } from '../platform/settings'
import type { Connection } from './caller'

export interface ServerChoice {
  url?: string
  demo?: boolean
}

const keptOpsKey = (dataDir: string) =>
  existsSync(keysFile(dataDir)) ? keptKeys(dataDir).OPS_KEY : undefined

function demoConnection(variables: NodeJS.ProcessEnv): Connection {
  const folder = demoFolder(variables)
  if (!existsSync(addressFile(folder)))
    throw new PlainError(`No demo is running in ${folder}. Start it first.`)
  return {
    url: readFileSync(addressFile(folder), 'utf8'),
    token: keptOpsKey(folder),
  }
}

/** Finds the server from the settings that the server itself reads. */
export function findServer(
  choice: ServerChoice,
  variables: NodeJS.ProcessEnv,
): Connection {
  if (choice.demo) return demoConnection(variables)
  const { HOST, PORT, DATA_DIR, OPS_KEY } = parseSettings(variables)

  const listening = `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${PORT}`
  const url = choice.url?.trim() ?? (variables.OPS_URL?.trim() || listening)
  if (!/^https?:\/\/[^?#@]+$/i.test(url) || !URL.canParse(url))
    throw new PlainError(
      `"${url}" is not a server's address, like https://delivery.example.com`,
    )

  const token = OPS_KEY ?? keptOpsKey(DATA_DIR)
  if (!token)
    throw new PlainError(
      `No operations key: OPS_KEY is not set, and there is no ${keysFile(DATA_DIR)}. For the demo, add --demo.`,
    )
  return { url: url.replace(/\/+$/, ''), token }
}
