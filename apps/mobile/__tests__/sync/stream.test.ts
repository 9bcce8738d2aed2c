import { app, settle } from '../runtime/running-app'
import {
  HEARTBEAT_EVERY_MS,
  HOUR,
  SECOND,
  streamCloseCodes,
} from '@delivery-partner/rules'
import { changePhoneClock } from '../runtime/clocks'
import { anOffer } from '../runtime/samples'
import { server } from '../runtime/stand-in-server'

async function closeWith(code) {
  server.sockets.at(-1).onclose({ code })
  await settle()
}

beforeEach(async () => {
  await app.signIn()
  await app.openStream()
})

it('refreshes an expired token unnoticed', async () => {
  const links = new Set()
  app.session.status.subscribe(({ link }) => links.add(link))
  server.tokenRound++
  await closeWith(streamCloseCodes.tokenRefused)
  await app.openStream()
  expect(server.sockets[1]).toMatchObject({
    url: 'wss://api.test/stream',
    sent: [{ type: 'auth', token: 'ravi access 1' }],
  })
  expect([...links, ...app.toasts]).toEqual(['live'])
})

it('waits before trying again when a fresh token is refused too', async () => {
  await closeWith(streamCloseCodes.tokenRefused)
  await closeWith(streamCloseCodes.tokenRefused)
  expect(server.sockets).toHaveLength(2)
  expect(app.status().link).toBe('down')
})

it('keeps a socket that beats, and replaces a silent one within 10 s', async () => {
  for (let beats = 0; beats < 5; beats++) {
    jest.advanceTimersByTime(HEARTBEAT_EVERY_MS)
    await app.hear('heartbeat')
  }
  expect(server.sockets).toMatchObject([{ isClosed: false }])
  jest.advanceTimersByTime(10 * SECOND)
  expect(server.sockets).toMatchObject([
    { isClosed: true },
    { isClosed: false },
  ])
  await app.hear('offer', anOffer(), server.sockets[0])
  expect(app.held('offer')).toBeNull()

  server.offer = anOffer()
  await app.openStream()
  expect(app.held('offer')).toEqual(server.offer)
})

it.each([0, -HOUR])(
  'replaces it in a pocket with timers frozen and the clock moved %i ms',
  async (ms) => {
    await app.moveTo('background')
    changePhoneClock(ms)
    await app.wakeAfter(15 * SECOND)
    await app.wakeAfter(15 * SECOND)
    expect(server.sockets).toHaveLength(2)
  },
)

it('backs off to at most 8 s, and skips the wait at the foreground', async () => {
  for (const longest of [500, 1000, 2000, 4000, 8000, 8000]) {
    await closeWith(1006)
    const before = server.sockets.length
    jest.advanceTimersByTime(longest / 2 - 1)
    expect(server.sockets).toHaveLength(before)
    jest.advanceTimersByTime(longest / 2 + 1)
    expect(server.sockets).toHaveLength(before + 1)
  }
  await closeWith(1006)
  await app.moveTo('background')
  await app.moveTo('active')
  expect(server.sockets).toHaveLength(8)
})

it('ignores frames that it does not know', async () => {
  for (const data of ['', 'null', '{', new ArrayBuffer(2)])
    server.sockets[0].onmessage({ data })
  await app.hear('surge_pricing', { factor: 2 })
  await app.hear('offer', { id: 'half an offer' })
  expect([app.status().link, app.held('offer'), app.toasts]).toEqual([
    'live',
    null,
    [],
  ])
  await app.hear('offer', anOffer())
  expect(app.held('offer')).toEqual(anOffer())
})
