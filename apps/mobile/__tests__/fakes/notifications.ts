import { system } from './system'

const fresh = () => ({
  /** `granted`, `undetermined` or `denied`. */
  permission: 'granted',
  /** What the partner says to the prompt. */
  answer: 'granted',
  channels: new Map(),
  /** All ever shown: `{ id, channelId, title, body, data, sound, … }`. */
  raised: [],
  /** Those still showing, by id. */
  tray: new Map(),
  lastResponse: null,
})

const tapListeners = new Set()
let handler = null

const asNotification = ({ id, date, ...content }) => ({
  date,
  request: { identifier: id, content },
})

export const notifications = {
  ...fresh(),
  tap(id) {
    const shown = notifications.raised.findLast((each) => each.id === id)
    const response = { notification: asNotification(shown) }
    notifications.tray.delete(id)
    notifications.lastResponse = response
    tapListeners.forEach((listener) => listener(response))
  },
  reset: () => Object.assign(notifications, fresh()),
  endProcess() {
    tapListeners.clear()
    handler = null
  },
}

async function getPermissionsAsync() {
  const { permission } = notifications
  const granted = permission === 'granted'
  return {
    granted,
    // Android 13 says denied even before its first prompt.
    status: system.os === 'android' && !granted ? 'denied' : permission,
    canAskAgain: permission !== 'denied',
  }
}

async function scheduleNotificationAsync({ identifier: id, content, trigger }) {
  if (notifications.permission !== 'granted') return id
  const channelId = notifications.channels.has(trigger?.channelId)
    ? trigger.channelId
    : 'fallback'
  const shown = { id, channelId, date: Date.now(), ...content }
  if (system.appState === 'active') {
    const behaviour = await handler?.handleNotification(asNotification(shown))
    if (!behaviour?.shouldShowBanner && !behaviour?.shouldShowList) return id
    if (!behaviour.shouldPlaySound) shown.sound = false
  }
  notifications.raised.push(shown)
  notifications.tray.set(id, shown)
  return id
}

export const notificationModules = {
  'expo-notifications': () => ({
    AndroidImportance: { NONE: 2, HIGH: 6, MAX: 7 },
    getPermissionsAsync,
    scheduleNotificationAsync,
    async requestPermissionsAsync() {
      const prompts = system.os === 'ios' || notifications.channels.size > 0
      if (prompts && notifications.permission === 'undetermined')
        notifications.permission = notifications.answer
      return getPermissionsAsync()
    },
    async setNotificationChannelAsync(id, channel) {
      const first = notifications.channels.get(id) ?? channel
      notifications.channels.set(id, { ...first, name: channel.name })
    },
    getNotificationChannelAsync: async (id) =>
      notifications.channels.get(id) ?? null,
    setNotificationHandler: (next) => (handler = next),
    dismissNotificationAsync: async (id) => void notifications.tray.delete(id),
    addNotificationResponseReceivedListener(listener) {
      tapListeners.add(listener)
      return { remove: () => tapListeners.delete(listener) }
    },
    getLastNotificationResponse: () => notifications.lastResponse,
    clearLastNotificationResponse: () => (notifications.lastResponse = null),
  }),
}
