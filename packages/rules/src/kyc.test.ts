import fc from 'fast-check'
import { expect, test } from 'vitest'
import { deriveKycStatus, documentStatuses, documentTypes } from './kyc'

test.each([
  ['approved', 'approved', ['approved']],
  ['pending', 'pending', ['approved', 'pending']],
  ['incomplete', 'not_uploaded', ['approved', 'pending', 'not_uploaded']],
  ['rejected', 'rejected', documentStatuses],
])(
  'KYC is %s with one document %s and the rest among %j',
  (kycStatus, one, rest) => {
    const order = fc.shuffledSubarray([...documentTypes], { minLength: 5 })
    const others = fc.array(fc.constantFrom(...rest), {
      minLength: 4,
      maxLength: 4,
    })
    fc.assert(
      fc.property(order, others, (types, statuses) => {
        const documents = types.map((type, index) => ({
          type,
          status: statuses[index] ?? one,
        }))
        expect(deriveKycStatus(documents)).toBe(kycStatus)
      }),
      { seed: 1 },
    )
  },
)

test('five approvals of one document do not stand in for the others', () => {
  expect(
    deriveKycStatus(Array(5).fill({ type: 'pan', status: 'approved' })),
  ).toBe('incomplete')
})
