import { type SQL, sql } from 'drizzle-orm'
import type { Db } from '../platform/database/database'
import { parameter, prepared } from '../platform/database/prepared'
import { isEligibleAt, isYetToBeAsked, kmToPickup } from './eligibility'

/** What the statement is `given` of each order, with its SQL type. */
const askTypes = {
  id: 'uuid',
  round: 'int',
  skippedPartnerId: 'uuid',
  pickupLat: 'float8',
  pickupLng: 'float8',
  askNow: 'uuid[]',
  offerIds: 'uuid[]',
  offeredAt: 'timestamptz',
  offerExpiresAt: 'timestamptz',
  kind: 'text',
  messageKey: 'text',
  title: 'text',
  body: 'text',
  params: 'jsonb',
}

export type Ask = Record<keyof typeof askTypes, unknown> & {
  /** Null for the nearest. */
  askNow: string[] | null
  offerIds: string[]
  radiusKm: number
}

interface Choice {
  id: string
  partnerId: string
  /** False where another order got to the partner first. */
  isMade: boolean
}

export type Offering = (db: Db, ask: Ask) => Promise<Choice[]>

const now = parameter('now', 'timestamptz')
const order = {
  id: sql`given.id`,
  round: sql`given.round`,
  skippedPartnerId: sql`given."skippedPartnerId"`,
  pickupLat: sql`given."pickupLat"`,
  pickupLng: sql`given."pickupLng"`,
}
const km = kmToPickup(order, now)

// The lock makes an offer and going offline happen one after the other.
const named = sql`
  select given.*, partner_id, offer_id
  from given cross join unnest("askNow", "offerIds") as wanted (partner_id, offer_id)
  join (
    select partners.id from partners join presence on presence.partner_id = partners.id
    where partners.id = any(array(select unnest("askNow") from given)) and ${isEligibleAt(now)}
    order by partners.id for no key update of partners
  ) partners on partners.id = partner_id
  where ${isYetToBeAsked(order)}`

// Sorted first, so that only the front of the queue is checked. Orders that
// arrive together skip past each other's choice instead of fighting over it.
const firstInLine = (among: SQL) => sql`(
  select partner_id
  from (select partner_id, heard_at, ${km} as km from presence where ${among} order by km) presence
  join partners on partners.id = presence.partner_id
  where (km > ${parameter('radiusKm', 'float8')}) is not true and ${isEligibleAt(now)} and ${isYetToBeAsked(order)}
  order by km limit 1 for no key update of partners skip locked)`

// Latitude alone rules most of a city out cheaply: 0.01° is a little over 1 km.
const isWithinOneKm = sql`abs(presence.lat - ${order.pickupLat}) < 0.01 and ${km} <= 1`

// `offset 0` has the choice made once, however often it is read.
const nearest = sql`
  select * from (
    select *, "offerIds"[1] as offer_id,
      coalesce(${firstInLine(isWithinOneKm)}, ${firstInLine(sql`true`)}) as partner_id
    from (select * from given limit 1) given offset 0
  ) choice where partner_id is not null`

const writeOffers = sql`
  made as (
    insert into offers (partner_id, id, order_id, round, status, offered_at, offer_expires_at)
    select partner_id, offer_id, id, round, 'open', "offeredAt", "offerExpiresAt" from chosen
    on conflict do nothing
    returning *
  ),
  logged as (
    insert into order_events (order_id, id, partner_id, status, at)
    select order_id, id, partner_id, 'offered', offered_at from made
  ),
  noted as (
    insert into notifications (id, partner_id, ref_id, created_at, kind, message_key, title, body, params)
    select made.id, partner_id, order_id, offered_at, kind, "messageKey", title, body, params
    from made join given on given.id = order_id
  )`

interface Extension {
  /** More fields of each ask. */
  types: Record<string, string>
  /** More `WITH` parts, which can read what was `given` and the offers `made`. */
  write: SQL
}

/** One statement that chooses partners and writes each one's offer, event and notification. */
export function offerStatement(name: string, more?: Extension) {
  const fields = Object.entries({ ...more?.types, ...askTypes })
  const columns = fields.map(([field, type]) => `"${field}" ${type}`).join()

  function rowOf(ask: Record<string, unknown>) {
    const row: typeof ask = {}
    for (const [field] of fields) {
      const value = ask[field]
      row[field] = Buffer.isBuffer(value)
        ? `\\x${value.toString('hex')}`
        : value
    }
    return row
  }

  function choosing(way: string, choose: SQL) {
    const run = prepared<object, Choice>(
      `${name}_${way}`,
      sql`
        with given as (
          select * from json_to_recordset(${parameter('asks', 'text')}::json) as ask (${sql.raw(columns)})
        ), chosen as (${choose}), ${writeOffers}${more && sql`, ${more.write}`}
        select offer_id as id, partner_id as "partnerId", offer_id in (select id from made) as "isMade"
        from chosen order by offer_id`,
    )
    return (db: Db, asks: Ask[]) =>
      run(db, {
        asks: JSON.stringify(asks.map(rowOf)),
        now: asks[0]?.offeredAt,
        radiusKm: asks[0]?.radiusKm,
      })
  }

  const toNamed = choosing('named', named)
  const toNearest = choosing('nearest', nearest)
  const one: Offering = (db, ask) =>
    (ask.askNow ? toNamed : toNearest)(db, [ask])
  return { one, toNamed }
}
