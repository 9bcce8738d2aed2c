import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { offerRing } from '@/device/offer-ring'

const app = path.resolve(__dirname, '../..')
const expo = path.dirname(require.resolve('expo/package.json'))
let copy, manifest, plist

const runExpo = (command, settings) =>
  execFileSync(path.join(expo, 'bin/cli'), command.split(' '), {
    cwd: copy,
    stdio: 'pipe',
    env: {
      PATH: process.env.PATH,
      HOME: copy,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...settings,
    },
  })
const read = (file) => fs.readFileSync(path.join(copy, file), 'utf8')

beforeAll(() => {
  copy = fs.mkdtempSync(path.join(tmpdir(), 'prebuild-'))
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    fs.cpSync(path.join(app, name), path.join(copy, name), { recursive: true })
  fs.symlinkSync(path.dirname(expo), path.join(copy, 'node_modules'))
  runExpo('prebuild --no-install')
  manifest = read('android/app/src/main/AndroidManifest.xml')
  plist = read('ios/DeliveryPartner/Info.plist')
}, 300_000)

afterAll(() => fs.rmSync(copy, { recursive: true }))

function permissions({ removed }) {
  return [...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)[^>]*/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name)
    .sort()
}

it('declares the Android permissions that we need, and no others', () => {
  expect(permissions({ removed: false })).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    // The camera does not open without it before Android 10.
    'WRITE_EXTERNAL_STORAGE',
  ])
  expect(permissions({ removed: true })).toEqual([
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ])
})

it('explains each iOS permission, with no microphone or Face ID', () => {
  expect(plist.match(/(?<=NS)\w+(?=UsageDescription)/g).sort()).toEqual([
    'Camera',
    // The development client's, which its build step strips from a release.
    'LocalNetwork',
    'LocationAlways',
    'LocationAlwaysAndWhenInUse',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibrary',
  ])
  expect(plist).not.toContain('Allow $(PRODUCT_NAME)')
})

it('runs behind on iOS for location and the task manager only', () => {
  const [modes] = plist.match(/UIBackgroundModes.*?<\/array>/s)
  expect(modes.match(/(?<=<string>)[^<]+/g).sort()).toEqual([
    'fetch',
    'location',
  ])
})

it('allows no cleartext to the internet in a release', () => {
  expect(manifest).not.toContain('usesCleartextTraffic')
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/)
})

it.each(['android/app/src/main/res/raw', 'ios/DeliveryPartner'])(
  'puts a long ring, under the 30 s that iOS allows, in %s',
  (folder) => {
    const wav = fs.readFileSync(path.join(copy, folder, offerRing.fileName))
    const bytesPerSecond = wav.readUInt32LE(28)
    expect(wav.length / bytesPerSecond).toBeGreaterThan(20)
    expect(wav.length / bytesPerSecond).toBeLessThan(30)
  },
)

it.each([
  ['export', 'http://api.example.com'],
  ['export -p web -p ios', 'http://api.example.com'],
  ['export:embed --platform android --dev false --bundle-output app.js', ''],
])('refuses "expo %s" with the server address "%s"', (command, address) => {
  fs.writeFileSync(path.join(copy, 'index.ts'), '')
  expect(() => runExpo(command, { EXPO_PUBLIC_API_URL: address })).toThrow(
    'an https:// address',
  )
})
