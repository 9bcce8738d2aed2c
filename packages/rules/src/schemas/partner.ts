import { z } from 'zod'
import { istClock, istDate } from '../ist'
import { type DocumentType, kycStatuses } from '../kyc'
import { limits } from '../limits'
import { type InputCause } from '../typed/causes'
import { licenceNumber, phoneNumber, vehicleNumber } from '../typed/identifiers'
import { lineOfText, personName } from '../typed/text'
import { choice, date, dateInput, id, instant } from './common'

export const vehicleTypes = [
  'bike',
  'scooter',
  'e_bike',
  'three_wheeler',
] as const

/** What keeps a partner from going online; each is also a refusal code. */
export const dutyBlocks = [
  'deletion_requested',
  'kyc_not_approved',
  'no_verified_account',
] as const
export type DutyBlock = (typeof dutyBlocks)[number]

export const erasureWaits = [
  'payout_open',
  'cash_to_hand_in',
  'balance_remaining',
] as const

export const profileSchema = z.object({
  name: personName,
  dob: dateInput,
  vehicleType: z
    .string()
    .overwrite((text) => text.trim().toLowerCase().replace(/[ -]/, '_'))
    .pipe(choice(vehicleTypes))
    .meta({ enum: [...vehicleTypes] }),
  vehicleNumber,
  licenceNumber,
  licenceExpiry: dateInput,
  emergencyName: personName,
  emergencyPhone: phoneNumber,
  emergencyRelation: lineOfText(limits.nameLength),
})
export type Profile = z.infer<typeof profileSchema>

export const profileChangeRequest = profileSchema.partial()
export const onlineRequest = z.object({ isOnline: z.boolean() })

/** The document that goes back to review when a profile field changes. */
export const documentBehind = {
  licenceNumber: 'driving_licence',
  licenceExpiry: 'driving_licence',
  vehicleNumber: 'rc_book',
} as const satisfies Partial<Record<keyof Profile, DocumentType>>

/** The checks that depend on today's date, as causes by field. */
export function profileDateCauses(
  { dob, licenceExpiry }: Partial<Pick<Profile, 'dob' | 'licenceExpiry'>>,
  now: number | string,
) {
  const latestDob = istClock(now)
    .subtract(limits.minimumAgeYears, 'year')
    .format('YYYY-MM-DD')
  const causes: Record<string, InputCause> = {}
  if (dob && dob > latestDob) causes.dob = 'under_age'
  if (licenceExpiry && licenceExpiry < istDate(now))
    causes.licenceExpiry = 'licence_expired'
  return causes
}

export const partnerSchema = z.object({
  id,
  phone: z.string().nullable(),
  name: z.string().nullable(),
  dob: date.nullable(),
  vehicleType: z.enum(vehicleTypes).nullable(),
  vehicleNumber: z.string().nullable(),
  licenceNumber: z.string().nullable(),
  licenceExpiry: date.nullable(),
  emergencyName: z.string().nullable(),
  emergencyPhone: z.string().nullable(),
  emergencyRelation: z.string().nullable(),
  isOnline: z.boolean(),
  kycStatus: z.enum(kycStatuses),
  avgRating: z.number().nullable(),
  totalDeliveries: z.int(),
  availableBalancePaise: z.int(),
  createdAt: instant,
  dutyBlocks: z.array(z.enum(dutyBlocks)),
  deletionRequestedAt: instant.nullable(),
  erasureWaitsFor: z.array(z.enum(erasureWaits)),
  supportPhone: z.string().nullable().describe('Ready to dial'),
})
export type Partner = z.infer<typeof partnerSchema>

export const deletionSchema = z.object({
  erased: z.boolean(),
  erasureWaitsFor: z.array(z.enum(erasureWaits)),
})
export type Deletion = z.infer<typeof deletionSchema>
