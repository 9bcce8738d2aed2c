import { expect, test } from 'vitest'
import { atOnce } from '../../testing/back-office'
import { keyed, outcomeOf, useOrderDesk } from '../../testing/order-desk'
import { wrongCodeFor } from '../../testing/samples'

const server = await useOrderDesk()
const often = { repeats: 4 }

const sortedOutcomes = (replies) => replies.map(outcomeOf).sort()

test(
  'wrong codes sent together get five attempts between them',
  often,
  async () => {
    const { order, enter } = await server.deliveryAt('out_for_delivery')

    const replies = await atOnce(20, () => enter(wrongCodeFor(order)))

    expect(
      replies.map(({ body }) => body.attemptsLeft ?? body.code).sort(),
    ).toEqual([1, 2, 3, 4, ...Array(16).fill('order_locked')])
    expect((await server.read(order)).otpAttempts).toBe(5)
  },
)

test('one wrong code sent many times with its key costs one attempt', async () => {
  const { order, enter } = await server.deliveryAt('out_for_delivery')

  const replies = await atOnce(20, () =>
    enter(wrongCodeFor(order), {}, keyed('try')),
  )

  expect(replies.map(({ body }) => body.attemptsLeft)).toEqual(
    Array(20).fill(4),
  )
})

test('the right code sent many times credits once', often, async () => {
  const { partner, order, enter } = await server.deliveryAt('out_for_delivery')

  const replies = await atOnce(10, () => enter(order.deliveryOtp))

  expect(sortedOutcomes(replies)).toEqual(Array(10).fill('ok'))
  expect((await partner.ok('GET /balance')).availablePaise).toBe(6200)
})

test(
  'a handover racing a cancellation pays for one or the other',
  often,
  async () => {
    const { partner, order, enter } =
      await server.deliveryAt('out_for_delivery')

    const replies = await Promise.all([
      enter(order.deliveryOtp),
      server.ops.send(
        `POST /ops/orders/${order.id}/cancel`,
        { reason: 'Refused', compensationPaise: 1500 },
        keyed(order.id),
      ),
    ])

    const { availablePaise } = await partner.ok('GET /balance')
    expect([...replies.map(outcomeOf), availablePaise]).toBeOneOf([
      ['ok', 'wrong_status', 6200],
      ['order_cancelled', 'ok', 1500],
    ])
  },
)

test('repeated taps move one step, and resend three times', async () => {
  const { partner, order } = await server.deliveryAt('picked_up')
  const tap = (action, body) =>
    atOnce(4, () => partner.send(`POST /orders/${order.id}/${action}`, body))

  expect(
    sortedOutcomes(await tap('status', { status: 'out_for_delivery' })),
  ).toEqual(['ok', ...Array(3).fill('wrong_status')])
  expect(sortedOutcomes(await tap('otp/resend'))).toEqual([
    'no_resends_left',
    ...Array(3).fill('ok'),
  ])
})
