import { setTimeout as sleep } from 'node:timers/promises'
import { beforeEach, expect, test } from 'vitest'
import { atOnce, newKey } from '../../testing/back-office'
import {
  keyed,
  offeredTo,
  outcomeOf,
  reject,
  useOrderDesk,
} from '../../testing/order-desk'
import { kmNorthOfShop, sampleOrder } from '../../testing/samples'

const server = await useOrderDesk({ DATABASE_CONNECTIONS: '20' })
const { ops } = server
const crowd = await server.onlinePartners(50)

const everyone = (act) => Promise.all(crowd.map(act))
const tryAccept = (partner, { id }) => partner.send(`POST /orders/${id}/accept`)
const activeOrderOf = async (partner) =>
  (await partner.ok('GET /orders/active')).order?.id ?? null

/** Runs a race once for each partner, moving the head start from one side to the other. */
async function withEachHeadStart(race) {
  for (const [index, partner] of crowd.entries()) {
    const leadMs = (index % 9) - 4
    await partner.ping()
    await race(partner, (one, other) =>
      Promise.all([
        sleep(Math.max(leadMs, 0)).then(one),
        sleep(Math.max(-leadMs, 0)).then(other),
      ]),
    )
  }
}

async function expectTheirsOnlyIfTold(partner, order, reply) {
  const outcome = outcomeOf(reply)
  const won = outcome === 'ok'
  expect(outcome).toBeOneOf(['ok', 'offer_expired'])
  await expect
    .poll(() => server.statusOf(order))
    .toBe(won ? 'accepted' : 'expired')
  expect(await activeOrderOf(partner)).toBe(won ? order.id : null)
}

beforeEach(async () => {
  await everyone(async (partner, index) => {
    await partner.ping(kmNorthOfShop(index / 10))
    await partner.setOnline(true)
  })
})

test(
  'of 50 partners accepting one order, one wins',
  { repeats: 4 },
  async () => {
    const order = await server.offerTo(crowd)

    const outcomes = await everyone((partner) =>
      tryAccept(partner, order).then(outcomeOf),
    )

    expect(outcomes.toSorted()).toEqual([
      'ok',
      ...Array(49).fill('order_taken'),
    ])
    const { partnerId, events } = await server.read(order)
    expect(partnerId).toBe(crowd[outcomes.indexOf('ok')].id)
    expect(events.filter(({ status }) => status === 'accepted')).toHaveLength(1)
  },
)

test('a partner sent several orders at once gets one offer', async () => {
  for (const partner of crowd.slice(0, 15)) {
    const orders = await atOnce(6, () => server.offerTo(partner))

    expect(orders.filter(({ status }) => status !== 'waiting')).toMatchObject([
      { id: await offeredTo(partner), status: 'offered' },
    ])
  }
})

test(
  'a rush of orders from one shop goes to the nearest, one each',
  { repeats: 2 },
  async () => {
    const orders = await atOnce(40, (index) =>
      ops.ok(
        'POST /ops/orders',
        sampleOrder({}, server.now()),
        index % 2 ? newKey() : {},
      ),
    )

    const offered = await everyone(offeredTo)
    expect(offered.slice(0, 40).sort()).toEqual(
      orders.map(({ id }) => id).sort(),
    )
    expect(offered.slice(40)).toEqual(Array(10).fill(null))
  },
)

test('orders and partners that arrive together all find each other', async () => {
  await everyone((partner) => partner.setOnline(false))

  await everyone((partner) =>
    Promise.all([server.createOrder(), partner.setOnline(true)]),
  )

  await expect.poll(() => everyone(offeredTo)).not.toContain(null)
  expect(new Set(await everyone(offeredTo)).size).toBe(crowd.length)
})

test('accept racing cancel ends cancelled, with the partner free', () =>
  withEachHeadStart(async (partner, race) => {
    const order = await server.offerTo(partner)

    const [reply] = await race(
      () => tryAccept(partner, order),
      () => server.cancel(order),
    )

    expect(outcomeOf(reply)).toBeOneOf(['ok', 'order_cancelled'])
    expect(await server.statusOf(order)).toBe('cancelled')
    expect(await ops.ok(`GET /ops/partners/${partner.id}`)).toMatchObject({
      notOfferedBecause: [],
    })
  }))

