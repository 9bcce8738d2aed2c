import { phone } from '../fakes/phone'

const { notifications, system } = phone
const names = { offerChannelName: 'New orders', updateChannelName: 'Updates' }
const offer = {
  id: 'offer-1',
  channel: 'offer',
  title: 'New order',
  body: 'Today, 6–7 pm',
  data: { offerId: 'offer-1' },
}
const update = { ...offer, id: 'update-1', channel: 'update', data: { n: 1 } }
let adapter

function launch() {
  phone.killApp()
  adapter = require('@/device/notifications')
  adapter.prepareNotifications(names)
}

beforeEach(launch)

it('rings an offer in a pocket on its own top channel', async () => {
  system.moveTo('background')
  await adapter.showNotification(offer)
  await adapter.showNotification(update)
  const [rung, told] = notifications.raised
  expect(rung).toMatchObject({ title: 'New order', sound: 'offer_ring.wav' })
  expect(notifications.channels.get(rung.channelId)).toMatchObject({
    name: 'New orders',
    importance: require('expo-notifications').AndroidImportance.MAX,
    sound: 'offer_ring.wav',
  })
  expect(notifications.channels.get(told.channelId).name).toBe('Updates')
})

it('leaves the sound of an offer to the ringer while in front', async () => {
  await adapter.showNotification(offer)
  await adapter.showNotification(update)
  expect(notifications.raised).toMatchObject([
    { id: offer.id, sound: false },
    { id: update.id, sound: true },
  ])
})

it('dismisses a notification that was still on its way', async () => {
  await Promise.all([
    adapter.showNotification(offer),
    adapter.dismissNotification(offer.id),
  ])
  expect(notifications.raised).toHaveLength(1)
  expect(notifications.tray.size).toBe(0)
})

it.each([
  ['android', 'granted', 'granted'],
  ['android', 'denied', 'blocked'],
  ['ios', 'granted', 'granted'],
  ['ios', 'denied', 'blocked'],
])('asks on a new %s phone and is %s', async (os, answer, access) => {
  system.os = os
  Object.assign(notifications, { permission: 'undetermined', answer })
  expect(await adapter.readNotificationAccess()).toBe('askable')
  expect(await adapter.askNotifications()).toBe(access)
})

it('counts a switched-off offer channel as blocked', async () => {
  await adapter.showNotification(offer)
  notifications.channels.get(notifications.raised[0].channelId).importance =
    require('expo-notifications').AndroidImportance.NONE
  expect(await adapter.readNotificationAccess()).toBe('blocked')
})

it('delivers the launching tap once, and later taps until unsubscribed', async () => {
  await adapter.showNotification(offer)
  await adapter.showNotification(update)
  launch()
  notifications.tap(offer.id)
  const listener = jest.fn()
  const unsubscribe = adapter.onNotificationTap(listener)
  notifications.tap(offer.id)
  notifications.tap(update.id)
  unsubscribe()
  adapter.onNotificationTap(listener)()
  notifications.tap(offer.id)
  expect(listener.mock.calls).toEqual([[offer.data], [update.data]])
})
