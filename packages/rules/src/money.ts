import { limits } from './limits'

export const payParts = ['basePaise', 'bonusPaise', 'tipPaise'] as const
export type Pay = Record<(typeof payParts)[number], number>

export const totalPay = (pay: Pay) =>
  pay.basePaise + pay.bonusPaise + pay.tipPaise

/** "1234.50": for files and form fields. */
export function decimalRupees(paise: number) {
  const digits = String(Math.abs(paise)).padStart(3, '0')
  return `${paise < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`
}

/** "₹1,23,456.50", "₹62" or "−₹40", the same on every device. */
export function formatRupees(paise: number) {
  const figure = decimalRupees(Math.abs(paise))
    .replace(/\d(?=(?:\d\d)*\d{3}\.)/g, '$&,')
    .replace(/\.00$/, '')
  return `${paise < 0 ? '−' : ''}₹${figure}`
}

/** "+₹62" or "−₹40". */
export const formatRupeeChange = (paise: number) =>
  `${paise > 0 ? '+' : ''}${formatRupees(paise)}`

/** Why a payout cannot be requested; the first reason that applies. */
export function payoutRefusal(
  amountPaise: number,
  balance: { availablePaise: number; onItsWayPaise: number },
) {
  if (amountPaise < limits.minimumPayoutPaise) return 'minimum_payout'
  if (balance.onItsWayPaise > 0) return 'payout_open'
  if (balance.availablePaise < limits.minimumPayoutPaise)
    return 'minimum_payout'
  if (amountPaise > balance.availablePaise) return 'insufficient_balance'
  return null
}
