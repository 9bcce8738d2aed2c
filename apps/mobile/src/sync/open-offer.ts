import { type Offer, offerSchema } from '@delivery-partner/rules'
import { z } from 'zod'
import { heldKeys, outdate } from './cache'
import type { Parts } from './parts'
import type { OfferOutcome } from './phone'

// Far more than can arrive while a late copy of one is still on its way.
const IDS_REMEMBERED = 50

const remember = (ids: string[], id: string) =>
  ids.includes(id) ? ids : [...ids, id].slice(-IDS_REMEMBERED)

const memoryShape = z.object({
  offer: offerSchema.nullable(),
  /** An accept was sent for it. It stays, past its deadline too, until the result is known. */
  doubted: offerSchema.nullable(),
  alerted: z.array(z.string()),
  closed: z.array(z.string()),
  newestOfferedAt: z.string(),
})

/** The one home of the open offer. Every road ends in `receive`. */
export function createOpenOffer(parts: Parts) {
  const { phone, clock, api, cache, status, saved } = parts
  const memory = saved('offer', {
    shape: memoryShape,
    empty: {
      offer: null,
      doubted: null,
      alerted: [],
      closed: [],
      newestOfferedAt: '',
    },
  })
  let cancelTimer = () => {}
  let withdrawals = 0

  const current = () => memory.get().offer
  const inDoubt = () => memory.get().doubted
  const msLeft = (offer: Offer) =>
    Date.parse(offer.offerExpiresAt) - clock.now()

  /** Shows the offer only while it has time left, by the clock as it now stands. */
  async function check(): Promise<void> {
    const offer = current()
    cancelTimer()
    if (offer && msLeft(offer) <= 0) return runOut(offer)
    if (offer) cancelTimer = phone.setTimer(() => void check(), msLeft(offer))
    cache.setQueryData(heldKeys.offer, offer)
  }

  async function change(changes: Partial<z.infer<typeof memoryShape>>) {
    await Promise.all([memory.set({ ...memory.get(), ...changes }), check()])
  }

  /** Not final, so an offer ended by a wrong clock can come back. */
  async function runOut(offer: Offer) {
    const doubt = status.getState().acceptingId ? 'finding_out' : 'unsure'
    const outcome = inDoubt() ? doubt : 'expired'
    await Promise.all([
      change({ offer: null }),
      phone.tell({ type: 'offer_closed', offer, outcome }),
    ])
  }

  /** Final, even for an offer not seen yet whose copy is on a slower road. */
  async function close(id: string, outcome: OfferOutcome) {
    const { offer, doubted, closed } = memory.get()
    const ended = [offer, doubted].find((held) => held?.id === id)
    if (!ended && closed.includes(id)) return
    const mayBeWon =
      doubted?.id === id && (outcome === 'gone' || outcome === 'went_offline')
    outdate(cache, 'orders', 'inbox')
    await Promise.all([
      change({
        offer: offer?.id === id ? null : offer,
        doubted: doubted?.id === id && !mayBeWon ? null : doubted,
        closed: remember(closed, id),
      }),
      ended &&
        phone.tell({
          type: 'offer_closed',
          offer: ended,
          outcome: mayBeWon ? 'finding_out' : outcome,
        }),
    ])
  }

  async function receive(offer: Offer) {
    const { offer: shown, alerted, closed, newestOfferedAt } = memory.get()
    const isKnown = shown?.id === offer.id && shown.version >= offer.version
    if (isKnown || clock.isOutdated(offer.offeredAt, newestOfferedAt)) return

    // Offers come only to a free partner, so a newer one ends all before it.
    if (shown && shown.id !== offer.id) void close(shown.id, 'gone')
    const newest = {
      newestOfferedAt: offer.offeredAt,
      doubted: inDoubt()?.id === offer.id ? offer : null,
    }
    if (closed.includes(offer.id) || msLeft(offer) <= 0) return change(newest)

    // Stored before it rings, so that a restart cannot ring it again.
    await change({ ...newest, offer, alerted: remember(alerted, offer.id) })
    await check()
    if (!alerted.includes(offer.id) && current()?.id === offer.id)
      await phone.tell({ type: 'offer_opened', offer })
  }

  /** Takes the offer in a reply, which knows nothing of what happened after asking. */
  async function receiveFrom<Reply extends { offer: Offer | null }>(
    ask: () => Promise<Reply>,
  ) {
    const [shownBefore, withdrawalsBefore] = [current(), withdrawals]
    const reply = await ask()
    if (reply.offer && withdrawals === withdrawalsBefore)
      await receive(reply.offer)
    else if (shownBefore) await close(shownBefore.id, 'gone')
    return reply
  }

  return {
    current,
    inDoubt,
    check,
    close,
    receive,
    receiveFrom,
    refresh: () => receiveFrom(api.openOffer),
    markInDoubt: (doubted: Offer) => change({ doubted }),
    async withdraw() {
      withdrawals++
      const offer = current()
      if (offer) await close(offer.id, 'went_offline')
    },
  }
}

export type OpenOffer = ReturnType<typeof createOpenOffer>
