import { HOUR, MINUTE, SECOND } from '@delivery-partner/rules'
import { describe, expect, test } from 'vitest'
import {
  accept,
  keyed,
  offeredTo,
  reject,
  useOrderDesk,
} from '../../testing/order-desk'
import { kmNorthOfShop, shop } from '../../testing/samples'

const server = await useOrderDesk()
const { ops, timeIn } = server

const slotEndingIn = (ms) => ({
  slotStart: timeIn(ms - HOUR),
  slotEnd: timeIn(ms),
})

const orderEndingIn = (ms, more) =>
  server.createOrder({ ...slotEndingIn(ms), ...more })

const offerAgain = ({ id }, body) =>
  ops.ok(`POST /ops/orders/${id}/offer`, body)

async function nextOfferTo(partner) {
  await expect.poll(() => offeredTo(partner)).not.toBeNull()
  return offeredTo(partner)
}

describe('the waiting order with the earliest slot goes to a partner who', () => {
  const silence = () => server.skip(61 * SECOND)
  const anOffer = (partner) => server.offerTo(partner)
  const aDelivery = (partner) => server.orderAt('out_for_delivery', partner)
  const cancelIt = (_, order) => server.cancel(order)

  test.each([
    [
      'goes online',
      (partner) => partner.setOnline(false),
      (partner) => partner.setOnline(true),
    ],
    ['pings again', silence, (partner) => partner.ping()],
    [
      'pings with a key',
      silence,
      (partner) => partner.ok('POST /locations', { pings: [] }, keyed('ping')),
    ],
    ['opens a stream', silence, (partner) => partner.listen()],
    [
      'rides into range',
      (partner) => partner.ping(kmNorthOfShop(11)),
      (partner) => partner.ping(kmNorthOfShop(9)),
    ],
    ['rejects an offer', anOffer, reject],
    ['lets an offer run out', anOffer, () => server.pass(45 * SECOND)],
    ['has an offer cancelled', anOffer, cancelIt],
    [
      'loses an offer',
      async (partner) => {
        const rival = await server.onlinePartner()
        return [rival, await server.offerTo([partner, rival])]
      },
      (_, [rival, order]) => accept(rival, order),
    ],
    [
      'has an offer cancelled and copied',
      () => orderEndingIn(5 * HOUR),
      (_, order) => server.cancel(order, { redispatch: true }),
    ],
    ['has a delivery cancelled', aDelivery, cancelIt],
    [
      'delivers',
      aDelivery,
      (partner, { id, deliveryOtp }) =>
        partner.ok(`POST /orders/${id}/otp`, { code: deliveryOtp }),
    ],
  ])('%s', async (_, occupy, free) => {
    const partner = await server.onlinePartner(shop)
    const occupation = await occupy(partner)
    const later = await orderEndingIn(4 * HOUR)
    const sooner = await orderEndingIn(3 * HOUR)
    await server.pass(2 * SECOND)
    expect(await server.statusOf(sooner)).toBe('waiting')

    await free(partner, occupation)

    expect(await nextOfferTo(partner)).toBe(sooner.id)
    expect(await server.statusOf(later)).toBe('waiting')
  })
})

describe('waiting orders', () => {
  test('one that a partner cannot take does not hold up the next', async () => {
    const absent = await server.signIn()
    await server.offerTo(absent, slotEndingIn(HOUR))
    await orderEndingIn(HOUR, { pickupLat: kmNorthOfShop(30).lat })
    const suitable = await orderEndingIn(2 * HOUR)

    expect(await nextOfferTo(await server.onlinePartner(shop))).toBe(
      suitable.id,
    )
  })

  test.each([
    ['rejected', reject],
    ['expired', () => server.pass(45 * SECOND)],
  ])('one that was %s goes only to somebody new', async (status, end) => {
    const asked = await server.onlinePartner(shop)
    const order = await server.createOrder()
    await end(asked, order)
    await expect.poll(() => server.statusOf(order)).toBe(status)

    expect((await asked.ping()).offer).toBeNull()
    expect(await nextOfferTo(await server.onlinePartner())).toBe(order.id)
  })

  test('one with an earlier slot goes before those being passed on', async () => {
    const near = await server.onlinePartner(shop)
    const far = await server.onlinePartner(kmNorthOfShop(1))
    const passedOn = await orderEndingIn(2 * HOUR)
    await orderEndingIn(4 * HOUR)
    await orderEndingIn(3 * HOUR)
    const waiting = await orderEndingIn(HOUR)
    await server.pass(2 * SECOND)

    server.skip(43 * SECOND)

    expect(await nextOfferTo(near)).toBe(waiting.id)
    expect(await nextOfferTo(far)).toBe(passedOn.id)
  })

  test('one whose slot has ended goes out only when operations say so', async () => {
    const order = await orderEndingIn(-MINUTE)
    const partner = await server.onlinePartner(shop)
    await server.pass(2 * SECOND)
    expect((await partner.ping()).offer).toBeNull()

    await offerAgain(order)
    await accept(partner, order)

    const other = await server.onlinePartner(shop)
    const { redispatchedAs } = await server.cancel(order, { redispatch: true })
    expect(await offeredTo(other)).toBe(redispatchedAs)
  })
})

