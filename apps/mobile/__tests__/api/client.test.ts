import { createClient } from '@/api/client'
import { NoConnection, Refused } from '@/utils/failure'

const headers = { 'x-server-time': '1900000000000' }

const callAnsweredWith = (reply) =>
  createClient({
    serverUrl: 'https://api.test',
    adapter: async () => reply,
    startRoundTrip: () => () => {},
  })('GET /balance')

it.each([
  ['a Wi-Fi sign-in page', { status: 200, headers: {}, data: '<html>' }],
  ['a proxy’s 401', { status: 401, headers: {}, data: '{}' }],
  ['a reply cut short', { status: 200, headers, data: '{"availablePa' }],
])('takes %s for no connection', async (_, reply) => {
  await expect(callAnsweredWith(reply)).rejects.toThrow(NoConnection)
})

it('takes a 4xx for a refusal, but not a 5xx', async () => {
  const failure = (status) =>
    callAnsweredWith({ status, headers, data: '{"code":"order_taken"}' }).catch(
      (error) => error,
    )
  expect(await failure(409)).toMatchObject({
    name: 'Refused',
    body: { code: 'order_taken' },
  })
  expect(await failure(500)).not.toBeInstanceOf(Refused)
})
