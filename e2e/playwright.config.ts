import { defineConfig } from '@playwright/test'
import { launchOptions, smallPhone } from './support/browser'

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...smallPhone,
    launchOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
})
