import { plainCharacters, withoutSeparators } from '@delivery-partner/rules'

// From the surest reading of a message to the loosest: a number that stands
// alone (so not FM-1042 or ₹1250), digits in groups, then any run of digits.
const READINGS = [/[\w#₹/-]+/g, /\d+(?:[ -]\d+)*/g, /\d+/g]

function codesIn(message: string, length: number) {
  const text = plainCharacters(message)
  const isCode = (word: string) => word.length === length && !/\D/.test(word)
  const found = READINGS.map((reading) =>
    (text.match(reading) ?? []).map(withoutSeparators).filter(isCode),
  )
  return [...new Set(found.find((codes) => codes.length > 0))]
}

/**
 * The digits that a code field holds once its text has gone from `before` to
 * `text`, or null if that text is neither one code nor the start of one.
 */
export function readCode(text: string, before: string, length: number) {
  const added = text.startsWith(before) ? text.slice(before.length) : text
  const [code, another] = codesIn(added, length)
  if (code) return another ? null : code

  const digits = withoutSeparators(text)
  return digits.length <= length && !/\D/.test(digits) ? digits : null
}
