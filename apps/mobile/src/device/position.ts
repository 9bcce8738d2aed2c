import { SECOND, type Point } from '@delivery-partner/rules'
import * as Location from 'expo-location'
import { defineTask } from 'expo-task-manager'
import { readLocationAccess } from './location-access'
import { answerWithin, oneAtATime } from '../utils/promises'

export interface Fix extends Point {
  accuracyM: number | null
  /** Epoch milliseconds on the phone's clock. */
  time: number
  mocked?: boolean
}

export interface TrackingPlan {
  intervalMs: number
  /** The words of Android's standing notification. */
  title: string
  body: string
}

export type FixHandler = (fixes: Fix[]) => Promise<void>

const TASK = 'share-location'
const RECENT = { maxAge: 10 * SECOND, requiredAccuracy: 100 }

const toFix = (location: Location.LocationObject): Fix => ({
  lat: location.coords.latitude,
  lng: location.coords.longitude,
  // iOS gives a negative accuracy when it has none.
  accuracyM:
    (location.coords.accuracy ?? -1) < 0 ? null : location.coords.accuracy,
  // A satellite's clock can be ahead of the phone's.
  time: Math.min(Math.round(location.timestamp), Date.now()),
  mocked: location.mocked,
})

async function findFix() {
  return toFix(
    (await Location.getLastKnownPositionAsync(RECENT)) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      })),
  )
}

export const currentFix = (timeoutMs: number) =>
  answerWithin(timeoutMs, findFix())

// A registration left by an earlier process may have no service behind it,
// so only a plan applied by this process counts as running.
let runningPlan: string | null = null

async function start({ intervalMs, title, body }: TrackingPlan) {
  const { foreground, servicesOn } = await readLocationAccess()
  // With the switch off, Android would report success and ask for no fixes.
  if (foreground !== 'granted' || !servicesOn) {
    runningPlan = null
    return false
  }
  const plan = JSON.stringify([intervalMs, title, body])
  if (plan === runningPlan) return true
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.High,
    timeInterval: intervalMs,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: title, notificationBody: body },
  })
  runningPlan = plan
  return true
}

async function stop() {
  runningPlan = null
  if (await Location.hasStartedLocationUpdatesAsync(TASK))
    await Location.stopLocationUpdatesAsync(TASK)
  return true
}

const inTurn = oneAtATime()

/** False leaves tracking as it was: Android takes a plan only in front. */
export const setTracking = (plan: TrackingPlan | null) =>
  inTurn(() => (plan ? start(plan) : stop())).catch(() => false)

/**
 * Call at the top level of the entry file. Runs can overlap, and iOS ignores
 * the interval, so the handler thins what it sends.
 */
export function onFixes(handler: FixHandler) {
  defineTask<{ locations: Location.LocationObject[] }>(
    TASK,
    ({ data, error }) => handler(error ? [] : data.locations.map(toFix)),
  )
}
