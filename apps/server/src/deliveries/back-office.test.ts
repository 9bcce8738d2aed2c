import { activeStatuses } from '@delivery-partner/rules'
import { describe, expect, test } from 'vitest'
import {
  keyed,
  offeredTo,
  outcomeOf,
  useOrderDesk,
} from '../../testing/order-desk'
import { kmNorthOfShop, sampleOrder } from '../../testing/samples'

const server = await useOrderDesk()
const { ops } = server

const cash = { paymentMethod: 'cod', codAmountPaise: 54_900 }

describe('a correction', () => {
  test('reaches the partner, once', async () => {
    const { partner, order } = await server.deliveryAt('picked_up')
    const stream = await partner.listen()
    const line = `PATCH /ops/orders/${order.id}`
    const correction = {
      ...cash,
      dropAddress: 'Gate 2',
      dropLat: 13,
      dropLng: 77.6,
      customerPhone: '9900112233',
    }

    const corrected = await ops.ok(line, correction)

    const version = order.version + 1
    expect(await stream.next('order_update')).toMatchObject({
      status: 'picked_up',
      version,
    })
    expect(await stream.next('notification')).toMatchObject({
      messageKey: 'order_corrected',
      refId: order.id,
    })
    expect(await partner.ok(`GET /orders/${order.id}`)).toMatchObject({
      ...correction,
      version,
    })
    expect(await ops.ok(line, correction)).toEqual(corrected)
  })

  test('to prepaid leaves no cash to collect', async () => {
    const { order, enter } = await server.deliveryAt('out_for_delivery', cash)
    const line = `PATCH /ops/orders/${order.id}`

    await ops.ok(line, { paymentMethod: 'prepaid' })

    expect(
      (await enter(order.deliveryOtp)).body.balance.cashToHandInPaise,
    ).toBe(0)
    expect((await ops.refused(line, cash)).code).toBe('wrong_status')
  })

  test.each([
    { paymentMethod: 'cod' },
    { codAmountPaise: 100 },
    { dropLat: 13 },
    { customerPhone: '12345' },
    { basePaise: 1 },
    { status: 'delivered' },
  ])('of %j is refused', async (correction) => {
    const order = await server.createOrder()

    expect(
      outcomeOf(await ops.send(`PATCH /ops/orders/${order.id}`, correction)),
    ).toBe('invalid_input')
    expect(await server.read(order)).toEqual(order)
  })
})

describe('a cancellation', () => {
  const reason = 'The customer left town'

  test.each(activeStatuses)(
    'at %s tells the partner why, and frees them',
    async (status) => {
      const { partner, order } = await server.deliveryAt(status)
      const stream = await partner.listen()

      const { version, events } = await server.cancel(order, { reason })

      expect(events.at(-1)).toMatchObject({ status: 'cancelled', reason })
      expect(await stream.next('order_update')).toEqual({
        orderId: order.id,
        status: 'cancelled',
        version,
        reason,
      })
      expect((await stream.next('notification')).body).toContain(reason)
      expect(await partner.ok('GET /orders/active')).toEqual({ order: null })
      expect((await partner.ok('GET /transactions')).items).toEqual([])
      expect((await server.offerTo(partner)).status).toBe('offered')
    },
  )

  test('pays its compensation once, as an adjustment', async () => {
    const { partner, order } = await server.deliveryAt('out_for_delivery', cash)
    const stream = await partner.listen()
    const request = [
      `POST /ops/orders/${order.id}/cancel`,
      { reason, compensationPaise: 2500 },
    ]

    const cancelled = await ops.ok(...request, keyed('cancel'))

    expect(await ops.ok(...request, keyed('cancel'))).toEqual(cancelled)
    expect((await ops.refused(...request)).code).toBe('order_cancelled')
    expect(await stream.next('balance')).toMatchObject({
      availablePaise: 2500,
      cashToHandInPaise: 0,
    })
    expect((await stream.next('notification')).params).toMatchObject({
      amount: '₹25',
      reason,
    })
    expect((await partner.ok('GET /transactions')).items).toMatchObject([
      { type: 'adjustment', orderId: order.id, totalPaise: 2500 },
    ])
  })

  test('is refused without a reason, with nobody to pay, or after delivery', async () => {
    const waiting = await server.createOrder({ offerAt: server.timeIn(60_000) })
    const { order: delivered } = await server.deliveryAt('delivered')

    for (const [order, body, code] of [
      [waiting, { reason: ' ' }, 'invalid_input'],
      [waiting, { reason, compensationPaise: 100 }, 'invalid_input'],
      [delivered, { reason }, 'wrong_status'],
    ]) {
      expect(
        outcomeOf(await ops.send(`POST /ops/orders/${order.id}/cancel`, body)),
      ).toBe(code)
      expect(await server.read(order)).toEqual(order)
    }
  })
})

describe('a redispatched copy', () => {
  const copyOf = async (order) =>
    server.read({
      id: (await server.cancel(order, { redispatch: true })).redispatchedAs,
    })

  test('is the same job, afresh, for somebody else', async () => {
    const job = sampleOrder(cash)
    const { partner, order } = await server.deliveryAt('picked_up', job)
    await partner.ping()
    await partner.ok(`POST /orders/${order.id}/problem`, {
      reason: 'breakdown',
    })
    const other = await server.onlinePartner(kmNorthOfShop(5))

    expect(await copyOf(order)).toMatchObject({
      ...job,
      code: expect.stringContaining(order.code),
      status: 'offered',
      problem: null,
      offers: [{ partnerId: other.id }],
    })
  })

  test('waits for somebody else, even when copied again', async () => {
    const { partner, order } = await server.deliveryAt('accepted')

    const copy = await copyOf(await copyOf(order))

    expect((await partner.ping()).offer).toBeNull()
    const other = await server.onlinePartner()
    await expect.poll(() => offeredTo(other)).toBe(copy.id)
  })
})

test('ratings average over delivered orders, one for each', async () => {
  const { partner, order: first } = await server.deliveryAt('delivered')
  const second = await server.orderAt('delivered', partner)
  const active = await server.orderAt('accepted', partner)

  for (const [order, stars, outcome, avgRating] of [
    [active, 5, 'wrong_status', null],
    [first, 5, 'ok', 5],
    [second, 4, 'ok', 4.5],
    [second, 2, 'ok', 3.5],
    [second, 6, 'invalid_input', 3.5],
    [second, 4.5, 'invalid_input', 3.5],
  ]) {
    expect(
      outcomeOf(
        await ops.send(`POST /ops/orders/${order.id}/rating`, { stars }),
      ),
    ).toBe(outcome)
    expect(await partner.ok('GET /me')).toMatchObject({ avgRating })
  }
})
