import { once } from 'node:events'
import { notInArray } from 'drizzle-orm'
import { levels } from 'pino'
import { afterEach, expect } from 'vitest'
import { orders } from '../src/orders/tables'
import { partners } from '../src/partners/tables'
import { atOnce } from './back-office'
import { useServer } from './use-server'

/**
 * A server for tests of orders. Each test starts with nobody online and no
 * order open, and fails if the server logged an error while it ran.
 */
export async function useOrderDesk(variables) {
  const server = await useServer(variables)

  afterEach(async () => {
    const { db } = server.platform.database
    await db.update(partners).set({ isOnline: false })
    const open = await db
      .select({ id: orders.id })
      .from(orders)
      .where(notInArray(orders.status, ['delivered', 'cancelled']))
    for (const order of open) await server.cancel(order)
    const logged = server.logLines.splice(0)
    expect(logged.filter(({ level }) => level >= levels.values.error)).toEqual(
      [],
    )
  })

  return Object.assign(server, {
    timeIn: (ms) => new Date(server.now() + ms).toISOString(),
    onlinePartners: (count, point) =>
      atOnce(count, () => server.onlinePartner(point)),

    /** A new partner with an order taken as far as `status`. */
    async deliveryAt(status, changes) {
      const partner = await server.onlinePartner()
      const order = await server.orderAt(status, partner, changes)
      const enter = (code, more, headers) =>
        partner.send(`POST /orders/${order.id}/otp`, { code, ...more }, headers)
      return { partner, order, enter }
    },

    /** For a test that has moved the clock past the access token's life. */
    async renewToken(partner) {
      const { accessToken, refreshToken } = await server.anyone.ok(
        'POST /auth/refresh',
        { refreshToken: partner.refreshToken },
      )
      Object.assign(partner, { token: accessToken, refreshToken })
    },
  })
}

/** The id of the order that is on offer to a partner, or null. */
export const offeredTo = async (partner) =>
  (await partner.ok('GET /offer')).offer?.orderId ?? null

export const accept = (partner, { id }) =>
  partner.ok(`POST /orders/${id}/accept`)

export const reject = (partner, { id }) =>
  partner.ok(`POST /orders/${id}/reject`, { reason: 'too_far' })

export const keyed = (key) => ({ 'idempotency-key': key })

/** The data of every frame of a type that the server has sent so far. */
export async function sentSoFar({ socket, frames }, type) {
  socket.ping()
  await once(socket, 'pong')
  return frames.filter((frame) => frame.type === type).map(({ data }) => data)
}

/** "ok", or the code of the refusal. */
export const outcomeOf = ({ status, body }) =>
  status === 200 ? 'ok' : body.code
