import { refusals } from '@delivery-partner/rules'
import { expect, test } from 'vitest'
import { documentForm, shop } from '../testing/samples'
import { useServer } from '../testing/use-server'
import { documentedRoutes, partnerWithEverything } from './every-route'
import { seed, spoiledRequests } from './spoiled-requests'
import { rowsOf, tableNames } from './stored-data'

const server = await useServer({ OFFER_SECONDS: '3600' })
const { ops } = server
const query = (text) => rowsOf(server.platform.database.db, text)
const { partner, ids, requestFor } = await partnerWithEverything(server)

// Triggers note each committed change, but for those that the jobs make unasked.
const watched = (await tableNames(server.platform.database.db)).filter(
  (table) => table !== 'handover_messages',
)
await query('create table changes (in_table text)')
await query(`create function note_change() returns trigger language plpgsql as $$ begin
  insert into changes select tg_table_name where to_jsonb(old) - 'wake_at' is distinct from to_jsonb(new) - 'wake_at';
  return null; end $$`)
for (const table of watched)
  await query(
    `create trigger noted after insert or update or delete on ${table} for each row execute function note_change()`,
  )
const takeChanges = () =>
  query(
    'with taken as (delete from changes returning *) select distinct * from taken',
  )

const cancel = (id) =>
  ops.send(`POST /ops/orders/${id}/cancel`, { reason: 'Replaced' })

async function newOrderAt(status) {
  await cancel(ids.orders)
  await partner.ping(shop)
  const order = await (status === 'offered'
    ? server.offerTo(partner)
    : server.orderAt(status, partner))
  ids.orders = order.id
}

/** Has the server measure from the partner's last position to each open order. */
async function dispatchByDistance() {
  await server.createOrder()
  for (const { id, status } of (await ops.ok('GET /ops/orders?limit=3')).items)
    if (status !== 'cancelled') await cancel(id)
}

// Odd values that pass their schema must reach the database, so a route that
// works once is made ready again. They go in this order, before the rest.
const readiers = {
  'POST /orders/{id}/otp': () => {},
  'POST /orders/{id}/reject': () => newOrderAt('offered'),
  'POST /ops/orders/{id}/cancel': () => newOrderAt('accepted'),
  'POST /orders/{id}/status': () => newOrderAt('ready_for_pickup'),
  'POST /ops/orders': dispatchByDistance,
  'POST /locations': dispatchByDistance,
  async 'POST /ops/payouts/{id}/status'() {
    const { line, body } = requestFor({ line: 'POST /payouts' })
    ids.payouts = (await partner.send(line, body)).body.id ?? ids.payouts
  },
  'POST /ops/documents/{id}/review': () =>
    partner.ok('POST /documents/pan', documentForm('pan')),
}

const routes = await documentedRoutes(server)
const takingInput = new Set([
  ...Object.keys(readiers).map((line) =>
    routes.find((route) => route.line === line),
  ),
  ...routes.filter(
    (route) => spoiledRequests(route, requestFor(route).body).length,
  ),
])
const tokens = { partner: partner.token, operations: ops.token }

test.for([...takingInput])(
  '$line never fails, and changes nothing when it refuses',
  async (route) => {
    async function makeReady() {
      await readiers[route.line]?.()
      await takeChanges()
    }

    await makeReady()
    for (const { line, headers, body } of spoiledRequests(
      route,
      requestFor(route).body,
    )) {
      const [method, path] = requestFor({ line }).line.split(' ')
      const authorization = `Bearer ${tokens[route.caller]}`
      const reply = await fetch(server.url + path, {
        method,
        body,
        headers: { ...headers, authorization },
      })
      const { code } = await reply.json()
      if (reply.ok) {
        await makeReady()
        continue
      }
      const where = `BAD_INPUT_SEED=${seed}: ${line} ${body}`.slice(0, 900)
      expect.soft(reply.status, where).toBe(refusals[code]?.[0])
      const counted =
        code === 'wrong_code' ? [{ in_table: 'sign_in_codes' }] : []
      expect.soft(await takeChanges(), where).toEqual(counted)
    }
  },
)

test('all that was taken can be read back, and no job has failed on it', async () => {
  for (const route of routes.filter(({ line }) =>
    /^GET (?!\/ops\/files)/.test(line),
  ))
    await (route.caller === 'partner' ? partner : ops).ok(
      `${requestFor(route).line}?limit=100`,
    )
  await server.onlinePartner(shop)
  await server.pass(0)
  expect(server.logLines.filter(({ err }) => err)).toEqual([])
  expect((await ops.ok('GET /ops/audit')).differences).toEqual([])
})
