import { PassThrough } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { MINUTE } from '@delivery-partner/rules'
import { migrationsFolder } from '../paths'
import { readMigrations } from '../platform/database/migrate'
import type { Router } from '../platform/http/router'
import { Refusal } from '../platform/refusal'
import { dumpDatabase } from './dump'
import { encodeParts } from './format'

const STALLED_AFTER_MS = 2 * MINUTE

export function backupRoutes({ operations, platform }: Router) {
  const { settings, database, cipher, background } = platform
  // Each one holds a connection or a copy of the data until it has been read.
  let isBusy = false

  operations.handle(
    'GET /ops/backup',
    {
      summary: 'Download a backup, encrypted with SECRET_KEY',
      options: { exposeHeadRoute: false },
    },
    async (_input, _request, reply) => {
      if (isBusy)
        throw new Refusal('rate_limited', {
          message: 'another backup is being downloaded',
        })
      const migrations = readMigrations(migrationsFolder)
      isBusy = true
      const download = new PassThrough()
      void background.run(() =>
        dumpDatabase(settings, database, migrations, (parts) =>
          pipeline(encodeParts(parts, cipher), download, { end: false }),
        )
          .finally(() => (isBusy = false))
          .then(
            () => download.end(),
            (error: Error) => download.destroy(error),
          ),
      )
      reply.raw.setTimeout(STALLED_AFTER_MS)
      reply.type('application/octet-stream')
      return download
    },
  )
}
