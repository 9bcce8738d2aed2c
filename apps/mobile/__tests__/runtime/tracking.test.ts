import { phone } from '../fakes/phone'
import { SECOND } from '@delivery-partner/rules'
import { app, settle } from './running-app'
import { aCancelledOrder, aNotice, anOffer, anOrder } from './samples'
import { server } from './stand-in-server'

const { location } = phone

async function expectTracking(seconds) {
  await settle()
  expect(
    location.registered && location.registered.options.timeInterval / SECOND,
  ).toBe(seconds)
}

it('is 15 s online, 5 s from the Accept tap, and stops offline with no order', async () => {
  server.offer = anOffer()
  await app.signIn()
  await expectTracking(15)

  const arrive = server.delayReply('POST /orders/order-1/accept')
  void app.session.accept(server.offer)
  await expectTracking(5)
  arrive()
  await app.session.setOnline(false)
  await expectTracking(5)

  server.order = aCancelledOrder()
  await app.session.refresh()
  await expectTracking(null)
  expect(location.calls).toEqual(['start', 'start', 'stop'])
})

it('thins pings when an order ends in a pocket, and slows at the next foreground', async () => {
  server.order = anOrder()
  await app.signIn()
  await app.moveTo('background')
  Object.assign(server, {
    order: aCancelledOrder(),
    notices: [aNotice('order_cancelled')],
  })
  for (let runs = 0; runs < 7; runs++) await app.wakeAfter(5 * SECOND)
  expect(server.got('POST /locations')).toHaveLength(3)
  await expectTracking(5)
  await app.moveTo('active')
  await expectTracking(15)
})

it('starts at launch with no network', async () => {
  await app.signIn()
  location.registered = null
  server.isReachable = false
  await app.launch()
  await expectTracking(15)
})

it('starts at the foreground after location is switched on', async () => {
  location.servicesOn = false
  await app.signIn()
  await app.moveTo('background')
  await expectTracking(null)
  location.servicesOn = true
  await app.moveTo('active')
  await expectTracking(15)
})

it.each(['active', 'background'])(
  'stops after an %s launch if the partner was taken offline',
  async (appState) => {
    await app.signIn()
    server.partner.isOnline = false
    await app.launch(appState)
    await location.deliver()
    await expectTracking(null)
  },
)

it('carries on in a pocket when the stored partner is lost', async () => {
  await app.signIn()
  phone.storage.items.delete('partner.ravi.partner')
  await app.launch('background')
  await location.deliver()
  await expectTracking(15)
})

it('stops at sign-out, and at a launch with nobody signed in', async () => {
  await app.signIn()
  const { registered } = location
  await app.account.signOut(app.session)
  await expectTracking(null)
  location.registered = registered
  await app.launch('background')
  await expectTracking(null)
})
