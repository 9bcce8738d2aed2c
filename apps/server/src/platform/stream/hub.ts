import type { FrameData, FrameType } from '@delivery-partner/rules'
import type { Logger } from 'pino'
import type { Clock } from '../clock'
import type { PhoneSocket, Session } from './phone-socket'
import { openRelay } from './relay'

// A phone on a poor link leaves dead sockets behind it for a while.
const SOCKETS_PER_PARTNER = 8

interface HubOptions {
  clock: Clock
  log: Logger
  databaseUrl: string | undefined
}

/** Gets a frame to a partner's phone, whichever server it is connected to. */
export async function createHub({ clock, log, databaseUrl }: HubOptions) {
  const sockets = new Map<string, PhoneSocket[]>()

  const frameText = <Type extends FrameType>(
    type: Type,
    data: FrameData<Type>,
  ) => JSON.stringify({ type, data, serverTime: clock() })

  // A message is a frame's JSON, or the id of a session that has ended.
  function deliverHere(partnerId: string, message: string) {
    for (const socket of sockets.get(partnerId) ?? []) {
      if (message.startsWith('{')) socket.deliver(message)
      else if (message === socket.session?.id) socket.refuseToken()
    }
  }

  function askAllToRefetch() {
    const ready = frameText('ready', null)
    for (const partnerId of sockets.keys()) deliverHere(partnerId, ready)
  }

  const relay = databaseUrl
    ? await openRelay(databaseUrl, {
        log,
        onMessage: deliverHere,
        onGap: askAllToRefetch,
      })
    : null

  function deliver(partnerId: string, message: string) {
    deliverHere(partnerId, message)
    relay?.publish(partnerId, message)
  }

  return {
    frameText,

    tell<Type extends FrameType>(
      partnerId: string,
      type: Type,
      data: FrameData<Type>,
    ) {
      deliver(partnerId, frameText(type, data))
    },

    endSession: ({ partnerId, id }: Session) => deliver(partnerId, id),

    subscribe(partnerId: string, socket: PhoneSocket) {
      const held = sockets.get(partnerId) ?? []
      if (held.length >= SOCKETS_PER_PARTNER) held.shift()?.terminate()
      sockets.set(partnerId, held.concat(socket))
    },

    unsubscribe(partnerId: string, socket: PhoneSocket) {
      const left = sockets.get(partnerId)?.filter((held) => held !== socket)
      if (left?.length) sockets.set(partnerId, left)
      else sockets.delete(partnerId)
    },

    close: async () => relay?.close(),
  }
}

export type Hub = Awaited<ReturnType<typeof createHub>>
