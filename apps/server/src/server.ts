import { writeFile } from 'node:fs/promises'
import multipart from '@fastify/multipart'
import type { FastifyPluginAsync } from 'fastify'
import { backupRoutes } from './backup/routes'
import { bankAccountRoutes } from './bank-accounts/routes'
import { deliveryRoutes } from './deliveries/routes'
import { dispatchRoutes } from './dispatch/routes'
import { jobs } from './jobs'
import { kycRoutes } from './kyc/routes'
import { ledgerRoutes } from './ledger/routes'
import { locationRoutes } from './locations/routes'
import { createStreamGate } from './locations/stream-gate'
import { notificationRoutes } from './notifications/routes'
import { orderRoutes } from './orders/routes'
import { partnerRoutes } from './partners/routes'
import { migrationsFolder } from './paths'
import { payoutRoutes } from './payouts/routes'
import { addressFile } from './platform/database/data-folder'
import { createHttp } from './platform/http/create-http'
import { createGuards } from './platform/http/guards'
import { healthRoute } from './platform/http/health'
import { serveOpenApi } from './platform/http/openapi'
import { createRouter } from './platform/http/router'
import { openPlatform, type PlatformOptions } from './platform/open-platform'
import { PlainError, rootCause } from './platform/plain-error'
import type { Settings } from './platform/settings'
import { serveStream } from './platform/stream/socket-server'
import { signInRoutes } from './sign-in/routes'
import { createSessionGate } from './sign-in/sessions'
import { createTokens } from './sign-in/tokens'

const subjects = [
  healthRoute,
  signInRoutes,
  partnerRoutes,
  kycRoutes,
  bankAccountRoutes,
  locationRoutes,
  dispatchRoutes,
  orderRoutes,
  deliveryRoutes,
  ledgerRoutes,
  payoutRoutes,
  notificationRoutes,
  backupRoutes,
]

interface ServerOptions extends Partial<PlatformOptions> {
  extraRoutes?: FastifyPluginAsync
}

export async function startServer(
  settings: Settings,
  { extraRoutes, ...options }: ServerOptions = {},
) {
  const platform = await openPlatform(settings, {
    migrationsFolder,
    ...options,
  })
  const tokens = createTokens(platform)
  const sessions = createSessionGate(platform, tokens)

  const app = createHttp(platform)
  await app.register(multipart)
  await serveOpenApi(app)
  const router = createRouter(
    app,
    platform,
    await createGuards(app, settings, sessions),
  )
  for (const addRoutes of subjects) addRoutes(router, tokens)
  if (extraRoutes) await app.register(extraRoutes)
  const closeStream = serveStream(
    app.server,
    platform,
    createStreamGate(platform, sessions),
  )

  async function close() {
    closeStream()
    await app.close()
    await platform.close()
  }

  const { HOST: host, PORT: port } = settings
  const url = await app
    .listen({ host, port, backlog: 4096 })
    .catch(async (error: unknown) => {
      await close()
      const { code, message } = rootCause(error)
      throw new PlainError(
        code === 'EADDRINUSE'
          ? `Port ${port} is already in use. Stop what is using it, or set PORT.`
          : `Cannot listen on ${host}:${port}: ${message}`,
      )
    })
  if (!settings.DATABASE_URL)
    await writeFile(addressFile(settings.DATA_DIR), url)

  for (const { everyMs, run } of jobs)
    void platform.background.repeat(everyMs, () => run(platform))
  return { url, platform, close }
}
