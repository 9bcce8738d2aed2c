import { STATUS_CODES } from 'node:http'
import type { Socket } from 'node:net'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { invalidInput, Refusal } from '../refusal'
import { LARGEST_BODY_BYTES, notJson } from './bodies'

const MOST_FIELDS_NAMED = 20

/** The first cause found for each field, by its dotted path. */
export function refuseIssues(
  issues: { path: PropertyKey[]; message?: string }[],
) {
  const causes: Record<string, string> = {}
  for (const { path, message = 'required' } of issues.slice(
    0,
    MOST_FIELDS_NAMED,
  ))
    causes[path.join('.') || 'body'] ??= message
  return invalidInput(causes)
}

function asRefusal(error: FastifyError | Refusal) {
  if (error instanceof Refusal) return error
  const { validation, statusCode = 500, message } = error
  if (validation)
    return refuseIssues(
      validation.map(({ instancePath, message }) => ({
        path: instancePath.split('/').slice(1),
        message,
      })),
    )
  if (statusCode === 413)
    return new Refusal('too_large', {
      message: `a request can be ${LARGEST_BODY_BYTES / 1024} KB at most`,
    })
  if (statusCode === 415) return notJson()
  if (statusCode >= 500) return null
  const isInUrl = statusCode === 414 || error.code === 'FST_ERR_BAD_URL'
  return invalidInput({ [isInUrl ? 'url' : 'body']: message })
}

export function answerFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const refusal = asRefusal(error)
  if (refusal) {
    const { retryAfterSeconds } = refusal.body
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds)
    reply.code(refusal.status).send(refusal.body)
    return
  }
  request.log.error({ err: error }, 'request failed')
  reply.code(500).send({
    code: 'server_error',
    message: `the server failed on request ${request.id}`,
  })
}

/** For bytes that never became a request. */
export function answerUnreadable(code: string, socket: Socket, time: number) {
  // A link that stalled gets no refusal, so that its client tries again.
  if (socket.writable && /^HPE_(?!INVALID_EOF)/.test(code)) {
    const { status, body } =
      code === 'HPE_HEADER_OVERFLOW'
        ? new Refusal('too_large', {
            message: 'the URL and headers can be 16 KB at most',
          })
        : invalidInput({ request: 'send valid HTTP, with the URL escaped' })
    const json = JSON.stringify(body)
    const head = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      'connection: close',
      'content-type: application/json',
      `content-length: ${Buffer.byteLength(json)}`,
      `x-server-time: ${time}`,
    ]
    socket.write([...head, '', json].join('\r\n'))
  }
  socket.destroy()
}
