import {
  HOUR,
  isFinished,
  limits,
  MINUTE,
  SECOND,
} from '@delivery-partner/rules'
import { expect, test } from 'vitest'
import { atOnce } from '../../apps/server/testing/back-office'
import { isUnsent } from '../../apps/mobile/src/sync/queued-step'
import { createCourier } from './courier'
import { createHandset } from './handset'
import { createWorld } from './world'

const DELIVERIES = Number(process.env.SIMULATION_DELIVERIES ?? 12)
const WEATHER = { good: 3, slow: 1, patchy: 1, deaf: 1, stalled: 1, down: 2 }
const MISHAPS = { opened: 1, pocketed: 3, jumped: 1, killed: 1 }

/** One partner's shift, with books kept apart from both the phone and the server. */
async function startShift(world) {
  const { time, chance, ops } = world
  const handset = await createHandset(world, WEATHER)
  const courier = createCourier(world, handset)
  const books = { availablePaise: 0, cashToHandInPaise: 0 }
  const announced = []
  handset.on('notified', ({ notification }) => announced.push(notification.id))
  let pingedAt = 0
  handset.on('reply', ({ line, sentAt }, { status }) => {
    if (line === 'POST /locations' && status === 200) pingedAt = sentAt
  })
  handset.misbehave(MISHAPS)

  /** The shop packs, and operations cancel some orders and any that nobody took. */
  async function runShop({ id }) {
    const cancelAt =
      time.now() + (chance.of(0.35) ? chance.between(0, MINUTE) : 10 * MINUTE)
    for (;;) {
      await time.sleep(chance.between(SECOND, 10 * SECOND))
      const compensationPaise = chance.of(0.5) ? chance.between(1, 50_00) : 0
      // In one event, so that the partner cannot come between look and act.
      const order = await time.meanwhile(async () => {
        const post = (what, body) =>
          world.settled(
            world.server.ops.ok(`POST /ops/orders/${id}/${what}`, body),
          )
        const seen = await world.server.ops.ok(`GET /ops/orders/${id}`)
        const status = { accepted: 'packing', packing: 'ready_for_pickup' }[
          seen.status
        ]
        if (isFinished(seen.status)) return seen
        if (time.now() < cancelAt && seen.status !== 'expired')
          return status ? post('status', { status }) : seen
        if (!seen.partnerId) return post('cancel', { reason: 'Nobody came' })
        books.availablePaise += compensationPaise
        return post('cancel', { reason: 'Customer away', compensationPaise })
      })
      if (isFinished(order.status)) return order
    }
  }

  /** With the link back, the phone must come right by itself, even in a pocket. */
  async function expectSoon(check) {
    handset.link.force('good', Infinity)
    handset.isSpared = true
    handset.setInFront(chance.of(0.5))
    for (let seconds = 0; ; seconds++) {
      await time.sleep(SECOND)
      try {
        check()
        break
      } catch (disagreement) {
        if (seconds > 45) throw disagreement
      }
    }
    handset.isSpared = false
    handset.link.force('good', 0)
  }

  function expectEachStepOnce({ status, events, otpAttempts }, did) {
    for (const step of ['picked_up', 'out_for_delivery']) {
      const taps = did.taps.filter((tap) => tap.status === step)
      const times = events
        .filter((event) => event.status === step)
        .map(({ at }) => at)
      expect(status === 'delivered' ? [1] : [0, 1]).toContain(times.length)
      // A tap cut short by a kill may have been stored; one shown as done must have been.
      const firstDone = taps.findIndex((tap) => tap.wasShownDone)
      const possible = firstDone < 0 ? taps : taps.slice(0, firstDone + 1)
      for (const at of times)
        expect(possible.map((tap) => tap.at)).toContain(at)
    }
    if (status === 'delivered') expect(otpAttempts).toBe(did.wrongCodes)
    else expect(otpAttempts).toBeLessThanOrEqual(did.wrongCodes)
  }

  async function takeOrder() {
    const pay = {
      basePaise: chance.between(60_00, 150_00),
      bonusPaise: 0,
      tipPaise: chance.between(0, 20_00),
    }
    const cash = chance.of(0.4) && {
      paymentMethod: 'cod',
      codAmountPaise: chance.between(1, 900_00),
    }
    await expectSoon(() =>
      expect(pingedAt).toBeGreaterThan(time.now() - 20 * SECOND),
    )
    const made = await world.offerTo([handset], { ...pay, ...cash })
    const [did, order] = await Promise.all([
      courier.deliver(made),
      runShop(made),
    ])

    const { id, status, version, otpAttempts, compensationPaise } = order
    if (status === 'delivered') {
      books.availablePaise += pay.basePaise + pay.tipPaise
      books.cashToHandInPaise += cash ? cash.codAmountPaise : 0
    }
    expectEachStepOnce(order, did)
    await expectSoon(() => {
      if (order.partnerId)
        expect(handset.held('order').order).toMatchObject({
          id,
          status,
          version,
          otpAttempts,
          compensationPaise,
        })
      expect(
        handset.session().status.getState().steps.filter(isUnsent),
      ).toEqual([])
      expect(handset.held('balance')).toMatchObject(books)
    })
    return status
  }

  /** Operations pay at once, so that nothing but its key stops a retry paying again. */
  async function withdraw() {
    const amountPaise = limits.minimumPayoutPaise + chance.between(0, 9_00)
    let answer
    void courier.withdraw(amountPaise).then(
      (outcome) => (answer = outcome),
      (error) => (answer = { error }),
    )
    let paid = 0
    for (let isLastLook = false; !isLastLook;) {
      isLastLook = Boolean(answer)
      await time.sleep(SECOND)
      const { items } = await ops('GET /ops/payouts?status=requested')
      for (const { id, partnerId } of items) {
        if (partnerId !== handset.partner.id) continue
        for (const status of ['processing', 'completed'])
          await ops(`POST /ops/payouts/${id}/status`, { status })
        paid++
      }
    }
    expect({ paid, error: answer.error }).toEqual({ paid: 1 })
    books.availablePaise -= amountPaise
    await expectSoon(() =>
      expect(handset.held('balance')).toMatchObject({
        ...books,
        onItsWayPaise: 0,
      }),
    )
  }

  async function end() {
    const partner = await ops(`GET /ops/partners/${handset.partner.id}`)
    expect(partner.availableBalancePaise).toBe(books.availablePaise)
    expect(new Set(announced).size).toBe(announced.length)
    return courier.tally
  }

  return { handset, books, takeOrder, withdraw, end }
}

