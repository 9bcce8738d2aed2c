import { afterAll, describe, expect, test } from 'vitest'
import { keyed, outcomeOf, useOrderDesk } from '../../testing/order-desk'
import { wrongCodeFor } from '../../testing/samples'
import { newPhone } from '../../testing/network'
import { startSmsGateway } from '../../testing/sms-gateway'
import { handoverMessages } from './tables'

const gateway = await startSmsGateway()
afterAll(gateway.stop)
const server = await useOrderDesk({ SMS_URL: gateway.url, LOG_LEVEL: 'debug' })
server.sms = gateway.sms
const { ops } = server

const locked = { code: 'order_locked', message: 'contact support' }

const nothingLeftToSend = () =>
  expect
    .poll(() => server.platform.database.db.$count(handoverMessages))
    .toBe(0)

async function codesSentTo(phone) {
  await nothingLeftToSend()
  return gateway.sms
    .filter(({ to }) => to === `+91${phone}`)
    .map(({ code }) => code)
}

describe('the handover', () => {
  test('delivers, and credits base, bonus and tip once', async () => {
    const { partner, order, enter } =
      await server.deliveryAt('out_for_delivery')
    const pasted = ` ${[...order.deliveryOtp].join(' ')}\n`

    const { body } = await enter(pasted)

    expect(body).toMatchObject({
      order: { status: 'delivered', deliveredAt: body.transaction.at },
      transaction: {
        type: 'delivery',
        orderId: order.id,
        basePaise: 4000,
        bonusPaise: 1200,
        tipPaise: 1000,
        totalPaise: 6200,
      },
      balance: { availablePaise: 6200, cashToHandInPaise: 0 },
    })
    expect((await enter(order.deliveryOtp)).body).toEqual(body)
    expect(await partner.ok('GET /orders/active')).toEqual({ order: null })
    expect(await partner.ok('GET /me')).toMatchObject({ totalDeliveries: 1 })
  })

  test('of a cash order says nothing of the code until the cash is confirmed', async () => {
    const { order, enter } = await server.deliveryAt('out_for_delivery', {
      paymentMethod: 'cod',
      codAmountPaise: 54_900,
    })

    for (const code of [order.deliveryOtp, wrongCodeFor(order)])
      for (const cashCollected of [undefined, false])
        expect(outcomeOf(await enter(code, { cashCollected }))).toBe(
          'cash_not_confirmed',
        )

    expect(
      (await enter(order.deliveryOtp, { cashCollected: true })).body,
    ).toMatchObject({
      order: { otpAttempts: 0 },
      balance: { availablePaise: 6200, cashToHandInPaise: 54_900 },
    })
  })

  test('counts neither a malformed code nor a retry with the same key', async () => {
    const { order, enter } = await server.deliveryAt('out_for_delivery')

    for (const code of ['', '123', '12345', 'abcd', null])
      expect(outcomeOf(await enter(code))).toBe('invalid_input')
    for (let sent = 0; sent < 3; sent++)
      expect(
        (await enter(wrongCodeFor(order), {}, keyed('try'))).body,
      ).toMatchObject({ code: 'wrong_otp', attemptsLeft: 4 })

    expect((await server.read(order)).otpAttempts).toBe(1)
  })

  test('locks at the fifth wrong code, until an unlock restores all five', async () => {
    const { partner, order, enter } =
      await server.deliveryAt('out_for_delivery')
    const stream = await partner.listen()
    async function missFourTimes() {
      for (const attemptsLeft of [4, 3, 2, 1])
        expect((await enter(wrongCodeFor(order))).body).toMatchObject({
          code: 'wrong_otp',
          attemptsLeft,
        })
    }

    await missFourTimes()
    expect((await enter(wrongCodeFor(order))).body).toEqual(locked)
    expect((await enter(order.deliveryOtp)).body).toEqual(locked)
    expect(
      await partner.refused(`POST /orders/${order.id}/otp/resend`),
    ).toEqual(locked)
    expect((await server.read(order)).needsAttention).toEqual(['locked'])

    expect(await ops.ok(`POST /ops/orders/${order.id}/unlock`)).toMatchObject({
      needsAttention: [],
    })
    expect(await stream.next('notification')).toMatchObject({
      messageKey: 'order_unlocked',
      refId: order.id,
    })
    await missFourTimes()
    expect(outcomeOf(await enter(order.deliveryOtp))).toBe('ok')
    expect(
      (await ops.refused(`POST /ops/orders/${order.id}/unlock`)).code,
    ).toBe('wrong_status')
  })
})

