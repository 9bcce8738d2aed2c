import { limits, type Ping, pingSchema } from '@delivery-partner/rules'
import { z } from 'zod'
import { isFinalRefusal } from '../utils/failure'
import { coalesced } from '../utils/promises'
import type { Parts } from './parts'
import type { Fix } from './phone'

// A fix that comes a little early still counts, or every other one would be lost.
const EARLY_SHARE = 0.9

/** Six decimals of a degree are about 10 cm; more would only cost data. */
const rounded = (degrees: number) => Math.round(degrees * 1e6) / 1e6

/** Positions are stored first, and removed only when the server has them. */
export function createPingBuffer(
  { phone, clock, saved }: Parts,
  send: (pings: Ping[]) => Promise<void>,
) {
  const buffer = saved('pings', { shape: z.array(pingSchema), empty: [] })
  let lastKeptAt = -Infinity
  let lastSentAt = -Infinity

  const toPing = ({ lat, lng, accuracyM, time, mocked }: Fix) =>
    pingSchema.safeParse({
      lat: rounded(lat),
      lng: rounded(lng),
      accuracyM: accuracyM && Math.round(accuracyM),
      at: new Date(time + clock.offsetMs()).toJSON(),
      mocked: mocked || undefined,
    }).data

  const flush = coalesced(async () => {
    const sent = buffer.get()
    lastSentAt = phone.now()
    await send(sent).catch((error: unknown) => {
      if (!isFinalRefusal(error)) throw error
    })
    const done = new Set(sent)
    if (done.size)
      await buffer.set(buffer.get().filter((ping) => !done.has(ping)))
  })

  /** With no new position it still calls in on time, since the reply carries offers. */
  async function record(fixes: Fix[], everyMs: number) {
    // Either way round, because the phone's clock can be set back.
    const isDue = (time: number, last: number) =>
      Math.abs(time - last) >= everyMs * EARLY_SHARE
    const pings = fixes.flatMap((fix) => {
      const ping = isDue(fix.time, lastKeptAt) && toPing(fix)
      if (ping) lastKeptAt = fix.time
      return ping || []
    })
    if (pings.length)
      await buffer.set(
        [...buffer.get(), ...pings].slice(-limits.pingsPerRequest),
      )
    if (pings.length || isDue(phone.now(), lastSentAt)) await flush()
  }

  return { record, flush, isEmpty: () => !buffer.get().length }
}
