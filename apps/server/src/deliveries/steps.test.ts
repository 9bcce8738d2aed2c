import { HOUR, MINUTE } from '@delivery-partner/rules'
import { describe, expect, test } from 'vitest'
import { accept, keyed, useOrderDesk } from '../../testing/order-desk'
import { kmNorthOfShop, shop } from '../../testing/samples'

const server = await useOrderDesk()
const { ops } = server

/** Each step of a delivery, in order, as the right caller sends it. */
function stepsOf({ id, deliveryOtp }, partner) {
  const byShop = (status) => () =>
    ops.send(`POST /ops/orders/${id}/status`, { status })
  const byPartner = (status) => () =>
    partner.send(`POST /orders/${id}/status`, { status, ...shop })
  return {
    packing: byShop('packing'),
    ready_for_pickup: byShop('ready_for_pickup'),
    picked_up: byPartner('picked_up'),
    out_for_delivery: byPartner('out_for_delivery'),
    delivered: () =>
      partner.send(`POST /orders/${id}/otp`, { code: deliveryOtp }),
  }
}

const partnerActions = ({ id, deliveryOtp }) => [
  [`POST /orders/${id}/status`, { status: 'picked_up', ...shop }],
  [`POST /orders/${id}/otp`, { code: deliveryOtp }],
  [`POST /orders/${id}/otp/resend`],
  [`POST /orders/${id}/problem`, { reason: 'breakdown' }],
]

async function readyOrder() {
  const partner = await server.onlinePartner(shop)
  const order = await server.orderAt('ready_for_pickup', partner)
  const pickUp = async (more, headers) =>
    (
      await partner.send(
        `POST /orders/${order.id}/status`,
        { status: 'picked_up', ...more },
        headers,
      )
    ).body
  return { partner, order, pickUp }
}

describe('steps', () => {
  test('only the next one is taken, and each is told and recorded, even offline', async () => {
    const partner = await server.onlinePartner()
    const order = await server.orderAt('accepted', partner)
    const stream = await partner.listen()
    await partner.setOnline(false)
    const steps = Object.entries(stepsOf(order, partner))

    for (const [index, [status, take]] of steps.entries()) {
      for (const [, takeAnother] of steps.toSpliced(index, 1))
        expect((await takeAnother()).body.code).toBe('wrong_status')
      expect((await take()).status).toBe(200)

      const version = order.version + index + 1
      const seen = await partner.ok(`GET /orders/${order.id}`)
      expect(await stream.next('order_update')).toEqual({
        orderId: order.id,
        status,
        version,
      })
      expect(seen).toMatchObject({ status, version, otpAttempts: 0 })
      expect(seen.events.slice(2 + index)).toMatchObject([{ status }])
    }
  })

  test('neither side can take the other’s, or skip the code', async () => {
    const { partner, order } = await readyOrder()

    for (const [caller, root, status] of [
      [partner, '', 'packing'],
      [partner, '', 'delivered'],
      [ops, '/ops', 'picked_up'],
      [ops, '/ops', 'delivered'],
    ])
      expect(
        await caller.refused(`POST ${root}/orders/${order.id}/status`, {
          status,
        }),
      ).toMatchObject({ code: 'invalid_input' })
  })

  test('none is taken before the accept, or by a partner who lost', async () => {
    const [winner, loser] = await server.onlinePartners(2)
    const order = await server.offerTo([winner, loser])
    expect((await stepsOf(order, winner).packing()).body.code).toBe(
      'wrong_status',
    )

    await accept(winner, order)

    for (const action of partnerActions(order))
      expect((await loser.send(...action)).status).toBe(404)
  })

  test('any that reaches a cancelled order is refused as such', async () => {
    const { partner, order } = await readyOrder()
    await server.cancel(order)

    for (const action of [
      ...partnerActions(order),
      [`POST /orders/${order.id}/accept`],
    ])
      expect((await partner.refused(...action)).code).toBe('order_cancelled')
  })

  test('a pickup tapped before the order was ready lands once, with its tap time', async () => {
    const partner = await server.onlinePartner()
    const order = await server.orderAt('packing', partner)
    const tap = { status: 'picked_up', at: server.timeIn(0), ...shop }
    const queued = [`POST /orders/${order.id}/status`, tap, keyed('tap')]
    expect(await partner.refused(...queued)).toMatchObject({
      code: 'wrong_status',
      status: 'packing',
    })

    server.skip(10 * MINUTE)
    await stepsOf(order, partner).ready_for_pickup()
    await partner.ping(kmNorthOfShop(2))
    const picked = await partner.ok(...queued)

    expect(picked.events.at(-1)).toMatchObject(tap)
    expect(await partner.ok(...queued)).toEqual(picked)
  })

  test('a tap time from the future counts as now', async () => {
    const { pickUp } = await readyOrder()

    const { events } = await pickUp({ ...shop, at: server.timeIn(HOUR) })

    expect(Date.parse(events.at(-1).at)).toBeLessThanOrEqual(server.now())
  })
})

describe('the 200 m rule', () => {
  test.each([
    [201, kmNorthOfShop(0.201)],
    [1000, kmNorthOfShop(1)],
    [null, {}],
  ])(
    'at %s m, pickup needs a reason, which operations see',
    async (distanceM, position) => {
      const { order, pickUp } = await readyOrder()
      const reason = 'No GPS in the basement'

      for (const overrideReason of [undefined, ' '])
        expect(await pickUp({ ...position, overrideReason })).toMatchObject({
          code: 'too_far_from_pickup',
          distanceM,
        })
      await pickUp({ ...position, overrideReason: reason })

      const seen = await server.read(order)
      expect(seen).toMatchObject({
        overrideReason: reason,
        needsAttention: ['distance_override'],
      })
      expect(seen.events.at(-1)).toMatchObject({
        status: 'picked_up',
        reason,
        ...position,
      })
    },
  )

  test.each([undefined, 'The pin looked wrong'])(
    'at 200 m, pickup is no override, with the reason %s',
    async (overrideReason) => {
      const { order, pickUp } = await readyOrder()

      await pickUp({ ...kmNorthOfShop(0.2), overrideReason })

      expect(await server.read(order)).toMatchObject({
        status: 'picked_up',
        needsAttention: [],
      })
    },
  )

  test('half a position is refused', async () => {
    const { pickUp } = await readyOrder()

    expect((await pickUp({ lat: shop.lat })).fields).toHaveProperty('lng')
  })
})

test('a reported problem reaches operations and stops nothing', async () => {
  const { partner, order, pickUp } = await readyOrder()
  const line = `POST /orders/${order.id}/problem`
  expect(
    (await partner.refused(line, { reason: 'other' })).fields,
  ).toHaveProperty('text')

  for (const reason of [
    'order_not_ready',
    'customer_unreachable',
    'refused',
    'breakdown',
    'other',
  ]) {
    await partner.ok(line, { reason, text: 'Since 6 pm' })

    const seen = await server.read(order)
    expect(seen).toMatchObject({ problem: reason, needsAttention: ['problem'] })
    expect(seen.events.at(-1)).toMatchObject({ reason, text: 'Since 6 pm' })
  }
  expect((await pickUp(shop)).status).toBe('picked_up')
})
