import fc from 'fast-check'
import { expect, test } from 'vitest'
import { limits } from './limits'
import {
  decimalRupees,
  formatRupeeChange,
  formatRupees,
  payoutRefusal,
} from './money'
import { signedRupees } from './typed/amount'

const amount = fc.integer({ min: -limits.amountPaise, max: limits.amountPaise })

test('an amount, however it is shown, reads back to the same paisa', () => {
  fc.assert(
    fc.property(amount, (paise) => {
      for (const show of [decimalRupees, formatRupees, formatRupeeChange])
        expect(signedRupees.parse(show(paise))).toBe(paise)
    }),
    { seed: 1, numRuns: 1000 },
  )
})

test('rupees are grouped the Indian way, with paise only when there are any', () => {
  const indian = new Intl.NumberFormat('en-IN', {
    style: 'currency',
    currency: 'INR',
    trailingZeroDisplay: 'stripIfInteger',
  })
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom(1, 100), (count, unit) => {
      expect(formatRupees(count * unit)).toBe(
        indian.format((count * unit) / 100).replace('-', '−'),
      )
    }),
    { seed: 1, numRuns: 1000 },
  )
})

test('a change shows its sign', () => {
  expect([62_00, 0, -5].map(formatRupeeChange)).toEqual([
    '+₹62',
    '₹0',
    '−₹0.05',
  ])
})

test.each([
  [99_99, 50_00, 100_00, 'minimum_payout'],
  [100_00, 50_00, 1, 'payout_open'],
  [100_00, 99_99, 0, 'minimum_payout'],
  [100_00, -100_00, 0, 'minimum_payout'],
  [100_01, 100_00, 0, 'insufficient_balance'],
  [100_00, 100_00, 0, null],
])(
  'a payout of %i from %i, with %i on its way: %s',
  (asked, availablePaise, onItsWayPaise, refusal) => {
    expect(payoutRefusal(asked, { availablePaise, onItsWayPaise })).toBe(
      refusal,
    )
  },
)
