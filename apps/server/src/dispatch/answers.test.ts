import { SECOND } from '@delivery-partner/rules'
import { describe, expect, test } from 'vitest'
import {
  accept,
  offeredTo,
  reject,
  sentSoFar,
  useOrderDesk,
} from '../../testing/order-desk'
import { sampleOrder } from '../../testing/samples'

const server = await useOrderDesk()

const { customerName, customerPhone } = sampleOrder()
const theCustomer = new RegExp(`${customerName}|${customerPhone}`)

async function offerToTwo() {
  const [partner, rival] = await server.onlinePartners(2)
  const stream = await partner.listen()
  const order = await server.offerTo([partner, rival])
  return { partner, rival, stream, order, offer: await stream.next('offer') }
}

describe('an open offer', () => {
  test('is the same by frame, by request and in a ping’s reply', async () => {
    const { partner, stream, order, offer } = await offerToTwo()
    const { id, orderId, ...terms } = offer

    expect(order).toMatchObject({ id: orderId, ...terms })
    expect(terms).toMatchObject({
      itemCount: 3,
      totalWeightGrams: 1450,
      basePaise: 4000,
      bonusPaise: 1200,
      tipPaise: 1000,
    })
    expect(await partner.ok('GET /offer')).toEqual({ offer })
    expect(await partner.ping()).toMatchObject({ offer })
    expect(await stream.next('notification')).toMatchObject({
      id,
      kind: 'new_order',
      refId: order.id,
      body: `From ${order.pickupAddress} to ${order.dropAddress}`,
    })
  })

  test('is sent again when corrected, with its id and deadline', async () => {
    const { partner, stream, order, offer } = await offerToTwo()
    const correction = {
      dropAddress: 'Gate 2',
      paymentMethod: 'cod',
      codAmountPaise: 54_900,
    }

    await server.ops.ok(`PATCH /ops/orders/${order.id}`, correction)

    const corrected = { ...offer, ...correction, version: offer.version + 1 }
    expect(await stream.next('offer')).toEqual(corrected)
    expect(await partner.ok('GET /offer')).toEqual({ offer: corrected })
    expect(await sentSoFar(stream, 'notification')).toHaveLength(1)
  })

  test('does not exist for a partner who was not asked', async () => {
    const { order } = await offerToTwo()
    const stranger = await server.signIn()

    for (const [line, body] of [
      [`GET /orders/${order.id}`],
      [`POST /orders/${order.id}/accept`],
      [`POST /orders/${order.id}/reject`, { reason: 'too_far' }],
    ])
      expect((await stranger.send(line, body)).status).toBe(404)
  })
})

describe('accepting', () => {
  test('gives the order with its customer, and can be repeated later', async () => {
    const { partner, order } = await offerToTwo()

    const accepted = await accept(partner, order)
    await server.pass(46 * SECOND)

    expect(accepted).toMatchObject({
      status: 'accepted',
      partnerId: partner.id,
      customerName,
      customerPhone,
      items: order.items,
      events: [{ status: 'offered' }, { status: 'accepted' }],
    })
    expect(await accept(partner, order)).toEqual(accepted)
    expect(await partner.ok('GET /orders/active')).toEqual({ order: accepted })
    expect(await offeredTo(partner)).toBeNull()
  })

  test('checks the deadline itself', async () => {
    const { partner, order } = await offerToTwo()
    server.skip(45 * SECOND)

    expect(
      await partner.refused(`POST /orders/${order.id}/accept`),
    ).toMatchObject({ code: 'offer_expired' })
    expect(await offeredTo(partner)).toBeNull()
  })

  test('too late is "offer expired" even if another has since taken it', async () => {
    const [slow, quick] = await server.onlinePartners(2)
    const order = await server.offerTo(slow)
    server.skip(30 * SECOND)
    await server.ops.ok(`POST /ops/orders/${order.id}/offer`, {
      partnerIds: [quick.id],
    })
    server.skip(15 * SECOND)

    await accept(quick, order)

    expect(await slow.refused(`POST /orders/${order.id}/accept`)).toMatchObject(
      { code: 'offer_expired' },
    )
    expect((await slow.ok(`GET /orders/${order.id}`)).status).toBe('expired')
  })
})

describe('rejecting', () => {
  test('needs a listed reason, and text for "other"', async () => {
    const { partner, order } = await offerToTwo()

    for (const [field, body] of [
      ['reason', {}],
      ['reason', { reason: 'raining' }],
      ['text', { reason: 'other' }],
      ['text', { reason: 'other', text: ' \u200b ' }],
    ]) {
      const { fields } = await partner.refused(
        `POST /orders/${order.id}/reject`,
        body,
      )
      expect(fields).toHaveProperty(field)
    }
    expect(await offeredTo(partner)).toBe(order.id)
  })

  test('stores one event, which the winner never sees', async () => {
    const { partner, rival, order } = await offerToTwo()
    const line = `POST /orders/${order.id}/reject`
    const why = { reason: 'other', text: 'The road is flooded' }

    await partner.ok(line, why)
    await partner.ok(line, why)

    const { events } = await server.read(order)
    expect(events.slice(2)).toMatchObject([
      { status: 'rejected', partnerId: partner.id, ...why },
    ])
    expect(JSON.stringify(await accept(rival, order))).not.toContain(why.text)
    expect((await rival.refused(line, why)).code).toBe('wrong_status')
  })
})

const expired = { code: 'offer_expired', message: 'offer expired' }

test.each([
  [
    'a rival',
    'taken',
    { code: 'order_taken', message: 'order taken' },
    ({ rival, order }) => accept(rival, order),
  ],
  [
    'operations',
    'cancelled',
    { code: 'order_cancelled' },
    ({ order }) => server.cancel(order),
  ],
  [
    'a rejection',
    'rejected',
    expired,
    ({ partner, order }) => reject(partner, order),
  ],
  [
    'going offline',
    'expired',
    expired,
    ({ partner }) => partner.setOnline(false),
  ],
  ['the timer', 'expired', expired, () => server.skip(44 * SECOND)],
])(
  'an offer closed by %s is %s everywhere, and hides the customer',
  async (_, status, refusal, close) => {
    const scene = await offerToTwo()
    const { partner, stream, order, offer } = scene
    const whileOpen = await partner.ok(`GET /orders/${order.id}`)

    await close(scene)

    const update = await stream.next('order_update')
    expect(update).toMatchObject({
      orderId: order.id,
      offerId: offer.id,
      status,
    })
    expect(update.version).toBeGreaterThan(whileOpen.version)
    expect(
      await partner.refused(`POST /orders/${order.id}/accept`),
    ).toMatchObject(refusal)
    expect(await offeredTo(partner)).toBeNull()
    expect(await partner.ok('GET /orders/active')).toEqual({ order: null })

    const seen = await partner.ok(`GET /orders/${order.id}`)
    const history = await partner.ok(`GET /orders?status=${status}`)
    expect(seen).toMatchObject({ status, partnerId: null })
    expect(history.items).toMatchObject([{ id: order.id, status }])
    expect(
      JSON.stringify([whileOpen, seen, history, stream.frames]),
    ).not.toMatch(theCustomer)
  },
)
