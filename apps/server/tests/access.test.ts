import { expect, test } from 'vitest'
import { callerAt } from '../testing/callers'
import { useServer } from '../testing/use-server'
import { documentedRoutes, partnerWithEverything } from './every-route'
import { fingerprintAtRest } from './stored-data'

const server = await useServer()
const routes = await documentedRoutes(server)
const routesOf = (caller) => routes.filter((route) => route.caller === caller)
const { partner, ids, requestFor } = await partnerWithEverything(server)
const stranger = await server.readyPartner()
const signedOut = await server.signIn()
await signedOut.ok('POST /auth/sign-out')

async function expectEachToGive(status, tried, token) {
  for (const route of tried) {
    const { line, body } = requestFor(route)
    const reply = await callerAt(server, token).send(line, body)
    expect.soft(reply.status, route.line).toBe(status)
  }
}

test('only health and signing in are open, and all under /ops needs its key', () => {
  expect(routesOf('anyone').map(({ line }) => line)).toEqual([
    'GET /health',
    'POST /auth/otp/send',
    'POST /auth/otp/verify',
    'POST /auth/refresh',
  ])
  expect(routes.filter(({ line }) => line.includes(' /ops/'))).toEqual(
    routesOf('operations'),
  )
})

test.for([
  ['partner', server.ops.token],
  ['operations', partner.token],
])(
  'no %s route opens without its own kind of key',
  async ([caller, otherKind]) => {
    const before = await fingerprintAtRest(server)
    const forged = partner.token.replace(/[^.]+$/, stranger.token.split('.')[2])
    const tokens = [
      undefined,
      otherKind,
      forged,
      partner.refreshToken,
      signedOut.token,
      server.ops.token.slice(0, -1),
    ]
    expect(routesOf(caller).length).toBeGreaterThan(20)
    for (const token of tokens)
      await expectEachToGive(401, routesOf(caller), token)
    expect(await fingerprintAtRest(server)).toEqual(before)
  },
)

test('another partner’s things are not found, and are in no list', async () => {
  const before = await fingerprintAtRest(server)
  const byId = routesOf('partner').filter(({ line }) => line.includes('{id}'))
  expect(byId.length).toBeGreaterThan(8)
  await expectEachToGive(404, byId, stranger.token)

  for (const { line } of routesOf('partner')) {
    if (!/^GET [^{]+$/.test(line)) continue
    const seen = JSON.stringify(
      await stranger.ok(`${line}?partnerId=${partner.id}`),
    )
    for (const id of Object.values(ids)) expect(seen, line).not.toContain(id)
  }
  expect(await fingerprintAtRest(server)).toEqual(before)
})
