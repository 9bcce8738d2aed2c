import { DAY, istDate, istDayStart, MINUTE } from '@delivery-partner/rules'
import { expect, test } from './support/fixtures'

test('the balance is loading, failed, live or last known, and never a false ₹0', async ({
  app,
  page,
  server,
  signal,
}) => {
  const asked = []
  await page.route('**/balance', (route) => asked.push(route))
  await app.signIn(await server.partnerWith(1_23_456_78))
  await expect(app.balance).toContainText('Loading your balance')
  await expect(app.balance).not.toContainText('₹')

  await page.route('**/balance', (route) => route.abort())
  for (const route of asked) await route.abort()
  await expect(app.balance).toContainText('Could not load')
  await expect(app.balance).not.toContainText('₹')

  await app.tap('Retry')
  await page.unroute('**/balance')
  await app.seesBalance('₹1,23,456.78')
  await expect(app.balance).toContainText('Live')

  await signal.cut()
  await page.reload()
  await app.seesBalance('₹1,23,456.78')
  await expect(app.balance).toContainText(/Last known: \w+, \d+:\d\d [ap]m/)
})

test('a late, older balance does not replace a newer one', async ({
  app,
  page,
  server,
  signal,
}) => {
  const partner = await app.startShift()
  const older = await partner.ok('GET /balance')
  await server.adjust(partner, 150_00)
  await app.seesBalance('₹150')

  signal.sendFrame('balance', older)
  // Frames are read in order, so by this one the stale one has been read.
  await server.cancel(await server.offerTo(partner))
  await app.sees('order cancelled')
  await app.seesBalance('₹150')

  await page.route('**/balance', async (route) =>
    route.fulfill({ response: await route.fetch(), json: older }),
  )
  await page.reload()
  await expect(app.balance).toContainText('Live')
  await app.seesBalance('₹150')
})

test('each change shows at once with its cause, and a tap shows the sum', async ({
  app,
  server,
}) => {
  const partner = await app.signIn(await server.readyPartner())
  await expect(app.balance).toContainText('Live')
  await app.openTab('Earnings')
  await app.sees('No transactions yet')

  await server.adjust(partner, -40_00)
  await app.seesBalance('−₹40')
  await server.adjust(partner, 540_00)
  await app.sees('+₹540, adjustment')
  await server.withdraw(partner, 120_50)
  await app.sees('−₹120.50, payout requested')
  await expect(app.page.getByText('Rain bonus')).toHaveCount(2)

  await app.openTab('Home')
  await app.seesBalance('₹379.50')
  await expect(app.balance).not.toContainText('payout requested')
  await app.tap('₹379.50')
  await expect(app.sheet('How your balance adds up')).toContainText(
    /Earned₹0Adjusted\+₹500Paid out₹0On its way−₹120.50/,
  )
})

test('the eye hides the balance, across a reload too', async ({
  app,
  page,
  server,
}) => {
  await app.signIn(await server.partnerWith(777_00))
  await app.tap('Hide balance')
  await page.reload()
  await expect(app.balance).toContainText('••••')
  await app.seesNo('777')
  await app.tap('Show balance')
  await app.seesBalance('₹777')
})

test('a payout fails fast with no signal, and a lost reply never makes a second', async ({
  app,
  page,
  server,
  signal,
}) => {
  const partner = await app.signIn(await server.partnerWith(4000_00))
  const payouts = async () => (await partner.ok('GET /payouts')).items
  await app.askForPayout('Rs. 1,500/-')

  await signal.loseReplyTo('POST /payouts', signal.cut)
  await app.tap('Confirm')
  await app.sees('No connection, retry')

  // Even once the first is paid, so that "one open payout" is not what stops it.
  await server.settle((await payouts())[0], 'processing', 'completed')
  signal.restore()
  await page.reload()
  await app.askForPayout('1500')
  await app.tap('Confirm')
  await expect(app.heading('Payouts')).toBeVisible()
  expect(await payouts()).toMatchObject([{ amountPaise: 1500_00 }])
})

test('today turns over at midnight in India, with the screen open', async ({
  app,
  server,
}) => {
  const midnight = istDayStart(istDate(server.now() + 10 * MINUTE)) + DAY
  server.skip(midnight - 5 * MINUTE - server.now())
  await app.signIn(await server.partnerWith(90_00))
  await expect(app.button('Today’s earnings ₹90 0 deliveries')).toBeVisible()

  server.skip(5 * MINUTE)

  await expect(app.button('Today’s earnings ₹0 0 deliveries')).toBeVisible()
  await app.seesBalance('₹90')
})
