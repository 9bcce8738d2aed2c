import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND } from '@delivery-partner/rules'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import type { Router } from './router'

const PATIENCE_MS = 2 * SECOND
const rowIfWritable = sql`select 1 where current_setting('transaction_read_only') = 'off'`

export function healthRoute({ anyone, platform }: Router) {
  anyone.handle(
    'GET /health',
    {
      summary: '200 while the database answers and takes writes, otherwise 503',
      reply: z.object({ ok: z.boolean() }),
    },
    async (_input, _request, reply) => {
      const ok = await Promise.race([
        platform.database.db.execute(rowIfWritable).then(
          ({ rows }) => rows.length > 0,
          () => false,
        ),
        sleep(PATIENCE_MS, false, { ref: false }),
      ])
      reply.code(ok ? 200 : 503)
      return { ok }
    },
  )
}
