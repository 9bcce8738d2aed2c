import { randomBytes } from 'node:crypto'
import { MINUTE } from '@delivery-partner/rules'
import Fastify, {
  type FastifyBaseLogger,
  type FastifyReply,
  LogController,
} from 'fastify'
import type { Platform } from '../context'
import { Refusal } from '../refusal'
import { LARGEST_BODY_BYTES, readJsonBodies } from './bodies'
import { answerFailure, answerUnreadable } from './failures'
import { applySchemas } from './schemas'
import { stopOnceAnswered } from './stopping'
import { trustProxyOption } from './trust-proxy'
import { UpgradesOnlyToWebSocket } from './websocket-only'

// These arrive every few seconds, so only their failures are worth a line.
const QUIET_ROUTES = new Set(['/locations', '/health'])

/** Fastify with what every reply shares: headers, refusals and the log line. */
export function createHttp({ log, clock, settings }: Platform) {
  const startId = randomBytes(4).toString('base64url')
  let requests = 0

  const stamp = (reply: FastifyReply) =>
    reply
      .header('x-server-time', clock())
      .header('x-content-type-options', 'nosniff')

  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => startId + (++requests).toString(36),
    bodyLimit: LARGEST_BODY_BYTES,
    // Long enough to upload two 5 MB files over a poor link.
    requestTimeout: 5 * MINUTE,
    trustProxy: trustProxyOption(settings.TRUST_PROXY),
    http: { IncomingMessage: UpgradesOnlyToWebSocket },
    // A request that arrives as the server stops is still answered.
    return503OnClosing: false,
    clientErrorHandler: ({ code }, socket) =>
      answerUnreadable(code, socket, clock()),
    frameworkErrors: (error, request, reply) =>
      answerFailure(error, request, stamp(reply)),
  })
  app.setErrorHandler(answerFailure)
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found')
  })

  readJsonBodies(app)
  applySchemas(app)
  stopOnceAnswered(app)

  app.addHook('onSend', (_, reply, payload, done) => {
    if (!stamp(reply).hasHeader('cache-control'))
      reply.header('cache-control', 'no-store')
    done(null, payload)
  })

  app.addHook(
    'onResponse',
    (request, { statusCode: status, elapsedTime }, done) => {
      // The route's pattern, since a URL can hold a phone number.
      const route = request.routeOptions.url ?? 'unknown'
      const level = status < 400 && QUIET_ROUTES.has(route) ? 'debug' : 'info'
      request.log[level](
        { method: request.method, route, status, ms: Math.round(elapsedTime) },
        'request',
      )
      done()
    },
  )

  return app
}
