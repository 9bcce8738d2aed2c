import { formatRupees, type Offer, totalPay } from '@delivery-partner/rules'
import { isInFront } from '@/device/foreground'
import { dismissNotification, showNotification } from '@/device/notifications'
import { i18n, noticeText } from '@/i18n'
import { showToast } from '@/stores/toast.store'
import type { OfferOutcome } from '@/sync/phone'
import type { PushTarget } from '@/sync/push-channel'
import { slotText } from '@/utils/wording'

/** The pay, the slot and both addresses, for the tray and the screen reader. */
export const offerNotice = (offer: Offer) =>
  noticeText({
    messageKey: 'offer_made',
    params: {
      amount: formatRupees(totalPay(offer)),
      slot: slotText(offer, Date.parse(offer.offeredAt)),
      pickup: offer.pickupAddress,
      drop: offer.dropAddress,
    },
    title: '',
    body: '',
  })

export function alertOffer(offer: Offer) {
  const data: PushTarget = {
    id: offer.id,
    kind: 'new_order',
    refId: offer.orderId,
    messageKey: 'offer_made',
  }
  return showNotification({
    id: offer.id,
    channel: 'offer',
    ...offerNotice(offer),
    data,
  })
}

// What the partner did themselves needs no message.
const messageKeys = {
  expired: 'refusals.offer_expired',
  taken: 'refusals.order_taken',
  cancelled: 'refusals.order_cancelled',
  gone: 'offer.gone',
  unsure: 'offer.unsure',
  finding_out: null,
  accepted: null,
  rejected: null,
  went_offline: null,
} as const satisfies Record<OfferOutcome, unknown>

export function endOfferAlert(offer: Offer, outcome: OfferOutcome) {
  const key = messageKeys[outcome]
  if (key && isInFront()) showToast(i18n.t(key), 'warning')
  return dismissNotification(offer.id)
}