describe('the customer’s code', () => {
  async function pickedUp() {
    const phone = newPhone()
    const { partner, order } = await server.deliveryAt('picked_up', {
      customerPhone: phone,
    })
    const setOut = () =>
      partner.ok(`POST /orders/${order.id}/status`, {
        status: 'out_for_delivery',
      })
    const resend = () => partner.send(`POST /orders/${order.id}/otp/resend`)
    return { phone, partner, order, setOut, resend }
  }

  /** Gives the log, which by then holds the failure. */
  async function failToSend(send, meanwhile) {
    gateway.isDown = true
    await send()
    await expect
      .poll(() => server.logLines.some(({ tries }) => tries === 1))
      .toBe(true)
    await meanwhile?.()
    gateway.isDown = false
    await nothingLeftToSend()
    return server.logLines.splice(0)
  }

  test('goes out with the order, and three more times on request', async () => {
    const { phone, order, setOut, resend } = await pickedUp()
    expect(outcomeOf(await resend())).toBe('wrong_status')
    expect(await codesSentTo(phone)).toEqual([])

    await setOut()
    for (const outcome of ['ok', 'ok', 'ok', 'no_resends_left'])
      expect(outcomeOf(await resend())).toBe(outcome)

    expect(await codesSentTo(phone)).toEqual(Array(4).fill(order.deliveryOtp))
  })

  test('follows a corrected phone number', async () => {
    const { order } = await server.deliveryAt('out_for_delivery')
    await nothingLeftToSend()
    const customerPhone = newPhone()

    await ops.ok(`PATCH /ops/orders/${order.id}`, { customerPhone })

    expect(await codesSentTo(customerPhone)).toEqual([order.deliveryOtp])
  })

  test('is tried until the gateway takes it, across a restart', async () => {
    const { phone, order, setOut } = await pickedUp()

    await failToSend(setOut, server.restart)

    expect(await codesSentTo(phone)).toEqual([order.deliveryOtp])
  })

  test('is given up once the order is cancelled', async () => {
    const { phone, order, setOut } = await pickedUp()

    await failToSend(setOut, () => server.cancel(order))

    expect(await codesSentTo(phone)).toEqual([])
  })

  test('is in no partner route, frame, notification or log', async () => {
    const { partner, order, setOut, resend } = await pickedUp()
    const stream = await partner.listen()
    const seen = [await failToSend(setOut), (await resend()).body]
    for (const code of [wrongCodeFor(order), order.deliveryOtp]) {
      seen.push(
        (await partner.send(`POST /orders/${order.id}/otp`, { code })).body,
        await partner.ping(),
      )
      for (const path of [
        'orders',
        'orders/active',
        `orders/${order.id}`,
        'notifications',
        'transactions',
      ])
        seen.push(await partner.ok(`GET /${path}`))
    }
    await stream.next('balance')

    // Four digits turn up by chance in ids, times and amounts, but not as a word of a text.
    const asAWord = new RegExp(
      `[" ]${order.deliveryOtp}[" .]|deliveryOtp|handoverCode`,
    )
    expect(JSON.stringify(gateway.sms)).toMatch(asAWord)
    expect(JSON.stringify([seen, stream.frames, server.logLines])).not.toMatch(
      asAWord,
    )
  })
})
