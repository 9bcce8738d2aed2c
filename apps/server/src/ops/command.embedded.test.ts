import { once } from 'node:events'
import { readdirSync } from 'node:fs'
import { createServer } from 'node:http'
import { expect, onTestFinished, test } from 'vitest'
import {
  oneLineFailure,
  opsAt,
  runCommand,
  scratchFolder,
} from '../../testing/run-command'
import { useServer } from '../../testing/use-server'

const server = await useServer()
const ID = '0198a1b2-0000-7000-8000-000000000000'

/** For replies that the real server does not give. */
async function standIn(answer) {
  const http = createServer(answer).listen(0, '127.0.0.1')
  await once(http, 'listening')
  onTestFinished(() => void http.close())
  return { http, ...opsAt({ url: `http://127.0.0.1:${http.address().port}` }) }
}

test.each([
  ['partners show 98765', /a mobile number has 10 digits/],
  ['partners show 9000000009', /No partner has the number 9000000009/],
  ['partners cash 9000000009 10,50', /check the commas/],
  ['partners adjust 9000000009 5 --reason x --dry-run', /too many arguments/],
  ['orders show #', /No order has the code/],
  ['orders rate FM-1 6', /5 at most/],
  ['orders correct FM-1', /Say what to correct/],
  ['orders create missing.json', /no such file/],
  ['orders lisst', /Did you mean list/],
  [`payouts mark failed ${ID}`, /--reason/],
  ['audit --url nowhere', /not a server's address/],
])('%s ends with one line', async (words, cause) => {
  expect(await opsAt(server).run(words)).toEqual(oneLineFailure(cause))
})

test('a wrong key and a missing one are named, and none is made', async () => {
  const settings = { OPS_URL: server.url, DATA_DIR: scratchFolder() }
  expect(
    await runCommand(['ops', 'audit'], { ...settings, OPS_KEY: ID }),
  ).toEqual(oneLineFailure(/key is missing or wrong/))
  expect(await runCommand(['ops', 'audit'], settings)).toEqual(
    oneLineFailure(/OPS_KEY is not set/),
  )
  expect(readdirSync(settings.DATA_DIR)).toEqual([])
})

test('another kind of server, and one that has stopped, are named', async () => {
  const { http, run } = await standIn((_, reply) => reply.end('<html>'))
  expect(await run('audit')).toEqual(
    oneLineFailure(/not as a Delivery Partner/),
  )
  await once(http.close(), 'close')
  expect(await run('audit')).toEqual(
    oneLineFailure(/Cannot reach.*ECONNREFUSED/),
  )
})

test('a write whose reply is lost can be repeated under the same key', async () => {
  const keys = []
  const { run } = await standIn((request) => {
    keys.push(request.headers['idempotency-key'])
    request.socket.destroy()
  })
  const adjust = `partners adjust ${ID} 50 --reason Rain`

  const { stderr } = await run(adjust)
  await run(`${adjust} ${/--retry \S+/.exec(stderr)}`)

  expect(keys).toEqual([expect.any(String), keys[0]])
})

test('an audit that finds a difference names it, and fails', async () => {
  const difference = {
    partnerId: ID,
    figure: 'earnedPaise',
    kept: 100,
    recomputed: 50,
  }
  const { run } = await standIn(({ url }, reply) =>
    reply.end(
      JSON.stringify(
        url === '/ops/audit'
          ? { partnersChecked: 1, differences: [difference] }
          : { phone: '9000000009' },
      ),
    ),
  )
  expect(await run('audit')).toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/9000000009: earnedPaise .*₹1, .*₹0\.50/),
  })
})

test('control and direction characters reach the terminal as text', async () => {
  const name = 'Ravi\x1b[2J\x9b\r\n\u202e\u2028'
  const partner = { name, notOfferedBecause: [], erasureWaitsFor: [] }
  const { text } = await standIn((_, reply) =>
    reply.end(JSON.stringify({ ...partner, items: [partner] })),
  )

  const asJson = await text('partners list --json')
  const outputs = [
    asJson,
    await text('partners list'),
    await text(`partners show ${ID}`),
  ]

  for (const output of outputs)
    expect(output).toMatch(/Ravi\\u001b\[2J\\u009b[\\\w]+\\u202e\\u2028/)
  expect(JSON.parse(asJson)).toEqual([partner])
})
