import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { invalidInput, Refusal } from '../refusal'

export const LARGEST_BODY_BYTES = 256 * 1024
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
  if (statusCode === 415)
    return invalidInput({
      body: 'send JSON, with Content-Type: application/json',
    })
  return statusCode < 500 ? invalidInput({ body: message }) : null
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
