import { limits, orderCodeKey } from '@delivery-partner/rules'
import type { NewOrder, OpsOrder } from '@delivery-partner/rules/ops'
import { readOpsOrder } from '../orders/ops-view'
import { lockOrder } from '../orders/orders'
import { undelivered } from '../orders/partner-view'
import { randomText } from '../platform/cipher'
import { shifted } from '../platform/clock'
import type { Work } from '../platform/context'
import { newId } from '../platform/database/columns'
import { Refusal } from '../platform/refusal'
import { advance, SECOND_LOOK_MS } from './dispatcher'
import { makeOffers } from './make-offers'
import type { Offering } from './offer-statement'
import { isCodeInUse, storeAndOffer } from './store-and-offer'

// No 0, 1, I, L, O or U, so that a code can be read out at a counter.
export const readableCode = (length: number) =>
  randomText(length, '23456789ABCDEFGHJKMNPQRSTVWXYZ')

const sum = (numbers: number[]) =>
  numbers.reduce((total, number) => total + number, 0)

function draftOrder(
  { now, cipher }: Work,
  given: NewOrder,
  skippedPartnerId: string | null,
) {
  const id = newId()
  const code = given.code ?? `${readableCode(4)}-${readableCode(4)}`
  const deliveryOtp = randomText(limits.handoverCodeDigits)
  const items = given.items.map((item) => ({
    ...item,
    id: newId(),
    orderId: id,
  }))
  const offerAt = given.offerAt ?? null
  const isForLater = offerAt !== null && offerAt > now
  // Node 20 is many times slower at extending an object that starts with a spread.
  return {
    isForLater,
    ...given,
    id,
    code,
    codeKey: orderCodeKey(code),
    version: 1,
    round: 1,
    createdAt: now,
    items,
    itemCount: sum(items.map((item) => item.quantity)),
    totalWeightGrams: sum(
      items.map((item) => item.quantity * item.weightGrams),
    ),
    partnerIds: given.partnerIds ?? null,
    skippedPartnerId,
    offerAt,
    wakeAt: isForLater ? offerAt : shifted(now, SECOND_LOOK_MS),
    deliveryOtp,
    handoverCode: cipher.seal(deliveryOtp),
  }
}

const store = (
  work: Work,
  draft: ReturnType<typeof draftOrder>,
  askNow: string[] | null,
  offering = storeAndOffer.one,
) =>
  makeOffers(work, offering, draft, askNow).catch((error: unknown) => {
    throw isCodeInUse(error) ? new Refusal('order_code_in_use') : error
  })

/** Safe outside a transaction: the order and its offers are one statement. */
export async function createOrder(
  work: Work,
  given: NewOrder,
  offering?: Offering,
): Promise<OpsOrder> {
  const draft = draftOrder(work, given, null)
  const { made, lostTheNearest } = await store(
    work,
    draft,
    draft.isForLater ? [] : draft.partnerIds,
    offering,
  )
  if (lostTheNearest)
    await work.inTransaction(async (inner) =>
      advance(inner, await lockOrder(inner, draft.id)),
    )

  const [first] = made
  if (!first || draft.slotEnd < work.now) return readOpsOrder(work, draft.id)

  // The usual case is answered from what was just written, with no second query.
  const blank = { reason: null, text: null, lat: null, lng: null }
  return {
    status: 'offered',
    ...draft,
    ...undelivered,
    offeredAt: first.offeredAt,
    offerExpiresAt: first.offerExpiresAt,
    problem: null,
    overrideReason: null,
    stars: null,
    redispatchedAs: null,
    needsAttention: [],
    offers: made.map((offer) => ({ status: 'open', ...offer, ...blank })),
    events: made.map((offer) => ({
      status: 'offered',
      at: work.now,
      ...offer,
      ...blank,
    })),
  }
}

/** Asks nobody yet, so that a write which already holds locks can call it. */
export async function createWaitingOrder(
  work: Work,
  given: NewOrder,
  skippedPartnerId: string | null,
) {
  const draft = draftOrder(work, given, skippedPartnerId)
  await store(work, draft, [])
  return draft.id
}
