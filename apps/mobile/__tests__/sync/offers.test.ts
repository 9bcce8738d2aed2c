import { app, raisedIds, settle } from '../runtime/running-app'
import { DAY, MINUTE, SECOND } from '@delivery-partner/rules'
import { changePhoneClock, instant, serverNow } from '../runtime/clocks'
import { anOffer, anOrder } from '../runtime/samples'
import { noAnswer, refusal, server } from '../runtime/stand-in-server'

const ACCEPT = 'POST /orders/order-1/accept'
let offer

beforeEach(async () => {
  await app.signIn()
  await app.openStream()
  offer = anOffer()
})

describe('the deadline', () => {
  function expectToCloseIn(ms) {
    jest.advanceTimersByTime(ms - 1)
    expect(app.held('offer')).toEqual(offer)
    jest.advanceTimersByTime(1)
    expect(app.held('offer')).toBeNull()
  }

  it.each([-10 * MINUTE, 20 * SECOND, 10 * MINUTE])(
    'holds on a clock just moved by %i ms',
    async (ms) => {
      changePhoneClock(ms)
      await app.hear('offer', (server.offer = offer))
      expectToCloseIn(45 * SECOND)
    },
  )

  it('holds when the clock is set back with no signal', async () => {
    await app.hear('offer', offer)
    changePhoneClock(-10 * MINUTE)
    expect(app.session.now()).toBe(serverNow())
    expectToCloseIn(45 * SECOND)
  })
})

describe('a late copy', () => {
  afterEach(() => expect(raisedIds()).not.toContain(offer.id))

  it('of an offer that has closed is not shown', async () => {
    await app.hear('order_update', {
      orderId: offer.orderId,
      offerId: offer.id,
      version: 2,
      status: 'taken',
    })
    await app.hear('offer', offer)
    expect(app.held('offer')).toBeNull()
  })

  it('does not replace a newer offer', async () => {
    jest.advanceTimersByTime(SECOND)
    await app.hear('offer', anOffer({ id: 'newer' }))
    await app.hear('offer', offer)
    expect(app.held('offer').id).toBe('newer')
  })

  it('is not shown after going offline', async () => {
    server.offer = offer
    const arrive = server.delayReply('POST /locations')
    void app.wakeAfter(SECOND)
    await settle()
    server.offer = null
    await app.session.setOnline(false)
    arrive()
    await app.hear('offer', offer)
    expect(app.held('offer')).toBeNull()
  })
})

it('shows an offer that overtakes the reply to going online', async () => {
  await app.session.setOnline(false)
  server.delayReply('PUT /me/online')
  void app.session.setOnline(true)
  await settle()
  await app.hear('offer', (server.offer = offer))
  expect(app.held('offer')).toEqual(offer)
})

it('shows offers after one that a wrong server clock dated ahead', async () => {
  await app.hear('offer', anOffer({ id: 'ahead', offeredAt: instant(DAY) }))
  await app.hear('offer', offer)
  expect(app.held('offer')).toEqual(offer)
})

describe('accepting', () => {
  beforeEach(() => app.hear('offer', (server.offer = offer)))

  function expectWon(toasts = []) {
    expect(app.held('offer')).toBeNull()
    expect(app.destination()).toEqual(['Order', { id: offer.orderId }])
    expect(app.toasts).toEqual(toasts)
  }

  it('ignores a second tap', async () => {
    await Promise.all([app.session.accept(offer), app.session.accept(offer)])
    expect(server.got(ACCEPT)).toHaveLength(1)
    expectWon()
  })

  it.each(['offer_expired', 'order_taken'])(
    'says %s as the server words it',
    async (code) => {
      server.routes[ACCEPT] = () => refusal(code)
      await app.session.accept(offer)
      expect([app.held('offer'), ...app.toasts]).toEqual([
        null,
        refusal(code).message,
      ])
    },
  )

  it('finds out what happened when the reply is lost', async () => {
    server.routes[ACCEPT] = () => ((server.order = anOrder()), noAnswer())
    await app.session.accept(offer)
    expectWon()
  })

  it('says nothing while a last-second accept is on its way', async () => {
    jest.advanceTimersByTime(44 * SECOND)
    const arrive = server.delayReply(ACCEPT)
    const accepting = app.session.accept(offer)
    jest.advanceTimersByTime(2 * SECOND)
    arrive()
    await accepting
    expectWon()
  })

  it('finds the order by pings alone, after the deadline has passed in doubt', async () => {
    Object.assign(server, { isReachable: false, offer: null, order: anOrder() })
    await expect(app.session.accept(offer)).rejects.toThrow()
    jest.advanceTimersByTime(MINUTE)
    await app.moveTo('background')
    server.isReachable = true
    await app.wakeAfter(15 * SECOND)
    expectWon([expect.stringContaining('If your accept got through')])
  })
})
