import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { accessOf, type Access } from './access'
import { offerRing } from './offer-ring'
import { oneAtATime, succeeds } from '../utils/promises'

export type NotificationData = Record<string, unknown>

export interface LocalNotification {
  /** Showing the same id again replaces the earlier one. */
  id: string
  channel: 'offer' | 'update'
  title: string
  body: string
  data: NotificationData
}

// Android fixes a channel's sound and importance for good: a change to either
// needs a new id.
const channelIds = { offer: 'offers-v1', update: 'updates-v1' }

// Keeps a notification behind its channel, and a dismissal behind its showing.
const inTurn = oneAtATime()
let latestOfferId: string | undefined

// Asked only while the app is in front, where an offer already has the ringer.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: request.identifier !== latestOfferId,
    shouldPlaySound: request.identifier !== latestOfferId,
    shouldShowList: true,
    shouldSetBadge: false,
  }),
})

/** Call at start-up, and again to rename the channels. */
export const prepareNotifications = (names: {
  offerChannelName: string
  updateChannelName: string
}) =>
  inTurn(async () => {
    if (Platform.OS !== 'android') return
    await Notifications.setNotificationChannelAsync(channelIds.offer, {
      name: names.offerChannelName,
      importance: Notifications.AndroidImportance.MAX,
      sound: offerRing.fileName,
      enableVibrate: true,
      vibrationPattern: offerRing.vibration,
    })
    await Notifications.setNotificationChannelAsync(channelIds.update, {
      name: names.updateChannelName,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    })
  })

async function isOfferChannelOff() {
  if (Platform.OS !== 'android') return false
  const channel = await Notifications.getNotificationChannelAsync(
    channelIds.offer,
  )
  return channel?.importance === Notifications.AndroidImportance.NONE
}

export async function readNotificationAccess(): Promise<Access> {
  if (await isOfferChannelOff()) return 'blocked'
  return accessOf(await Notifications.getPermissionsAsync())
}

export async function askNotifications() {
  // Waits its turn, since Android may show no prompt until a channel exists.
  if ((await inTurn(readNotificationAccess)) === 'askable')
    await Notifications.requestPermissionsAsync()
  return readNotificationAccess()
}

export function showNotification({
  id,
  channel,
  ...content
}: LocalNotification) {
  const isOffer = channel === 'offer'
  if (isOffer) latestOfferId = id
  const show = () =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        ...content,
        sound: isOffer ? offerRing.fileName : true,
        interruptionLevel: isOffer ? 'timeSensitive' : 'active',
      },
      trigger: { channelId: channelIds[channel] },
    })
  return inTurn(() => succeeds(show))
}

export const dismissNotification = (id: string) =>
  inTurn(() => succeeds(() => Notifications.dismissNotificationAsync(id)))

let lastTap: string | undefined

/** Also delivers, at once, a tap that came before there was a listener. */
export function onNotificationTap(listener: (data: NotificationData) => void) {
  function deliver({ notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse()
    // The launching tap can come both as the last response and as an event.
    const tap = `${notification.request.identifier} ${notification.date}`
    if (tap === lastTap) return
    lastTap = tap
    listener(notification.request.content.data ?? {})
  }
  const subscription =
    Notifications.addNotificationResponseReceivedListener(deliver)
  const earlierTap = Notifications.getLastNotificationResponse()
  if (earlierTap) deliver(earlierTap)
  return () => subscription.remove()
}
