import { expect, test } from 'vitest'
import { testKeys } from '../../../testing/samples'
import { createLog } from '../log'
import { readSettings } from '../settings'
import { createHttp } from './create-http'
import { createGuards } from './guards'

/** The guards before a route that gives the caller's address. A token is a partner's id. */
async function guarded(caller, variables) {
  const settings = readSettings({ ...testKeys, ...variables })
  const app = createHttp({
    settings,
    clock: Date.now,
    log: createLog('silent'),
  })
  const guards = await createGuards(app, settings, {
    sessionOf: (partnerId) => ({ partnerId }),
    isLive: async () => true,
  })
  app.get('/', { onRequest: guards[caller] }, async ({ ip }) => ip)
  return (request) => app.inject({ url: '/', ...request })
}

const bearing = (token) => ({ headers: { authorization: `Bearer ${token}` } })

test.for([
  ['', '127.0.0.1'],
  ['false', '127.0.0.1'],
  ['true', '10.0.0.7'],
  ['2', '203.0.113.5'],
  ['127.0.0.1, 10.0.0.0/8', '203.0.113.5'],
  ['10.0.0.0/8', '127.0.0.1'],
])(
  'TRUST_PROXY=%j takes the caller to be %s, never whom it claims',
  async ([TRUST_PROXY, caller]) => {
    const ask = await guarded('anyone', { TRUST_PROXY })
    const headers = { 'x-forwarded-for': '198.51.100.1, 203.0.113.5, 10.0.0.7' }
    expect((await ask({ headers })).body).toBe(caller)
  },
)

test.for([
  ['partner', 1, () => bearing('one'), bearing('another')],
  ['anyone', 10, (count) => ({ remoteAddress: `2001:db8::${count}` }), {}],
  ['operations', 200, () => bearing(testKeys.OPS_KEY)],
])(
  '%s may make %i times REQUESTS_PER_MINUTE',
  async ([caller, allowed, request, somebodyElse]) => {
    const ask = await guarded(caller, { REQUESTS_PER_MINUTE: '1' })
    for (let count = 0; count < allowed; count++)
      expect((await ask(request(count))).statusCode).toBe(200)

    const refused = await ask(request(allowed))
    expect(refused.statusCode).toBe(429)
    expect(Number(refused.headers['retry-after'])).toBe(
      refused.json().retryAfterSeconds,
    )
    if (somebodyElse) expect((await ask(somebodyElse)).statusCode).toBe(200)
  },
)
