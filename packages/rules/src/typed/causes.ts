/**
 * Why a value was refused. A schema reports the key as its issue message, so
 * that the app can translate it; the server sends the English as well.
 */
export const inputCauses = {
  required: 'this is required',
  too_long: 'this is too long',
  digits_only: 'use digits only',
  letters_and_digits_only: 'use English letters and digits only',
  masked: 'enter the whole number, with nothing hidden',
  phone_length: 'a mobile number has 10 digits',
  phone_start: 'an Indian mobile number starts with 6, 7, 8 or 9',
  phone_country: 'only Indian (+91) numbers can be used',
  phone_several: 'enter one number only',
  sign_in_code_length: 'the code has 6 digits',
  handover_code_length: 'the code has 4 digits',
  aadhaar_length: 'an Aadhaar number has 12 digits',
  pan_format: 'a PAN is 5 letters, 4 digits and a letter, like ABCPE1234F',
  licence_length: 'a licence number has 15 or 16 letters and digits',
  licence_expired: 'this date has passed; enter the new expiry date',
  vehicle_format: 'enter it as on the plate, like MH12AB1234',
  ifsc_format: 'an IFSC is 4 letters, a zero, then 6 letters or digits',
  account_length: 'an account number has 9 to 18 digits',
  account_mismatch: 'the two account numbers do not match',
  name_letters: 'a name needs letters',
  date_format: 'use a real date, as YYYY-MM-DD',
  time_format: 'use an ISO 8601 time with its zone, like 2027-01-07T12:30:00Z',
  under_age: 'you must be at least 18',
  amount_format: 'enter an amount in rupees, like 500 or 150.50',
  amount_negative: 'the amount cannot be negative',
  amount_decimals: 'an amount has at most 2 decimal places',
  amount_comma: 'check the commas, and use a dot before the paise',
  amount_whole_paise: 'use a whole number of paise',
  amount_zero: 'the amount cannot be zero',
  amount_limit: 'the amount can be ₹10,00,000 at most',
  file_type: 'use a JPEG picture or a PDF',
  file_size: 'a file can be 5 MB at most',
  slot_order: 'the slot must end after it starts',
  offer_after_slot: 'this must be before the end of the slot',
  cod_amount_missing: 'a cash order needs the amount to collect',
  cod_amount_on_prepaid: 'a prepaid order has no cash to collect',
  position_incomplete: 'give both latitude and longitude',
} as const

export type InputCause = keyof typeof inputCauses

export const isInputCause = (text: string): text is InputCause =>
  Object.hasOwn(inputCauses, text)

/** Zod parameters that report `cause`, optionally against another field. */
export const because = (cause: InputCause, field?: string) => ({
  error: cause,
  ...(field && { path: [field] }),
})
