import { phone } from '../fakes/phone'
import { SECOND } from '@delivery-partner/rules'
import { changePhoneClock, instant, sleep } from '../runtime/clocks'
import { app, settle } from '../runtime/running-app'
import { aCancelledOrder, anOrder, aStep } from '../runtime/samples'
import { refusal, server } from '../runtime/stand-in-server'

const [PINGS, STEP] = ['POST /locations', 'POST /orders/order-1/status']
const { location } = phone
const pingCounts = () => server.got(PINGS).map(({ body }) => body.pings.length)
const stepsSent = () => server.got(STEP).map(({ body }) => body.status)

async function tap(status) {
  await app.session.takeStep(aStep(status))
  await settle()
}

beforeEach(async () => {
  changePhoneClock(600 * SECOND)
  server.order = anOrder()
  await app.signIn()
})

describe('pings', () => {
  it('keep the newest 500 across a kill, go in one request and hold up no step', async () => {
    server.isReachable = false
    const agesMs = Array.from(
      { length: 520 },
      (_, index) => (519 - index) * 5 * SECOND,
    )
    sleep(agesMs[0])
    await location.deliver(
      agesMs.map((ms) => ({
        ...location.position,
        timestamp: Date.now() - ms,
      })),
    )
    await tap('picked_up')

    server.isReachable = true
    const arrive = server.delayReply(PINGS)
    await app.launch()
    expect(server.order.status).toBe('picked_up')
    expect(server.got(PINGS)[0].body.pings.map(({ at }) => at)).toEqual(
      agesMs.slice(20).map((ms) => instant(-ms)),
    )

    const nextRun = app.wakeAfter(5 * SECOND)
    await settle()
    arrive()
    await nextRun
    expect(pingCounts()).toEqual([500, 1])
  })

  it.each([
    ['are kept after a 5xx', { httpStatus: 500 }, [1, 2]],
    ['are kept after a rate limit', refusal('rate_limited'), [1, 2]],
    [
      'are dropped if they will never be taken',
      refusal('invalid_input'),
      [1, 1],
    ],
  ])('%s', async (_, reply, counts) => {
    server.routes[PINGS] = () => reply
    await app.wakeAfter(5 * SECOND)
    await app.wakeAfter(5 * SECOND)
    expect(pingCounts()).toEqual(counts)
  })

  it('are thinned to 5 s when fixes come every second', async () => {
    for (let runs = 0; runs < 60; runs++) await app.wakeAfter(SECOND)
    expect(pingCounts()).toEqual(Array(12).fill(1))
  })

  it('still call in when the phone repeats an old fix, or has none', async () => {
    const old = { ...location.position, timestamp: Date.now() }
    for (const run of [
      location.deliver,
      location.deliver,
      location.deliverError,
    ]) {
      await run([old])
      sleep(5 * SECOND)
    }
    expect(pingCounts()).toEqual([1, 0, 0])
  })
})

describe('steps', () => {
  it('wait for the shop, and go on its update', async () => {
    const usual = server.routes[STEP]
    server.routes[STEP] = () => refusal('wrong_status', { status: 'packing' })
    await tap('picked_up')
    await tap('out_for_delivery')
    expect(app.status().steps).toMatchObject([
      { state: 'waiting_for_shop' },
      { state: 'waiting' },
    ])
    expect(stepsSent()).not.toContain('out_for_delivery')

    server.routes[STEP] = usual
    await app.hear('order_update', {
      orderId: 'order-1',
      version: 4,
      status: 'ready_for_pickup',
    })
    expect([app.held('order').order.status, app.status().steps]).toEqual([
      'out_for_delivery',
      [],
    ])
  })

  it('say why they were refused, and are not sent again', async () => {
    server.order = aCancelledOrder()
    await tap('picked_up')
    await app.session.refresh()
    expect([stepsSent(), app.toasts]).toEqual([
      ['picked_up'],
      ['order cancelled'],
    ])
  })

  it('do not bring back an ended order with a replayed reply', async () => {
    server.isReachable = false
    await tap('picked_up')
    await app.account.signOut(app.session)
    Object.assign(server, { isReachable: true, order: aCancelledOrder() })
    server.routes[STEP] = () => anOrder({ status: 'picked_up' })
    await app.signIn()
    expect([stepsSent(), app.held('order').order]).toEqual([
      ['picked_up'],
      null,
    ])
  })
})

it('lets go of an order that the server no longer has', async () => {
  server.order = null
  await app.session.refresh()
  expect(app.held('order').order).toBeNull()
})
