import {
  documentBehind,
  type Profile,
  profileDateCauses,
} from '@delivery-partner/rules'
import { sendBackToReview } from '../kyc/documents'
import type { Work } from '../platform/context'
import { refuseCauses } from '../platform/refusal'
import { lockPresentPartner, updatePartner } from './partners'

export async function changeProfile(
  work: Work,
  partnerId: string,
  given: Partial<Profile>,
) {
  const before = await lockPresentPartner(work, partnerId)
  const changes = Object.entries(given).filter(
    ([field, value]) => value !== before[field as keyof Profile],
  )
  if (!changes.length) return before

  const changed: Partial<Profile> = Object.fromEntries(changes)
  refuseCauses(profileDateCauses(changed, work.now))
  const partner = await updatePartner(work, partnerId, changed)

  const outdated = Object.entries(documentBehind)
    .filter(([field]) => field in changed)
    .map(([, type]) => type)
  return outdated.length ? sendBackToReview(work, partner, outdated) : partner
}
