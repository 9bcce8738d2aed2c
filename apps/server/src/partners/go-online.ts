import { rejectExpiredLicence } from '../kyc/licence-expiry'
import type { Work } from '../platform/context'
import { Refusal } from '../platform/refusal'
import { takeOffline, takeOnline } from './duty'
import { dutyBlocksOf, lockPartner, partnerView } from './partners'

export async function setOnline(
  work: Work,
  partnerId: string,
  isOnline: boolean,
) {
  const partner = await lockPartner(work, partnerId)
  if (!isOnline) return partnerView(work, await takeOffline(work, partner))

  const [block] = dutyBlocksOf(partner)
  if (block) throw new Refusal(block)
  if (await rejectExpiredLicence(work, partner))
    return new Refusal('kyc_not_approved')
  return partnerView(work, await takeOnline(work, partner))
}
