import { execSync } from 'node:child_process'
import { defineConfig } from '@playwright/test'
import { shop } from '../apps/server/testing/samples'

const executablePath =
  process.env.CHROMIUM ??
  execSync('command -v chromium', { encoding: 'utf8' }).trim()

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    // Far from India, to show that times on screen do not depend on the phone's zone.
    timezoneId: 'America/Los_Angeles',
    permissions: ['geolocation', 'notifications'],
    geolocation: { latitude: shop.lat, longitude: shop.lng },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
})
