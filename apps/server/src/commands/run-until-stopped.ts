import { SECOND } from '@delivery-partner/rules'
import closeWithGrace from 'close-with-grace'
import type { Platform } from '../platform/context'

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const

interface Running {
  platform: Platform
  close(): Promise<void>
}

/** Closes a server on a signal or an uncaught error, even while it starts. */
export function runUntilStopped<Server extends Running>(
  starting: Promise<Server>,
) {
  const { close } = closeWithGrace(
    { delay: 20 * SECOND, skip: [...STOP_SIGNALS] },
    async ({ err }) => {
      const server = await starting
      if (err)
        server.platform.log.error({ err }, 'stopping after an uncaught error')
      await server.close()
    },
  )
  // One Ctrl-C comes twice, from the terminal and from npm, and the library
  // would take the second as an order to exit at once.
  void new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, resolve)
  }).then(close)
  return starting
}
