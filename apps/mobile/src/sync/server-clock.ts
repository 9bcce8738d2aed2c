/**
 * The server's time, as an offset from the phone's. A message's time is old by
 * however long it travelled, so each one only bounds the offset. We keep to
 * the late end of those bounds: an offer may close early, but never shows stale.
 */
export function createServerClock(phoneNow: () => number) {
  let offsetMs = 0
  let isMeasured = false

  function hear(serverTime: number) {
    offsetMs = Math.max(offsetMs, serverTime - phoneNow())
  }

  return {
    now: () => phoneNow() + offsetMs,
    offsetMs: () => offsetMs,
    hear,

    startRoundTrip() {
      const sentAt = phoneNow()
      return (serverTime: number) => {
        offsetMs = Math.min(
          isMeasured ? offsetMs : Infinity,
          serverTime - sentAt,
        )
        isMeasured = true
        hear(serverTime)
      }
    },

    /** The last launch's offset, to go by until the server answers. */
    assume(rememberedMs: number) {
      if (!isMeasured) offsetMs = rememberedMs
    },
  }
}

export type ServerClock = ReturnType<typeof createServerClock>
