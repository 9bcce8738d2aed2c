import { type SQL, sql } from 'drizzle-orm'
import type { Db } from '../platform/database/database'
import { parameter, prepared } from '../platform/database/prepared'
import { isEligibleAt, isYetToBeAsked, kmToPickup } from './eligibility'

const now = parameter('now', 'timestamptz')
const order = {
  id: parameter('id', 'uuid'),
  round: parameter('round', 'int'),
  skippedPartnerId: parameter('skippedPartnerId', 'uuid'),
  pickupLat: parameter('pickupLat', 'float8'),
  pickupLng: parameter('pickupLng', 'float8'),
}
const canBeAsked = sql`${isEligibleAt(now)} and ${isYetToBeAsked(order)}`

// The lock makes an offer and going offline happen one after the other.
const named = sql`
  select partners.id from partners join presence on presence.partner_id = partners.id
  where partners.id = any(${parameter('askNow', 'uuid[]')}) and ${canBeAsked}
  order by partners.id for no key update of partners`

// Sorted first, so that only the front of the queue is checked. Orders that
// arrive together skip past each other's choice instead of fighting over it.
const nearest = sql`
  select partners.id
  from (select partner_id, heard_at, ${kmToPickup(order, now)} as km from presence order by km) presence
  join partners on partners.id = presence.partner_id
  where (km > ${parameter('radiusKm', 'float8')}) is not true and ${canBeAsked}
  order by km limit 1 for no key update of partners skip locked`

const makeOffers = (choose: SQL, alsoWrite?: SQL) => sql`
  with chosen as (${choose}),
  made as (
    insert into offers (partner_id, id, order_id, round, status, offered_at, offer_expires_at)
    select id, (${parameter('offerIds', 'uuid[]')})[row_number() over ()],
      ${order.id}, ${order.round}, 'open', ${now}, ${parameter('offerExpiresAt', 'timestamptz')}
    from chosen
    on conflict do nothing
    returning *
  ),
  logged as (
    insert into order_events (order_id, id, partner_id, status, at)
    select order_id, id, partner_id, 'offered', offered_at from made
  ),
  noted as (
    insert into notifications (id, partner_id, ref_id, created_at, kind, message_key, title, body, params)
    select id, partner_id, order_id, offered_at, ${parameter('kind', 'text')},
      ${parameter('messageKey', 'text')}, ${parameter('title', 'text')},
      ${parameter('body', 'text')}, ${parameter('params', 'text')}::jsonb
    from made
  )${alsoWrite && sql`, ${alsoWrite}`}
  select chosen.id as "partnerId", made.id from chosen left join made on made.partner_id = chosen.id`

/** `id` is null where another order got to the partner first. */
interface Choice {
  partnerId: string
  id: string | null
}

/**
 * One statement that chooses partners and writes each one's offer, event and
 * notification. `alsoWrite` adds `WITH` parts, which can read the offers `made`.
 */
export function offerStatement(name: string, alsoWrite?: (db: Db) => SQL) {
  const choosing = (way: string, choose: SQL) =>
    prepared<object, Choice>(`${name}_${way}`, (db) =>
      makeOffers(choose, alsoWrite?.(db)),
    )
  return {
    named: choosing('named', named),
    nearest: choosing('nearest', nearest),
  }
}

export type OfferStatement = ReturnType<typeof offerStatement>
