import { phone } from '../fakes/phone'
import { HOUR, SECOND } from '@delivery-partner/rules'
import { changePhoneClock, instant } from './clocks'
import { app, raisedIds, settle } from './running-app'
import { aBalance, aNotice } from './samples'
import { server } from './stand-in-server'

it.each([-HOUR, HOUR])(
  'leaves what came before sign-in to the inbox, on a clock %i ms out',
  async (ms) => {
    changePhoneClock(ms)
    server.notices = [aNotice('bank_verified', { createdAt: instant(-1) })]
    await app.signIn()
    server.notices.push(aNotice('payout_completed'))
    await app.launch()
    await app.wakeAfter(15 * SECOND)
    expect(app.toasts).toEqual(['Payout completed'])
  },
)

describe('signed in', () => {
  beforeEach(async () => {
    await app.signIn()
    await app.openStream()
  })

  it('leaves an adjustment for the balance to show', async () => {
    const lastChange = {
      cause: 'adjustment',
      deltaPaise: 250_00,
      orderCode: null,
    }
    await app.hear('balance', aBalance(750_00, { lastChange, at: instant(1) }))
    await app.hear('notification', aNotice('balance_adjusted'))
    expect(app.status().unseenChange).toEqual(lastChange)
    expect([app.toasts, raisedIds()]).toEqual([[], []])
  })

  it.each([
    [false, '₹250'],
    [true, '₹ ••••'],
  ])(
    'with the balance hidden %s, the tray says %s',
    async (isHidden, amount) => {
      if (isHidden) require('@/stores/privacy.store').toggleBalanceHidden()
      server.notices = [aNotice('balance_adjusted'), aNotice('payout_failed')]
      await app.launch('background')
      await phone.location.deliver()
      expect(phone.notifications.raised).toMatchObject([
        { title: `Balance adjusted: ${amount}` },
        { body: `${amount} is back in your balance. Reason: Rain` },
      ])
    },
  )

  it('passes over a kind of notice that it does not know', async () => {
    server.notices = [
      aNotice('bank_verified', { kind: 'survey' }),
      aNotice('order_ready'),
    ]
    await phone.location.deliver()
    await app.wakeAfter(15 * SECOND)
    expect(app.toasts).toEqual(['Ready for pickup'])
    expect(server.got('POST /locations').at(-1).body.pings).toHaveLength(1)
  })

  it.each([
    ['order_ready', ['Order', { id: 'order-1' }]],
    ['document_rejected', ['Documents']],
    ['payout_failed', ['Payouts']],
    ['bank_failed', ['BankAccounts']],
    ['balance_adjusted', ['Tabs', { screen: 'Earnings' }]],
  ])('a tap on %s opens %j', async (messageKey, destination) => {
    await app.moveTo('background')
    await app.hear('notification', aNotice(messageKey))
    phone.notifications.tap(messageKey)
    await settle()
    expect(app.destination()).toEqual(destination)
    expect(server.got(`POST /notifications/${messageKey}/read`)).toHaveLength(1)
  })
})
