import {
  type Offer,
  type OfferEnding,
  offerEndings,
  type RefusalCode,
  type RejectRequest,
} from '@delivery-partner/rules'
import { isFinalRefusal, Refused } from '../utils/failure'
import { succeeds } from '../utils/promises'
import type { HeldOrder } from './held-order'
import type { OpenOffer } from './open-offer'
import type { Parts } from './parts'

const endingByRefusal: Partial<Record<RefusalCode, OfferEnding>> = {
  offer_expired: 'expired',
  order_taken: 'taken',
  order_cancelled: 'cancelled',
}

/** Each answer rejects only if the offer is, as far as is known, still open. */
export function createOfferAnswers(
  { phone, api, status }: Parts,
  offers: OpenOffer,
  order: HeldOrder,
) {
  /** Asks what became of an offer, and closes it if it is over. */
  async function findOut({ id, orderId }: Offer) {
    try {
      const seen = await api.order(orderId)
      if (seen.partnerId) await order.receive(seen)
      const ending = seen.partnerId
        ? 'accepted'
        : offerEndings.find((name) => name === seen.status)
      if (ending) await offers.close(id, ending)
    } catch (error) {
      if (!isFinalRefusal(error)) throw error
      await offers.close(id, 'cancelled')
    }
  }

  async function answer(offer: Offer, send: () => Promise<unknown>) {
    try {
      await send()
    } catch (error) {
      const ending =
        error instanceof Refused && endingByRefusal[error.body.code]
      if (ending) return offers.close(offer.id, ending)
      // The reply may be all that was lost.
      await succeeds(() => findOut(offer))
      if (offers.current()?.id === offer.id) throw error
      if (offers.inDoubt()?.id === offer.id)
        await phone.tell({ type: 'offer_closed', offer, outcome: 'unsure' })
    }
  }

  return {
    async accept(offer: Offer) {
      if (status.getState().acceptingId === offer.id) return
      status.setState({ acceptingId: offer.id })
      void offers.markInDoubt(offer)
      try {
        await answer(offer, async () =>
          order.receive(await api.accept(offer.orderId)),
        )
      } finally {
        if (status.getState().acceptingId === offer.id)
          status.setState({ acceptingId: null })
      }
    },

    reject: (offer: Offer, why: RejectRequest) =>
      answer(offer, async () => {
        await api.reject(offer.orderId, why)
        await offers.close(offer.id, 'rejected')
      }),

    async settleDoubt() {
      const offer = offers.inDoubt()
      if (offer) await findOut(offer)
    },
  }
}
