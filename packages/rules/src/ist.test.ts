import fc from 'fast-check'
import { beforeAll, describe, expect, test, vi } from 'vitest'
import { istDate, istDayStart, periodStartDate, slotHours } from './ist'
import { DAY, MINUTE } from './limits'
import { profileDateCauses } from './schemas/partner'

const inIndia = (locale, options) =>
  new Intl.DateTimeFormat(locale, { timeZone: 'Asia/Kolkata', ...options })
    .format
const dateOf = inIndia('sv')
const weekdayOf = inIndia('en', { weekday: 'long' })
const clockOf = inIndia('en-US', { timeStyle: 'short' })

// Quarter hours, and the millisecond before each, so that midnights come up.
const quarters = (max) =>
  fc.integer({ min: 1, max }).map((count) => count * 15 * MINUTE)
const moment = fc
  .tuple(quarters(300_000), fc.nat(1))
  .map(([since, early]) => Date.UTC(2024, 0) + since - early)
const runs = { seed: 1, numRuns: 300 }

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Chatham'])(
  'on a device in %s',
  (zone) => {
    beforeAll(() => {
      vi.stubEnv('TZ', zone)
      return vi.unstubAllEnvs
    })

    test.each([
      ['today', () => true],
      ['week', (day) => weekdayOf(day) === 'Monday'],
      ['month', (day) => dateOf(day).endsWith('-01')],
    ])(
      '%s starts at the IST midnight of its first day',
      (period, isFirstDay) => {
        fc.assert(
          fc.property(moment, (now) => {
            let day = now
            while (!isFirstDay(day)) day -= DAY
            const start = istDayStart(periodStartDate(period, now))
            expect([dateOf(start - 1), dateOf(start)]).toEqual([
              dateOf(day - DAY),
              dateOf(day),
            ])
            expect(istDate(now)).toBe(dateOf(now))
          }),
          runs,
        )
      },
    )

    test('a slot names both its IST times, and am or pm once when they share it', () => {
      const spoken = (time) =>
        clockOf(time).toLowerCase().replace(':00', '').split(/\s/)
      fc.assert(
        fc.property(moment, quarters(47), (start, length) => {
          const [from, fromHalf] = spoken(start)
          const [to, toHalf] = spoken(start + length)
          const opening = fromHalf === toHalf ? from : `${from} ${fromHalf}`
          expect(slotHours(start, start + length)).toBe(
            `${opening}–${to} ${toHalf}`,
          )
        }),
        runs,
      )
    })

    test.each([
      ['2027-03-14T12:30Z', '2027-03-14T13:30Z', '6–7 pm'],
      ['2027-03-14T17:30Z', '2027-03-14T18:30Z', '11 pm–12 am'],
      ['2027-03-14T03:45Z', '2027-03-15T04:30Z', '9:15 am–10 am'],
    ])('%s to %s is "%s"', (start, end, words) => {
      expect(slotHours(start, end)).toBe(words)
    })

    test('an 18th birthday begins, and a licence ends, at IST midnight', () => {
      const dates = { dob: '2009-03-15', licenceExpiry: '2027-03-14' }
      expect(profileDateCauses(dates, '2027-03-14T18:29:59.999Z')).toEqual({
        dob: 'under_age',
      })
      expect(profileDateCauses(dates, '2027-03-14T18:30:00.000Z')).toEqual({
        licenceExpiry: 'licence_expired',
      })
    })
  },
)
