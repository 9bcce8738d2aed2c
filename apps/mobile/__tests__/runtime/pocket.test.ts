import { phone } from '../fakes/phone'
import { SECOND } from '@delivery-partner/rules'
import { app, raisedIds, settle } from './running-app'
import { aCancelledOrder, aNotice, anOffer, anOrder, aStep } from './samples'
import { noAnswer, server } from './stand-in-server'

const { location, notifications } = phone

describe('an offer', () => {
  beforeEach(async () => {
    await app.signIn()
    await app.launch('background')
    server.offer = anOffer()
    await location.deliver()
  })

  it('rings once from the reply to a ping, before the task ends', async () => {
    expect(server.got('POST /locations')).toMatchObject([
      { body: { pings: [location.position] } },
    ])
    expect(notifications.tray.get('offer-1')).toMatchObject({
      channelId: 'offers-v1',
      title: expect.stringContaining('₹62'),
      body: 'From Indiranagar hub to Lake View, Ulsoor',
    })

    await app.wakeAfter(15 * SECOND)
    await app.launch('background')
    await app.wakeAfter(15 * SECOND)
    await app.hear('offer', server.offer)
    await app.moveTo('active')
    expect(raisedIds()).toEqual(['offer-1'])
  })

  it('is dismissed when a reply no longer has it', async () => {
    server.offer = null
    await app.wakeAfter(15 * SECOND)
    expect(notifications.tray.size).toBe(0)
  })

  it('is dismissed at its deadline with no signal', async () => {
    server.isReachable = false
    await app.wakeAfter(30 * SECOND)
    expect(notifications.tray.size).toBe(1)
    await app.wakeAfter(15 * SECOND)
    expect(notifications.tray.size).toBe(0)
  })

  describe('tapped from a cold start', () => {
    async function tap() {
      phone.killApp()
      notifications.tap('offer-1')
      await app.launch()
    }

    it('opens', async () => {
      await tap()
      expect(app.held('offer')).toEqual(server.offer)
      expect([app.toasts, app.destination()]).toEqual([[], null])
    })

    it('says that it has gone', async () => {
      server.offer = null
      await app.wakeAfter(15 * SECOND)
      await tap()
      expect(app.held('offer')).toBeNull()
      expect(app.toasts).toEqual(['That offer has gone'])
    })
  })
})

describe('a delivery', () => {
  const cancel = () =>
    Object.assign(server, {
      order: aCancelledOrder(),
      notices: [aNotice('order_cancelled')],
    })

  beforeEach(async () => {
    server.order = anOrder()
    await app.signIn()
  })

  async function pocketWithStepsQueued() {
    server.isReachable = false
    const steps = [aStep('picked_up'), aStep('out_for_delivery')]
    for (const step of steps) await app.session.takeStep(step)
    await app.launch('background')
    server.isReachable = true
    return steps
  }

  it('sends its queued steps in order, with their tap times', async () => {
    const steps = await pocketWithStepsQueued()
    await app.wakeAfter(5 * SECOND)
    expect(
      server.got('POST /orders/order-1/status').map(({ body }) => body),
    ).toEqual(steps.map(({ status, at }) => ({ status, at })))
    expect(app.status().steps).toEqual([])
  })

  it('announces a cancellation once, and gives up its steps', async () => {
    await pocketWithStepsQueued()
    cancel()
    await app.wakeAfter(5 * SECOND)
    expect(notifications.raised).toMatchObject([
      { title: 'Order K7M2 cancelled', channelId: 'updates-v1' },
    ])

    await app.launch('background')
    await app.hear('notification', aNotice('order_cancelled'))
    await app.wakeAfter(15 * SECOND)
    await app.wakeAfter(15 * SECOND)
    expect(raisedIds()).toEqual(['order_cancelled'])
    expect(server.notices).toEqual([])
    expect(server.got('POST /orders/order-1/status')).toHaveLength(2)
    expect(app.held('order').order.status).toBe('cancelled')
  })

  it('announces the cancellation of a shift’s last order before tracking stops', async () => {
    await app.session.setOnline(false)
    await app.openStream()
    await app.moveTo('background')
    const { id: orderId, version, status } = cancel().order
    const usual = server.routes['POST /locations']
    server.routes['POST /locations'] = noAnswer
    await app.hear('order_update', { orderId, version, status })

    server.routes['POST /locations'] = usual
    await app.wakeAfter(5 * SECOND)
    expect(raisedIds()).toEqual(['order_cancelled'])
    expect(server.got('POST /locations').at(-1).body.pings).toEqual([])
    await app.wakeAfter(5 * SECOND)
    await settle()
    expect(location.registered).toBeNull()
  })

  it('learns of its end after a kill, though the notice was already announced', async () => {
    server.order = aCancelledOrder()
    await app.launch('background')
    await app.wakeAfter(5 * SECOND)
    expect(app.held('order').order.status).toBe('cancelled')
  })
})
