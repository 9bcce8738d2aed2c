import { BROWSER_PROMPT_WAIT_MS, type Access } from './access'
import type { LocalNotification, NotificationData } from './notifications'
import { answerWithin, succeeds } from '../utils/promises'

const accessByPermission: Record<NotificationPermission, Access> = {
  granted: 'granted',
  default: 'askable',
  denied: 'blocked',
}

const shown = new Map<string, Notification>()
const tapListeners = new Set<(data: NotificationData) => void>()

/** A browser has no channels. */
export const prepareNotifications = () => Promise.resolve()

export async function readNotificationAccess(): Promise<Access> {
  return 'Notification' in window
    ? accessByPermission[Notification.permission]
    : 'blocked'
}

export async function askNotifications() {
  if ((await readNotificationAccess()) === 'askable')
    await answerWithin(BROWSER_PROMPT_WAIT_MS, Notification.requestPermission())
  return readNotificationAccess()
}

export const showNotification = ({
  id,
  title,
  body,
  data,
}: LocalNotification) =>
  succeeds(() => {
    const notification = new Notification(title, { body, tag: id })
    shown.set(id, notification)
    notification.onclick = () => {
      window.focus()
      void dismissNotification(id)
      tapListeners.forEach((listener) => listener(data))
    }
  })

export const dismissNotification = (id: string) =>
  succeeds(() => {
    shown.get(id)?.close()
    shown.delete(id)
  })

export function onNotificationTap(listener: (data: NotificationData) => void) {
  tapListeners.add(listener)
  return () => void tapListeners.delete(listener)
}
