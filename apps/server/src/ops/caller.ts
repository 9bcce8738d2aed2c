import { randomUUID } from 'node:crypto'
import { type RefusalBody, SECOND } from '@delivery-partner/rules'
import { PlainError, rootCause } from '../platform/plain-error'

const REPLY_SECONDS = 60

export interface Connection {
  url: string
  token?: string
  /** Given, it makes each write a repeat of the one that had this key. */
  retryKey?: string
}

type Line = `${'GET' | 'POST' | 'PATCH'} /${string}`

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

  async function exchange(path: string, request: RequestInit) {
    const reply = await fetch(url + path, {
      ...request,
      // Following a redirect would turn a write into a read that succeeds.
      redirect: 'manual',
      signal: AbortSignal.timeout(REPLY_SECONDS * SECOND),
    })
    return { reply, bytes: Buffer.from(await reply.arrayBuffer()) }
  }

  async function raw(line: Line, body?: unknown) {
    const [method, path = ''] = line.split(' ')
    const writeKey = method === 'GET' ? '' : retryKey || randomUUID()
    const doubt =
      writeKey &&
      ` It may have been done. To repeat it safely, add --retry ${writeKey}`
    const isForm = body instanceof FormData
    const { reply, bytes } = await exchange(path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(writeKey && { 'idempotency-key': writeKey + path }),
        ...(writeKey && !isForm && { 'content-type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    }).catch((error: unknown) => {
      throw noReply(error, doubt)
    })
    if (!reply.ok) throw refusal(reply.status, bytes, doubt)
    return { bytes, contentType: reply.headers.get('content-type') }
  }

  async function json<Reply>(line: Line, body?: unknown) {
    const reply = parseJson<Reply>((await raw(line, body)).bytes)
    if (!reply) throw notOurs(200)
    return reply
  }

  return { raw, json }
}
