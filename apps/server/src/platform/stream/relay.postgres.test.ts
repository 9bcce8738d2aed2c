import { limits, SECOND, streamCloseCodes } from '@delivery-partner/rules'
import { sql } from 'drizzle-orm'
import { afterAll, expect, test } from 'vitest'
import { callerAt, openStream } from '../../../testing/callers'
import { atOnce } from '../../../testing/back-office'
import { outcomeOf, sentSoFar, useOrderDesk } from '../../../testing/order-desk'
import { startTestServer } from '../../../testing/test-server'

const here = await useOrderDesk()
const there = await startTestServer(
  {
    DATABASE_URL: `${here.platform.settings.DATABASE_URL}?application_name=there`,
  },
  { clock: here.now },
)
afterAll(there.stop)

async function partnerOnBoth() {
  const partner = await here.onlinePartner()
  return {
    partner,
    near: await partner.listen(),
    far: await openStream(there, partner.token),
  }
}

const newsOn = ({ frames }) => frames.filter(({ data }) => data)

test('a delivery’s frames reach another server once each, in order, at their largest', async () => {
  const { partner, near, far } = await partnerOnBoth()
  const longest = (length) => 'म'.repeat(length)

  const order = await here.orderAt('out_for_delivery', partner, {
    code: longest(limits.orderCodeLength),
    pickupAddress: longest(limits.addressLength),
    dropAddress: longest(limits.addressLength),
    basePaise: limits.amountPaise,
  })
  await here.cancel(order, {
    reason: longest(limits.reasonLength),
    compensationPaise: limits.amountPaise,
  })

  for (const stream of [near, far])
    await stream.next(
      'notification',
      ({ messageKey }) => messageKey === 'order_compensated',
    )
  expect(newsOn(far)).toEqual(newsOn(near))
  expect(await sentSoFar(near, 'offer')).toHaveLength(1)
})

test('a burst too large for one payload arrives whole', async () => {
  const { partner, far } = await partnerOnBoth()
  const updates = Array.from({ length: 500 }, (_, version) => ({
    orderId: partner.id,
    status: 'packing',
    version,
  }))

  for (const update of updates)
    here.platform.hub.tell(partner.id, 'order_update', update)

  await expect.poll(() => sentSoFar(far, 'order_update')).toEqual(updates)
})

test('of partners accepting through two servers, one wins and the rest are told', async () => {
  const rivals = await atOnce(6, partnerOnBoth)
  const order = await here.offerTo(rivals.map(({ partner }) => partner))

  const outcomes = await Promise.all(
    rivals.map(({ partner }, index) =>
      callerAt(index % 2 ? here : there, partner.token)
        .send(`POST /orders/${order.id}/accept`)
        .then(outcomeOf),
    ),
  )

  expect(outcomes.toSorted()).toEqual(['ok', ...Array(5).fill('order_taken')])
  for (const [index, { near, far }] of rivals.entries())
    for (const stream of [near, far])
      expect((await stream.next('order_update')).status).toBe(
        outcomes[index] === 'ok' ? 'accepted' : 'taken',
      )
})

test('two servers meeting one deadline close the offer once, and pass it on once', async () => {
  await here.onlinePartners(3)
  const order = await here.createOrder()

  await Promise.all([here.pass(45 * SECOND), there.pass(0)])

  await expect
    .poll(async () =>
      (await here.read(order)).events.map(({ status }) => status),
    )
    .toEqual(['offered', 'expired', 'offered'])
})

test('a session that ends on one server closes its stream on another', async () => {
  const { partner, far } = await partnerOnBoth()

  await here.signIn(partner.phone)

  expect(await far.closed).toBe(streamCloseCodes.tokenRefused)
})

test('when one server loses its link, phones on both refetch, and frames flow again', async () => {
  const { partner, near, far } = await partnerOnBoth()

  await here.platform.database.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'there' and query like '%pg_notify%'`)

  for (const stream of [near, far]) await stream.next('ready')
  const order = await here.offerTo(partner)
  expect((await far.next('offer')).orderId).toBe(order.id)
})
