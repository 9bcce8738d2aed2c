import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND } from '@delivery-partner/rules'
import pg from 'pg'
import type { Logger } from 'pino'
import { connectionTo } from '../database/postgres'

const CHANNEL = 'delivery_partner_frames'
const ID_LENGTH = 36
// PostgreSQL refuses a payload of 8,000 bytes; field limits keep frames under it.
const PAYLOAD_BYTES = 7900
const CHECK_EVERY_MS = SECOND
const GATHER_MS = 2

interface RelayOptions {
  log: Logger
  onMessage(partnerId: string, message: string): void
  /** Messages may have been lost. */
  onGap(): void
}

/** Lines joined into as few payloads as will hold them, each led by `header`. */
function pack(header: string, lines: string[]) {
  const payloads: string[] = []
  let room = 0
  for (const line of lines) {
    const bytes = Buffer.byteLength(line) + 1
    if (bytes > room) {
      payloads.push(header)
      room = PAYLOAD_BYTES
    }
    payloads[payloads.length - 1] += `\n${line}`
    room -= bytes
  }
  return payloads
}

/**
 * Carries messages between servers by LISTEN and NOTIFY, in batches after the
 * commit. A payload with no lines says that its sender lost some.
 */
export async function openRelay(
  url: string,
  { log, onMessage, onGap }: RelayOptions,
) {
  const serverId = randomUUID()
  let client: pg.Client | null = null
  let outgoing: string[] = []
  let sending: Promise<void> | null = null
  let closed = false

  function receive({ payload }: pg.Notification) {
    if (!payload || payload.startsWith(serverId)) return
    const lines = payload.split('\n').slice(1)
    if (!lines.length) onGap()
    for (const line of lines)
      onMessage(line.slice(0, ID_LENGTH), line.slice(ID_LENGTH))
  }

  function drop(lost: pg.Client, err: unknown) {
    if (client !== lost) return
    log.warn({ err }, 'lost the connection that carries frames between servers')
    client = null
    void lost.end()
  }

  async function connect() {
    const fresh = new pg.Client({
      ...connectionTo(url),
      query_timeout: 5 * SECOND,
    })
    fresh.on('notification', receive).on('error', (error) => drop(fresh, error))
    try {
      await fresh.connect()
      await fresh.query(`listen ${CHANNEL}`)
      if (!closed) client = fresh
    } finally {
      if (client !== fresh) void fresh.end()
    }
  }

  async function notify(payloads: string[]) {
    const used = client
    await used
      ?.query({
        name: 'notify',
        text: `select count(pg_notify('${CHANNEL}', payload)) from unnest($1::text[]) payload`,
        values: [payloads],
      })
      .catch((error: unknown) => drop(used, error))
  }

  async function sendAll() {
    while (outgoing.length) {
      await sleep(GATHER_MS)
      const lines = outgoing
      outgoing = []
      await notify(pack(serverId, lines))
    }
    sending = null
  }

  async function stayConnected() {
    while (!closed) {
      // An empty send finds a link that died without a word.
      if (client) await notify([])
      else
        await connect().then(
          () => (onGap(), notify([serverId])),
          () => {},
        )
      await sleep(CHECK_EVERY_MS, null, { ref: false })
    }
  }

  await connect()
  void stayConnected()

  return {
    publish(partnerId: string, message: string) {
      outgoing.push(partnerId + message)
      sending ??= sendAll()
    },
    async close() {
      closed = true
      await sending
      const last = client
      client = null
      await last?.end()
    },
  }
}
