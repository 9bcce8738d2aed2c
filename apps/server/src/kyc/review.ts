import { documentRules } from '@delivery-partner/rules'
import type { DocumentReview } from '@delivery-partner/rules/ops'
import { eq } from 'drizzle-orm'
import { notify } from '../notifications/notify'
import { lockOwnerOf } from '../partners/partners'
import type { Context, Work } from '../platform/context'
import { found, Refusal } from '../platform/refusal'
import { refreshKycStatus } from './documents'
import { hasExpiredLicence } from './licence-expiry'
import { documentFiles, documents } from './tables'

export async function reviewDocument(
  work: Work,
  id: string,
  review: DocumentReview,
) {
  const { db, now } = work
  const { partner, row } = await lockOwnerOf(work, () =>
    db.select().from(documents).where(eq(documents.id, id)),
  )
  if (row.status === 'not_uploaded')
    throw new Refusal('wrong_status', { status: row.status })
  if (
    row.type === 'driving_licence' &&
    review.status === 'approved' &&
    hasExpiredLicence(work, partner)
  )
    throw new Refusal('wrong_status', {
      status: row.status,
      message: 'this licence has expired',
    })

  // An Aadhaar image shows the whole number, which must not be kept.
  const erasesFiles = row.type === 'aadhaar'
  if (erasesFiles)
    await db.delete(documentFiles).where(eq(documentFiles.documentId, id))

  const reason =
    review.status === 'rejected' ? review.rejectionReason : undefined
  const reviewed = await db
    .update(documents)
    .set({
      status: review.status,
      rejectionReason: reason ?? null,
      reviewedAt: now,
      ...(erasesFiles && { frontFileId: null, backFileId: null }),
    })
    .where(eq(documents.id, id))
    .returning()
  await notify(work, partner.id, `document_${review.status}`, id, {
    document: documentRules[row.type].name,
    documentType: row.type,
    ...(reason && { reason }),
  })
  await refreshKycStatus(work, partner)
  return found(reviewed)
}

export async function readDocumentFile({ db, cipher }: Context, id: string) {
  const file = found(
    await db.select().from(documentFiles).where(eq(documentFiles.id, id)),
  )
  return {
    contentType: file.contentType,
    bytes: cipher.openBytes(file.content),
  }
}
