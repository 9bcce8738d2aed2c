import { isInFront } from '@/device/foreground'
import { askNotifications, onNotificationTap } from '@/device/notifications'
import { setTracking } from '@/device/position'
import { randomId } from '@/device/random-id'
import { serverUrl } from '@/device/server-address'
import { storage } from '@/device/storage'
import { tokenVault } from '@/device/token-vault'
import { i18n } from '@/i18n'
import { createAccount } from '@/sync/account'
import { streamPushChannel } from '@/sync/push-channel'
import { tell } from './tell'

/** The account on the real device. Screens and the location task share it. */
export const account = createAccount({
  serverUrl,
  openSocket: (url) => new WebSocket(url),
  pushChannel: (stream) =>
    streamPushChannel(stream, {
      ask: async () => (await askNotifications()) === 'granted',
      onTap: onNotificationTap,
    }),
  storage,
  vault: tokenVault,
  now: () => Date.now(),
  uptime: () => performance.now(),
  setTimer(action, ms) {
    const timer = setTimeout(action, ms)
    return () => clearTimeout(timer)
  },
  random: Math.random,
  randomId,
  isInFront,
  track(intervalMs) {
    const notice = {
      title: i18n.t('home.tracking.title'),
      body: i18n.t('home.tracking.body'),
    }
    void setTracking(intervalMs ? { intervalMs, ...notice } : null)
  },
  tell,
})
