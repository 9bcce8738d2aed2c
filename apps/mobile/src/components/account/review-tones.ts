/** For anything that operations review: a document, KYC as a whole, a bank account. */
export const reviewTones = {
  not_uploaded: 'muted',
  incomplete: 'muted',
  pending: 'warning',
  approved: 'success',
  verified: 'success',
  rejected: 'danger',
  failed: 'danger',
} as const
