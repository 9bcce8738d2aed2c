import type { IncomingMessage, RequestOptions } from 'node:http'
import { buffer } from 'node:stream/consumers'

/** One request. Not by `fetch`, whose loading would double a command's time. */
export async function exchange(
  url: URL,
  options: RequestOptions,
  body?: string | Uint8Array,
) {
  const { request } = await (url.protocol === 'https:'
    ? import('node:https')
    : import('node:http'))
  const reply = await new Promise<IncomingMessage>((resolve, reject) =>
    request(url, options, resolve).on('error', reject).end(body),
  )
  return {
    status: reply.statusCode ?? 0,
    contentType: reply.headers['content-type'],
    bytes: await buffer(reply),
  }
}
