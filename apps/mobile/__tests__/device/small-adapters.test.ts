import { phone } from '../fakes/phone'
import { setImmediate as settled } from 'node:timers/promises'
import { z } from 'zod'

beforeEach(phone.killApp)
afterEach(() => void delete process.env.EXPO_PUBLIC_API_URL)

it('tells each move to and from the front once', () => {
  const { isInFront, onForegroundChange } = require('@/device/foreground')
  const listener = jest.fn()
  const unsubscribe = onForegroundChange(listener)
  for (const state of ['inactive', 'background', 'active'])
    phone.system.moveTo(state)
  expect(isInFront()).toBe(true)
  unsubscribe()
  phone.system.moveTo('background')
  expect(isInFront()).toBe(false)
  expect(listener.mock.calls).toEqual([[false], [true]])
})

it('takes the server address as people paste it', () => {
  process.env.EXPO_PUBLIC_API_URL = ' https://api.example.com/ '
  const { serverUrl } = require('@/device/server-address')
  expect(serverUrl).toBe('https://api.example.com')
})

it('names the setting when a phone has no server address', () => {
  expect(() => require('@/device/server-address')).toThrow(
    'EXPO_PUBLIC_API_URL',
  )
})

it.each(['random-id', 'random-id.web'])('%s makes distinct UUIDs', (file) => {
  const ids = Array.from({ length: 100 }, require(`@/device/${file}`).randomId)
  expect(new Set(z.array(z.uuid()).parse(ids)).size).toBe(100)
})

it('lets haptics fail quietly on a phone with no motor', async () => {
  const refuse = jest.fn(() => Promise.reject(new Error('No vibrator')))
  jest.doMock('expo-haptics', () => ({
    NotificationFeedbackType: { Success: 'success', Error: 'error' },
    selectionAsync: refuse,
    notificationAsync: refuse,
  }))
  const { haptics } = require('@/device/haptics')
  haptics.tap()
  haptics.success()
  haptics.failure()
  await settled()
  expect(refuse.mock.calls).toEqual([[], ['success'], ['error']])
})

it('speaks through the screen reader', () => {
  require('@/device/screen-reader').announce('New order')
  expect(
    require('react-native').AccessibilityInfo.announceForAccessibility,
  ).toHaveBeenCalledWith('New order')
})
