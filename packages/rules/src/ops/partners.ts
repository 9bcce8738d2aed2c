import { z } from 'zod'
import { documentStatuses } from '../kyc'
import { bankAccountSchema, bankAccountStatuses } from '../schemas/bank-account'
import { filter, idInput, instant, pageQuery } from '../schemas/common'
import { dutyBlocks, partnerSchema } from '../schemas/partner'
import { because } from '../typed/causes'
import { phoneNumber } from '../typed/identifiers'
import { optionalReasonText } from '../typed/text'

export const notOfferedReasons = [
  ...dutyBlocks,
  'offline',
  'active_order',
  'open_offer',
  'not_heard_from',
] as const

export const opsPartnerQuery = pageQuery.extend({
  phone: filter(phoneNumber),
  online: filter(z.stringbool()),
})
export type OpsPartnerQuery = z.infer<typeof opsPartnerQuery>

export const opsPartnerSchema = partnerSchema
  .omit({ supportPhone: true })
  .extend({
    onItsWayPaise: z.int(),
    cashToHandInPaise: z.int(),
    lastPing: z
      .object({
        lat: z.number(),
        lng: z.number(),
        accuracyM: z.number().nullable(),
        mocked: z.boolean(),
        at: instant,
      })
      .nullable(),
    notOfferedBecause: z.array(z.enum(notOfferedReasons)),
  })
export type OpsPartner = z.infer<typeof opsPartnerSchema>

/** A page of things that belong to partners, by status and by partner. */
export const ownedQuery = <const Statuses extends readonly string[]>(
  statuses: Statuses,
) =>
  pageQuery.extend({
    status: filter(z.enum(statuses)),
    partnerId: filter(idInput),
  })

export const opsDocumentQuery = ownedQuery(documentStatuses)

export const documentReviewRequest = z
  .object({
    status: z.enum(['approved', 'rejected']),
    rejectionReason: optionalReasonText,
  })
  .refine(
    (review) => review.status === 'approved' || review.rejectionReason,
    because('required', 'rejectionReason'),
  )
export type DocumentReview = z.infer<typeof documentReviewRequest>

export const opsBankAccountQuery = ownedQuery(bankAccountStatuses)

export const opsBankAccountSchema = bankAccountSchema.extend({
  accountNumber: z.string(),
})
export type OpsBankAccount = z.infer<typeof opsBankAccountSchema>

export const bankReviewRequest = z.object({
  status: z.enum(['verified', 'failed']),
})
export type BankReview = z.infer<typeof bankReviewRequest>
