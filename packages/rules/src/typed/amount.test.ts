import { expect, test } from 'vitest'
import { signedRupees, typedRupees } from './amount'

test.each([
  ['340', 340_00],
  ['0340', 340_00],
  ['340.', 340_00],
  ['+340', 340_00],
  ['Rs:340', 340_00],
  ['RS. 340 only', 340_00],
  ['340 rs/-', 340_00],
  ['340/- Rs', 340_00],
  ['340 / -', 340_00],
  ['340/=', 340_00],
  ['340₹', 340_00],
  ['INR. 340', 340_00],
  ['340 rupees', 340_00],
  ['रु. ३४०', 340_00],
  ['340 रूपये', 340_00],
  ['১৯.৯৯', 19_99],
  ['0.07', 7],
  ['4.3', 4_30],
  ['2\u202f340.10', 2340_10],
  ['2,34,000', 234000_00],
  ['234,000', 234000_00],
  ['₹10,00,000', 1000000_00],
])('%j is %i paise', (typed, paise) => {
  expect(typedRupees.parse(typed)).toBe(paise)
})

test.each([
  ['Rs.', 'required'],
  ['₹ −340', 'amount_negative'],
  ['-₹340', 'amount_negative'],
  ['(340)', 'amount_format'],
  ['340-', 'amount_format'],
  ['2k', 'amount_format'],
  ['3e2', 'amount_format'],
  ['$340', 'amount_format'],
  ['300-400', 'amount_format'],
  ['340/50', 'amount_format'],
  ['2.340,50', 'amount_format'],
  ['₹.50', 'amount_format'],
  ['2.340', 'amount_decimals'],
  ['340,5', 'amount_comma'],
  ['340 50', 'amount_comma'],
  ['0,340', 'amount_comma'],
  ['10,00,000.01', 'amount_limit'],
  ['9'.repeat(30), 'amount_limit'],
])('%j is refused: %s', (typed, cause) => {
  expect(typedRupees.safeParse(typed).error?.issues).toMatchObject([
    { message: cause },
  ])
})

test.each(['-40.5', '−₹40.50', 'Rs. -40.50'])(
  '%j is a deduction where a sign is allowed',
  (typed) => {
    expect(signedRupees.parse(typed)).toBe(-40_50)
  },
)
