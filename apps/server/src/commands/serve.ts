import { SECOND } from '@delivery-partner/rules'
import closeWithGrace from 'close-with-grace'
import { readSettings } from '../platform/settings'
import { startServer } from '../server'

export async function serve() {
  const { close, platform } = await startServer(readSettings(process.env))
  closeWithGrace({ delay: 20 * SECOND }, async ({ err }) => {
    if (err) platform.log.error({ err }, 'stopping after an uncaught error')
    await close()
  })
}
