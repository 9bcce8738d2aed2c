import { MINUTE, SECOND } from '@delivery-partner/rules'
import { withUnsentSteps } from '../../apps/mobile/src/sync/queued-step'
import { NoConnection, Refused } from '../../apps/mobile/src/utils/failure'
import { shop } from '../../apps/server/testing/samples'

const PATIENCE_MS = 20 * MINUTE

/** A partner who goes only by what the phone shows, and tries again until it answers. */
export function createCourier({ time, chance }, handset) {
  const tally = { kills: 0, unanswered: 0 }
  handset.on('killed', () => tally.kills++)

  /** Trouble is aimed at the moments when it matters. */
  async function act(action) {
    if (chance.of(0.2))
      handset.link.force('deaf', chance.between(1, 12 * SECOND))
    if (chance.of(0.12))
      time.after(chance.between(0, chance.of(0.5) ? 60 : SECOND), handset.kill)
    const outcome = await handset.use(action)
    const { error = new NoConnection() } = outcome
    if ('value' in outcome || error instanceof Refused) return outcome
    if (!(error instanceof NoConnection)) throw error
    tally.unanswered++
    return null
  }

  /** Looks at the phone now and then, until `look` gives something. */
  async function until(what, look) {
    const limit = time.now() + PATIENCE_MS
    while (time.now() < limit) {
      await time.sleep(chance.between(SECOND / 5, 6 * SECOND))
      await handset.use(() => {})
      const result = handset.session() && (await look(handset.session()))
      if (result) return result
    }
    throw new Error(`The partner was stuck waiting for ${what}`)
  }

  /** Gives what the partner did, and was told was done. */
  async function deliver({ id, deliveryOtp, offerExpiresAt }) {
    const did = { taps: [], wrongCodes: 0 }
    const wrongCode = deliveryOtp === '0000' ? '1111' : '0000'
    let slips = Number(chance.among({ 0: 4, 1: 2, 2: 1 }))
    let isRetry = false

    async function tap(status) {
      const at = new Date(time.now()).toISOString()
      const step = { orderId: id, status, at, ...shop }
      const taken = await act(({ takeStep }) =>
        Promise.all([takeStep(step), chance.of(0.2) && takeStep(step)]),
      )
      did.taps.push({ status, at, wasShownDone: Boolean(taken) })
    }

    async function enterCode() {
      const code = slips ? wrongCode : deliveryOtp
      if (slips && !isRetry) did.wrongCodes++
      const outcome = await act(({ handOver }) =>
        handOver(id, { code, cashCollected: true }),
      )
      // While the steps before it wait for the shop, the code is not looked at.
      isRetry = !outcome || outcome.error?.body.code === 'wrong_status'
      if (slips && !isRetry) slips--
    }

    await until('the order to end', async (session) => {
      const { steps, link } = session.status.getState()
      const [offer, { order }] = [handset.held('offer'), handset.held('order')]
      if (order?.id !== id) {
        if (offer?.orderId === id) await act(({ accept }) => accept(offer))
        return time.now() > Date.parse(offerExpiresAt) + 2 * MINUTE
      }
      const { status } = withUnsentSteps(order, steps)
      if (status === 'delivered' || status === 'cancelled') return true
      if (status === 'out_for_delivery') await enterCode()
      else if (status === 'picked_up') await tap('out_for_delivery')
      else if (status === 'ready_for_pickup' || link === 'down')
        await tap('picked_up')
      if (chance.of(0.2)) {
        handset.setInFront(false)
        await time.sleep(chance.between(SECOND, 20 * SECOND))
      }
    })
    return did
  }

  return {
    tally,
    deliver,
    withdraw: (amountPaise) =>
      until('an answer about the payout', () =>
        act(({ requestPayout }) =>
          requestPayout({
            amountPaise,
            bankAccountId: handset.partner.bankAccountId,
          }),
        ),
      ),
  }
}
