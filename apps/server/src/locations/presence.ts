import { DAY } from '@delivery-partner/rules'
import { and, eq, gt, lt, sql } from 'drizzle-orm'
import { shifted } from '../platform/clock'
import type { Context } from '../platform/context'
import { isAmong } from '../platform/database/columns'
import { pings, presence } from './tables'

const PINGS_KEPT_FOR_MS = 7 * DAY
const PARTNERS_PRUNED_AT_ONCE = 200

export async function markHeard({ db, now }: Context, partnerIds: string[]) {
  // Batches lock rows in the order of their ids, so that two cannot deadlock.
  await db.execute(sql`
    insert into presence (partner_id, heard_at)
    select distinct unnest(${sql.param(partnerIds)}::uuid[]), ${now}::timestamptz order by 1
    on conflict (partner_id) do update set heard_at = excluded.heard_at`)
}

export async function forgetPositions({ db }: Context, partnerId: string) {
  for (const table of [presence, pings])
    await db.delete(table).where(eq(table.partnerId, partnerId))
}

/** Goes by partner, as the pings' only index does. */
export async function prunePings({ db, now }: Context) {
  const tooOld = lt(pings.at, shifted(now, -PINGS_KEPT_FOR_MS))
  let last: string | undefined
  do {
    const rows = await db
      .select({ id: presence.partnerId })
      .from(presence)
      .where(last ? gt(presence.partnerId, last) : undefined)
      .orderBy(presence.partnerId)
      .limit(PARTNERS_PRUNED_AT_ONCE)
    const ids = rows.map(({ id }) => id)
    await db.delete(pings).where(and(isAmong(pings.partnerId, ids), tooOld))
    last = ids.at(-1)
  } while (last)
}
