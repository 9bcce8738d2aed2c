import { limits } from '../limits'
import { plainCharacters } from './characters'
import { type Refuse, typedValue } from './typed-value'

const CURRENCY = '(?:₹|RUPEES?|र[ुू]प(?:ये|या|ए)|(?:₨|INR|R[SE]|र[ुू])[.॰]?)'
const BEFORE_FIGURE = new RegExp(`^([+-]?) ?${CURRENCY}:? ?`)
const AFTER_FIGURE = new RegExp(`(?: ?(?:/ ?[-=]|${CURRENCY})){0,2}(?: ONLY)?$`)
// Ungrouped, or grouped the Indian or the international way.
const WHOLE_RUPEES =
  /^(?:\d+|[1-9]\d?(?:[, ]\d\d)*[, ]\d{3}|[1-9]\d{0,2}(?:[, ]\d{3})+)$/

const figureOf = (typed: string) =>
  plainCharacters(typed).replace(BEFORE_FIGURE, '$1').replace(AFTER_FIGURE, '')

function readPaise(figure: string, refuse: Refuse) {
  const parts = /^([+-]?) ?(\d[\d, ]*)(?:\.(\d*))?$/.exec(figure)
  if (!parts) return refuse('amount_format')
  const [, sign, rupees = '', decimals = ''] = parts
  if (!WHOLE_RUPEES.test(rupees)) return refuse('amount_comma')
  if (decimals.length > 2) return refuse('amount_decimals')
  // Joining the digits keeps floats out of it.
  const paise = Number(rupees.replace(/\D/g, '') + decimals.padEnd(2, '0'))
  if (paise > limits.amountPaise) return refuse('amount_limit')
  return sign === '-' ? -paise : paise
}

/** Rupees as typed ("-₹40"), read into whole paise. */
export const signedRupees = typedValue(figureOf, readPaise)

/** Rupees as typed ("Rs. 1,500/-"), read into whole paise. */
export const typedRupees = typedValue(figureOf, (figure, refuse) =>
  figure.startsWith('-')
    ? refuse('amount_negative')
    : readPaise(figure, refuse),
)
