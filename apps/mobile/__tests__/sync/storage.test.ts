import { phone } from '../fakes/phone'
import { MINUTE, SECOND } from '@delivery-partner/rules'
import { changePhoneClock, serverNow } from '../runtime/clocks'
import { app, raisedIds, settle } from '../runtime/running-app'
import {
  aBalance,
  aNotice,
  anOffer,
  anOrder,
  aPartner,
  aStep,
} from '../runtime/samples'
import { noAnswer, server } from '../runtime/stand-in-server'
import formatOne from './format-1.json'

const STEP = 'POST /orders/order-1/status'
const { storage } = phone
const oneWarning = [
  expect.stringContaining('storage is full or cannot be read'),
]
const notStored = { name: 'NotStored' }

// Phones hold what format-1.json holds. A release that cannot open it needs a migration, not an edit there.
describe('what format 1 stored', () => {
  const stored = (name) => formatOne.items[`partner.ravi.${name}`].value

  beforeEach(() => {
    storage.items.set('device.installed', 'yes')
    storage.keychain.set('tokens', { text: JSON.stringify(formatOne.tokens) })
    for (const [key, item] of Object.entries(formatOne.items))
      storage.items.set(key, JSON.stringify(item))
    changePhoneClock(10 * MINUTE)
    Object.assign(server, { order: anOrder(), offer: stored('offer').offer })
  })

  it('opens with no network', async () => {
    server.isReachable = false
    await app.launch()
    for (const name of ['partner', 'balance', 'order'])
      expect(app.held(name)).toMatchObject(stored(name))
    expect(app.held('offer')).toMatchObject(stored('offer').offer)
    expect(app.status().steps).toMatchObject(stored('steps'))
    expect([app.session.now(), app.toasts]).toEqual([serverNow(), []])
  })

  it('is sent under its keys, and not announced again', async () => {
    server.notices = [aNotice('order_ready')]
    await app.launch()
    await app.session.requestPayout({ amountPaise: 100_00 })
    expect(server.keysOf(STEP)).toEqual(['step-key', 'other-step-key'])
    expect(server.keysOf('POST /payouts')).toEqual(['payout-key'])
    expect(server.got('POST /locations')[0].body.pings).toEqual(stored('pings'))
    expect([raisedIds(), app.toasts]).toEqual([[], []])
  })

  it.each(['unreadable', 'keychainUnreadable'])(
    'is not lost while storage is %s',
    async (fault) => {
      storage[fault] = true
      await app.launch('background')
      expect(app.account.state.getState().stage).toBe('locked')
      storage[fault] = false
      await app.moveTo('active')
      expect(server.got(STEP)).toHaveLength(2)
    },
  )

  it('is sent once it can be read, and is not written over meanwhile', async () => {
    const reads = jest.spyOn(storage.items, 'get').mockImplementation((key) => {
      if (key.startsWith('partner.')) throw new Error('Storage is unreadable')
      return Map.prototype.get.call(storage.items, key)
    })
    server.isReachable = false
    await app.launch()
    await expect(
      app.session.takeStep(aStep('picked_up')),
    ).rejects.toMatchObject(notStored)
    expect(app.toasts).toEqual(oneWarning)

    reads.mockRestore()
    server.isReachable = true
    await app.session.refresh()
    expect(server.keysOf(STEP)).toEqual(['step-key', 'other-step-key'])
  })

  it.each([
    '{"format":1,"val',
    'null',
    '{"format":1,"value":"other"}',
    '{"format":2,"value":[]}',
  ])(
    'gives one message, and starts afresh, when it has become %s',
    async (text) => {
      for (const key of Object.keys(formatOne.items))
        storage.items.set(key, text)
      await app.launch()
      expect(app.toasts).toEqual(oneWarning)
      expect(app.held('order').order).toEqual(server.order)
      await app.launch()
      expect(app.toasts).toEqual([])
    },
  )
})

describe('with storage full', () => {
  beforeEach(async () => {
    server.order = anOrder()
    await app.signIn()
    storage.full = true
  })

  it('shows a step as done only if the server has it', async () => {
    server.isReachable = false
    await expect(
      app.session.takeStep(aStep('picked_up')),
    ).rejects.toMatchObject(notStored)
    expect(app.status().steps).toEqual([])
    server.isReachable = true
    await app.session.takeStep(aStep('picked_up'))
    expect(app.held('order').order.status).toBe('picked_up')
  })

  it('still pings and rings, and says so once', async () => {
    await app.moveTo('background')
    server.offer = anOffer({ id: 'next' })
    await app.wakeAfter(5 * SECOND)
    expect([raisedIds(), app.toasts]).toEqual([['next'], oneWarning])
  })

  it('retries a handover under one key, but starts no payout', async () => {
    const HANDOVER = 'POST /orders/order-1/otp'
    server.routes[HANDOVER] = noAnswer
    for (let tries = 0; tries < 2; tries++)
      await expect(
        app.session.handOver('order-1', { code: '1234' }),
      ).rejects.toThrow()
    expect(server.keysOf(HANDOVER)).toEqual(
      Array(2).fill(server.keysOf(HANDOVER)[0]),
    )
    await expect(app.session.requestPayout({})).rejects.toMatchObject(notStored)
    expect(server.got('POST /payouts')).toEqual([])
  })
})

describe('two partners on one phone', () => {
  async function handPhoneTo(name, order = null) {
    await app.account.signOut(app.session)
    server.reset()
    Object.assign(server, {
      order,
      partner: aPartner({ id: name }),
      balance: aBalance(0, { at: '2030-01-01T00:00:00.000Z' }),
    })
    await app.signIn(name)
  }

  beforeEach(async () => {
    server.order = anOrder()
    await app.signIn()
  })

  it('see and send nothing of each other’s, and unsent steps wait for their owner', async () => {
    await app.moveTo('background')
    await app.hear('notification', aNotice('payout_completed'))
    await app.moveTo('active')
    server.isReachable = false
    await app.session.takeStep(aStep('picked_up'))
    await phone.location.deliver()

    await handPhoneTo('asha')
    expect([app.held('order').order, app.destination()]).toEqual([null, null])
    expect([
      app.held('balance').availablePaise,
      phone.notifications.tray.size,
    ]).toEqual([0, 0])
    expect(app.status().steps).toEqual([])
    await app.launch()
    const [, ...afterSignIn] = server.requests
    for (const { line, token } of afterSignIn)
      expect(`${token}: ${line}`).toMatch(/^Bearer asha .*: GET /)

    await handPhoneTo('ravi', anOrder())
    expect(server.got(STEP)).toMatchObject([{ token: 'Bearer ravi access 0' }])
  })

  it('are not told what was still on its way to the other', async () => {
    Object.assign(server, {
      offer: anOffer({ id: 'next' }),
      notices: [aNotice('payout_completed')],
    })
    const arrive = server.delayReply('POST /locations')
    const run = phone.location.deliver()
    await settle()
    await handPhoneTo('asha')
    arrive()
    await run
    expect([raisedIds(), app.toasts]).toEqual([[], []])
  })

  it('find nothing left of a deleted account', async () => {
    server.routes[STEP] = noAnswer
    server.routes['DELETE /me'] = () => ({ erased: true })
    await app.session.takeStep(aStep('picked_up'))
    await app.account.requestDeletion(app.session)
    await settle()
    expect(
      [...storage.items.keys(), ...storage.keychain.keys()].join(),
    ).not.toMatch(/ravi|tokens/)
  })
})
