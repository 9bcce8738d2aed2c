import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { expect, onTestFinished, test, vi } from 'vitest'
import { testKeys } from '../../testing/samples'
import { readSettings } from './settings'
import { createSmsSender, SMS_TIMEOUT_MS } from './sms'

const sms = {
  purpose: 'handover',
  phone: '9845012345',
  code: '0482',
  order: 'A&B "{code}" $&',
}

/** Sends one SMS to a gateway that answers as told, and gives what it got. */
async function sendWith(
  variables,
  answer = (reply) => reply.end(),
  login = '',
) {
  let got
  const gateway = createServer(async (request, reply) => {
    got = {
      url: request.url,
      headers: request.headers,
      body: await text(request),
    }
    answer(reply)
  })
  await once(gateway.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => gateway.close().closeAllConnections())
  const SMS_URL = `http://${login}127.0.0.1:${gateway.address().port}/send?route=4`
  await createSmsSender(readSettings({ ...testKeys, SMS_URL, ...variables }))(
    sms,
  )
  return got
}

test('by default an SMS is JSON with `to` and `text`', async () => {
  const { url, headers, body } = await sendWith({})
  expect([url, headers['content-type']]).toEqual([
    '/send?route=4',
    'application/json',
  ])
  expect(JSON.parse(body)).toEqual({
    to: '+919845012345',
    text: expect.stringMatching(/^0482 is your delivery code/),
  })
})

test('headers and a nested body can be set, and an order code stays text', async () => {
  const { headers, body } = await sendWith({
    SMS_HEADERS: '{"authkey": "k1"}',
    SMS_BODY:
      '{"template": "{templateId}", "flash": 0, "to": [{"mobile": "91{phone}", "say": "{text}"}]}',
    SMS_HANDOVER_TEXT: '{code} for {order}',
    SMS_HANDOVER_TEMPLATE_ID: '1107160000000012345',
  })
  expect(headers.authkey).toBe('k1')
  expect(JSON.parse(body)).toEqual({
    template: '1107160000000012345',
    flash: 0,
    to: [{ mobile: '919845012345', say: `0482 for ${sms.order}` }],
  })
})

test('a form content type sends a form', async () => {
  const { body } = await sendWith({
    SMS_HEADERS: '{"Content-Type": "application/x-www-form-urlencoded"}',
    SMS_BODY: '{"To": "{to}", "Order": "{order}", "Values": {"1": "{code}"}}',
  })
  expect(Object.fromEntries(new URLSearchParams(body))).toEqual({
    To: '+919845012345',
    Order: sms.order,
    Values: '{"1":"0482"}',
  })
})

test('a login in the address is sent as basic authentication', async () => {
  const { headers } = await sendWith({}, undefined, 'shop:p%40ss@')
  expect(headers.authorization).toBe(`Basic ${btoa('shop:p@ss')}`)
})

test('a gateway that answers 200 either way is judged by its words', async () => {
  const answering = (status) =>
    sendWith({ SMS_SUCCESS_TEXT: '"success"' }, (reply) =>
      reply.end(JSON.stringify({ status })),
    )
  await answering('success')
  await expect(answering('failure')).rejects.toThrow('SMS_SUCCESS_TEXT')
})

test.for([
  ['a refusal', (reply) => reply.writeHead(401).end(), 'answered 401'],
  [
    'a redirect',
    (reply) => reply.writeHead(302, { location: '/' }).end(),
    'answered 302',
  ],
  ['a dropped connection', (reply) => reply.destroy(), 'fetch failed'],
])('%s is a failure', async ([, answer, cause]) => {
  await expect(sendWith({}, answer)).rejects.toThrow(cause)
})

test('a silent gateway is given up on', async () => {
  const soon = AbortSignal.timeout(100)
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(soon)
  await expect(sendWith({}, () => {})).rejects.toThrow('timeout')
  expect(timeout).toHaveBeenCalledWith(SMS_TIMEOUT_MS)
})
