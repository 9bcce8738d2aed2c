import type { Notification } from '@delivery-partner/rules'
import { isInFront } from '@/device/foreground'
import { haptics } from '@/device/haptics'
import { dismissNotification, showNotification } from '@/device/notifications'
import { failureText, i18n, noticeText } from '@/i18n'
import { goTo, useDestination } from '@/stores/destination.store'
import { HIDDEN_AMOUNT, isBalanceHidden } from '@/stores/privacy.store'
import { showToast } from '@/stores/toast.store'
import type { News } from '@/sync/phone'
import { type PushTarget, pushTarget } from '@/sync/push-channel'
import type { Destination } from '@/types/routes.type'
import { alertOffer, endOfferAlert } from './offer-alert'

function destinationOf({ kind, refId, messageKey }: PushTarget): Destination {
  if (kind === 'kyc') return ['Documents']
  if (kind === 'payout') return ['Payouts']
  if (kind !== 'general' && refId) return ['Order', { id: refId }]
  return messageKey.includes('bank')
    ? ['BankAccounts']
    : ['Tabs', { screen: 'Earnings' }]
}

// In front, the cancellation sheet and the balance say these themselves.
const SHOWN_ELSEWHERE = [
  'order_cancelled',
  'order_compensated',
  'balance_adjusted',
]

function discreetText(notification: Notification) {
  const { title, body } = noticeText(notification)
  const { amount } = notification.params
  const hide = (text: string) =>
    amount && isBalanceHidden() ? text.replaceAll(amount, HIDDEN_AMOUNT) : text
  return { title: hide(title), body: hide(body) }
}

function announce(notification: Notification) {
  const text = discreetText(notification)
  if (!isInFront())
    return showNotification({
      id: notification.id,
      channel: 'update',
      ...text,
      data: pushTarget.parse(notification),
    })
  haptics.tap()
  if (!SHOWN_ELSEWHERE.includes(notification.messageKey)) showToast(text.title)
}

/** Turns the session's news into notifications, toasts and screens. */
export function tell(news: News) {
  switch (news.type) {
    case 'offer_opened':
      return alertOffer(news.offer)
    case 'offer_closed':
      return endOfferAlert(news.offer, news.outcome)
    case 'order_won':
      haptics.success()
      return goTo('Order', { id: news.orderId })
    case 'notified':
      return announce(news.notification)
    case 'push_opened':
      return goTo(...destinationOf(news.target))
    case 'tapped_offer_gone':
      return showToast(i18n.t('offer.gone'), 'warning')
    case 'step_refused':
      return showToast(failureText(news.refusal), 'danger')
    case 'storage_failed':
      return showToast(i18n.t('common.notStored'), 'danger')
    case 'session_refused':
      return showToast(i18n.t('signIn.sessionEnded'), 'warning')
    case 'signed_out':
      useDestination.setState({ next: null })
      return Promise.all(news.notificationIds.map(dismissNotification))
  }
}
