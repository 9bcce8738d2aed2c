import { phone } from '../fakes/phone'

const { location, system } = phone
const waiting = { intervalMs: 15_000, title: 'Online', body: 'Waiting' }
const delivering = { ...waiting, intervalMs: 5000 }
let position

function launch() {
  phone.killApp()
  position = require('@/device/position')
}

beforeEach(() => {
  jest.useFakeTimers()
  launch()
})

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => void (system.os = os))

  it('tracks a partner who stands still, without background permission', async () => {
    location.background = 'denied'
    expect(await position.setTracking(waiting)).toBe(true)
    expect(location.registered.options).toEqual({
      accuracy: require('expo-location').Accuracy.High,
      timeInterval: 15_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Online',
        notificationBody: 'Waiting',
      },
    })
  })

  it('applies quick calls in order, each change once and with no stop between', async () => {
    const plans = [null, waiting, { ...waiting }, delivering, null, null]
    const applied = await Promise.all(plans.map(position.setTracking))
    expect(applied).not.toContain(false)
    expect(location.calls).toEqual(['start', 'start', 'stop'])
  })

  it.each([
    ['servicesOn', false, true],
    ['foreground', 'denied', 'granted'],
  ])('refuses while %s is %s, then starts again', async (key, off, on) => {
    await position.setTracking(waiting)
    location[key] = off
    expect(await position.setTracking(waiting)).toBe(false)
    location[key] = on
    expect(await position.setTracking(waiting)).toBe(true)
    expect(location.calls).toEqual(['start', 'start'])
  })

  it.each([
    [waiting, 'start'],
    [null, 'stop'],
  ])('puts right what an earlier process left: %j', async (plan, call) => {
    await position.setTracking(waiting)
    launch()
    await position.setTracking(plan)
    expect(location.calls).toEqual(['start', call])
  })

  it('awaits the handler on each run of a background launch', async () => {
    await position.setTracking(waiting)
    system.moveTo('background')
    launch()
    const runs = []
    let finish
    position.onFixes((fixes) => {
      runs.push(fixes)
      return new Promise((resolve) => (finish = resolve))
    })
    const ended = jest.fn()
    location
      .deliver([
        { lat: 1, lng: 2, timestamp: Date.now() - 5000, mocked: true },
        { lat: 3, lng: 4, timestamp: Date.now() + 600_000, accuracy: -1 },
      ])
      .then(ended)
    await jest.advanceTimersByTimeAsync(0)
    expect(ended).not.toHaveBeenCalled()
    finish()
    await jest.advanceTimersByTimeAsync(0)
    expect(ended).toHaveBeenCalled()

    location.deliverError()
    const mocked = os === 'android' ? true : undefined
    expect(runs).toMatchObject([
      [
        { lat: 1, lng: 2, accuracyM: 8, time: Date.now() - 5000, mocked },
        { lat: 3, lng: 4, accuracyM: null, time: Date.now() },
      ],
      [],
    ])
  })

  it.each([
    ['recent', 3000, 10, 1],
    ['old', 60_000, 10, 2],
    ['rough', 3000, 900, 2],
  ])('weighs a %s last fix', async (_, age, accuracy, lat) => {
    const timestamp = Date.now() - age
    location.lastKnown = { lat: 1, lng: 1, accuracy, timestamp }
    location.position = { lat: 2, lng: 2 }
    expect(await position.currentFix(3000)).toMatchObject({ lat })
  })

  it.each([{ position: null }, { foreground: 'denied' }])(
    'has no fix, in time, with %j',
    async (state) => {
      Object.assign(location, state)
      const fix = position.currentFix(3000)
      await jest.advanceTimersByTimeAsync(3000)
      expect(await fix).toBeNull()
    },
  )
})

it('keeps the old plan while Android is behind, and takes the new one in front', async () => {
  await position.setTracking(delivering)
  system.moveTo('background')
  expect(await position.setTracking(delivering)).toBe(true)
  expect(await position.setTracking(waiting)).toBe(false)
  expect(location.registered.options.timeInterval).toBe(5000)
  system.moveTo('active')
  expect(await position.setTracking(waiting)).toBe(true)
  expect(location.registered.options.timeInterval).toBe(15_000)
})
