import { MINUTE, profileSchema } from '@delivery-partner/rules'
import { and, eq, gt, isNotNull, isNull, or } from 'drizzle-orm'
import { bankAccounts } from '../bank-accounts/tables'
import { offers } from '../dispatch/tables'
import { documents } from '../kyc/tables'
import { availablePaise } from '../ledger/balance'
import { forgetPositions } from '../locations/presence'
import { notifications } from '../notifications/tables'
import { readActiveOrder } from '../orders/partner-view'
import { orderEvents } from '../orders/tables'
import { payouts } from '../payouts/tables'
import { shifted } from '../platform/clock'
import type { Platform, Work } from '../platform/context'
import { forgetOutcomesAbout } from '../platform/idempotency'
import { Refusal } from '../platform/refusal'
import { endSession } from '../sign-in/sessions'
import { takeOffline } from './duty'
import { erasureWaitsOf, lockPartner, updatePartner } from './partners'
import { type PartnerRow, partners } from './tables'

const blankProfile = Object.fromEntries(
  Object.keys(profileSchema.shape).map((field) => [field, null]),
)

export const isDueForErasure = (partner: PartnerRow) =>
  partner.deletionRequestedAt !== null &&
  !partner.erasedAt &&
  !erasureWaitsOf(partner).length

/** Orders and money rows stay, with nothing in them that names the person. */
async function erase(work: Work, partnerId: string) {
  const { db, now } = work
  await endSession(work, partnerId)
  for (const table of [documents, bankAccounts, notifications])
    await db.delete(table).where(eq(table.partnerId, partnerId))
  await forgetPositions(work, partnerId)
  await forgetOutcomesAbout(work, partnerId)
  await db
    .update(payouts)
    .set({ account: null, accountLast4: null })
    .where(eq(payouts.partnerId, partnerId))
  await db
    .update(orderEvents)
    .set({ lat: null, lng: null, text: null })
    .from(offers)
    .where(
      and(
        eq(offers.partnerId, partnerId),
        eq(orderEvents.orderId, offers.orderId),
        eq(orderEvents.partnerId, partnerId),
      ),
    )
  await updatePartner(work, partnerId, {
    ...blankProfile,
    phone: null,
    kycStatus: 'incomplete',
    hasVerifiedAccount: false,
    erasedAt: now,
  })
}

export async function requestDeletion(work: Work, partnerId: string) {
  // Offline first: that closes the open offer, so no accept can slip in below.
  const before = await takeOffline(work, await lockPartner(work, partnerId))
  if (await readActiveOrder(work, partnerId)) throw new Refusal('order_active')
  if (availablePaise(before) > 0) throw new Refusal('balance_remaining')

  const partner = await updatePartner(work, partnerId, {
    deletionRequestedAt: before.deletionRequestedAt ?? work.now,
  })
  const erased = isDueForErasure(partner)
  if (erased) await erase(work, partnerId)
  return { erased, erasureWaitsFor: erasureWaitsOf(partner) }
}

export const eraseIfSettled = (platform: Platform, partnerId: string) =>
  platform.transact(async (work) => {
    if (isDueForErasure(await lockPartner(work, partnerId)))
      await erase(work, partnerId)
  })

/** Catches an erasure that a restart missed, and a ping that raced with one. */
export async function finishErasures(platform: Platform) {
  const context = platform.context()
  const leaving = await context.db
    .select()
    .from(partners)
    .where(
      and(
        isNotNull(partners.deletionRequestedAt),
        or(
          isNull(partners.erasedAt),
          gt(partners.erasedAt, shifted(context.now, -10 * MINUTE)),
        ),
      ),
    )
  for (const partner of leaving) {
    if (partner.erasedAt) await forgetPositions(context, partner.id)
    if (isDueForErasure(partner)) await eraseIfSettled(platform, partner.id)
  }
}
