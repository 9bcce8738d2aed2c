import { execSync } from 'node:child_process'
import { shop } from '../../apps/server/testing/samples'

export const launchOptions = {
  executablePath:
    process.env.CHROMIUM ??
    execSync('command -v chromium', { encoding: 'utf8' }).trim(),
}

export const smallPhone = {
  viewport: { width: 360, height: 640 },
  hasTouch: true,
  // Far from India, to show that times on screen do not depend on the phone's zone.
  timezoneId: 'America/Los_Angeles',
  permissions: ['geolocation', 'notifications'],
  geolocation: { latitude: shop.lat, longitude: shop.lng },
}
