import { plainCharacters } from '@delivery-partner/rules'

const REMOVED = '[removed]'

// What people, and URLs, put between the characters of a number.
const GAP = '(?:[ ./()+_-]|%20){0,3}'
const letters = (count: string) => `(?:${GAP}[a-z]){${count}}`
const digits = (count: string) => `(?:${GAP}\\d){${count}}`
// An escape such as `%3D` or `\n` may come right before a number.
const START = '(?<=^|[^a-z]|%\\w\\w|\\\\\\w|ind)'
const END = '(?![a-z\\d])'
const SECRET_NAME = '(?:token|authorization|cookie|password|secret|otp)s?'

const personalShapes = {
  namedSecret: `${SECRET_NAME}\\\\?["']?[:=] ?\\\\?["']?(?:bearer )?[^\\s"'&,]+`,
  bearerToken: 'bearer [^\\s"\']+',
  signedToken: '\\beyJ[\\w.-]{20,}',
  // Long and random: unlike a long name in code, it holds a digit.
  bareToken: '(?<![\\w-])(?:(?=[\\w-]*\\d)[\\w-]{32,}|[\\w-]{43,})',
  licence: `${START}[a-z]${letters('1')}${digits('1')}(?:${GAP}[a-z\\d]){8,9}${digits('4')}${END}`,
  phoneAadhaarOrAccount: `\\d${digits('8,')}`,
  pan: `[a-z]${letters('4')}${digits('4')}${letters('1')}${END}`,
  vehicle: `${START}[a-z]${letters('1')}${digits('1,2')}(?:${letters('1,3')}${digits('1,4')}|${digits('4')})${END}`,
  bharatVehicle: `\\d${digits('1')}${GAP}bh${digits('4')}${letters('1,2')}${END}`,
}
// One pass for each, longest first, so a short shape cannot split a long one.
const PERSONAL = Object.values(personalShapes).map(
  (shape) => new RegExp(shape, 'gi'),
)
const SECRET_KEY = new RegExp(`${SECRET_NAME}$`, 'i')
const ID_OR_INSTANT =
  /([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|\d{4}-\d\d-\d\dT[\d:.]{8,12}Z)/i

// Fields that Sentry fills itself, with values that can look like ours.
const SENTRY_FIELD = new RegExp(
  `^(?:${[
    'event_id|release|dist|sdk|debug_meta|sdkProcessingMetadata',
    '(?:breadcrumbs/\\d+/)?timestamp',
    'contexts/trace/\\w+_id',
    'contexts/(?:device|app)/\\w*(?:memory|storage)\\w*',
    '(?:exception|threads)/.+/frames/\\d+/(?:filename|abs_path|function|module|\\w+_addr)',
  ].join('|')})/$`,
)

const plain = (character: string) =>
  /\s/.test(character) ? ' ' : plainCharacters(character)

const removePersonal = (text: string) =>
  PERSONAL.reduce((rest, shape) => rest.replace(shape, REMOVED), text)

const scrubText = (text: string) =>
  text
    .replace(/[^ -~\n]/gu, plain)
    .replace(/(?<=\S) {2,}/g, ' ')
    .split(ID_OR_INSTANT)
    .map((part, index) => (index % 2 ? part : removePersonal(part)))
    .join('')

function scrubValue(value: unknown, path: string, seen: Set<object>): unknown {
  if (SENTRY_FIELD.test(path)) return value
  if (typeof value === 'string' || value instanceof Error)
    return scrubText(String(value))
  if (typeof value === 'number' || typeof value === 'bigint')
    return /\d{9}/.test(String(value)) ? REMOVED : value
  if (typeof value !== 'object' || !value || value instanceof Date) return value
  if (seen.has(value)) return '[repeated]'
  seen.add(value)
  const scrubChild = (child: unknown, key: string | number) =>
    scrubValue(child, `${path}${key}/`, seen)
  if (Array.isArray(value)) return value.map(scrubChild)
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [
      scrubText(key),
      SECRET_KEY.test(key) ? REMOVED : scrubChild(child, key),
    ]),
  )
}

/** A copy of an event or breadcrumb without personal numbers and tokens. */
export function scrub<Report extends object>(report: Report) {
  try {
    return scrubValue(report, '', new Set()) as Report
  } catch {
    // Sentry would send the original if its hook threw.
    return null
  }
}
