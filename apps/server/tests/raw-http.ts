import { once } from 'node:events'
import { connect } from 'node:net'

/** A bare connection, for what `fetch` will not send. `reply` comes when it closes. */
export async function rawConnection(server, firstBytes = '') {
  const socket = connect(new URL(server.url).port, '127.0.0.1')
  let received = ''
  socket.on('data', (bytes) => (received += bytes)).on('error', () => {})
  const reply = new Promise((resolve) =>
    socket.on('close', () => resolve(received)),
  )
  await once(socket, 'connect')
  socket.write(firstBytes)
  return { socket, reply }
}

export const requestHead = (line, ...headers) =>
  [`${line} HTTP/1.1`, 'host: localhost', ...headers, '\r\n'].join('\r\n')
