import { type Offer, offerSchema } from '@delivery-partner/rules'
import { z } from 'zod'
import { heldKeys, outdate } from './cache'
import type { Parts } from './parts'
import type { OfferOutcome } from './phone'

// Far more than can arrive while a late copy of one is still on its way.
const IDS_REMEMBERED = 50

const remember = (ids: string[], id: string) =>
  ids.includes(id) ? ids : [...ids, id].slice(-IDS_REMEMBERED)

/** The one home of the open offer. Every road ends in `receive`. */
export function createOpenOffer({ phone, clock, api, cache, saved }: Parts) {
  const memory = saved('offer', {
    shape: z.object({
      offer: offerSchema.nullable(),
      /** An accept was sent for it, and may have reached the server. */
      isInDoubt: z.boolean(),
      alerted: z.array(z.string()),
      closed: z.array(z.string()),
      newestOfferedAt: z.string(),
    }),
    empty: {
      offer: null,
      isInDoubt: false,
      alerted: [],
      closed: [],
      newestOfferedAt: '',
    },
  })
  let cancelTimer = () => {}

  const current = () => memory.get().offer
  const msLeft = (offer: Offer) =>
    Date.parse(offer.offerExpiresAt) - clock.now()

  /** Shows the offer only while it has time left, by the clock as it now stands. */
  async function check(): Promise<void> {
    const { offer, isInDoubt } = memory.get()
    cancelTimer()
    if (offer && msLeft(offer) <= 0)
      return putAway(offer, isInDoubt ? 'unsure' : 'expired')
    if (offer) cancelTimer = phone.setTimer(() => void check(), msLeft(offer))
    cache.setQueryData(heldKeys.offer, offer)
  }

  async function change(changes: Partial<ReturnType<typeof memory.get>>) {
    await Promise.all([memory.set({ ...memory.get(), ...changes }), check()])
  }

  /** Not final, so an offer ended by a wrong clock can come back. */
  async function putAway(offer: Offer, outcome: OfferOutcome) {
    await Promise.all([
      change({ offer: null, isInDoubt: false }),
      phone.tell({ type: 'offer_closed', offer, outcome }),
    ])
  }

  /** Final, even for an offer not seen yet whose copy is on a slower road. */
  async function close(id: string, outcome: OfferOutcome) {
    const { offer, closed } = memory.get()
    if (closed.includes(id)) return
    outdate(cache, 'orders', 'inbox')
    await Promise.all([
      offer?.id === id && putAway(offer, outcome),
      change({ closed: remember(closed, id) }),
    ])
  }

  async function receive(offer: Offer) {
    const { offer: shown, alerted, closed, newestOfferedAt } = memory.get()
    const isOver =
      closed.includes(offer.id) ||
      offer.offeredAt < newestOfferedAt ||
      msLeft(offer) <= 0
    const isKnown = shown?.id === offer.id && shown.version >= offer.version
    if (isOver || isKnown) return

    // A partner has one offer at a time, so a newer one means the last has closed.
    if (shown && shown.id !== offer.id) void close(shown.id, 'gone')
    // Stored before it rings, so that a restart cannot ring it again.
    await change({
      offer,
      alerted: remember(alerted, offer.id),
      newestOfferedAt: offer.offeredAt,
    })
    if (!alerted.includes(offer.id) && current()?.id === offer.id)
      await phone.tell({ type: 'offer_opened', offer })
  }

  /** Takes the offer in a reply. "None" speaks only of one shown before asking. */
  async function receiveFrom<Reply extends { offer: Offer | null }>(
    ask: () => Promise<Reply>,
  ) {
    const shownBefore = current()
    const reply = await ask()
    await check()
    if (reply.offer) await receive(reply.offer)
    else if (shownBefore && !memory.get().isInDoubt)
      await close(shownBefore.id, 'gone')
    return reply
  }

  return {
    current,
    msLeft,
    check,
    close,
    receive,
    receiveFrom,
    refresh: () => receiveFrom(api.openOffer),
    inDoubt: () => (memory.get().isInDoubt ? current() : null),
    markInDoubt: () => change({ isInDoubt: current() !== null }),
    async withdraw() {
      const offer = current()
      if (offer) await close(offer.id, 'went_offline')
    },
  }
}

export type OpenOffer = ReturnType<typeof createOpenOffer>
