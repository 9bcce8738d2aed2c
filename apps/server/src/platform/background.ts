import { setTimeout as sleep } from 'node:timers/promises'
import type { Logger } from 'pino'

/** Work that no request waits for. Failures are logged, and `stop` waits. */
export function createBackground(log: Logger) {
  const running = new Set<Promise<unknown>>()
  const stopping = new AbortController()
  const { signal } = stopping

  function run<Result>(task: () => Promise<Result>) {
    const outcome = task()
      .catch((err: unknown) => log.error({ err }, 'background work failed'))
      .finally(() => running.delete(outcome))
    running.add(outcome)
    return outcome
  }

  return {
    run,

    /** Now, then `everyMs` after each run, or as much sooner as it returns. */
    async repeat(everyMs: number, task: () => Promise<number | void>) {
      while (!signal.aborted) {
        const waitMs = Math.min((await run(task)) ?? everyMs, everyMs)
        await sleep(Math.max(waitMs, 1), null, { signal }).catch(() => {})
      }
    },

    async stop() {
      stopping.abort()
      while (running.size) await Promise.all(running)
    },
  }
}

export type Background = ReturnType<typeof createBackground>
