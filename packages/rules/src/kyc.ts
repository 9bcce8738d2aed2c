import {
  aadhaarNumber,
  licenceNumber,
  panNumber,
  vehicleNumber,
} from './typed/identifiers'

export const documentTypes = [
  'aadhaar',
  'pan',
  'driving_licence',
  'rc_book',
  'vehicle_photo',
] as const
export type DocumentType = (typeof documentTypes)[number]

export const documentStatuses = [
  'not_uploaded',
  'pending',
  'approved',
  'rejected',
] as const
export type DocumentStatus = (typeof documentStatuses)[number]

export const kycStatuses = [
  'incomplete',
  'pending',
  'approved',
  'rejected',
] as const
export type KycStatus = (typeof kycStatuses)[number]

export const documentSides = ['front', 'back'] as const
export type DocumentSide = (typeof documentSides)[number]

/** What each document is called, and what its upload must carry. */
export const documentRules = {
  aadhaar: { name: 'Aadhaar card', number: aadhaarNumber, needsBack: true },
  pan: { name: 'PAN card', number: panNumber, needsBack: false },
  driving_licence: {
    name: 'Driving licence',
    number: licenceNumber,
    needsBack: true,
  },
  rc_book: { name: 'RC book', number: vehicleNumber, needsBack: true },
  vehicle_photo: { name: 'Vehicle photo', number: null, needsBack: false },
} as const satisfies Record<DocumentType, unknown>

export function deriveKycStatus(
  documents: readonly { type: DocumentType; status: DocumentStatus }[],
): KycStatus {
  const statuses = documentTypes.map(
    (type) =>
      documents.find((document) => document.type === type)?.status ??
      'not_uploaded',
  )
  if (statuses.includes('rejected')) return 'rejected'
  if (statuses.includes('not_uploaded')) return 'incomplete'
  return statuses.includes('pending') ? 'pending' : 'approved'
}