test('accept racing going offline wins exactly when it says so', () =>
  withEachHeadStart(async (partner, race) => {
    const order = await server.offerTo(partner)

    const [reply] = await race(
      () => tryAccept(partner, order),
      () => partner.setOnline(false),
    )

    await expectTheirsOnlyIfTold(partner, order, reply)
  }))

test('accept racing expiry wins exactly when it says so', () =>
  withEachHeadStart(async (partner, race) => {
    const order = await server.offerTo(partner)

    const [reply] = await race(
      () => tryAccept(partner, order),
      () =>
        sleep(3).then(() =>
          server.pass(Date.parse(order.offerExpiresAt) - server.now()),
        ),
    )

    await expectTheirsOnlyIfTold(partner, order, reply)
  }))

test('an order racing going offline leaves no offer open', () =>
  withEachHeadStart(async (partner, race) => {
    await race(
      () => server.offerTo(partner),
      () => partner.setOnline(false),
    )

    expect(await offeredTo(partner)).toBeNull()
  }))

test('an order that everybody rejects at once ends rejected', async () => {
  const order = await server.offerTo(crowd)

  await everyone((partner) => reject(partner, order))

  expect(await server.statusOf(order)).toBe('rejected')
})

test('every kind of write at once, on shared orders, never deadlocks', async () => {
  const team = crowd.slice(0, 8)
  const partnerIds = team.map(({ id }) => id)
  const moves = [
    (partner, id) => tryAccept(partner, { id }),
    (partner, id) =>
      partner.send(`POST /orders/${id}/reject`, { reason: 'too_far' }),
    (partner) => partner.send('PUT /me/online', { isOnline: false }),
    (partner) => partner.send('PUT /me/online', { isOnline: true }),
    (partner) => partner.send('POST /notifications/read-all'),
    (partner, id) => partner.send('POST /locations', { pings: [] }, keyed(id)),
    (_, id) => ops.send(`POST /ops/orders/${id}/offer`, { partnerIds }),
    (_, id) =>
      ops.send(`POST /ops/orders/${id}/cancel`, {
        reason: 'Breakdown',
        compensationPaise: 100,
        redispatch: true,
      }),
  ]

  for (let round = 0; round < 12; round++) {
    const orders = await atOnce(3, (index) =>
      server.offerTo(team.slice(2 * index, 2 * index + 4)),
    )
    const replies = await Promise.all(
      orders.flatMap(({ id }, shift) =>
        moves.map((move, index) =>
          move(team[(index + round + shift) % team.length], id),
        ),
      ),
    )
    expect(replies.filter(({ status }) => status >= 500)).toEqual([])

    const { items } = await ops.ok('GET /ops/orders?limit=6')
    for (const order of items.filter(({ status }) => status !== 'cancelled'))
      await server.cancel(order)
    for (const partner of team) {
      await partner.setOnline(true)
      expect(await ops.ok(`GET /ops/partners/${partner.id}`)).toMatchObject({
        notOfferedBecause: [],
      })
    }
  }
})

test('of orders that arrive together, only those with a code in use are refused', async () => {
  const partners = crowd.slice(0, 12)
  const replies = await Promise.all(
    partners.map(({ id }, place) =>
      server.ops.send(
        'POST /ops/orders',
        sampleOrder(
          { code: `TOGETHER-${place % 10}`, partnerIds: [id] },
          server.now(),
        ),
      ),
    ),
  )

  expect(replies.map(outcomeOf).filter((outcome) => outcome !== 'ok')).toEqual([
    'order_code_in_use',
    'order_code_in_use',
  ])
  expect(await Promise.all(partners.map(offeredTo))).toEqual(
    replies.map(({ body }) => body.id ?? null),
  )
})
