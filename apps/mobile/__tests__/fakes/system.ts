const fresh = () => ({
  os: 'android',
  appState: 'active',
  locked: false,
  vibrating: false,
  hasAppForLinks: true,
  /** Each URL opened, and `settings` for the app's settings page. */
  opened: [],
})

const listeners = new Set()

export const system = {
  ...fresh(),
  /** `active`, `inactive` or `background`. */
  moveTo(appState) {
    system.appState = appState
    listeners.forEach((listener) => listener(appState))
  },
  reset: () => Object.assign(system, fresh()),
  endProcess() {
    listeners.clear()
    system.vibrating = false
  },
}

const asDefault = (value) => ({ __esModule: true, default: value })

export const systemModules = {
  'react-native/Libraries/Utilities/Platform': () => {
    const actual = jest.requireActual(
      'react-native/Libraries/Utilities/Platform',
    ).default
    return asDefault(Object.create(actual, { OS: { get: () => system.os } }))
  },
  'react-native/Libraries/AppState/AppState': () =>
    asDefault({
      get currentState() {
        return system.appState
      },
      addEventListener(type, listener) {
        if (type === 'change') listeners.add(listener)
        return { remove: () => listeners.delete(listener) }
      },
    }),
  'react-native/Libraries/Vibration/Vibration': () =>
    asDefault({
      vibrate: (_pattern, repeat) => (system.vibrating = Boolean(repeat)),
      cancel: () => (system.vibrating = false),
    }),
  'expo-linking': () => ({
    async openURL(url) {
      if (!system.hasAppForLinks) throw new Error(`Nothing can open ${url}`)
      system.opened.push(url)
    },
    openSettings: async () => void system.opened.push('settings'),
  }),
  'expo-crypto': () => ({ randomUUID: require('node:crypto').randomUUID }),
}
