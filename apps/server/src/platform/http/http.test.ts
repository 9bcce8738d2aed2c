import { HOUR } from '@delivery-partner/rules'
import { expect, test } from 'vitest'
import { sampleOrder } from '../../../testing/samples'
import { useServer } from '../../../testing/use-server'
import { rawConnection, requestHead } from '../../../tests/raw-http'

const server = await useServer()
const authorization = `Bearer ${server.ops.token}`
const orderText = JSON.stringify(sampleOrder({ customerName: 'Renée' }))

async function post(body, type = 'application/json', path = '/ops/orders') {
  const headers = { authorization, 'content-type': type }
  return (
    await fetch(server.url + path, { method: 'POST', headers, body })
  ).json()
}

test.for([
  ['UTF-8', Buffer.from(`\ufeff${orderText}\r\n`)],
  ['UTF-16', Buffer.from(`\ufeff${orderText}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\ufeff${orderText}`, 'utf16le').swap16()],
])('JSON saved as %s with a byte order mark is read', async ([, body]) => {
  expect(await post(body)).toMatchObject({ customerName: 'Renée' })
})

test.for(
  [
    ['in another encoding', Buffer.from(orderText, 'latin1'), 'UTF-8'],
    ['cut short', orderText.slice(0, -1), 'not valid JSON'],
    ['with a prototype', '{"__proto__": {}}', 'not valid JSON'],
    ['too large', ' '.repeat(256 * 1024 + 1), '256 KB'],
    ['too deep', '['.repeat(100_000) + ']'.repeat(100_000), '16 levels'],
    [
      'with an endless list',
      `{"items": [${'{},'.repeat(80_000)}{}]}`,
      /^items: this is too long$/,
    ],
    [
      'with too long a field',
      orderText.replace('Renée', 'a'.repeat(101)),
      /^customerName: this is too long$/,
    ],
    ['labelled as text', orderText, 'Content-Type', 'text/plain'],
    [
      'labelled as a form',
      orderText,
      'Content-Type',
      'application/x-www-form-urlencoded',
    ],
  ].map(([name, body, cause, type]) => ({ name, body, cause, type })),
)('a body $name is refused with its cause', async ({ body, cause, type }) => {
  expect((await post(body, type)).message).toMatch(cause)
})

test('an empty body is taken under any label, but a form is never ignored', async () => {
  const path = `/ops/orders/${(await server.createOrder()).id}/offer`
  for (const type of ['application/json', 'application/x-www-form-urlencoded'])
    expect(await post('', type, path)).toMatchObject({ status: 'waiting' })

  const form = new FormData()
  form.set('partnerIds', crypto.randomUUID())
  expect((await server.ops.refused(`POST ${path}`, form)).message).toMatch(
    'send JSON',
  )
})

test.for([
  ['a success', 'GET /health', 200],
  ['a missing key', 'GET /me', 401],
  ['an unknown route', 'PUT /nothing', 404],
  ['a bad escape', 'GET /orders/%E0%A4', 400],
  ['a long id', `GET /orders/${'1'.repeat(200)}`, 400],
  ['a space in the address', 'GET /ops/orders?code=A B', 400],
  ['too long an address', `GET /?${'a'.repeat(20_000)}`, 413],
])(
  'the reply to %s has the server’s time and the usual body',
  async ([, line, status]) => {
    server.skip(HOUR)
    const before = server.now()
    const reply = await (
      await rawConnection(server, requestHead(line, 'connection: close'))
    ).reply
    const [head, body] = reply.split('\r\n\r\n')

    expect(head).toMatch(`HTTP/1.1 ${status}`)
    expect(
      Number(/x-server-time: (\d+)/.exec(head)?.[1]),
    ).toBeGreaterThanOrEqual(before)
    if (status !== 200) expect(JSON.parse(body).code).toMatch(/^[a-z_]+$/)
  },
)

test('a client that offers HTTP/2, as Java’s does, gets a plain answer', async () => {
  const head = requestHead(
    'POST /ops/orders',
    `authorization: ${authorization}`,
    'connection: Upgrade, HTTP2-Settings',
    'upgrade: h2c',
    'content-type: application/json',
    `content-length: ${Buffer.byteLength(orderText)}`,
  )
  const { socket, reply } = await rawConnection(server, head)
  await server.anyone.ok('GET /health')
  socket.once('data', () =>
    socket.write(requestHead('GET /health', 'connection: close')),
  )
  socket.write(orderText)
  expect(await reply).toMatch(/"customerName":"Renée".*"ok":true/s)
})

test('a failed query is logged under the request’s id, without its values', async () => {
  await server.platform.database.db.execute(
    `alter table orders add check (customer_name <> 'Asha Rao' or customer_name::int > 0)`,
  )
  const { status, body } = await server.ops.send(
    'POST /ops/orders',
    sampleOrder({ customerName: 'Asha Rao' }),
  )

  const failure = server.logLines.findLast(({ err }) => err)
  expect([status, failure.err.code]).toEqual([500, '22P02'])
  expect(body.message).toContain(failure.reqId)
  expect(JSON.stringify([body, server.logLines])).not.toMatch(/Asha|9845012345/)
})
