import { once } from 'node:events'
import { DAY, MINUTE } from '@delivery-partner/rules'
import { expect, test } from 'vitest'
import { onPostgres } from '../testing/databases'
import { sampleOrder, shop } from '../testing/samples'
import { startTestServer } from '../testing/test-server'
import { useServer } from '../testing/use-server'
import { rawConnection, requestHead } from './raw-http'
import { laterRelease, placeOf, rowsOf, useScratchPaths } from './stored-data'

const newPath = useScratchPaths()
const server = await useServer()
const query = (text) => rowsOf(server.platform.database.db, text)

test('a stop answers the request in flight and waits for no idle connection', async () => {
  const stream = await (await server.signIn()).listen()
  const silent = await rawConnection(server)
  const idle = await rawConnection(server, requestHead('GET /health'))
  await once(idle.socket, 'data')
  const order = JSON.stringify(sampleOrder({ code: 'LAST-1' }))
  const busy = await rawConnection(
    server,
    requestHead(
      'POST /ops/orders',
      `authorization: Bearer ${server.ops.token}`,
      'content-type: application/json',
      `content-length: ${order.length}`,
      'expect: 100-continue',
    ),
  )
  await once(busy.socket, 'data')

  const stopped = server.stop()
  await Promise.all([idle.reply, stream.closed])
  busy.socket.write(order)
  expect(await busy.reply).toMatch(/200 OK.*connection: close/s)
  await Promise.all([silent.reply, stopped])

  expect(server.logLines.filter(({ level }) => level > 30)).toEqual([])
  await server.start()
  expect(
    (await server.ops.ok('GET /ops/orders?code=LAST-1')).items,
  ).toHaveLength(1)
})

test('another SECRET_KEY is refused before its release changes anything', async () => {
  await server.stop()
  const starting = startTestServer(
    { ...placeOf(server), SECRET_KEY: 'k'.repeat(32) },
    { migrationsFolder: laterRelease(newPath(), 'drop table sessions') },
  )
  await expect(starting).rejects.toThrow('SECRET_KEY is not the key')
  await server.start()
  await server.signIn()
})

test('old codes, pings and keys are pruned, and keys that moved money stay', async () => {
  const partner = await server.onlinePartner(shop)
  await partner.ok(
    'PUT /me/online',
    { isOnline: false },
    { 'idempotency-key': 'one' },
  )
  await server.ops.ok(
    `POST /ops/partners/${partner.id}/adjustments`,
    { totalPaise: 100, reason: 'Rain bonus' },
    { 'idempotency-key': 'two' },
  )
  async function rowsAfter(ms) {
    await server.pass(ms)
    const tables = ['sign_in_codes', 'pings', 'idempotency_records']
    return Promise.all(
      tables.map(
        async (table) => (await query(`select 1 from ${table}`)).length,
      ),
    )
  }

  expect((await rowsAfter(30 * MINUTE))[0]).toBeGreaterThan(0)
  expect(await rowsAfter(6 * DAY)).toEqual([0, 1, 2])
  expect(await rowsAfter(23 * DAY)).toEqual([0, 0, 2])
  expect(await rowsAfter(DAY)).toEqual([0, 0, 1])
})

test.skipIf(onPostgres)(
  'the embedded database gives back the room of pruned rows',
  async () => {
    const partner = await server.onlinePartner(shop)
    await query(
      `insert into pings select '${partner.id}', to_timestamp(n), 0, 0 from generate_series(1, 5000) n`,
    )
    await server.pass(8 * DAY)
    expect(
      await query(`select pg_relation_size('pings')::int as bytes`),
    ).toEqual([{ bytes: 0 }])
  },
)

test.skipIf(onPostgres)(
  '/health is 503 while the database takes no writes',
  async () => {
    const set = (value) => `set default_transaction_read_only = ${value}`
    await query(set('on'))
    expect((await server.anyone.send('GET /health')).status).toBe(503)
    await query(set('off'))
    await server.anyone.ok('GET /health')
  },
)
