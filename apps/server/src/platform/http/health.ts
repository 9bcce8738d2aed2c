import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND } from '@delivery-partner/rules'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import type { Router } from './router'

const PATIENCE_MS = 2 * SECOND

export function healthRoute({ anyone, platform }: Router) {
  anyone.handle(
    'GET /health',
    {
      summary: '200 while the database answers, otherwise 503',
      reply: z.object({ ok: z.boolean() }),
    },
    async (_input, _request, reply) => {
      const ok = await Promise.race([
        platform.database.db.execute(sql`select 1`).then(Boolean, () => false),
        sleep(PATIENCE_MS, false, { ref: false }),
      ])
      reply.code(ok ? 200 : 503)
      return { ok }
    },
  )
}
