import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { MINUTE } from '@delivery-partner/rules'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { migrationsFolder } from '../src/paths'
import { readMigrations } from '../src/platform/database/migrate'
import { freshDatabase } from '../testing/databases'
import { newPhone } from '../testing/network'
import { freePort } from '../testing/postgres-cluster'
import { startSmsGateway } from '../testing/sms-gateway'
import { startTestServer } from '../testing/test-server'
import { rowsOf } from './stored-data'

const gateway = await startSmsGateway()
const place = await freshDatabase()
const servers = await Promise.all(
  [1, 2, 3].map(() => startTestServer({ ...place, SMS_URL: gateway.url })),
)
const onAll = (act) => Promise.all(servers.map(act))
afterAll(() => onAll((server) => server.stop()).finally(gateway.stop))
const first = Object.assign(servers[0], { sms: gateway.sms })
const query = (text) => rowsOf(first.platform.database.db, text)

/** How often each answer came, when every server is asked four times at once. */
async function tallyOf(line, body) {
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => onAll(({ anyone }) => anyone.send(line, body))),
  )
  const tally = {}
  for (const {
    body: { code = 'ok' },
  } of replies.flat())
    tally[code] = (tally[code] ?? 0) + 1
  return tally
}

test('servers that start together on a new database migrate it once', async () => {
  expect(
    await query('select 1 from drizzle.__drizzle_migrations'),
  ).toHaveLength(readMigrations(migrationsFolder).length)
})

test('a number gets five codes and five guesses among all the servers', async () => {
  const phone = newPhone()
  expect(await tallyOf('POST /auth/otp/send', { phone })).toEqual({
    ok: 5,
    rate_limited: 7,
  })
  const code = ['000000', '000001'].find((guess) =>
    gateway.sms.every((sms) => sms.code !== guess),
  )
  expect(await tallyOf('POST /auth/otp/verify', { phone, code })).toEqual({
    wrong_code: 5,
    code_expired: 7,
  })
})

test('an offer expires once, though every server sweeps', async () => {
  const { id } = await first.offerTo(await first.onlinePartner())
  await onAll((server) => server.pass(MINUTE))
  const read = () => first.ops.ok(`GET /ops/orders/${id}`)
  await expect.poll(read).toMatchObject({ status: 'expired' })
  expect((await read()).events.map(({ status }) => status)).toEqual([
    'offered',
    'expired',
  ])
})

test('with the gateway down, sign-in says so and a handover code is sent later, once', async () => {
  const partner = await first.onlinePartner()
  const customerPhone = newPhone()
  gateway.isDown = true
  expect(
    (await first.anyone.refused('POST /auth/otp/send', { phone: newPhone() }))
      .code,
  ).toBe('sms_failed')
  const { id, deliveryOtp } = await first.orderAt('out_for_delivery', partner, {
    customerPhone,
  })
  await expect
    .poll(() =>
      servers
        .flatMap(({ logLines }) => logLines)
        .some(({ orderId }) => orderId === id),
    )
    .toBe(true)

  gateway.isDown = false
  await onAll((server) => server.pass(0))
  await expect.poll(() => query('select 1 from handover_messages')).toEqual([])
  expect(
    gateway.sms.filter(({ phone }) => phone === customerPhone),
  ).toMatchObject([{ code: deliveryOtp }])
})

test('a server whose links to the database go silent gives them up and recovers', async () => {
  const links = []
  const url = new URL(place.DATABASE_URL)
  const databasePort = url.port
  const relay = createServer((near) => {
    const far = connect(databasePort, '127.0.0.1')
    near.pipe(far).pipe(near)
    links.push(...[near, far].map((link) => link.on('error', () => {})))
  })
  await once(relay.listen(0, '127.0.0.1'), 'listening')
  url.port = relay.address().port
  const server = await startTestServer({
    DATABASE_URL: url.href,
    DATABASE_CONNECTIONS: '2',
    DATABASE_TIMEOUT_SECONDS: '2',
  })
  onTestFinished(async () => {
    for (const link of links) link.destroy()
    await server.stop()
    relay.close()
  })

  const cutMidway = server.platform.transact(({ db }) => {
    for (const link of links) link.unpipe()
    return db.execute('select 1')
  })
  await expect(cutMidway).rejects.toThrow()
  await expect.poll(() => server.anyone.ok('GET /health')).toEqual({ ok: true })
  await Promise.all([server.signIn(), server.signIn()])
})

test('a start that cannot work names its cause', async () => {
  await query(`create database latin encoding 'LATIN1' template template0`)
  const refused = (variables, cause) =>
    expect(startTestServer({ ...place, ...variables })).rejects.toThrow(cause)
  const at = (path) => ({
    DATABASE_URL: new URL(path, place.DATABASE_URL).href,
  })

  await refused(at('latin'), 'must be UTF8')
  await refused(at('mistyped'), '"mistyped" does not exist')
  await refused(
    at(`//127.0.0.1:${await freePort()}`),
    'DATABASE_URL: connect ECONNREFUSED',
  )
  await refused({ PORT: new URL(first.url).port }, 'already in use')
})
