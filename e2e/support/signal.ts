const isApiCall = (request) => request.resourceType() === 'xhr'

/** Stands between the app and the server. The app's own files always load. */
export async function signalOn(page) {
  const streams = new Set()
  let isCut = false

  await page.route('**', (route, request) =>
    isCut && isApiCall(request) ? route.abort() : route.fallback(),
  )
  await page.routeWebSocket('**/stream', (stream) => {
    if (isCut) return stream.close()
    streams.add(stream)
    const server = stream.connectToServer()
    server.onMessage((frame) => streams.has(stream) && stream.send(frame))
  })

  return {
    async cut() {
      isCut = true
      for (const stream of streams) await stream.close()
      streams.clear()
    },

    restore: () => void (isCut = false),

    /** The open stream stays open, and carries nothing more. */
    silenceStream: () => streams.clear(),

    sendFrame(type, data) {
      for (const stream of streams)
        stream.send(JSON.stringify({ type, data, serverTime: Date.now() }))
    },

    /** The server acts on the next such request, and the app never hears so. */
    async loseReplyTo(line, meanwhile) {
      const [method, path] = line.split(' ')
      let isLost = false
      await page.route(`**${path}`, async (route, request) => {
        if (isLost || request.method() !== method) return route.fallback()
        isLost = true
        await meanwhile?.()
        await route.fetch()
        await route.abort()
      })
    },
  }
}
