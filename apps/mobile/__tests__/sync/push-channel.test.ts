import { phone } from '../fakes/phone'
import { app, settle } from '../runtime/running-app'
import { aNotice } from '../runtime/samples'
import { server } from '../runtime/stand-in-server'

describe('the production channel', () => {
  beforeEach(() => app.signIn())

  it.each([
    ['granted', true],
    ['denied', false],
  ])(
    'registers by asking for permission, which is %s',
    async (answer, canShow) => {
      Object.assign(phone.notifications, { permission: 'undetermined', answer })
      expect(await app.session.registerForPushes()).toBe(canShow)
    },
  )

  it('carries the stream’s notifications', async () => {
    await app.hear('notification', aNotice('order_ready'))
    expect(app.toasts).toEqual(['Ready for pickup'])
  })

  it('ignores a tap on a notification that is no push', async () => {
    phone.notifications.raised.push({ id: 'tracking', data: {} })
    phone.notifications.tap('tracking')
    await settle()
    expect(app.destination()).toBeNull()
  })
})

it('the scripted channel takes its place in a session', async () => {
  const notification = aNotice('payout_failed')
  const channel = require('@/sync/push-channel').scriptedPushChannel([
    notification,
    notification,
  ])
  const news = []
  const account = require('@/sync/account').createAccount({
    serverUrl: 'https://api.test',
    openSocket: (url) => new server.Socket(url),
    pushChannel: () => channel,
    storage: require('@/device/storage').storage,
    vault: require('@/device/token-vault').tokenVault,
    now: Date.now,
    uptime: Date.now,
    setTimer: () => () => {},
    isInFront: () => true,
    track() {},
    tell: (item) => void news.push(item),
  })
  await account.signIn('ravi', '123456')

  expect(await account.state.getState().session.registerForPushes()).toBe(true)
  await settle()
  channel.open(notification)
  expect(news).toEqual([
    { type: 'notified', notification },
    { type: 'push_opened', target: notification },
  ])
})
