import { partnerSteps } from '@delivery-partner/rules'
import { wrongCodeFor } from '../apps/server/testing/samples'
import { expect, test } from './support/fixtures'

const stepsOf = async (server, order) =>
  (await server.read(order)).events.filter(({ status }) =>
    partnerSteps.includes(status),
  )

const bothSteps = partnerSteps.map((status) => ({ status }))

async function setOutWithNoSignal(app, signal) {
  await signal.cut()
  await app.tap('Picked up')
  await app.tap('Out for delivery')
  await expect(app.button('Enter delivery OTP')).toBeVisible()
  await app.sees('Your steps are saved on this phone')
}

test.describe('steps tapped with no signal', () => {
  test('outlast a reload, and land once, in order, with their tap times', async ({
    app,
    page,
    server,
    signal,
  }) => {
    const { order } = await app.startDelivery('ready_for_pickup')
    await setOutWithNoSignal(app, signal)
    const tappedBy = server.now()

    await page.reload()
    await app.tap('Open the active order')
    for (const words of [order.dropAddress, 'Mutton keema', '98450 12345'])
      await app.sees(words)
    await app.tap('Help')
    await expect(app.button('Call support')).toBeVisible()
    expect(await stepsOf(server, order)).toEqual([])

    server.skip(10_000)
    signal.restore()
    await expect.poll(() => stepsOf(server, order)).toMatchObject(bothSteps)
    for (const { at } of await stepsOf(server, order))
      expect(Date.parse(at)).toBeLessThan(tappedBy + 5000)
  })

  test('are given up if the order was cancelled meanwhile', async ({
    app,
    page,
    server,
    signal,
  }) => {
    const { partner, order } = await app.startDelivery('ready_for_pickup')
    await setOutWithNoSignal(app, signal)
    await server.cancel(order, { compensationPaise: 25_00 })

    await page.reload()
    signal.restore()

    await expect(app.sheet(`Order ${order.code} cancelled`)).toContainText(
      /Out of stock.*\+₹25/,
    )
    await app.tap('Understood')
    await app.seesBalance('₹25')
    expect(await stepsOf(server, order)).toEqual([])
    await server.offerTo(partner)
    await expect(app.offerSheet).toBeVisible()
  })

  test('wait for a shop that had not marked the order ready', async ({
    app,
    page,
    server,
    signal,
  }) => {
    const { order } = await app.startDelivery('accepted')
    await setOutWithNoSignal(app, signal)

    await page.reload()
    signal.restore()
    await app.tap('Open the active order')
    await app.sees('Waiting for the shop to mark this order ready')
    await server.pack(order)

    await expect.poll(() => stepsOf(server, order)).toMatchObject(bothSteps)
    await app.seesNo('Waiting for the shop')
  })

  test('are neither shown nor sent under a second partner, and wait for the first', async ({
    app,
    page,
    server,
    signal,
  }) => {
    const { partner, order } = await app.startDelivery('ready_for_pickup')
    await server.adjust(partner, 333_00)
    await setOutWithNoSignal(app, signal)
    await app.tap('Back')
    await app.signOut()
    await app
      .sheet('2 order steps are not sent yet')
      .getByRole('button', { name: 'Sign out' })
      .click()
    await app.field('Mobile number').waitFor()
    signal.restore()

    const requested = []
    page.on('request', (request) => requested.push(request.url()))
    await app.startShift()
    await app.seesBalance('₹0')
    await app.seesNo(order.code)
    await app.openTab('Orders')
    await app.sees('No orders yet')
    expect(requested.join()).not.toContain(order.id)

    await app.signOut()
    await app.signIn(partner)
    await expect.poll(() => stepsOf(server, order)).toMatchObject(bothSteps)
  })
})

test('a restart of the server and a reload come back to the same step', async ({
  app,
  page,
  server,
}) => {
  const { order } = await app.startDelivery('picked_up')
  await server.restart()
  await page.reload()

  await app.tap('Open the active order')
  await app.tap('Out for delivery')
  await expect.poll(() => server.statusOf(order)).toBe('out_for_delivery')
})

test('a double tap moves one step', async ({ app, server }) => {
  const { order } = await app.startDelivery('ready_for_pickup')
  await app.button('Picked up').dblclick({ delay: 80 })

  await expect(app.button('Out for delivery')).toBeEnabled()
  await expect.poll(() => server.statusOf(order)).toBe('picked_up')
})

test('a lost reply to the OTP keeps the digits, and costs no second attempt or credit', async ({
  app,
  server,
  signal,
}) => {
  const { order } = await app.startDelivery('out_for_delivery')
  await app.tap('Enter delivery OTP')

  await signal.loseReplyTo('POST /otp', signal.cut)
  await app.enterOtp(wrongCodeFor(order))
  await app.sees('No connection, retry')
  await expect(app.field('Delivery OTP')).toHaveValue(wrongCodeFor(order))
  signal.restore()
  await app.tap('Confirm delivery')
  await app.sees('Wrong code. 4 attempts left.')

  await signal.loseReplyTo('POST /otp', signal.cut)
  await app.enterOtp(order.deliveryOtp)
  await app.sees('No connection, retry')
  signal.restore()
  await expect(app.heading('Delivered')).toBeVisible()
  await app.seesBalance('₹62')
  expect(await server.read(order)).toMatchObject({ otpAttempts: 1 })
})

test('the partner can report a problem, sees a correction, and has the code sent again', async ({
  app,
  server,
}) => {
  const { order } = await app.startDelivery('out_for_delivery')

  await app.tap('Help')
  await app.choose('Customer unreachable')
  await app.tap('Send report')
  await expect
    .poll(() => server.read(order))
    .toMatchObject({ needsAttention: ['problem'] })

  await server.ops.ok(`PATCH /ops/orders/${order.id}`, {
    customerPhone: '9000012345',
  })
  await app.sees('90000 12345')

  await app.tap('Enter delivery OTP')
  server.sms.length = 0
  await app.tap('Send the code again (3 left)')
  await expect(app.button('Send the code again (2 left)')).toBeVisible()
  await expect
    .poll(() => server.lastCodeTo('9000012345'))
    .toBe(order.deliveryOtp)
})

test('Navigate opens the maps app at the next stop', async ({ app, page }) => {
  const opened = []
  await page.exposeFunction('noteLink', (url) => opened.push(url))
  await page.addInitScript(() => (window.open = (url) => window.noteLink(url)))
  const { order } = await app.startDelivery('ready_for_pickup')

  await app.tap('Navigate to pickup')
  await app.tap('Picked up')
  await app.tap('Navigate to customer')

  await expect
    .poll(() =>
      opened.map((url) => new URL(url).searchParams.get('destination')),
    )
    .toEqual([
      `${order.pickupLat},${order.pickupLng}`,
      `${order.dropLat},${order.dropLng}`,
    ])
})
