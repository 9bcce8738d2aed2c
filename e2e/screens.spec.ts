import { appOn } from './support/app'
import { expect, test } from './support/fixtures'
import { inHindi } from './support/hindi'
import { faultsOn } from './support/inspect'
import * as tours from './support/tours'

// Long enough for a sheet to open, and for a guarded button to wake.
const SETTLE_MS = 700

const looks = {
  light: {},
  dark: { colorScheme: 'dark' },
  hindi: { locale: 'hi-IN', say: inHindi },
  'large-text': { fontPx: 32 },
  'large-phone': { viewport: { width: 430, height: 932 } },
}

for (const [style, { say, fontPx = 16, ...phone }] of Object.entries(looks))
  test.describe(style, () => {
    test.use({ ...phone, deviceScaleFactor: 2 })

    for (const [name, tour] of Object.entries(tours))
      test(`every screen can be read and tapped: ${name}`, async ({
        page,
        context,
        server,
        signal,
      }, { project }) => {
        const devTools = await context.newCDPSession(page)
        await devTools.send('Page.setFontSizes', {
          fontSizes: { standard: fontPx },
        })
        const app = appOn(page, server, say)

        async function look(screen, words) {
          if (words) await app.sees(words)
          await page.waitForTimeout(SETTLE_MS)
          await page.screenshot({
            path: `${project.outputDir}/screens/${style}/${screen}.png`,
          })
          await expect.soft
            .poll(() => faultsOn(page), { message: screen, timeout: 3000 })
            .toEqual([])
        }

        await tour({ app, server, signal, look })
      })
  })
