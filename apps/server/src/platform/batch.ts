import { setImmediate as nextTurn } from 'node:timers/promises'

const LARGEST_BATCH = 500

/**
 * Lets many callers share one query. A lone call goes at once, and calls made
 * while a batch runs form the next. `run` gives a way to answer each caller.
 */
export function batched<Item, Answer>(
  run: (items: Item[]) => Promise<(item: Item) => Answer>,
) {
  const waiting: {
    item: Item
    resolve(answer: Answer): void
    reject(error: unknown): void
  }[] = []
  let running = false

  async function drain() {
    running = true
    while (waiting.length) {
      await nextTurn()
      const calls = waiting.splice(0, LARGEST_BATCH)
      try {
        const answer = await run(calls.map((call) => call.item))
        for (const call of calls) call.resolve(answer(call.item))
      } catch (error) {
        for (const call of calls) call.reject(error)
      }
    }
    running = false
  }

  return (item: Item) =>
    new Promise<Answer>((resolve, reject) => {
      waiting.push({ item, resolve, reject })
      if (!running) void drain()
    })
}

/** Finds one row by its key, in a query shared with whoever else is asking. */
export const batchedLookUp = <
  Key extends string,
  Row extends Record<Key, string>,
>(
  key: Key,
  select: (wanted: string[]) => PromiseLike<Row[]>,
) =>
  batched(async (wanted: string[]) => {
    const rows = new Map<string, Row>()
    for (const row of await select(wanted)) rows.set(row[key], row)
    return (value) => rows.get(value)
  })
