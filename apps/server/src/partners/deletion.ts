import { MINUTE } from '@delivery-partner/rules'
import { and, gt, isNotNull, isNull, or } from 'drizzle-orm'
import { availablePaise } from '../ledger/balance'
import { forgetPositions } from '../locations/presence'
import { hasActiveOrder } from '../orders/partner-view'
import { shifted } from '../platform/clock'
import type { Platform, Work } from '../platform/context'
import { Refusal } from '../platform/refusal'
import { takeOffline } from './duty'
import { erase, lockForErasure } from './erase'
import { erasureWaitsOf, updatePartner } from './partners'
import { type PartnerRow, partners } from './tables'

export const isDueForErasure = (partner: PartnerRow) =>
  partner.deletionRequestedAt !== null &&
  !partner.erasedAt &&
  !erasureWaitsOf(partner).length

export async function requestDeletion(work: Work, partnerId: string) {
  // Offline first: that closes the open offer, so no accept can slip in below.
  const before = await takeOffline(work, await lockForErasure(work, partnerId))
  if (await hasActiveOrder(work, partnerId)) throw new Refusal('order_active')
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
    if (isDueForErasure(await lockForErasure(work, partnerId)))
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
