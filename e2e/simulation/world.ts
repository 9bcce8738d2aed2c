import { once } from 'node:events'
import { HEARTBEAT_EVERY_MS, MINUTE, SECOND } from '@delivery-partner/rules'
import { onTestFailed, onTestFinished, vi } from 'vitest'
import { WebSocket } from 'ws'
import { meetDeadlines } from '../../apps/server/src/dispatch/deadlines'
import { jobs } from '../../apps/server/src/jobs'
import { callerAt } from '../../apps/server/testing/callers'
import { freshDatabase } from '../../apps/server/testing/databases'
import { sampleOrder } from '../../apps/server/testing/samples'
import { startTestServer } from '../../apps/server/testing/test-server'
import { createChance } from './chance'
import { createTimeline } from './timeline'

const SEED = process.env.SIMULATION_SEED ?? '1'

const isOpen = (socket) => socket.readyState !== WebSocket.CLOSED

// On real timers, the server's jobs would make two runs of one seed differ.
jobs.length = 0

/** The real server on virtual time. Each exchange with it ends before the next begins. */
export async function createWorld(name) {
  onTestFailed(() => console.error(`To repeat it: SIMULATION_SEED=${SEED}`))
  const time = createTimeline()
  const chance = createChance(`${SEED} ${name}`)
  // The stream's heartbeats come from an interval, at a random phase.
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
  const phase = vi.spyOn(Math, 'random').mockReturnValue(0)
  const server = await startTestServer(
    {
      ...(await freshDatabase()),
      PORT: '0',
      LOG_LEVEL: 'error',
      REQUESTS_PER_MINUTE: '1000000',
    },
    { clock: time.now },
  )
  onTestFinished(async () => {
    await server.stop()
    phase.mockRestore()
    vi.useRealTimers()
  })

  const sockets = new Map()
  const unfinished = []
  let framesTold = 0

  function followServer() {
    const { background, hub } = server.platform
    const [{ run }, { tell }] = [background, hub]
    hub.tell = (...frame) => {
      framesTold++
      world.onTell?.(...frame)
      tell(...frame)
    }
    background.run = (task) => {
      const outcome = run(task)
      unfinished.push(outcome)
      return outcome
    }
  }

  // A pong comes after everything that was sent before its ping, either way.
  const flushSockets = () =>
    Promise.all(
      [...sockets.keys()]
        .filter(isOpen)
        .map(
          (socket) =>
            new Promise((resolve) => socket.once('flushed', resolve).ping()),
        ),
    )

  async function settled(exchange) {
    const result = await exchange
    await flushSockets()
    while (unfinished.length) {
      await Promise.all(unfinished.splice(0))
      await flushSockets()
    }
    // Socket by socket, whatever order they really came in.
    for (const [socket, arrived] of sockets) {
      for (const passOn of arrived.splice(0)) passOn()
      if (!isOpen(socket)) sockets.delete(socket)
    }
    return result
  }

  const world = {
    time,
    chance,
    server,
    settled,
    downUntil: 0,
    restarts: 0,

    ops: (line, body) =>
      time.meanwhile(() => settled(server.ops.ok(line, body))),

    offerTo: (handsets, changes) =>
      world.ops(
        'POST /ops/orders',
        sampleOrder(
          { partnerIds: handsets.map(({ partner }) => partner.id), ...changes },
          time.now(),
        ),
      ),

    async request(line, body, headers) {
      const toldBefore = framesTold
      const reply = await callerAt(server).send(line, body, headers)
      await Promise.all(unfinished.splice(0))
      return framesTold === toldBefore ? reply : settled(reply)
    },

    async openSocket(onEvent) {
      const url = `${server.url.replace('http', 'ws')}/stream`
      const socket = new WebSocket(url, { autoPong: false })
      const arrived = []
      for (const event of ['message', 'ping', 'close'])
        socket.on(event, (detail) => arrived.push(() => onEvent(event, detail)))
      for (const event of ['pong', 'close'])
        socket.on(event, () => socket.emit('flushed'))
      await once(socket, 'open')
      sockets.set(socket, arrived)
      return socket
    },

    restartNowAndThen() {
      time.after(chance.between(MINUTE, 3 * MINUTE), () =>
        time.repeat(async () => {
          await settled(server.restart())
          followServer()
          world.downUntil = time.now() + chance.between(SECOND, 20 * SECOND)
          world.restarts++
          return chance.between(5 * MINUTE, 40 * MINUTE)
        }),
      )
    },
  }

  followServer()
  time.repeat(async () => {
    vi.advanceTimersByTime(HEARTBEAT_EVERY_MS)
    await settled(meetDeadlines(server.platform))
    return HEARTBEAT_EVERY_MS
  })
  return world
}
