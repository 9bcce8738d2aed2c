import { istDate, notices } from '@delivery-partner/rules'
import { and, eq, inArray, lt } from 'drizzle-orm'
import { notify } from '../notifications/notify'
import { lockPartner } from '../partners/partners'
import { type PartnerRow, partners } from '../partners/tables'
import type { Platform, Work } from '../platform/context'
import { refreshKycStatus } from './documents'
import { documents } from './tables'

const isLicenceInUse = and(
  eq(documents.type, 'driving_licence'),
  inArray(documents.status, ['pending', 'approved']),
)

/** A licence holds through its last day in India. */
export const hasExpiredLicence = (
  { now }: Work,
  { licenceExpiry }: PartnerRow,
) => licenceExpiry !== null && licenceExpiry < istDate(now)

/** True if the licence has run out. */
export async function rejectExpiredLicence(work: Work, partner: PartnerRow) {
  if (!hasExpiredLicence(work, partner)) return false
  const [licence] = await work.db
    .update(documents)
    .set({
      status: 'rejected',
      rejectionReason: notices.licence_expired.title,
      reviewedAt: work.now,
    })
    .where(and(eq(documents.partnerId, partner.id), isLicenceInUse))
    .returning()
  if (licence) {
    await notify(work, partner.id, 'licence_expired', licence.id, {
      documentType: licence.type,
    })
    await refreshKycStatus(work, partner)
  }
  return true
}

export async function rejectExpiredLicences(platform: Platform) {
  const { db, now } = platform.context()
  const lapsed = await db
    .select({ id: partners.id })
    .from(partners)
    .innerJoin(
      documents,
      and(eq(documents.partnerId, partners.id), isLicenceInUse),
    )
    .where(lt(partners.licenceExpiry, istDate(now)))
  for (const { id } of lapsed)
    await platform.transact(async (work) =>
      rejectExpiredLicence(work, await lockPartner(work, id)),
    )
}
