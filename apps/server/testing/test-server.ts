import { jobs } from '../src/jobs'
import { readSettings } from '../src/platform/settings'
import { startServer } from '../src/server'
import { networkAt } from './network'
import { testKeys } from './samples'

/** The real server in this process, with a clock to move and its SMS and log kept. */
export async function startTestServer(variables, options = {}) {
  let aheadMs = 0
  let running

  const server = {
    sms: [],
    logLines: [],
    now: () => Date.now() + aheadMs,

    async start() {
      const PORT = server.url ? new URL(server.url).port : '0'
      running = await startServer(
        readSettings({ ...testKeys, PORT, ...variables }),
        {
          clock: server.now,
          logTo: { write: (line) => server.logLines.push(JSON.parse(line)) },
          sendSms: variables.SMS_URL
            ? undefined
            : async (sms) => server.sms.push(sms),
          ...options,
        },
      )
      Object.assign(server, { url: running.url, platform: running.platform })
    },

    stop: () => running.close(),

    async restart() {
      await server.stop()
      await server.start()
    },

    /** Moves the clock and runs no job. */
    skip(ms) {
      aheadMs += ms
    },

    /** Moves the clock, then runs every job. */
    async pass(ms) {
      server.skip(ms)
      for (const job of jobs) await job.run(running.platform)
    },
  }

  await server.start()
  return Object.assign(server, networkAt(server))
}
