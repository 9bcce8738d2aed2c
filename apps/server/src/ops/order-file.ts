import { createReadStream } from 'node:fs'
import { buffer } from 'node:stream/consumers'
import { newOrderRequest } from '@delivery-partner/rules/ops'
import { PlainError, rootCause } from '../platform/plain-error'
import { causeOf } from './arguments'

const LARGEST_FILE_BYTES = 1024 * 1024
const MOST_CAUSES_NAMED = 5

const ENCODING_BY_MARK: Record<string, string> = {
  fffe: 'utf-16le',
  feff: 'utf-16be',
}

async function readJson(file: string): Promise<unknown> {
  const bytes = await buffer(
    createReadStream(file, { end: LARGEST_FILE_BYTES }),
  )
  if (bytes.length > LARGEST_FILE_BYTES)
    throw new Error('an order file can be 1 MB at most')
  const encoding = ENCODING_BY_MARK[bytes.toString('hex', 0, 2)]
  const text = new TextDecoder(encoding).decode(bytes)
  // Any other encoding would be a guess at somebody's name or address.
  if (/[\0\ufffd]/.test(text))
    throw new Error('its encoding is not known; save it as UTF-8')
  return JSON.parse(text)
}

export async function readOrderFile(file: string) {
  const given = await readJson(file).catch((error: unknown) => {
    const kind = error instanceof SyntaxError ? 'not valid JSON: ' : ''
    throw new PlainError(`${file}: ${kind}${rootCause(error).message}`)
  })
  // Strict, so that a misspelt tip or bonus is not silently left out.
  const { data, error } = newOrderRequest.strict().safeParse(given)
  if (data) return data
  const causes = error.issues
    .slice(0, MOST_CAUSES_NAMED)
    .map((issue) => `${issue.path.join('.') || 'the order'}: ${causeOf(issue)}`)
  throw new PlainError(`${file}: ${causes.join('; ')}`)
}
