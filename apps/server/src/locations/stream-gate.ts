import { offerWaitingOrders } from '../dispatch/dispatcher'
import { batched } from '../platform/batch'
import type { Platform } from '../platform/context'
import type { SessionGate } from '../platform/http/guards'
import type { StreamGate } from '../platform/stream/socket-server'
import { markHeard } from './presence'

/** An open stream counts as being heard from, as a ping does. */
export function createStreamGate(
  platform: Platform,
  sessions: SessionGate,
): StreamGate {
  const hear = batched(async (partnerIds: string[]) => {
    await markHeard(platform.context(), partnerIds)
    // Not awaited, so that a new socket is subscribed before its offer is made.
    void platform.background.run(() => offerWaitingOrders(platform, partnerIds))
    return () => true
  })

  return {
    sessionOf: sessions.sessionOf,
    attend: async (session) =>
      (await sessions.isLive(session)) && hear(session.partnerId),
  }
}