test(
  `${DELIVERIES} deliveries with lost replies, kills and cancellations end in agreement`,
  { timeout: 2 * HOUR },
  async ({ annotate }) => {
    const world = await createWorld('deliveries')
    const totals = {
      delivered: 0,
      cancelled: 0,
      payouts: 0,
      kills: 0,
      unanswered: 0,
    }

    await world.time.play(async () => {
      world.restartNowAndThen()
      await atOnce(3, async (index) => {
        const shift = await startShift(world)
        // Some networks let no WebSocket through.
        if (index === 0) shift.handset.isBlocked = (road) => road === 'stream'
        while (totals.delivered < DELIVERIES) {
          const ending = await shift.takeOrder()
          totals[ending]++
          if (shift.books.availablePaise < 2.2 * limits.minimumPayoutPaise)
            continue
          await shift.withdraw()
          totals.payouts++
        }
        const { kills, unanswered } = await shift.end()
        totals.kills += kills
        totals.unanswered += unanswered
      })
    })

    await annotate(JSON.stringify({ ...totals, restarts: world.restarts }))
    expect(Object.values(totals)).not.toContain(0)
    expect((await world.server.ops.ok('GET /ops/audit')).differences).toEqual(
      [],
    )
    expect(world.server.logLines).toEqual([])
  },
)
