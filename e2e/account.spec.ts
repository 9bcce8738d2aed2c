import { DAY } from '@delivery-partner/rules'
import { newPhone } from '../apps/server/testing/network'
import { expect, test } from './support/fixtures'
import { pictureFile } from './support/pictures'

test('sign-in names a bad number and a wrong code, and takes a pasted SMS', async ({
  app,
  page,
  server,
}) => {
  const phone = newPhone()
  await page.goto(server.url)
  await app.fill({ 'Mobile number': '98765 432' })
  await app.tap('Send code')
  await app.sees('a mobile number has 10 digits')

  await app.fill({ 'Mobile number': newPhone() })
  await app.tap('Send code')
  await app.tap('Change number')
  await app.fill({ 'Mobile number': `\u202a+91 ${phone}\u202c` })
  await app.tap('Send code')
  await expect(app.button(/^Resend in/)).toBeDisabled()

  const code = server.lastCodeTo(phone)
  await app.fill({ '6-digit code': code === '000000' ? '111111' : '000000' })
  await app.sees('Wrong code. 4 tries left.')
  await app.fill({
    '6-digit code': `${code} is your Delivery Partner sign-in code.`,
  })
  await expect(app.heading('Get ready to deliver')).toBeVisible()
})

test('a large PNG goes up as a 1600 px JPEG, on a retry too, and a large PDF is refused by size', async ({
  app,
  page,
  server,
  signal,
}) => {
  const partner = await app.signIn(await server.signIn())
  await app.openFromProfile('KYC documents')
  await app.openDocument('Vehicle photo')

  await app.attach('Photo', {
    name: 'scan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(6 * 1024 * 1024, '%PDF-1.7 '),
  })
  await app.sees(/That file is 6(\.0)?\sMB, and the limit is 5\sMB/)

  await app.attach('Photo', await pictureFile(page, 4000, 3000))
  await expect(page.getByRole('img', { name: 'Preview: Photo' })).toBeVisible()
  await signal.cut()
  await app.tap('Submit')
  await app.sees('No connection, retry')
  signal.restore()
  await app.tap('Submit')
  await expect(app.group('Vehicle photo')).toContainText('Pending')

  const { items } = await partner.ok('GET /documents')
  const file = await server.ops.ok(
    `GET /ops/files/${items.find(({ frontFileId }) => frontFileId).frontFileId}`,
  )
  expect(file.toString('hex', 0, 2)).toBe('ffd8')
  const size = await page.evaluate(
    async (bytes) => {
      const { width, height } = await createImageBitmap(
        new Blob([new Uint8Array(bytes)]),
      )
      return [width, height]
    },
    [...file],
  )
  expect(size).toEqual([1600, 1200])
})

test('a pending account and the last verified one cannot be deleted', async ({
  app,
  server,
}) => {
  const partner = await app.signIn(await server.readyPartner())
  const [first, second] = ['1234', '7788'].map((last4) =>
    app.group(`Account ending ${last4}`),
  )
  await app.openFromProfile('Bank accounts')
  await app.addBankAccount('0011 2233 7788')
  await expect(first).toContainText(
    'Your only verified account cannot be deleted.',
  )
  await expect(second).toContainText(
    'It cannot be deleted while it is being checked.',
  )
  await expect(app.button('Delete')).toBeHidden()

  const [{ id }] = (await partner.ok('GET /bank-accounts')).items
  await server.ops.ok(`POST /ops/bank-accounts/${id}/review`, {
    status: 'verified',
  })
  await app.tap('Make primary')
  await expect(second.getByText('Primary', { exact: true })).toBeVisible()
  await second.getByRole('button', { name: 'Delete' }).click()
  await app.tap('Delete')

  await app.sees('Bank account deleted')
  await expect(second).toBeHidden()
  await expect(first.getByText('Primary', { exact: true })).toBeVisible()
})

