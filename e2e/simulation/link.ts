import { MINUTE, SECOND } from '@delivery-partner/rules'

const CONDITIONS = {
  good: { delayMs: [10, 200], isUnbroken: true },
  slow: { delayMs: [200, 2 * SECOND], isUnbroken: true },
  patchy: { delayMs: [50, 6 * SECOND], lost: { up: 0.25, down: 0.25 } },
  deaf: { delayMs: [10, 200], lost: { down: 1 } },
  stalled: { delayMs: [10, 2 * SECOND] },
  down: { delayMs: [0, 0], lost: { up: 1, down: 1 } },
}
const REPEATED_SHARE = 0.05

/** One phone's radio link. `weather` weighs the conditions that it passes through. */
export function createLink(world, weather) {
  const { time, chance } = world
  let name = 'good'
  let until = 0

  function condition() {
    while (until <= time.now()) {
      name = chance.among(weather)
      until =
        time.now() +
        (CONDITIONS[name].isUnbroken
          ? chance.between(20 * SECOND, 2 * MINUTE)
          : chance.between(SECOND, 40 * SECOND))
    }
    return CONDITIONS[name]
  }

  const isDown = () => (
    condition(),
    name === 'down' || time.now() < world.downUntil
  )

  return {
    isDown,
    isUnbroken: () => !isDown() && condition().isUnbroken,

    /** How long a message takes `up` or `down`; null if it is lost. */
    delay(way) {
      const { delayMs, lost } = condition()
      if (isDown() || chance.of(lost?.[way])) return null
      const heldMs = name === 'stalled' ? until - time.now() : 0
      return heldMs + chance.between(...delayMs)
    },

    maybeRepeat(deliver) {
      if (chance.of(REPEATED_SHARE))
        time.after(chance.between(0, 5 * SECOND), deliver)
    },

    force(next, forMs) {
      name = next
      until = time.now() + forMs
    },
  }
}
