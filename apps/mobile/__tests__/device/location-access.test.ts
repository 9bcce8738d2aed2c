import { phone } from '../fakes/phone'
import {
  askBackgroundLocation,
  askForegroundLocation,
  askToTurnOnLocation,
  readLocationAccess,
} from '@/device/location-access'

const { location, system } = phone

it('asks for the background only once the foreground is granted', async () => {
  location.foreground = location.background = 'undetermined'
  expect(await askBackgroundLocation()).toMatchObject({ background: 'askable' })
  expect(await askForegroundLocation()).toMatchObject({ foreground: 'granted' })
  location.answer = 'denied'
  expect(await askBackgroundLocation()).toEqual({
    foreground: 'granted',
    background: 'blocked',
    precise: true,
    servicesOn: true,
  })
})

it.each(['android', 'ios'])(
  'notices approximate location on %s',
  async (os) => {
    system.os = os
    location.precise = false
    expect(await readLocationAccess()).toMatchObject({
      foreground: 'granted',
      precise: false,
    })
  },
)

it.each([
  ['android', 'granted', true, []],
  ['android', 'denied', false, []],
  ['ios', 'granted', false, ['settings']],
])('leads to the switch on %s, %s', async (os, answer, servicesOn, opened) => {
  system.os = os
  Object.assign(location, { answer, servicesOn: false })
  expect(await askToTurnOnLocation()).toMatchObject({ servicesOn })
  expect(system.opened).toEqual(opened)
})
