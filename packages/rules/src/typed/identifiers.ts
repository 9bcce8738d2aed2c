import { limits } from '../limits'
import type { InputCause } from './causes'
import { plainCharacters, withoutSeparators } from './characters'
import { typedValue } from './typed-value'

const MASK = /[*•]|XXX/

export const phoneNumber = typedValue(withoutSeparators, (text, refuse) => {
  const national = /^(?:TEL:)?(?:\+91|0{0,2}91)?0?(\d{10})$/.exec(text)?.[1]
  if (national)
    return /^[6-9]/.test(national) ? national : refuse('phone_start')
  if (/\d{10}.*\d{10}/.test(text)) return refuse('phone_several')
  if (!/^\+?\d+$/.test(text)) return refuse('digits_only')
  return refuse(/^\+(?!91)/.test(text) ? 'phone_country' : 'phone_length')
})

// A spreadsheet's "123456789.0" keeps its dot and is refused, or it would gain a digit.
function ungrouped(typed: string) {
  const plain = plainCharacters(typed)
  return /^[\d,]{5,}\.00?$/.test(plain) ? plain : withoutSeparators(plain)
}

const digits = (fewest: number, most: number, wrongLength: InputCause) =>
  typedValue(ungrouped, (text, refuse) => {
    if (MASK.test(text)) return refuse('masked')
    if (/\D/.test(text)) return refuse('digits_only')
    return text.length >= fewest && text.length <= most
      ? text
      : refuse(wrongLength)
  })

export const aadhaarNumber = digits(12, 12, 'aadhaar_length')
export const accountNumber = digits(9, 18, 'account_length')
export const signInCode = digits(
  limits.signInCodeDigits,
  limits.signInCodeDigits,
  'sign_in_code_length',
)
export const handoverCode = digits(
  limits.handoverCodeDigits,
  limits.handoverCodeDigits,
  'handover_code_length',
)

const lettersAndDigits = (
  format: RegExp,
  wrongFormat: InputCause,
  clean = withoutSeparators,
) =>
  typedValue(clean, (text, refuse) => {
    if (format.test(text)) return text
    if (MASK.test(text)) return refuse('masked')
    return refuse(
      /[^A-Z\d]/.test(text) ? 'letters_and_digits_only' : wrongFormat,
    )
  })

export const panNumber = lettersAndDigits(
  /^(?!X{5})[A-Z]{5}\d{4}[A-Z]$/,
  'pan_format',
)

export const licenceNumber = lettersAndDigits(
  /^(?!.*XXX)[A-Z\d]{15,16}$/,
  'licence_length',
)

// State, district, series and number; the same with no series; Bharat series.
// An O or I where a digit would also fit is most likely a mistyped 0 or 1.
export const vehicleNumber = lettersAndDigits(
  /^(?!..\d[OI]|.*[OI]\d{1,3}$)(?:[A-Z]{2}\d{1,2}(?:[A-Z]{1,3}\d{1,4}|\d{4})|\d{2}BH\d{4}[A-Z]{1,2})$/,
  'vehicle_format',
  // High-security plates print IND beside the number.
  (typed) => withoutSeparators(typed).replace(/^IND(?=[A-Z]{2}|\d\dBH)/, ''),
)

// The fifth character can only be zero, so a letter O there is no guess.
export const ifscCode = lettersAndDigits(
  /^[A-Z]{4}0[A-Z\d]{6}$/,
  'ifsc_format',
  (typed) =>
    withoutSeparators(typed).replace(/^(.{4})O/, (_, bank) => `${bank}0`),
)

/** The form in which two spellings of one order code are equal. */
export const orderCodeKey = (typed: string) =>
  withoutSeparators(typed).replace(/[#_]/g, '')
