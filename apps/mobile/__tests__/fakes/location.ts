import { system } from './system'

const fresh = () => ({
  /** Each is `granted`, `undetermined` or `denied`. */
  foreground: 'granted',
  background: 'granted',
  /** What the partner says to a prompt. */
  answer: 'granted',
  precise: true,
  servicesOn: true,
  /** `{ lat, lng, accuracy?, timestamp?, mocked? }`, or null for no fix. */
  position: { lat: 12.9716, lng: 77.5946 },
  lastKnown: null,
  /** `{ name, options }` of the task. It outlives the process. */
  registered: null,
  /** `start` and `stop`, in the order that they took effect. */
  calls: [],
})

const tasks = new Map()

const toLocation = ({
  lat,
  lng,
  accuracy = 8,
  timestamp = Date.now(),
  mocked = false,
}) => ({
  coords: { latitude: lat, longitude: lng, accuracy },
  ...(system.os === 'ios'
    ? { timestamp: timestamp - 0.25 }
    : { timestamp, mocked }),
})

async function runTask(body) {
  if (!location.registered) return
  const task = tasks.get(location.registered.name)
  if (task) await task(body)
  else location.registered = null
}

export const location = {
  ...fresh(),
  /** One run of the task. Silent unless it is registered and location is on. */
  async deliver(positions = [location.position]) {
    if (!location.servicesOn || location.registered?.startedWhileOff) return
    const locations = positions.map(toLocation)
    await runTask({ data: { locations }, error: null })
  },
  deliverError: () =>
    runTask({ data: null, error: { code: 0, message: 'Location unknown' } }),
  reset: () => Object.assign(location, fresh()),
  endProcess: () => tasks.clear(),
}

const permission = async (kind) => ({
  status: location[kind],
  granted: location[kind] === 'granted',
  canAskAgain: location[kind] !== 'denied',
  ...(system.os === 'ios'
    ? { ios: { accuracy: location.precise ? 'full' : 'reduced' } }
    : { android: { accuracy: location.precise ? 'fine' : 'coarse' } }),
})

function ask(kind) {
  if (location[kind] === 'undetermined') location[kind] = location.answer
  return permission(kind)
}

function requirePermission() {
  if (location.foreground !== 'granted') throw new Error('Not authorized')
}

export const locationModules = {
  'expo-task-manager': () => ({
    defineTask: (name, task) => void tasks.set(name, task),
  }),
  'expo-location': () => ({
    Accuracy: { Balanced: 3, High: 4 },
    getForegroundPermissionsAsync: () => permission('foreground'),
    getBackgroundPermissionsAsync: () => permission('background'),
    requestForegroundPermissionsAsync: () => ask('foreground'),
    requestBackgroundPermissionsAsync: () => ask('background'),
    hasServicesEnabledAsync: async () => location.servicesOn,
    async enableNetworkProviderAsync() {
      if (location.answer !== 'granted') throw new Error('Settings unsatisfied')
      location.servicesOn = true
    },
    async getLastKnownPositionAsync({ maxAge, requiredAccuracy }) {
      requirePermission()
      const known = location.lastKnown && toLocation(location.lastKnown)
      if (!known || Date.now() - known.timestamp > maxAge) return null
      return known.coords.accuracy > requiredAccuracy ? null : known
    },
    async getCurrentPositionAsync() {
      requirePermission()
      if (location.position && location.servicesOn)
        return toLocation(location.position)
      if (system.os === 'android') throw new Error('Location is unavailable')
      return new Promise(() => {})
    },
    async startLocationUpdatesAsync(name, options) {
      requirePermission()
      if (system.os === 'ios' && !location.servicesOn)
        throw new Error('Location services are disabled')
      if (system.os === 'android' && system.appState !== 'active')
        throw new Error('A foreground service cannot start in the background')
      const startedWhileOff = !location.servicesOn
      location.registered = { name, options, startedWhileOff }
      location.calls.push('start')
    },
    hasStartedLocationUpdatesAsync: async (name) =>
      location.registered?.name === name,
    async stopLocationUpdatesAsync(name) {
      if (system.os === 'android' && location.registered?.name !== name)
        throw new Error('Task not found')
      location.registered = null
      location.calls.push('stop')
    },
  }),
}
