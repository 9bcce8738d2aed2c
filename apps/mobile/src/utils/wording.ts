import {
  DAY,
  formatRupees,
  HOUR,
  istClock,
  istDate,
  istDayStart,
  MINUTE,
  type Pay,
  payParts,
  slotHours,
} from '@delivery-partner/rules'
import { i18n } from '@/i18n'

// Times are worded in IST, wherever the phone thinks that it is.

type Time = number | string

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const

/** "7 Jan 2027", from YYYY-MM-DD. */
export function dateText(date: string, { withYear = true } = {}) {
  const [year, month, day] = date.split('-').map(Number)
  const monthName = i18n.t('common.months').split(' ')[Number(month) - 1]
  return [day, monthName, withYear && year].filter(Boolean).join(' ')
}

/** "Today", "Tomorrow" or "7 Jan". */
function dayText(time: Time, now: number) {
  const [date, today] = [istDate(time), istDate(now)]
  const near = NEAR_DAYS[(istDayStart(date) - istDayStart(today)) / DAY + 1]
  return near
    ? i18n.t(`common.${near}`)
    : dateText(date, { withYear: date.slice(0, 4) !== today.slice(0, 4) })
}

export const timeText = (time: Time) => istClock(time).format('h:mm a')

/** "Today, 6:42 pm". */
export const momentText = (time: Time, now: number) =>
  `${dayText(time, now)}, ${timeText(time)}`

/** "Today, 6–7 pm". */
export function slotText(
  { slotStart, slotEnd }: { slotStart: string; slotEnd: string },
  now: number,
) {
  if (Date.parse(slotEnd) - Date.parse(slotStart) >= DAY)
    return `${momentText(slotStart, now)} – ${momentText(slotEnd, now)}`
  return `${dayText(slotStart, now)}, ${slotHours(slotStart, slotEnd)}`
}

/** "25 min" or "1 h 5 min". */
export function durationText(ms: number) {
  const wholeMs = Math.ceil(ms / MINUTE) * MINUTE
  const [hours, minutes] = [
    Math.floor(wholeMs / HOUR),
    (wholeMs % HOUR) / MINUTE,
  ]
  return [
    hours && i18n.t('common.units.hours', { figure: hours }),
    (minutes || !hours) && i18n.t('common.units.minutes', { figure: minutes }),
  ]
    .filter(Boolean)
    .join(' ')
}

export const distanceText = (metres: number) =>
  metres <= 990
    ? i18n.t('common.units.metres', { figure: Math.ceil(metres / 10) * 10 })
    : i18n.t('common.units.kilometres', {
        figure: Math.round(metres / 100) / 10,
      })

export const weightText = (grams: number) =>
  grams < 1000
    ? i18n.t('common.units.grams', { figure: grams })
    : i18n.t('common.units.kilograms', { figure: Math.round(grams / 10) / 100 })

/** "+91 98765 43210", unbroken across lines. */
export const phoneText = (phone: string) =>
  ['+91', phone.slice(0, 5), phone.slice(5)].join('\u00a0')

/** "3 items · 1.45 kg". */
export const loadText = (order: {
  itemCount: number
  totalWeightGrams: number
}) =>
  `${i18n.t('order.itemCount', { count: order.itemCount })} · ${weightText(order.totalWeightGrams)}`

/** "Base ₹40 · Bonus ₹12 · Tip ₹10". */
export const payPartsText = (pay: Pay) =>
  payParts
    .map(
      (part) =>
        `${i18n.t(`earnings.parts.${part}`)}\u00a0${formatRupees(pay[part])}`,
    )
    .join(' · ')

export const paymentText = ({ codAmountPaise }: { codAmountPaise: number }) =>
  codAmountPaise
    ? i18n.t('order.collect', { amount: formatRupees(codAmountPaise) })
    : i18n.t('order.collectNothing')