describe('offerAt', () => {
  test('holds an order back, unseen, until its time', async () => {
    const partner = await server.onlinePartner(shop)
    const order = await server.offerTo(partner, {
      offerAt: timeIn(40 * SECOND),
    })
    await server.pass(20 * SECOND)

    expect(order).toMatchObject({ status: 'waiting', needsAttention: [] })
    expect((await partner.ping()).offer).toBeNull()
    expect((await partner.send(`GET /orders/${order.id}`)).status).toBe(404)

    server.skip(20 * SECOND)
    expect(await nextOfferTo(partner)).toBe(order.id)
  })

  test('of orders that come due together, the earliest slot goes first', async () => {
    const partner = await server.onlinePartner(shop)
    await orderEndingIn(3 * HOUR, { offerAt: timeIn(20 * SECOND) })
    const sooner = await orderEndingIn(HOUR, { offerAt: timeIn(21 * SECOND) })
    await orderEndingIn(25 * SECOND, { offerAt: timeIn(22 * SECOND) })

    server.skip(30 * SECOND)

    expect(await nextOfferTo(partner)).toBe(sooner.id)
  })
})

describe('offering again', () => {
  test('asks one who said no, with a new offer, and keeps the old', async () => {
    const partner = await server.onlinePartner(shop)
    const order = await server.createOrder()
    await reject(partner, order)

    const { offers } = await offerAgain(order)
    await accept(partner, order)
    await server.cancel(order, { compensationPaise: 1500 })

    expect(offers).toMatchObject([{ status: 'rejected' }, { status: 'open' }])
    expect((await partner.ok('GET /orders')).items).toMatchObject([
      { offerId: offers[1].id, status: 'cancelled', compensationPaise: 1500 },
      { offerId: offers[0].id, status: 'rejected', compensationPaise: 0 },
    ])
  })

  test('adds partners beside an open offer, which counts as asked', async () => {
    const [first, added] = await server.onlinePartners(2)
    const order = await server.offerTo(first)

    await offerAgain(order, { partnerIds: [first.id, added.id] })
    await reject(first, order)
    await reject(added, order)

    expect(await server.read(order)).toMatchObject({
      status: 'rejected',
      offers: [{ id: order.offers[0].id }, { partnerId: added.id }],
    })
  })

  test('overrides offerAt, and waits for a partner who is away', async () => {
    const partner = await server.readyPartner()
    const order = await server.createOrder({ offerAt: timeIn(HOUR) })

    expect(await offerAgain(order, { partnerIds: [partner.id] })).toMatchObject(
      { status: 'waiting' },
    )
    await partner.setOnline(true)
    expect(await nextOfferTo(partner)).toBe(order.id)
  })

  test('is refused once the order is accepted or cancelled', async () => {
    const order = await server.orderAt('accepted', await server.onlinePartner())
    const line = `POST /ops/orders/${order.id}/offer`

    expect((await ops.refused(line)).code).toBe('wrong_status')
    await server.cancel(order)
    expect((await ops.refused(line)).code).toBe('order_cancelled')
  })
})

test('deadlines outlive a restart', async () => {
  const first = await server.onlinePartner(shop)
  const next = await server.onlinePartner(kmNorthOfShop(1))
  const named = await server.onlinePartner(kmNorthOfShop(2))
  const order = await server.createOrder()
  const held = await server.offerTo(named, { offerAt: timeIn(40 * SECOND) })
  const open = await first.ok('GET /offer')

  await server.restart()
  expect(await first.ok('GET /offer')).toEqual(open)

  server.skip(20 * SECOND)
  for (const partner of [next, named]) await partner.setOnline(true)
  await server.stop()
  server.skip(Date.parse(order.offerExpiresAt) - server.now())
  await server.start()

  expect(await nextOfferTo(next)).toBe(order.id)
  expect(await nextOfferTo(named)).toBe(held.id)
  expect((await first.ok(`GET /orders/${order.id}`)).status).toBe('expired')
})
