import { SECOND } from '@delivery-partner/rules'
import type { FastifyInstance } from 'fastify'

const GRACE_MS = 10 * SECOND
const CHECK_EVERY_MS = 20

/**
 * Makes `app.close()` wait for requests, not connections. Node alone also waits
 * for those kept alive after their last reply, and those that never spoke.
 */
export function stopOnceAnswered(app: FastifyInstance) {
  const { server, log } = app
  let unanswered = 0
  let isStopping = false
  const onAnswered = () => unanswered--

  server.on('request', (_, response) => {
    unanswered++
    response.on('close', onAnswered)
  })

  app.addHook('onSend', (_, reply, payload, done) => {
    if (isStopping) reply.header('connection', 'close')
    done(null, payload)
  })

  app.addHook('preClose', async () => {
    isStopping = true
    const deadline = performance.now() + GRACE_MS
    const check = setInterval(() => {
      if (unanswered && performance.now() < deadline) return
      if (unanswered) log.warn({ unanswered }, 'cut off slow requests to stop')
      clearInterval(check)
      server.closeAllConnections()
    }, CHECK_EVERY_MS)
  })
}
