import { randomUUID } from 'node:crypto'
import { type RefusalBody, SECOND } from '@delivery-partner/rules'
import { PlainError, rootCause } from '../platform/plain-error'
import { exchange } from './exchange'

const REPLY_SECONDS = 60

export interface Connection {
  url: string
  token?: string
  /** Given, it makes each write a repeat of the one that had this key. */
  retryKey?: string
}

type Line = `${'GET' | 'POST' | 'PATCH'} /${string}`

interface Body {
  type: string
  content: string | Uint8Array
}

/** The server understood this one request, and said no. */
export class Refused extends PlainError {}

const NEVER_CONNECTED = new Set(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN'])

function parseJson<Value>(bytes: Buffer): Value | undefined {
  try {
    return JSON.parse(bytes.toString())
  } catch {
    return undefined
  }
}

/** Calls the HTTP API as one caller. Every failure is a one-line `PlainError`. */
export function createCaller({ url, token, retryKey }: Connection) {
  const notOurs = (status: number) =>
    new PlainError(
      `${url} answered ${status}, but not as a Delivery Partner server does.`,
    )

  function noReply(error: unknown, doubt: string) {
    const { name, code = '', message } = rootCause(error)
    const cause =
      name === 'TimeoutError'
        ? `no reply in ${REPLY_SECONDS} seconds`
        : message || code
    const failure = `Cannot reach the server at ${url} (${cause}).`
    return new PlainError(NEVER_CONNECTED.has(code) ? failure : failure + doubt)
  }

  function refusal(status: number, bytes: Buffer, doubt: string) {
    const body = parseJson<RefusalBody>(bytes)
    if (status >= 500)
      return new PlainError(
        `${url}: ${body?.message ?? `failed with ${status}`}.${doubt}`,
      )
    if (!body?.code || !body.message) return notOurs(status)
    if (status === 401) return new PlainError(`${url}: ${body.message}.`)
    return new Refused(body.message + (body.status ? ` (${body.status})` : ''))
  }

  async function raw(line: Line, body?: Body) {
    const [method, path = ''] = line.split(' ')
    const writeKey = method === 'GET' ? '' : retryKey || randomUUID()
    const doubt =
      writeKey &&
      ` It may have been done. To repeat it safely, add --retry ${writeKey}`
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(writeKey && { 'idempotency-key': writeKey + path }),
      ...(body && { 'content-type': body.type }),
    }
    const signal = AbortSignal.timeout(REPLY_SECONDS * SECOND)
    const reply = await exchange(
      new URL(url + path),
      { method, headers, signal },
      body?.content,
    ).catch((error: unknown) => {
      throw noReply(error, doubt)
    })
    if (reply.status >= 300) throw refusal(reply.status, reply.bytes, doubt)
    return reply
  }

  async function json<Reply>(line: Line, value?: object) {
    const { status, bytes } = await raw(
      line,
      value && { type: 'application/json', content: JSON.stringify(value) },
    )
    const reply = parseJson<Reply>(bytes)
    if (!reply) throw notOurs(status)
    return reply
  }

  return { raw, json }
}
