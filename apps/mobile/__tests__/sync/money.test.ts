import { app, settle } from '../runtime/running-app'
import { MINUTE } from '@delivery-partner/rules'
import { instant, serverNow, sleep } from '../runtime/clocks'
import { aBalance, anOrder } from '../runtime/samples'
import { refusal, server } from '../runtime/stand-in-server'

const HANDOVER = 'POST /orders/order-1/otp'
const enterCode = () => app.session.handOver('order-1', { code: '1234' })

beforeEach(() => app.signIn())

describe('the balance', () => {
  it('never goes back to an older one, from any road or after a restart', async () => {
    const older = server.balance
    server.routes[HANDOVER] = () => ({ order: anOrder(), balance: older })
    await app.hear('balance', aBalance(-40_00, { at: instant(1) }))
    for (const bringOlder of [
      () => app.hear('balance', older),
      app.session.refresh,
      enterCode,
      app.launch,
    ]) {
      await bringOlder()
      expect(app.held('balance').availablePaise).toBe(-40_00)
    }
  })

  it('gives no cause for a sum of missed changes', async () => {
    await app.hear('balance', aBalance(700_00, { at: instant(1) }))
    expect(app.status().unseenChange).toEqual({ deltaPaise: 200_00 })
  })

  it('is live from a read on an open stream until that stream’s last frame', async () => {
    expect(app.status().isBalanceLive).toBe(false)
    await app.openStream()
    expect(app.status().isBalanceLive).toBe(true)
    jest.advanceTimersByTime(4000)
    await app.hear('heartbeat')
    const lastFrameAt = serverNow()
    jest.advanceTimersByTime(MINUTE)
    expect(app.status().isBalanceLive).toBe(false)
    expect(app.held('balance').knownAt).toBe(lastFrameAt)
  })

  it('is not live on a read from before a gap in the stream', async () => {
    const arrive = server.delayReply('GET /balance')
    await app.openStream()
    await app.hear('ready')
    server.isReachable = false
    arrive()
    await settle()
    expect(app.status()).toMatchObject({
      isBalanceLive: false,
      balanceFailed: true,
    })
  })
})

it('repeats a payout under the same key after a kill, and the next under a new one', async () => {
  const withdraw = () => app.session.requestPayout({ amountPaise: 100_00 })
  server.delayReply('POST /payouts')
  void withdraw()
  await settle()
  const requestedAt = instant()
  server.routes['POST /payouts'] = () => ({ requestedAt })
  sleep(5 * MINUTE)
  await app.launch()
  expect(await withdraw()).toBe('earlier')
  await withdraw()

  const [first, repeat, next] = server.keysOf('POST /payouts')
  expect(repeat).toBe(first)
  expect(next).not.toBe(first)
})

it('counts a wrong code again only once the partner has been told of it', async () => {
  server.routes[HANDOVER] = () => refusal('wrong_otp', { attemptsLeft: 4 })
  server.delayReply('GET /orders/active')
  void enterCode()
  await settle()
  await app.launch()
  await expect(enterCode()).rejects.toThrow('wrong code')
  await expect(enterCode()).rejects.toThrow('wrong code')

  const [first, repeat, next] = server.keysOf(HANDOVER)
  expect(repeat).toBe(first)
  expect(next).not.toBe(first)
})
