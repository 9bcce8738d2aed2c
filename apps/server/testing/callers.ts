import { once } from 'node:events'
import { WebSocket } from 'ws'

/**
 * Calls the API as one caller. `send('POST /x', body)` gives the whole reply;
 * `ok` gives the body of a success, and `refused` the body of a refusal.
 */
export function callerAt(server, token) {
  async function send(line, body, headers = {}) {
    const [method, path] = line.split(' ')
    const isJson = body !== undefined && !(body instanceof FormData)
    const reply = await fetch(server.url + path, {
      method,
      headers: {
        ...(caller.token && { authorization: `Bearer ${caller.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    })
    const gaveJson = reply.headers.get('content-type')?.includes('json')
    return {
      status: reply.status,
      headers: reply.headers,
      body: gaveJson
        ? await reply.json()
        : Buffer.from(await reply.arrayBuffer()),
    }
  }

  const expecting = (statusClass) => async (line, sent, headers) => {
    const { status, body } = await send(line, sent, headers)
    if (Math.floor(status / 100) !== statusClass)
      throw new Error(`${line} gave ${status} ${JSON.stringify(body)}`)
    return body
  }

  const caller = { token, send, ok: expecting(2), refused: expecting(4) }
  return caller
}

/** A stream that is signed in. `next(type)` takes the oldest such frame not yet taken. */
export async function openStream(server, token) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/stream`)
  const frames = []
  const taken = new Set()
  socket.on('message', (text) => frames.push(JSON.parse(text)))
  const closed = new Promise((resolve) => socket.on('close', resolve))

  async function next(type, matches = () => true) {
    const signal = AbortSignal.timeout(15_000)
    for (;;) {
      const frame = frames.find(
        (seen) => seen.type === type && !taken.has(seen) && matches(seen.data),
      )
      if (frame) return (taken.add(frame), frame.data)
      await once(socket, 'message', { signal }).catch(() => {
        throw new Error(
          `No ${type} frame came after ${frames.map((seen) => seen.type)}`,
        )
      })
    }
  }

  await once(socket, 'open')
  socket.send(JSON.stringify({ type: 'auth', token }))
  await next('ready')
  return { socket, frames, next, closed }
}
