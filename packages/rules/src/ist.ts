import dayjs, { type Dayjs } from 'dayjs'
import utc from 'dayjs/plugin/utc.js'
import { DAY } from './limits'

dayjs.extend(utc)

// IST never shifts, so a fixed offset is exact. The timezone plugin is not:
// it goes through the host's own zone, and misreads dates on Hermes.
const IST_MINUTES = 330

type Time = number | string

export const periods = ['today', 'week', 'month', 'all'] as const
export type Period = (typeof periods)[number]

/** What a wall clock in India shows; for reading and formatting only. */
export const istClock = (time: Time) =>
  dayjs.utc(time).add(IST_MINUTES, 'minute')

/** The date in India, as YYYY-MM-DD. */
export const istDate = (time: Time) => istClock(time).format('YYYY-MM-DD')

/** The moment, in epoch ms, at which a YYYY-MM-DD date begins in India. */
export const istDayStart = (date: string) =>
  dayjs.utc(date).subtract(IST_MINUTES, 'minute').valueOf()

/** The first date of a period. Weeks start on Monday. */
export function periodStartDate(period: Exclude<Period, 'all'>, now: Time) {
  const today = istClock(now)
  const daysIn = {
    today: 0,
    week: (today.day() + 6) % 7,
    month: today.date() - 1,
  }
  return today.subtract(daysIn[period], 'day').format('YYYY-MM-DD')
}

const hourOf = (clock: Dayjs) =>
  clock.minute() ? clock.format('h:mm') : clock.hour() % 12 || 12

const halfDayOf = (clock: Dayjs) => Math.floor(clock.valueOf() / (DAY / 2))

const amOrPm = (clock: Dayjs) => (clock.hour() < 12 ? ' am' : ' pm')

/** A slot's hours as people say them: "6–7 pm", "11:30 am–1 pm". */
export function slotHours(slotStart: Time, slotEnd: Time) {
  const [start, end] = [istClock(slotStart), istClock(slotEnd)]
  const startHalf = halfDayOf(start) === halfDayOf(end) ? '' : amOrPm(start)
  return `${hourOf(start)}${startHalf}–${hourOf(end)}${amOrPm(end)}`
}
