import { MINUTE } from '@delivery-partner/rules'
import { appOn } from './support/app'
import { expect, test } from './support/fixtures'

const isRinging = (page) =>
  page.evaluate(() => document.querySelector('#offer-ring')?.paused === false)

const endings = {
  accept: ({ app }) => app.tap('Accept'),
  async reject({ app }) {
    await app.tap('Reject')
    await app.tap('Reason, Choose')
    await app.choose('Too far')
    await expect(app.page.getByRole('timer')).toBeInViewport()
    await app.tap('Reject order')
  },
  expiry: ({ server }) => server.pass(MINUTE),
  'another’s accept': ({ rival, order }) =>
    rival.ok(`POST /orders/${order.id}/accept`),
  cancellation: ({ server, order }) => server.cancel(order),
  'going offline': ({ partner }) => partner.setOnline(false),
  'sign-out': ({ server, partner }) => server.signIn(partner.phone),
}

for (const [ending, end] of Object.entries(endings))
  test(`the ring stops on ${ending}`, async ({ app, page, server }) => {
    const [partner, rival] = [
      await app.startShift(),
      await server.onlinePartner(),
    ]
    const order = await server.offerTo([partner, rival])
    await expect.poll(() => isRinging(page)).toBe(true)

    await end({ app, server, partner, rival, order })

    await expect(app.offerSheet).toBeHidden()
    expect(await isRinging(page)).toBe(false)
  })

test('of two partners who accept together, one wins and the other sees "order taken"', async ({
  app,
  browser,
  server,
}) => {
  const otherPhone = await browser.newContext()
  const apps = [app, appOn(await otherPhone.newPage(), server)]
  const partners = await Promise.all(apps.map((one) => one.startShift()))
  const order = await server.offerTo(partners)

  // Both requests are held until both have been made.
  const held = []
  for (const { page } of apps)
    await page.route('**/accept', (route) => {
      if (held.push(route) === apps.length)
        held.forEach((one) => one.continue())
    })
  await Promise.all(apps.map((one) => one.tap('Accept')))

  await expect.poll(() => server.statusOf(order)).toBe('accepted')
  const { partnerId } = await server.read(order)
  const [winner, loser] =
    partnerId === partners[0].id ? apps : apps.toReversed()
  await loser.sees('order taken')
  await loser.seesNo(order.customerName)
  await winner.sees(order.customerName)
  await otherPhone.close()
})

test('the whole offer fits a small phone, and a very long address opens on a tap', async ({
  app,
  server,
}) => {
  const dropAddress =
    'Flat 1204, Tower 7, Lakeside Habitat, behind the water tank, '
      .repeat(4)
      .trim()
  await server.offerTo(await app.startShift(), {
    dropAddress,
    paymentMethod: 'cod',
    codAmountPaise: 1249_00,
  })

  for (const words of [
    '₹62',
    '2 km',
    '3 items · 1.45 kg',
    'Collect ₹1,249',
    'Accept',
  ])
    await expect(
      app.offerSheet.getByText(words, { exact: true }),
    ).toBeInViewport({ ratio: 1 })

  const address = app.offerSheet.getByText(dropAddress)
  const isCut = () =>
    address.evaluate((text) => text.scrollHeight > text.clientHeight + 2)
  expect(await isCut()).toBe(true)
  await address.click()
  await expect.poll(isCut).toBe(false)
})

test('an offer opens over a form, ignores stray taps, and leaves the typing', async ({
  app,
  page,
  server,
}) => {
  const partner = await app.startShift()
  await app.openTab('Earnings')
  await app.tap('Request payout')
  await app.fill({ Amount: '25' })

  // The finger lands where Accept is about to be, and lifts once it is there.
  await app.button('Continue').hover({ position: { x: 250, y: 28 } })
  await page.mouse.down()
  const order = await server.offerTo(partner)
  await expect(app.button('Accept')).toBeEnabled()
  await page.mouse.up()
  await page.mouse.click(180, 4)
  await page.keyboard.press('Escape')

  await expect(page.locator('#announcements')).toContainText(order.dropAddress)
  await expect(app.offerSheet).toBeVisible()
  expect(await server.statusOf(order)).toBe('offered')
  await server.cancel(order)
  await expect(app.field('Amount')).toHaveValue('25')
})

for (const minutes of [10, -10])
  test(`a phone whose clock is ${minutes} minutes out shows the true time left`, async ({
    app,
    page,
    server,
  }) => {
    await page.clock.install({ time: server.now() + minutes * MINUTE })
    const { offerExpiresAt } = await server.offerTo(await app.startShift())

    await expect(page.getByRole('timer')).toHaveText(/^(4[0-3]|3\d) s$/)
    const shown = parseInt(await page.getByRole('timer').innerText())
    expect(shown).toBeCloseTo(
      (Date.parse(offerExpiresAt) - server.now()) / 1000,
      -1,
    )
  })

test('an accept whose reply is lost still opens the order, with no error', async ({
  app,
  server,
  signal,
}) => {
  const order = await server.offerTo(await app.startShift())
  await signal.loseReplyTo('POST /accept', signal.silenceStream)

  await app.tap('Accept')

  await app.sees(order.customerName)
  await app.seesNo('No connection, retry')
})

test('an offer that a silent stream missed shows once the stream is replaced', async ({
  app,
  server,
  signal,
}) => {
  const partner = await app.startShift()
  await app.page.route('**/locations', (route) => route.abort())
  signal.silenceStream()

  await server.offerTo(partner)

  await expect(app.offerSheet).toBeVisible()
})

test('Home says when offers cannot arrive, and when they can again', async ({
  app,
  signal,
}) => {
  await app.startShift()
  await signal.cut()
  await app.sees('Reconnecting')
  signal.restore()
  await app.sees('Offers can arrive now')
})

test.describe('with notifications denied', () => {
  test.use({ permissions: ['geolocation'] })

  test('a banner warns, and an offer still rings', async ({
    app,
    page,
    server,
  }) => {
    const partner = await app.startShift()
    await app.sees('Offers will only appear while the app is open')
    await server.offerTo(partner)
    await expect.poll(() => isRinging(page)).toBe(true)
  })
})

test.describe('with location denied', () => {
  test.use({ permissions: ['notifications'] })

  test('the partner cannot go online, and is told why', async ({
    app,
    page,
    server,
  }) => {
    const partner = await app.signIn(await server.readyPartner())
    await app.toggle.click()
    await expect(page.getByText('Location is not allowed')).toHaveCount(2)
    await expect(app.toggle).not.toBeChecked()
    expect(await partner.ok('GET /me')).toMatchObject({ isOnline: false })
  })
})
