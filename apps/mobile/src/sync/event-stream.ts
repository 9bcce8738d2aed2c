import {
  HEARTBEAT_EVERY_MS,
  SECOND,
  type ServerFrame,
  serverFrame,
  streamCloseCodes,
} from '@delivery-partner/rules'
import type { Authorised } from '../api/authorise'
import { succeeds } from '../utils/promises'
import type { Parts } from './parts'
import type { Phone } from './phone'
import type { Link } from './status'

const SILENCE_MS = 2 * HEARTBEAT_EVERY_MS + SECOND
const FIRST_RETRY_MS = SECOND / 2
const LONGEST_RETRY_MS = 8 * SECOND

interface Listeners {
  onFrame(frame: ServerFrame): void
  onLink(link: Link): void
}

/** Undefined for anything that this version of the app does not know. */
function readFrame(data: unknown) {
  try {
    return serverFrame.parse(JSON.parse(String(data)))
  } catch {
    return undefined
  }
}

/** Keeps one signed-in socket open for as long as it is wanted. */
export function createEventStream(
  { phone, clock }: Parts,
  auth: Authorised,
  { onFrame, onLink }: Listeners,
) {
  let socket: ReturnType<Phone['openSocket']> | null = null
  let next: { isDue(): boolean; action(): void; cancel(): void } | null = null
  let failures = 0

  // Kept as a deadline too, since timers freeze in the background.
  function schedule(action: () => void, ms: number) {
    next?.cancel()
    const since = phone.now()
    // Either way round, because the phone's clock can be set back.
    const isDue = () => Math.abs(phone.now() - since) >= ms
    next = { isDue, action, cancel: phone.setTimer(action, ms) }
  }

  function drop() {
    const replaced = socket
    socket = null
    replaced?.close()
  }

  function retryLater() {
    drop()
    const waitMs = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS)
    schedule(connect, (waitMs * (1 + phone.random())) / 2)
    onLink('down')
  }

  function connect({ justRenewed = false } = {}) {
    const own = phone.openSocket(
      `${phone.serverUrl.replace(/^http/, 'ws')}/stream`,
    )
    let token = auth.accessToken()
    let endRoundTrip: ((serverTime: number) => void) | null = null
    socket = own
    schedule(retryLater, SILENCE_MS)

    own.onopen = () => {
      // On Android a socket closed while connecting can still open.
      if (socket !== own) return own.close()
      token = auth.accessToken()
      endRoundTrip = clock.startRoundTrip()
      own.send(JSON.stringify({ type: 'auth', token }))
    }

    own.onmessage = ({ data }) => {
      if (socket !== own) return
      schedule(retryLater, SILENCE_MS)
      const frame = readFrame(data)
      if (!frame) return
      const setClock = endRoundTrip ?? clock.hear
      setClock(frame.serverTime)
      endRoundTrip = null
      failures = 0
      onLink('live')
      onFrame(frame)
    }

    own.onclose = async ({ code }) => {
      if (socket !== own) return
      const needsToken = code === streamCloseCodes.tokenRefused && !justRenewed
      const renewed = needsToken && (await succeeds(() => auth.renew(token)))
      if (socket !== own) return
      if (renewed) connect({ justRenewed: true })
      else retryLater()
    }
  }

  return {
    setWanted(isWanted: boolean) {
      if (isWanted === (next !== null)) return
      if (isWanted) return connect()
      drop()
      next?.cancel()
      next = null
      onLink('connecting')
    },

    /** Does what a frozen timer would have done by now. */
    check() {
      if (next?.isDue()) next.action()
    },

    /** Skips the wait before the next try. */
    retryNow() {
      if (next && !socket) connect()
    },
  }
}
