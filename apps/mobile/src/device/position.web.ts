import type { Fix, FixHandler, TrackingPlan } from './position'
import { answerWithin } from '../utils/promises'

let handleFixes: FixHandler | undefined
let watchId: number | undefined
let watched: GeolocationPosition | undefined
let beat: { intervalMs: number; timer: number } | undefined

// A browser reports only changes, so its last report still holds now.
const toFix = ({ coords }: GeolocationPosition): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  time: Date.now(),
})

const deliver = () => void handleFixes?.(watched ? [toFix(watched)] : [])

function stopWatching() {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId)
  watchId = undefined
  watched = undefined
}

function startWatching() {
  watchId ??= navigator.geolocation.watchPosition(
    (position) => {
      watched = position
      deliver()
    },
    (error) => {
      watched = undefined
      if (error.code === error.PERMISSION_DENIED) stopWatching()
    },
    { enableHighAccuracy: true },
  )
}

export async function currentFix(timeoutMs: number) {
  const position =
    watched ??
    (await answerWithin(
      timeoutMs,
      new Promise<GeolocationPosition>((resolve, reject) =>
        navigator.geolocation.getCurrentPosition(resolve, reject, {
          enableHighAccuracy: true,
          timeout: timeoutMs,
        }),
      ),
    ))
  return position && toFix(position)
}

export async function setTracking(plan: TrackingPlan | null) {
  if (plan) startWatching()
  else stopWatching()
  const intervalMs = plan?.intervalMs
  if (intervalMs !== beat?.intervalMs) {
    window.clearInterval(beat?.timer)
    beat = intervalMs
      ? { intervalMs, timer: window.setInterval(deliver, intervalMs) }
      : undefined
  }
  return true
}

export function onFixes(handler: FixHandler) {
  handleFixes = handler
}
