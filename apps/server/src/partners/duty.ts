import { eq } from 'drizzle-orm'
import { closeOffers } from '../dispatch/offers'
import { offers } from '../dispatch/tables'
import { offerMoreAfterCommit, passOn } from '../dispatch/dispatcher'
import { markHeard } from '../locations/presence'
import { notify } from '../notifications/notify'
import type { Work } from '../platform/context'
import { dutyBlocksOf, updatePartner } from './partners'
import type { PartnerRow } from './tables'

// Each of these takes a partner whose row is locked, and gives the new row.

export async function takeOnline(work: Work, { id }: PartnerRow) {
  await markHeard(work, [id])
  offerMoreAfterCommit(work, [{ partnerId: id }])
  return updatePartner(work, id, { isOnline: true })
}

/** Closes an open offer, and leaves an active order alone. */
export async function takeOffline(work: Work, { id }: PartnerRow) {
  const closed = await closeOffers(work, eq(offers.partnerId, id), 'expired', {
    reason: 'went_offline',
  })
  for (const { orderId } of closed)
    work.afterCommit((platform) => passOn(platform, orderId))
  return updatePartner(work, id, { isOnline: false })
}

/** Records a new KYC or bank standing. Losing either takes the partner offline. */
export async function setStanding(
  work: Work,
  partner: PartnerRow,
  standing: Partial<Pick<PartnerRow, 'kycStatus' | 'hasVerifiedAccount'>>,
) {
  const [block] = dutyBlocksOf({ ...partner, ...standing })
  if (partner.isOnline && block) {
    await takeOffline(work, partner)
    const notice =
      block === 'kyc_not_approved' ? 'offline_for_kyc' : 'offline_for_bank'
    await notify(work, partner.id, notice, null)
  }
  return updatePartner(work, partner.id, standing)
}
