import { existsSync, readFileSync } from 'node:fs'
import { isIPv6 } from 'node:net'
import { addressFile, demoFolder } from '../demo/folder'
import { DEFAULT_DATA_DIR, keptKeys, keysFile } from '../platform/kept-keys'
import { PlainError } from '../platform/plain-error'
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
    throw new PlainError(`No demo has run in ${folder}. Start it first.`)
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
  const setting = (name: string) => variables[name]?.trim() || undefined

  const host = setting('HOST') ?? '127.0.0.1'
  const url =
    choice.url ??
    setting('OPS_URL') ??
    `http://${isIPv6(host) ? `[${host}]` : host}:${setting('PORT') ?? 3000}`
  if (!/^https?:\/\/[^?#@]+$/i.test(url) || !URL.canParse(url))
    throw new PlainError(
      `"${url}" is not a server's address, like https://delivery.example.com`,
    )

  const dataDir = setting('DATA_DIR') ?? DEFAULT_DATA_DIR
  const token = setting('OPS_KEY') ?? keptOpsKey(dataDir)
  if (!token)
    throw new PlainError(
      `No operations key: OPS_KEY is not set, and there is no ${keysFile(dataDir)}. For the demo, add --demo.`,
    )
  return { url: url.replace(/\/+$/, ''), token }
}
