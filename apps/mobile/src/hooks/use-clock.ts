import { DAY, istDayStart, SECOND } from '@delivery-partner/rules'
import { useSyncExternalStore } from 'react'
import { useSession } from './use-session'

const LOOK_EVERY_MS = SECOND / 4
const AN_IST_MIDNIGHT = istDayStart('1970-01-01')

const watchers = new Set<() => void>()
let timer: ReturnType<typeof setInterval> | undefined

// One timer for the whole app, running only while something shows the time.
function watchClock(look: () => void) {
  if (!watchers.size)
    timer = setInterval(
      () => watchers.forEach((watcher) => watcher()),
      LOOK_EVERY_MS,
    )
  watchers.add(look)
  return () => {
    watchers.delete(look)
    if (!watchers.size) clearInterval(timer)
  }
}

/** Something read off the server's clock. It redraws only when that changes. */
export function useClock<Reading extends string | number | boolean>(
  read: (now: number) => Reading,
) {
  const { now } = useSession()
  return useSyncExternalStore(watchClock, () => read(now()))
}

/** The start of today in India. It turns over `lagMs` after midnight. */
export const useToday = (lagMs = 0) =>
  useClock((now) => now - lagMs - ((now - lagMs - AN_IST_MIDNIGHT) % DAY))
