import type { Server } from 'node:http'
import {
  authFrame,
  HEARTBEAT_EVERY_MS,
  SECOND,
  streamCloseCodes,
} from '@delivery-partner/rules'
import { type RawData, type WebSocket, WebSocketServer } from 'ws'
import type { Platform } from '../context'
import { PhoneSocket, type Session } from './phone-socket'

const LARGEST_FRAME_BYTES = 4096
const TICK_MS = 200
const SIGN_IN_TICKS = (5 * SECOND) / TICK_MS
const HEARTBEAT_TICKS = HEARTBEAT_EVERY_MS / TICK_MS
const PING_TICKS = (20 * SECOND) / TICK_MS
const GOING_AWAY = 1001
const TRY_AGAIN_LATER = 1013

export interface StreamGate {
  sessionOf(accessToken: string): Session | null
  /** Records that the phone is there. False once its session has ended. */
  attend(session: Session): Promise<boolean>
}

function tokenIn(frame: RawData) {
  try {
    return authFrame.parse(JSON.parse(frame.toString())).token
  } catch {
    return null
  }
}

/** Serves `/stream`, and gives a way to close it. */
export function serveStream(
  server: Server,
  { hub, background, clock }: Platform,
  gate: StreamGate,
) {
  const stream = new WebSocketServer({
    noServer: true,
    path: '/stream',
    maxPayload: LARGEST_FRAME_BYTES,
    WebSocket: PhoneSocket,
  })
  stream.on('headers', (lines) => lines.push(`X-Server-Time: ${clock()}`))

  async function attend(socket: PhoneSocket, session: Session) {
    // Undefined when the database could not be asked.
    const isLive = await background.run(() => gate.attend(session))
    if (isLive === false) return socket.refuseToken()
    if (socket.isSubscribed || socket.readyState !== socket.OPEN) return
    if (!isLive) return socket.close(TRY_AGAIN_LATER)
    hub.subscribe(session.partnerId, socket)
    socket.isSubscribed = true
    // Phones that connect together must not all beat together.
    socket.ageTicks = Math.floor(Math.random() * PING_TICKS)
    socket.deliver(hub.frameText('ready', null))
  }

  function onMessage(this: WebSocket, frame: RawData) {
    const socket = this as PhoneSocket
    socket.countFrame()
    // `ws` goes on reading until the other end agrees to close.
    if (socket.readyState !== socket.OPEN) return
    const token = socket.session ? null : tokenIn(frame)
    if (token === null) return socket.close(streamCloseCodes.badFrame)
    socket.session = gate.sessionOf(token)
    if (socket.session) void attend(socket, socket.session)
    else socket.refuseToken()
  }

  function onPing(this: WebSocket) {
    const socket = this as PhoneSocket
    socket.countFrame()
  }

  function onPong(this: WebSocket) {
    const socket = this as PhoneSocket
    socket.countFrame()
    if (socket.owesPong && socket.session) void attend(socket, socket.session)
    socket.owesPong = false
  }

  function onClose(this: WebSocket) {
    const socket = this as PhoneSocket
    if (socket.session) hub.unsubscribe(socket.session.partnerId, socket)
  }

  // `ws` closes the socket itself after a protocol error.
  const onError = () => {}

  server.on('upgrade', (request, connection, head) =>
    stream.handleUpgrade(request, connection, head, (socket) => {
      socket.connection = connection
      socket
        .on('message', onMessage)
        .on('ping', onPing)
        .on('pong', onPong)
        .on('close', onClose)
        .on('error', onError)
    }),
  )

  const ticker = setInterval(() => {
    const heartbeat = hub.frameText('heartbeat', null)
    for (const socket of stream.clients) {
      const age = ++socket.ageTicks
      socket.framesThisTick = 0
      if (!socket.session && age === SIGN_IN_TICKS)
        socket.close(streamCloseCodes.signInTooSlow)
      if (!socket.isSubscribed) continue
      if (age % HEARTBEAT_TICKS === 0) socket.deliver(heartbeat)
      if (age % PING_TICKS === 0) socket.checkLink()
    }
  }, TICK_MS)

  return function closeStream() {
    clearInterval(ticker)
    stream.close()
    for (const socket of stream.clients) {
      socket.close(GOING_AWAY)
      socket.terminate()
    }
  }
}
