import { phone } from '../fakes/phone'
import { callPhone, openAppSettings, openDirections } from '@/device/links'

const { system } = phone
const point = { lat: 12.97, lng: 77.59 }

it.each([
  ['9876543210', 'tel:+919876543210'],
  ['+911123456789', 'tel:+911123456789'],
  ['1800123456', 'tel:1800123456'],
  ['1800 123-4567', 'tel:18001234567'],
])('dials %s as %s', async (number, url) => {
  expect(await callPhone(number)).toBe(true)
  expect(system.opened).toEqual([url])
})

it.each([
  ['android', 'https://www.google.com/maps/dir/?api=1&destination=12.97,77.59'],
  ['ios', 'https://maps.apple.com/?daddr=12.97,77.59'],
])('opens directions and settings on %s', async (os, url) => {
  system.os = os
  expect(await openDirections(point)).toBe(true)
  expect(await openAppSettings()).toBe(true)
  expect(system.opened).toEqual([url, 'settings'])
})

it('says when no app takes the link', async () => {
  system.hasAppForLinks = false
  expect(await callPhone('9876543210')).toBe(false)
  expect(await openDirections(point)).toBe(false)
})
