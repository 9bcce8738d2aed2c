const ABNORMAL_CLOSE = 1006

/** An axios adapter over the link. A request can still arrive after its time-out. */
export function httpOver(world, link, { isBlocked, onRequest }) {
  const { time } = world
  const travel = (way, arrive) => {
    const ms = link.delay(way)
    if (ms !== null) time.after(ms, arrive)
  }

  return ({ method, url, data, headers, timeout }) =>
    new Promise((resolve, reject) => {
      const line = `${method.toUpperCase()} ${url}`
      const body = data && JSON.parse(data)
      const onReply = onRequest(line, body)
      const failsAtOnce = link.isDown() || isBlocked(line)
      let hasFailed = false
      const cancelTimeout = time.after(failsAtOnce ? 5 : timeout, () => {
        hasFailed = true
        reject(new Error('Network Error'))
      })
      if (failsAtOnce) return

      const { 'Content-Type': type, ...sent } = headers.toJSON()
      const ask = () => world.request(line, body, sent)
      travel('up', async () => {
        const reply = await ask()
        link.maybeRepeat(ask)
        travel('down', () => {
          if (hasFailed) return
          cancelTimeout()
          onReply(reply)
          resolve({
            status: reply.status,
            headers: Object.fromEntries(reply.headers),
            data: reply.body,
          })
        })
      })
    })
}

/** A WebSocket over the link. It keeps order, and after one loss is silently dead. */
export function socketOver(world, link, { isBlocked, isAlive, onFrame }) {
  const { time } = world
  const lastArrival = { up: 0, down: 0 }
  let real
  let isDead = false

  function die() {
    isDead = true
    time.after(0, () => real && world.settled(real.terminate()))
  }

  const unlessDead = (arrive) => () => (isDead || !isAlive() ? die() : arrive())

  function travel(way, arrive) {
    const ms = isDead ? null : link.delay(way)
    if (ms === null) return die()
    lastArrival[way] = Math.max(lastArrival[way], time.now() + ms)
    time.after(lastArrival[way] - time.now(), unlessDead(arrive))
  }

  function deliver(data) {
    onFrame(JSON.parse(data))
    socket.onmessage({ data })
  }

  const passOn = {
    message: (data) => {
      deliver(String(data))
      link.maybeRepeat(unlessDead(() => deliver(String(data))))
    },
    ping: () => travel('up', () => world.settled(real.pong())),
    close: (code) => void socket.onclose({ code }),
  }

  const socket = {
    close: die,
    send: (text) =>
      travel('up', async () => {
        real = await world.openSocket((event, detail) =>
          travel('down', () => passOn[event](detail)),
        )
        await world.settled(real.send(text))
      }),
  }

  if (link.isDown() || isBlocked('stream'))
    time.after(
      5,
      unlessDead(() => passOn.close(ABNORMAL_CLOSE)),
    )
  else travel('up', () => travel('down', () => socket.onopen()))
  return socket
}
