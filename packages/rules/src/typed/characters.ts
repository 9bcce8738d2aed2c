// Control codes, soft hyphens, direction marks, fillers and zero-width spaces.
const INVISIBLE =
  // eslint-disable-next-line no-control-regex
  /[\0-\x08\x0e-\x1f\x7f-\x9f\u00ad\u061c\u115f\u1160\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\u3164\ufeff\uffa0]/g
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g
const SHAPING_MARKS = /[\u200c\u200d]|[\ufe00-\ufe0f]/g
const LOOSE_JOINERS = /(^|[\s!-~])[\u200c\u200d]+/g
const DASHES = /[\u2010-\u2015\u2043\u2212\ufe58\ufe63]/g
const SEPARATORS = /[ .,·/()-]/g
// A spreadsheet marks digits as text with a quote; a Hindi full stop is a danda.
const WRAPPING = /^['"‘’“”]|['"’”।]$/g
const FULL_WIDTH = /[\uff01-\uff5e]/g
const FULL_WIDTH_OFFSET = 0xfee0

// The zero of each script used in India; its other digits follow it.
const SCRIPT_ZEROS = [...'٠۰०০੦૦୦௦౦೦൦᱐꯰'].map((zero) => zero.charCodeAt(0))

function asciiDigit(character: string) {
  const code = character.charCodeAt(0)
  const zero = SCRIPT_ZEROS.find((start) => code >= start && code < start + 10)
  return zero ? String(code - zero) : character
}

/** One line of visible text. Joiners after an Indian letter shape it, and stay. */
export const tidyText = (text: string) =>
  text
    .replace(INVISIBLE, '')
    .replace(SURROGATES, '$1')
    .replace(LOOSE_JOINERS, '$1')
    .replace(/\s+/g, ' ')
    .trim()

/** Tidied, with ASCII digits, plain hyphens and capital letters. */
export const plainCharacters = (text: string) =>
  tidyText(text.replace(SHAPING_MARKS, ''))
    .replace(FULL_WIDTH, (wide) =>
      String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(DASHES, '-')
    .replace(/[^ -~]/g, asciiDigit)
    .replace(/[a-z]+/g, (letters) => letters.toUpperCase())

/** What is left of a number or code without the marks that group it. */
export const withoutSeparators = (text: string) =>
  plainCharacters(text).replace(SEPARATORS, '').replace(WRAPPING, '')
