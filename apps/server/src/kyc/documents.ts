import {
  deriveKycStatus,
  type DocumentType,
  documentTypes,
} from '@delivery-partner/rules'
import { and, eq } from 'drizzle-orm'
import { setStanding } from '../partners/duty'
import type { PartnerRow } from '../partners/tables'
import type { Context, Work } from '../platform/context'
import { documents } from './tables'

/** All that is kept of a document's number. */
export const masked = (number: string) =>
  number.slice(-4).padStart(number.length, 'X')

/** The profile field that holds a document's number in full. */
export const numberFields: Partial<
  Record<DocumentType, 'licenceNumber' | 'vehicleNumber'>
> = {
  driving_licence: 'licenceNumber',
  rc_book: 'vehicleNumber',
}

export const documentOf = (partnerId: string, type: DocumentType) =>
  and(eq(documents.partnerId, partnerId), eq(documents.type, type))

const listDocuments = ({ db }: Context, partnerId: string) =>
  db.select().from(documents).where(eq(documents.partnerId, partnerId))

/** Added last to first, since lists give the newest first. */
export async function addBlankDocuments({ db }: Work, partnerId: string) {
  await db
    .insert(documents)
    .values(documentTypes.map((type) => ({ partnerId, type })).reverse())
}

/** Follows every change to the documents of a locked partner. */
export const refreshKycStatus = async (work: Work, partner: PartnerRow) =>
  setStanding(work, partner, {
    kycStatus: deriveKycStatus(await listDocuments(work, partner.id)),
  })

/** An approval covers the details that were checked, not later ones. */
export async function sendBackToReview(
  work: Work,
  partner: PartnerRow,
  types: DocumentType[],
) {
  for (const { id, type, status } of await listDocuments(work, partner.id)) {
    const number = numberFields[type] && partner[numberFields[type]]
    if (!types.includes(type) || status === 'not_uploaded' || !number) continue
    await work.db
      .update(documents)
      .set({
        numberMasked: masked(number),
        ...(status === 'approved' && {
          status: 'pending',
          submittedAt: work.now,
          reviewedAt: null,
        }),
      })
      .where(eq(documents.id, id))
  }
  return refreshKycStatus(work, partner)
}
