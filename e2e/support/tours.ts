import { expect } from '@playwright/test'
import { newPhone } from '../../apps/server/testing/network'
import {
  documentForm,
  kmNorthOfShop,
  wrongCodeFor,
} from '../../apps/server/testing/samples'
import { pictureFile } from './pictures'

// Between them, these call `look` on every screen and sheet.

export async function newPartner({ app, server, look }) {
  const phone = newPhone()
  await app.page.goto(server.url)
  await app.fill({ 'Mobile number': phone })
  await look('sign-in')
  await app.tap('Send code')
  await look('code', 'Enter the code')
  await app.tap('Change number')
  const partner = await app.signIn(await server.signIn(phone))
  await look('home-not-ready', 'Finish setting up')
  await app.tap('Finish setting up')
  await look('onboarding', 'Fill in your profile')
  await app.tap('Fill in your profile')
  await look('profile-edit')
  await app.tap('Save')
  await look('profile-errors')
  await app.tap('Back')
  await app.tap('Back')

  await partner.ok('POST /documents/aadhaar', documentForm('aadhaar'))
  const { id } = await partner.ok('POST /documents/pan', documentForm('pan'))
  await server.ops.ok(`POST /ops/documents/${id}/review`, {
    status: 'rejected',
    rejectionReason: 'The photo is blurred',
  })
  await app.openFromProfile('KYC documents')
  await look('documents', 'The photo is blurred')
  await app.button('Upload').first().click()
  await app.attach('Front side', await pictureFile(app.page))
  await look('document-upload')
  await app.tap('Back')
  await look('unsaved', 'Discard')
  await app.tap('Discard')
  await app.button('Upload').first().waitFor()
  await app.tap('Back')

  await app.openFromProfile('Bank accounts')
  await look('bank-empty', 'Add a bank account to get paid')
  await app.tap('Add bank account')
  await look('bank-add')
  await app.tap('Back')
  await app.tap('Back')
  await app.openTab('Orders')
  await look('orders-empty', 'No orders yet')
  await app.openTab('Earnings')
  await look('earnings-empty', 'No transactions yet')
}

export async function delivery({ app, server, look }) {
  await app.moveTo(kmNorthOfShop(-0.8))
  const partner = await app.signIn(await server.partnerWith(1180_50))
  await app.goOnline()
  await look('home')
  const order = await server.offerTo(partner, {
    paymentMethod: 'cod',
    codAmountPaise: 649_00,
  })
  await look('offer', 'Accept')
  await app.tap('Reject')
  await app.tap('Reject order')
  await look('offer-reject')
  await app.tap('Back')
  await app.tap('Accept')
  await look('order', 'Waiting for the shop')
  await server.pack(order)
  await app.text('Steps so far').scrollIntoViewIfNeeded()
  await look('order-lower')
  await app.tap('Picked up')
  await look('distance', 'Pick up anyway')
  await app.choose('Weak GPS at the shop')
  await app.tap('Pick up anyway')
  await app.tap('Out for delivery')
  await app.tap('Help')
  await look('help')
  await app.tap('Close')
  await app.tap('Back')
  await look('home-delivering')

  await app.tap('Open the active order')
  await app.tap('Enter delivery OTP')
  await app.page.getByRole('checkbox').click()
  await app.enterOtp(wrongCodeFor(order))
  await look('handover')
  await app.enterOtp(order.deliveryOtp)
  await look('delivered', 'You earned')
}

export async function money({ app, server, look }) {
  const partner = await app.signIn(await server.partnerWith(12_340_50))
  await partner.setOnline(true)
  await server.settle(await server.withdraw(partner, 2000_00), 'failed')
  await server.orderAt('delivered', partner)
  await app.page.reload()
  await app.openTab('Earnings')
  await look('earnings', 'Transactions')
  await app.text('Rain bonus').scrollIntoViewIfNeeded()
  await look('transactions')
  await app.balance.getByRole('button').first().click()
  await look('balance-sum')
  await app.tap('Close')
  await app.tap('Request payout')
  await app.tap('Withdraw all')
  await look('payout-request')
  await app.tap('Continue')
  await look('payout-confirm')
  await app.tap('Confirm')
  await look('payouts', 'Account frozen')
  await app.tap('Back')

  await app.openTab('Orders')
  await look('orders')
  await app.openTab('Profile')
  await look('profile')
  for (const row of ['Bank accounts', 'Notifications', 'Settings']) {
    await app.openFromProfile(row)
    await look(row.toLowerCase().replace(' ', '-'))
    if (row !== 'Settings') await app.tap('Back')
  }
  await app.tap('Delete account')
  await look('deletion')
}

export async function trouble({ app, server, signal, look }) {
  const partner = await app.startShift()
  const order = await server.offerTo(partner, {
    pickupAddress:
      'Shop 14, Basement, Sri Lakshminarasimhaswamy Complex, 4th Cross, opposite the bus depot, Thippasandra, Bengaluru 560075',
    dropAddress:
      'फ्लैट 1204, टावर 7, लेकसाइड अपार्टमेंट, पानी की टंकी के पीछे, गेट नंबर 3 से आएँ, वर्तुर मेन रोड, बेंगलुरु 560087',
    customerName: 'Venkatanarasimharajuvaripeta Subramaniam',
  })
  await look('offer-long', 'Accept')
  for (const fixed of [
    app.page.getByRole('timer'),
    app.button('Accept'),
    app.button('Reject'),
  ])
    await expect(fixed).toBeInViewport({ ratio: 1 })
  await app.tap('Accept')
  await app.sees('Waiting for the shop')
  await signal.cut()
  await app.tap('Picked up')
  await look('order-offline', 'Out for delivery')
  await app.page.reload()
  await look('home-offline', 'Reconnecting. Offers may be late or missed.')
  await app.openTab('Earnings')
  await look('earnings-offline', 'No connection, retry')
  await app.openTab('Orders')
  await look('orders-offline', 'No connection, retry')
  await app.page.route('**/orders?*', () => {})
  await app.tap('Retry')
  await look('orders-loading')
  await server.cancel(order, { compensationPaise: 25_00 })
  signal.restore()
  await look('cancelled', 'Understood')
}
