import { SECOND } from '@delivery-partner/rules'
import { createFeed } from './feed'
import type { Phone } from './phone'

/** A smaller difference is drift; a larger one is a clock that was changed. */
export const CLOCK_JUMP_MS = SECOND

/**
 * The server's time, as an offset from the phone's. A message's time is old by
 * however long it travelled, so each one only bounds the offset. We keep to
 * the late end of those bounds: an offer may close early, but never shows stale.
 */
export function createServerClock(phone: Pick<Phone, 'now' | 'uptime'>) {
  const heard = createFeed<void>()
  let offsetMs = 0
  let isMeasured = false
  let lastHeard = 0
  let leadOverUptime = phone.now() - phone.uptime()
  let setBacks = 0

  function moveOn(ms: number) {
    offsetMs += Math.max(Math.round(ms), 0)
    if (ms > CLOCK_JUMP_MS) isMeasured = false
  }

  /** Sleep only widens the clock's lead over uptime, so a loss is the clock set back. */
  function phoneNow() {
    const time = phone.now()
    const lostMs = leadOverUptime - (time - phone.uptime())
    leadOverUptime -= lostMs
    if (lostMs > CLOCK_JUMP_MS) {
      setBacks++
      moveOn(lostMs)
    }
    return time
  }

  const now = () => phoneNow() + offsetMs

  function hear(serverTime: number, latestOffsetMs?: number) {
    lastHeard = serverTime
    moveOn(serverTime - now())
    if (latestOffsetMs !== undefined) {
      offsetMs = Math.min(isMeasured ? offsetMs : Infinity, latestOffsetMs)
      isMeasured = true
    }
    heard.emit()
  }

  return {
    now,
    offsetMs: () => (phoneNow(), offsetMs),
    lastHeard: () => lastHeard,
    hear,
    onHeard: heard.listen,

    startRoundTrip() {
      const sentAt = phoneNow()
      const setBacksBefore = setBacks
      return (serverTime: number) => {
        const latest = serverTime - Math.min(sentAt, phoneNow())
        hear(serverTime, setBacks === setBacksBefore ? latest : undefined)
      }
    },

    /** A time still to come is from a server whose clock was wrong, and outdates nothing. */
    isOutdated: (instant: string, by: string) =>
      instant < by && Date.parse(by) <= now() + CLOCK_JUMP_MS,

    /** The last launch's offset, to go by until the server answers. */
    assume(rememberedMs: number) {
      if (!lastHeard) offsetMs = rememberedMs
    },
  }
}

export type ServerClock = ReturnType<typeof createServerClock>
