import { SECOND, wordNotice } from '@delivery-partner/rules'
import formatOne from '../sync/format-1.json'
import { instant } from './clocks'

const stored = (name) => formatOne.items[`partner.ravi.${name}`].value

export const aPartner = (changes) => ({ ...stored('partner'), ...changes })

export function aBalance(availablePaise, changes) {
  const { knownAt, ...balance } = stored('balance')
  return { ...balance, availablePaise, at: instant(), ...changes }
}

export const anOffer = (changes) => ({
  ...stored('offer').offer,
  id: 'offer-1',
  orderId: 'order-1',
  offeredAt: instant(),
  offerExpiresAt: instant(45 * SECOND),
  ...changes,
})

export const anOrder = (changes) => ({ ...stored('order').order, ...changes })

export const aCancelledOrder = () =>
  anOrder({ status: 'cancelled', version: 9, cancelledAt: instant() })

export const aStep = (status) => ({ orderId: 'order-1', status, at: instant() })

export const aNotice = (messageKey, changes) => ({
  id: messageKey,
  partnerId: 'ravi',
  refId: 'order-1',
  ...wordNotice(messageKey, {
    code: 'K7M2',
    reason: 'Rain',
    amount: '₹250',
    last4: '1234',
  }),
  createdAt: instant(),
  readAt: null,
  ...changes,
})
