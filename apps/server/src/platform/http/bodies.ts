import type { FastifyInstance, FastifyRequest } from 'fastify'
import { invalidInput } from '../refusal'

export const LARGEST_BODY_BYTES = 256 * 1024
const DEEPEST_NESTING = 16
const LONGEST_LIST = 1000

// Each drops its byte order mark, which Windows editors write.
const utf8 = new TextDecoder('utf-8', { fatal: true })
const decoderByFirstByte = new Map([
  [0xff, new TextDecoder('utf-16le', { fatal: true })],
  [0xfe, new TextDecoder('utf-16be', { fatal: true })],
])

export const notJson = () =>
  invalidInput({ body: 'send JSON, with Content-Type: application/json' })

function textOf(body: Buffer) {
  try {
    return (decoderByFirstByte.get(body.readUInt8()) ?? utf8).decode(body)
  } catch {
    throw invalidInput({ body: 'send JSON encoded as UTF-8' })
  }
}

/** Far cheaper than a schema, which checks every entry of a list that is too long. */
function checkShape(value: unknown, field: string, depth: number) {
  if (!value || typeof value !== 'object') return
  if (depth > DEEPEST_NESTING)
    throw invalidInput({
      body: `JSON can nest ${DEEPEST_NESTING} levels at most`,
    })
  if (!Array.isArray(value))
    for (const [name, inner] of Object.entries(value))
      checkShape(inner, name, depth + 1)
  else if (value.length > LONGEST_LIST)
    throw invalidInput({ [field]: 'too_long' })
  else for (const entry of value) checkShape(entry, field, depth + 1)
}

/** An empty body is no body, whatever label its client gave it. */
export function readJsonBodies(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.removeAllContentTypeParsers()
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (request: FastifyRequest, body: Buffer) => {
      if (!body.length) return undefined
      const parsed = await new Promise((resolve, reject) =>
        parseJson(request, textOf(body), (error, value) =>
          error ? reject(error) : resolve(value),
        ),
      )
      checkShape(parsed, 'body', 1)
      return parsed
    },
  )
  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    ({ is404 }, body, done) => done(body.length && !is404 ? notJson() : null),
  )
}

/** A form is left unread, so on a JSON route it would pass for an empty body. */
export function refuseForms(
  request: FastifyRequest,
  _reply: unknown,
  done: (error?: Error) => void,
) {
  done(request.isMultipart() ? notJson() : undefined)
}
