import { profileSchema } from '@delivery-partner/rules'
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm'
import { bankAccounts } from '../bank-accounts/tables'
import { offers } from '../dispatch/tables'
import { documents } from '../kyc/tables'
import { forgetPositions } from '../locations/presence'
import { notifications } from '../notifications/tables'
import { orderEvents, orders } from '../orders/tables'
import { payouts } from '../payouts/tables'
import type { Work } from '../platform/context'
import { redactOutcomes } from '../platform/idempotency'
import { endSession } from '../sign-in/sessions'
import { lockPartner, updatePartner } from './partners'

const blankProfile = Object.fromEntries(
  Object.keys(profileSchema.shape).map((field) => [field, null]),
)
// A bank's reason for a failure can quote the holder or the account.
const blankPayout = { accountLast4: null, failureReason: null }
const blankOrder = { overrideReason: null }
const blankEvent = { lat: null, lng: null, text: null }
/** The one event whose `reason` the partner typed: the distance override. */
const TYPED_REASON_EVENT = 'picked_up'

/** Does to a thing in a stored reply what `erase` does to its row. */
function redact(thing: Record<string, unknown>) {
  const isDocumentOrAccount = 'numberMasked' in thing || 'holderName' in thing
  if (isDocumentOrAccount) return null
  // The reply's schema drops the fields that this kind of thing does not have.
  return {
    ...thing,
    ...blankPayout,
    ...blankOrder,
    ...blankEvent,
    ...(thing.status === TYPED_REASON_EVENT && { reason: null }),
  }
}

// Offers are indexed by partner; orders and their events are not.
const offeredTo = ({ db }: Work, partnerId: string) =>
  db
    .select({ id: offers.orderId })
    .from(offers)
    .where(eq(offers.partnerId, partnerId))

const overriddenBy = (work: Work, partnerId: string) =>
  and(
    inArray(orders.id, offeredTo(work, partnerId)),
    eq(orders.partnerId, partnerId),
    isNotNull(orders.overrideReason),
  )

/** Orders before the partner, as everywhere, or a rating could deadlock with it. */
export async function lockForErasure(work: Work, partnerId: string) {
  await work.db
    .select({ id: orders.id })
    .from(orders)
    .where(overriddenBy(work, partnerId))
    .orderBy(orders.id)
    .for('no key update')
  return lockPartner(work, partnerId)
}

async function eraseFromOrders(work: Work, partnerId: string) {
  await work.db
    .update(orders)
    .set(blankOrder)
    .where(overriddenBy(work, partnerId))
  await work.db
    .update(orderEvents)
    .set({
      ...blankEvent,
      reason: sql`case when ${orderEvents.status} <> ${TYPED_REASON_EVENT} then ${orderEvents.reason} end`,
    })
    .where(
      and(
        inArray(orderEvents.orderId, offeredTo(work, partnerId)),
        eq(orderEvents.partnerId, partnerId),
      ),
    )
}

/** Orders and money rows stay, with nothing in them that names the person. */
export async function erase(work: Work, partnerId: string) {
  const { db, now } = work
  await endSession(work, partnerId)
  for (const table of [documents, bankAccounts, notifications])
    await db.delete(table).where(eq(table.partnerId, partnerId))
  await forgetPositions(work, partnerId)
  await eraseFromOrders(work, partnerId)
  await db
    .update(payouts)
    .set({ ...blankPayout, account: null })
    .where(eq(payouts.partnerId, partnerId))
  await redactOutcomes(work, partnerId, redact)
  await updatePartner(work, partnerId, {
    ...blankProfile,
    phone: null,
    kycStatus: 'incomplete',
    hasVerifiedAccount: false,
    erasedAt: now,
  })
}
