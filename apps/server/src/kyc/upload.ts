import {
  documentFields,
  documentRules,
  type DocumentType,
  profileDateCauses,
} from '@delivery-partner/rules'
import { eq } from 'drizzle-orm'
import { lockPresentPartner, updatePartner } from '../partners/partners'
import type { Work } from '../platform/context'
import { newId } from '../platform/database/columns'
import { refuseIssues } from '../platform/http/failures'
import { found, refuseCauses } from '../platform/refusal'
import { documentOf, masked, numberFields, refreshKycStatus } from './documents'
import { documentFiles, documents } from './tables'
import type { UploadedFile, UploadForm } from './upload-form'

async function storeFile(
  { db, cipher }: Work,
  documentId: string,
  file: UploadedFile,
) {
  const id = newId()
  await db.insert(documentFiles).values({
    id,
    documentId,
    contentType: file.contentType,
    content: cipher.sealBytes(file.bytes),
  })
  return id
}

export async function uploadDocument(
  work: Work,
  partnerId: string,
  type: DocumentType,
  form: UploadForm,
) {
  const { db, now } = work
  const partner = await lockPresentPartner(work, partnerId)
  const { id, numberMasked } = found(
    await db.select().from(documents).where(documentOf(partnerId, type)),
  )

  const fields = documentFields(type, numberMasked !== null).safeParse(form)
  if (fields.error) throw refuseIssues(fields.error.issues)
  const { number, licenceExpiry = partner.licenceExpiry ?? undefined } =
    fields.data
  if (type === 'driving_licence')
    refuseCauses(profileDateCauses({ licenceExpiry }, now))
  if (documentRules[type].needsBack && !form.back)
    refuseCauses({ back: 'required' })

  const numberField = numberFields[type]
  if (numberField)
    await updatePartner(work, partnerId, {
      [numberField]: number ?? partner[numberField],
      licenceExpiry,
    })

  await db.delete(documentFiles).where(eq(documentFiles.documentId, id))
  const submitted = await db
    .update(documents)
    .set({
      frontFileId: await storeFile(work, id, form.front),
      backFileId: form.back ? await storeFile(work, id, form.back) : null,
      numberMasked: number ? masked(number) : numberMasked,
      status: 'pending',
      rejectionReason: null,
      submittedAt: now,
      reviewedAt: null,
    })
    .where(eq(documents.id, id))
    .returning()
  await refreshKycStatus(work, partner)
  return found(submitted)
}
