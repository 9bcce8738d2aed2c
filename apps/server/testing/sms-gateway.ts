import { once } from 'node:events'
import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'

/** Takes the server's default SMS request. Set `isDown` to have it refuse. */
export async function startSmsGateway() {
  const http = createServer(async (request, reply) => {
    const { to, text } = await json(request).catch(() => ({}))
    if (gateway.isDown || !to) return reply.writeHead(503).end()
    gateway.sms.push({
      to,
      text,
      phone: to.slice(3),
      code: /\d+/.exec(text)[0],
    })
    reply.end()
  })
  await once(http.listen(0, '127.0.0.1'), 'listening')

  const gateway = {
    url: `http://127.0.0.1:${http.address().port}`,
    sms: [],
    isDown: false,
    stop: () => http.close().closeAllConnections(),
  }
  return gateway
}
