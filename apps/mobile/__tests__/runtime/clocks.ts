const START = Date.parse('2030-03-04T03:30:00Z')
let phoneAheadMs = 0

export const serverNow = () => Date.now() - phoneAheadMs

export const instant = (fromNowMs = 0) =>
  new Date(serverNow() + fromNowMs).toISOString()

export function startClocks() {
  phoneAheadMs = 0
  jest.useFakeTimers({ now: START })
}

/** Time passes, but not for timers or uptime. */
export const sleep = (ms) => jest.setSystemTime(Date.now() + ms)

export function changePhoneClock(byMs) {
  phoneAheadMs += byMs
  sleep(byMs)
}
