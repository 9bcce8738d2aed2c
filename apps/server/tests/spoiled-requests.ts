import fc from 'fast-check'

export const seed = Number(process.env.BAD_INPUT_SEED ?? 1)

/** JSON that `JSON.stringify` cannot write. */
const raw = (text) => `<raw>${text}</raw>`
const asJson = (value) => JSON.stringify(value)?.replace(/"<raw>|<\/raw>"/g, '')

const texts = [
  '',
  '\0',
  'Ra\0vi',
  'Ra\ud800vi',
  '\udc00',
  '\u202e\u200b',
  `O'Neil "%_\\ {x} $1`,
  'क'.repeat(500),
  '🍗'.repeat(1001),
]
const numbers = [
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  5e-324,
  raw('-0'),
  raw('1e999'),
  '12',
]
const times = [
  '0000-01-01',
  '1900-01-01',
  '2199-12-31',
  '2027-02-29',
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00Z',
  '9998-12-31T23:59:59.999999999Z',
  '9999-12-31T23:59:59-23:59',
  '2027-06-30T23:59:60Z',
  '2027-01-07T12:00:00',
]
const shapes = [
  undefined,
  null,
  true,
  [],
  [null],
  {},
  { toString: 1 },
  'constructor',
  raw('['.repeat(5000) + ']'.repeat(5000)),
]
const anything = fc.oneof(
  fc.constantFrom(...texts, ...numbers, ...times),
  fc.constantFrom(...shapes),
  fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }),
)

/** The edge values of a field's own kind, and a seeded few of any kind. */
function spoilersFor(good, where) {
  const ownKind = {
    number: numbers,
    string: /^\d{4}-\d\d-/.test(good) ? times : texts,
  }
  return [
    ...(ownKind[typeof (good ?? '')] ?? shapes),
    ...fc.sample(anything, { seed: fc.hash(seed + where), numRuns: 3 }),
  ]
}

/** Copies of a value, each with one part of it, or the whole, spoiled. */
function spoiled(good, where) {
  const parts = good && typeof good === 'object' ? Object.entries(good) : []
  return [
    ...spoilersFor(good, where),
    ...parts.flatMap(([name, part]) =>
      spoiled(part, `${where}.${name}`).map((bad) =>
        Object.assign(structuredClone(good), { [name]: bad }),
      ),
    ),
  ]
}

const asText = (value) =>
  typeof value === 'string' ? value : (asJson(value) ?? '')

function spoiledForms(good, where) {
  return [...good].flatMap(([name, value]) =>
    [
      ...spoilersFor(value, where + name).map(asText),
      new Blob([]),
      new Blob(['%PDF-']),
    ].map((bad) => {
      const form = new FormData()
      for (const entry of [...good, [name, bad]]) form.set(...entry)
      return form
    }),
  )
}

const escaped = (value) =>
  encodeURIComponent(asText(value).slice(0, 1000).toWellFormed())
const inUrl = (good, where) => [
  ...spoilersFor(good, where).map(escaped),
  '%ED%A0%80',
  '%',
]
const sampleParameters = { limit: 1, from: '2027-01-07', to: '2027-01-07' }

/** A good request to a route, spoiled in each of its parts in turn. */
export function spoiledRequests(route, good) {
  const isForm = good instanceof FormData
  const headers = good && !isForm ? { 'content-type': 'application/json' } : {}
  const whole = {
    line: route.line,
    headers,
    body: isForm ? good : asJson(good),
  }

  const bodies = isForm
    ? spoiledForms(good, route.line)
    : good
      ? spoiled(good, route.line).map(asJson)
      : []
  const lines = (route.parameters ?? []).flatMap(({ name, in: place }) => {
    const values = inUrl(sampleParameters[name], route.line + name)
    if (place === 'path')
      return values.map((bad) => route.line.replace(`{${name}}`, bad))
    if (place !== 'query') return []
    return [...values, `1&${name}=2`].map(
      (bad) => `${route.line}?${name}=${bad}`,
    )
  })
  const brokenForm = (type, body) => ({
    headers: { 'content-type': `multipart/form-data${type}` },
    body,
  })
  const framings = [
    brokenForm('', 'a'),
    brokenForm('; boundary=b', ''),
    brokenForm(
      '; boundary=b',
      '--b\r\ncontent-disposition: form-data; name="front"; filename="a"\r\n\r\n%PDF-',
    ),
    { headers: { 'content-type': 'application/json' }, body: '{"a":' },
    { headers: { ...headers, 'idempotency-key': 'ÿ'.repeat(256) } },
  ]
  return [
    ...bodies.map((body) => ({ body })),
    ...lines.map((line) => ({ line })),
    ...(good ? framings : []),
  ].map((change) => ({ ...whole, ...change }))
}
