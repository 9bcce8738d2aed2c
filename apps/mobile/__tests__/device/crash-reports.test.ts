import * as Sentry from '@sentry/react-native'
import {
  reportError,
  setCrashPartner,
  startCrashReports,
} from '@/device/crash-reports'

const mockEnvelopes = []

// The real SDK, with only its last step replaced.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native')
  const transport = () => ({
    send: async (envelope) => void mockEnvelopes.push(envelope),
    flush: async () => true,
  })
  return { ...sdk, init: (options) => sdk.init({ ...options, transport }) }
})

const PARTNER_ID = '12345678-1234-4234-8234-123456789012'
const personal = [
  '9876543210',
  '98765 43210',
  '९८७६५४३२१०',
  '2345-6789-0123',
  'abcde1234f',
  'MH12 20110012345',
  'mh 12 ab 1234',
  '50100234567890',
]
const sentence = personal.join(', ')

// In development the SDK would ask Metro to read each stack trace.
beforeAll(() => void jest.replaceProperty(global, '__DEV__', false))
afterAll(() => Sentry.close())

it('starts nothing without a DSN', () => {
  startCrashReports()
  setCrashPartner(PARTNER_ID)
  reportError(new Error('Unseen'))
  expect(Sentry.getClient()).toBeUndefined()
})

it('sends a usable report with no personal number or token in it', async () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.invalid/1'
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  startCrashReports()
  setCrashPartner(PARTNER_ID)
  console.warn(sentence, { phone: 9876543210 }, new Error(sentence))
  Sentry.addBreadcrumb({
    message: sentence,
    data: {
      get broken() {
        throw new Error('Unreadable')
      },
    },
  })
  const { breadcrumbs } = Sentry.getIsolationScope().getScopeData()
  const copiedToNative = JSON.stringify(breadcrumbs)
  // Like a native breadcrumb, this one skips the breadcrumb hook.
  Sentry.getCurrentScope().addBreadcrumb({ data: { url: `/?q=${sentence}` } })
  Sentry.setTag('typed', sentence)
  Sentry.setExtra('form', { account: 50100234567890, refreshToken: 'hush' })
  reportError(new Error(`Refused: ${sentence}`, { cause: new Error(sentence) }))
  reportError({ [personal[0]]: personal, header: 'Bearer hush' })
  await Sentry.flush()

  const sent = JSON.stringify(mockEnvelopes) + copiedToNative
  for (const value of [...personal, 'hush']) expect(sent).not.toContain(value)

  const events = mockEnvelopes
    .flatMap(([, items]) => items)
    .flatMap(([{ type }, event]) => (type === 'event' ? [event] : []))
  expect(events).toHaveLength(2)
  for (const event of events) {
    expect(event.user).toEqual({ id: PARTNER_ID })
    expect(event.event_id).toMatch(/^[\da-f]{32}$/)
    expect(event.contexts.trace.trace_id).toMatch(/^[\da-f]{32}$/)
    expect(event.timestamp).toEqual(expect.any(Number))
    expect(event.breadcrumbs).toContainEqual(
      expect.objectContaining({
        category: 'console',
        timestamp: expect.any(Number),
      }),
    )
  }
  const { stacktrace } = events
    .flatMap(({ exception }) => exception.values)
    .find(({ value }) => value.startsWith('Refused: [removed]'))
  expect(stacktrace.frames.at(-1).lineno).toEqual(expect.any(Number))
  expect(JSON.stringify(stacktrace)).not.toMatch(/\[(removed|repeated)]/)
})
