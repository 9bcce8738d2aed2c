import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { expect } from 'vitest'
import { everyItem } from './every-item'
import { balanceIn, booksAfter, emptyBooks } from './money-model'
import { sampleOrder, shop } from './samples'

export const seed = Number(process.env.MONEY_SEED ?? 1)
export const MOVES_PER_ROUND = 5

const paise = (min, max) => fc.noBias(fc.integer({ min, max })).filter(Boolean)

const move = (kind, fields) =>
  fc.record({
    kind: fc.constant(kind),
    retry: fc.constantFrom(null, null, null, null, 'at once', 'afterwards'),
    ...fields,
  })

const delivery = move('delivery', {
  basePaise: paise(1, 90_00),
  bonusPaise: paise(1, 30_00),
  tipPaise: paise(1, 50_00),
  codAmountPaise: fc.oneof(fc.constant(0), paise(1, 900_00)),
})
const settlement = move('settlement', {
  status: fc.constantFrom(
    'processing',
    'processing',
    'completed',
    'completed',
    'failed',
  ),
})
const otherMove = fc.oneof(
  move('adjustment', { paise: paise(-300_00, 330_00) }),
  move('deposit', { paise: paise(1, 900_00) }),
  move('payout', { paise: paise(50_00, 1500_00) }),
  move('payout', { paise: paise(99_99, 100_01) }),
  { arbitrary: settlement, weight: 2 },
)

// A partner has one order at a time, so a round holds one delivery.
const round = fc.tuple(delivery, ...Array(MOVES_PER_ROUND - 1).fill(otherMove))

/**
 * Seeded rounds of overlapping money moves for one online partner, each checked
 * against the model. `send(token, line, body, headers)` must give a reply.
 * `skipToDoor(orderId)` may stand in for an accepted order's four steps.
 */
export function moneyTraffic({ partner, ops, send, lane, skipToDoor }) {
  const tally = {}
  let books = emptyBooks
  let roundsPlayed = 0

  /** A request that carries the same key each time it is sent. */
  function keyed({ token }, line, body) {
    const headers = { 'idempotency-key': randomUUID() }
    return () => send(token, line, body, headers)
  }

  async function ok(caller, line, sent) {
    const { status, body } = await keyed(caller, line, sent)()
    expect(status, `MONEY_SEED=${seed}: ${line} gave ${body.code}`).toBe(200)
    return body
  }

  /** A long run outlasts an access token. */
  async function renewSession() {
    const { accessToken, refreshToken } = await ok({}, 'POST /auth/refresh', {
      refreshToken: partner.refreshToken,
    })
    Object.assign(partner, { token: accessToken, refreshToken })
  }

  async function stepToDoor(id) {
    for (const status of ['packing', 'ready_for_pickup'])
      await ok(ops, `POST /ops/orders/${id}/status`, { status })
    for (const status of ['picked_up', 'out_for_delivery'])
      await ok(partner, `POST /orders/${id}/status`, { status, ...shop })
  }

  async function bringToDoor(pay) {
    const paymentMethod = pay.codAmountPaise ? 'cod' : 'prepaid'
    const { id, deliveryOtp } = await ok(
      ops,
      'POST /ops/orders',
      sampleOrder({ ...pay, paymentMethod, partnerIds: [partner.id] }),
    )
    await ok(partner, `POST /orders/${id}/accept`)
    await (skipToDoor ?? stepToDoor)(id)
    return keyed(partner, `POST /orders/${id}/otp`, {
      code: deliveryOtp,
      cashCollected: true,
    })
  }

  const backOffice = `POST /ops/partners/${partner.id}`
  const { bankAccountId } = partner
  const requestFor = {
    delivery: ({ kind, retry, ...pay }) => bringToDoor(pay),
    adjustment: ({ paise }) =>
      keyed(ops, `${backOffice}/adjustments`, {
        totalPaise: paise,
        reason: 'Correction',
      }),
    deposit: ({ paise }) =>
      keyed(ops, `${backOffice}/cash-deposits`, { amountPaise: paise }),
    payout: ({ paise }) =>
      keyed(partner, 'POST /payouts', { amountPaise: paise, bankAccountId }),
    settlement: ({ status }, payoutId) =>
      keyed(ops, `POST /ops/payouts/${payoutId}/status`, {
        status,
        failureReason: 'Bank is closed',
      }),
  }

  async function outcomeOf(request, retry, where) {
    const replies = await Promise.all(
      retry === 'at once' ? [request(), request()] : [request()],
    )
    if (retry === 'afterwards') replies.push(await request())
    for (const { status } of replies) expect(status, where).toBeLessThan(500)
    // A refusal is not remembered, so its retry may succeed.
    const [first, second = first] = replies.filter(
      ({ status }) => status === 200,
    )
    expect(second?.body, where).toEqual(first?.body)
    return first ? { id: first.body.id } : { refusal: replies[0].body.code }
  }

  return {
    /** How often each kind of move went through, and each refusal came. */
    tally,

    async playRound() {
      const where = `MONEY_SEED=${seed}, partner ${lane}, round ${++roundsPlayed}`
      if (roundsPlayed % 100 === 1) await renewSession()
      const [moves] = fc.sample(round, { seed: fc.hash(where), numRuns: 1 })
      const payoutId = books.payouts.at(-1)?.id ?? randomUUID()
      const requests = await Promise.all(
        moves.map((one) => requestFor[one.kind](one, payoutId)),
      )
      const played = await Promise.all(
        moves.map(async (one, index) => ({
          ...one,
          payoutId,
          ...(await outcomeOf(requests[index], one.retry, where)),
        })),
      )
      for (const { refusal, status, kind } of played) {
        const name = refusal ?? status ?? kind
        tally[name] = (tally[name] ?? 0) + 1
      }

      books = booksAfter(books, played)
      expect(
        books,
        `${where}: no order explains ${JSON.stringify(played)}`,
      ).not.toBeNull()
      expect(await ok(partner, 'GET /balance'), where).toMatchObject(
        balanceIn(books),
      )
    },

    async checkStatements() {
      const where = `MONEY_SEED=${seed}, partner ${lane}`
      expect(await partner.ok('GET /earnings?period=all'), where).toEqual({
        totalPaise: books.credited,
        count: books.deliveries,
      })
      expect((await everyItem(partner, '/transactions')).length, where).toBe(
        books.lines,
      )
      const payouts = await everyItem(partner, '/payouts')
      expect(
        payouts.map(({ id, amountPaise, status }) => ({
          id,
          paise: amountPaise,
          status,
        })),
        where,
      ).toEqual(books.payouts.toReversed())
    },
  }
}
