import { app, settle } from '../runtime/running-app'
import { noAnswer, refusal, server } from '../runtime/stand-in-server'

const REFRESH = 'POST /auth/refresh'

beforeEach(async () => {
  await app.signIn()
  server.tokenRound++
})

it('shares one refresh among many 401s, and keeps its tokens', async () => {
  const arrive = server.delayReply(REFRESH)
  const calls = Array.from({ length: 20 }, app.session.api.balance)
  await settle()
  calls.push(app.session.api.balance())
  arrive()
  expect(await Promise.all(calls)).toEqual(Array(21).fill(server.balance))
  await app.launch()
  expect(server.got(REFRESH)).toHaveLength(1)
})

it.each([
  ['a time-out', noAnswer],
  ['a 5xx', () => ({ httpStatus: 503 })],
  ['a rate limit', () => refusal('rate_limited')],
])('stays signed in when the refresh meets %s', async (_, failure) => {
  const usual = server.routes[REFRESH]
  server.routes[REFRESH] = failure
  await expect(app.session.api.balance()).rejects.toThrow()
  await app.launch()
  server.routes[REFRESH] = usual
  expect(await app.session.api.balance()).toEqual(server.balance)
})

it('signs out, and says so once, when the refresh token is refused', async () => {
  server.routes[REFRESH] = () => refusal('unauthorized')
  await app.session.refresh()
  expect(app.session).toBeNull()
  expect(app.toasts).toEqual([expect.stringContaining('signed out')])
  await app.launch()
  expect(app.session).toBeNull()
})

it('neither keeps nor uses a refresh that ends after sign-out', async () => {
  const arrive = server.delayReply(REFRESH)
  const call = app.session.api.setOnline(true)
  await settle()
  server.isReachable = false
  await app.account.signOut(app.session)
  server.isReachable = true
  arrive()
  await expect(call).rejects.toThrow()
  expect(server.got('PUT /me/online')).toHaveLength(1)
  await app.launch()
  expect(app.session).toBeNull()
})
