import { z } from 'zod'
import {
  documentRules,
  documentStatuses,
  type DocumentType,
  documentTypes,
} from '../kyc'
import { dateInput, filter, id, instant } from './common'

export const documentSchema = z.object({
  id,
  partnerId: id,
  type: z.enum(documentTypes),
  frontFileId: id.nullable(),
  backFileId: id.nullable(),
  numberMasked: z.string().nullable(),
  status: z.enum(documentStatuses),
  rejectionReason: z.string().nullable(),
  submittedAt: instant.nullable(),
  reviewedAt: instant.nullable(),
})
export type KycDocument = z.infer<typeof documentSchema>

/** An upload's text fields. A re-upload with no number keeps the last one. */
export function documentFields(type: DocumentType, hasNumber: boolean) {
  const { number } = documentRules[type]
  const ignored = z
    .unknown()
    .transform(() => undefined)
    .optional()
  return z.object({
    number: number ? (hasNumber ? filter(number) : number) : ignored,
    licenceExpiry: type === 'driving_licence' ? filter(dateInput) : ignored,
  })
}
