import { setImmediate as nextTurn } from 'node:timers/promises'

/** Virtual time. It stands still while an event runs, however long that really takes. */
export function createTimeline() {
  let now = Date.parse('2030-03-04T03:30:00Z')
  const events = []
  const watchers = []

  /** Gives a way to cancel. `action` is awaited, so it must not wait for virtual time. */
  function after(ms, action) {
    const event = { at: now + Math.max(Math.ceil(ms), 0), action }
    const before = events.findLastIndex(({ at }) => at <= event.at)
    events.splice(before + 1, 0, event)
    return () => void (event.action = null)
  }

  return {
    now: () => now,
    after,
    afterEachEvent: (watcher) => watchers.push(watcher),
    sleep: (ms) => new Promise((resolve) => after(ms, resolve)),

    /** `action` runs now, and again after the milliseconds that it gives. */
    repeat(action) {
      const run = async () => after(await action(), run)
      after(0, run)
    },

    /** Moves on, and takes all that is planned along. */
    skip(ms) {
      now += ms
      for (const event of events) event.at += ms
    },

    /** Lets a story do real input or output. */
    meanwhile: (effect) =>
      new Promise((resolve, reject) =>
        after(0, () => effect().then(resolve, reject)),
      ),

    async play(story) {
      let isOver = false
      const ending = story()
      const end = () => (isOver = true)
      ending.then(end, end)
      while (!isOver) {
        const { at, action } = events.shift()
        if (!action) continue
        now = at
        await action()
        await nextTurn()
        for (const watch of watchers) watch()
      }
      return ending
    },
  }
}
