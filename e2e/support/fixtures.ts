import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { test as base, expect } from '@playwright/test'
import { webApp } from '../../apps/server/src/demo/web-app'
import { webAppFolder } from '../../apps/server/src/paths'
import { moneyAt } from '../../apps/server/testing/back-office'
import { startTestServer } from '../../apps/server/testing/test-server'
import { appOn } from './app'
import { signalOn } from './signal'

export { expect }

export const test = base.extend({
  /** The real server, serving the real app. Tests share it, each with new partners. */
  server: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const DATA_DIR = await mkdtemp(join(tmpdir(), 'delivery-partner-'))
      const server = await startTestServer(
        { DATA_DIR, SUPPORT_PHONE: '1800 000 0000' },
        { extraRoutes: webApp(webAppFolder) },
      )
      await use(Object.assign(server, moneyAt(server)))
      await server.stop()
      await rm(DATA_DIR, { recursive: true })
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async app({ page, server }, use) {
    const errors = []
    page.on('pageerror', (error) => errors.push(error))
    await use(appOn(page, server))
    await page.unrouteAll({ behavior: 'ignoreErrors' })
    expect(errors).toEqual([])
  },

  signal: async ({ page }, use) => use(await signalOn(page)),
})