test('a new vehicle number warns first, then takes the partner offline for review', async ({
  app,
}) => {
  await app.startShift()
  await app.openFromProfile('Edit profile')
  await app.fill({ 'Vehicle number': 'DL 3S AB 1234' })
  await app.tap('Back')
  await app.tap('Keep editing')
  await app.tap('Save')
  await app.sees('Saving sends these back for review: RC book.')
  await app.tap('Save anyway')

  await app.openTab('Home')
  await app.sees('You’re offline')
  await expect(app.toggle).toBeDisabled()
})

test('history filters by status and date, and hides the customer’s phone after a day', async ({
  app,
  server,
}) => {
  const partner = await server.onlinePartner()
  const delivered = await server.orderAt('delivered', partner)
  const cancelled = await server.cancel(
    await server.orderAt('accepted', partner),
  )
  await server.ops.ok(`POST /ops/orders/${delivered.id}/rating`, { stars: 4 })
  server.skip(DAY)
  await app.signIn(partner)

  await app.openTab('Profile')
  await app.sees('4.0 / 5')
  await app.openTab('Orders')
  await app.sees(cancelled.code)
  await app.choose('Today')
  await app.tap('Show all orders')
  await app.choose('Delivered')
  await app.sees(delivered.code)
  await app.seesNo(cancelled.code)

  await app.text(delivered.code).click()
  await app.sees('Number hidden after 24 hours')
  await expect(app.button(/Call|Navigate|Help/)).toHaveCount(0)
})

test('the inbox pages, counts what is unread, and opens what a notification is about', async ({
  app,
  page,
  server,
}) => {
  const partner = await server.partnerWith(500_00)
  for (let count = 0; count < 20; count++) await server.adjust(partner, 1_00)
  await partner.ok('POST /notifications/read-all')
  await server.settle(await server.withdraw(partner, 200_00), 'processing')
  await app.signIn(partner)

  await app.tap('Notifications, 1 new')
  await app.tap(/^Payout on its way/)
  await expect(app.heading('Payouts')).toBeVisible()
  await app.tap('Back')
  await app.seesNo('unread')

  const oldest = app.button(/^Aadhaar card approved/)
  await page.mouse.move(180, 400)
  await expect
    .poll(() => page.mouse.wheel(0, 2000).then(() => oldest.count()))
    .toBe(1)
  await oldest.click()
  await expect(app.heading('KYC documents')).toBeVisible()
})

test('a list under another screen loads no more, and keeps its place', async ({
  app,
  page,
  server,
}) => {
  const partner = await server.readyPartner()
  for (let rupees = 1; rupees <= 60; rupees++) {
    await server.adjust(partner, rupees * 100)
    if (rupees === 52) await server.withdraw(partner, 100_00)
  }
  await app.signIn(partner)
  await app.openTab('Earnings')
  await app.sees('+₹60')
  await page.mouse.move(180, 400)
  await page.mouse.wheel(0, 1000)
  const payout = app.button(/^Payout .* Requested$/)
  await expect(payout).toBeInViewport()

  const requested = []
  page.on('request', (request) => requested.push(request.url()))
  await payout.click()
  await app.sees('Asked for')
  await page.waitForTimeout(1000)
  await app.tap('Back')

  await expect(payout).toBeInViewport()
  expect(requested.join()).not.toContain('cursor')
})

test('an account is deleted only once its balance is gone', async ({
  app,
  server,
}) => {
  const partner = await app.signIn(await server.partnerWith(40_00))
  await app.openFromProfile('Settings')
  await app.tap('Delete account')
  await app.sees('Your balance of ₹40 is too small to withdraw.')
  await app.tap('Close')

  await server.settle(
    await server.ops.ok(`POST /ops/partners/${partner.id}/closing-payout`),
    'processing',
    'completed',
  )
  await app.tap('Delete account')
  await app.tap('Delete for good')

  await app.sees('Your account was deleted')
  await expect(app.field('Mobile number')).toBeVisible()
  expect(await server.signIn(partner.phone)).toMatchObject({ isNew: true })
})
