import type { Ping } from '@delivery-partner/rules'
import { sql } from 'drizzle-orm'
import type { Context } from '../platform/context'
import { parameter, prepared } from '../platform/database/prepared'

const now = parameter('now', 'timestamptz')

const fromNewerPing = sql.raw(
  ['ping_at', 'lat', 'lng', 'accuracy_m', 'mocked']
    .map(
      (column) => `${column} = case
        when excluded.ping_at >= coalesce(presence.ping_at, '-infinity')
        then excluded.${column} else presence.${column} end`,
    )
    .join(', '),
)

// A repeated ping is stored once, and a time from the future counts as now.
const insertPings = prepared(
  'insert_pings',
  sql`
    with sent as (
      select * from json_to_recordset(${parameter('pings', 'text')}::json) as ping (
        "partnerId" uuid, at timestamptz, lat float8, lng float8, "accuracyM" float8, mocked boolean)
    ), kept as (
      insert into pings (partner_id, at, lat, lng, accuracy_m, mocked)
      select "partnerId", least(at, ${now}), lat, lng, "accuracyM", mocked is true
      from sent where at is not null
      on conflict do nothing
    )
    insert into presence (partner_id, heard_at, ping_at, lat, lng, accuracy_m, mocked)
    select distinct on ("partnerId")
      "partnerId", ${now}, case when at > ${now} then ${now} else at end,
      lat, lng, "accuracyM", mocked is true
    from sent order by "partnerId", at desc nulls last
    on conflict (partner_id) do update set heard_at = excluded.heard_at, ${fromNewerPing}`,
)

/** One statement for any number of partners. Sending no pings still counts as heard. */
export async function storePings(
  context: Context,
  reports: { partnerId: string; pings: Ping[] }[],
) {
  const rows = reports.flatMap(({ partnerId, pings }) =>
    pings.length
      ? pings.map((ping) => ({ partnerId, ...ping }))
      : { partnerId },
  )
  await insertPings(context.db, {
    pings: JSON.stringify(rows),
    now: context.now,
  })
}
