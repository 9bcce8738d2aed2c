import { EARTH_RADIUS_M, unassignedStatuses } from '@delivery-partner/rules'
import { type SQLWrapper, sql } from 'drizzle-orm'
import { orders } from '../orders/tables'
import type { Instant } from '../platform/clock'
import { isOneOf } from '../platform/database/columns'
import { engagingStatuses } from './tables'

// SQL about one row of `partners` joined to its `presence`.

type Now = Instant | SQLWrapper

/** An order's terms: its columns, or the parameters of one not yet stored. */
type Terms = Record<
  'id' | 'round' | 'skippedPartnerId' | 'pickupLat' | 'pickupLng',
  SQLWrapper
>

const KM_PER_DEGREE = sql.raw(String((EARTH_RADIUS_M / 1000) * (Math.PI / 180)))

// `offset 0` keeps it one index look-up for each partner. A join would keep the
// plan that it was given while the table was still small, and read every offer.
const hasOffer = (which: SQLWrapper) => sql`exists (
  select from offers own where own.partner_id = partners.id and ${which} offset 0)`

const holdsOffer = (statuses: readonly string[]) =>
  hasOffer(isOneOf(sql`own.status`, statuses))

const wasHeardLately = (now: Now) =>
  sql`presence.heard_at >= ${now}::timestamptz - interval '60 seconds'`

/** Being online also vouches for KYC and a verified account. */
export const isEligibleAt = (now: Now) =>
  sql`partners.is_online and ${wasHeardLately(now)} and not ${holdsOffer(engagingStatuses)}`

/** The same conditions one by one, for telling operations which fails. */
export const hindrancesAt = (now: Now) => ({
  offline: sql`not partners.is_online`,
  active_order: holdsOffer(['accepted']),
  open_offer: holdsOffer(['open']),
  not_heard_from: sql`(${wasHeardLately(now)}) is not true`,
})

export const isYetToBeAsked = (order: Terms) => sql`
  partners.id is distinct from ${order.skippedPartnerId}
  and not ${hasOffer(sql`own.order_id = ${order.id} and own.round = ${order.round}`)}`

/**
 * Null without a ping in the last two minutes. It treats the map as flat,
 * which across a city differs from the haversine by a few metres.
 */
export const kmToPickup = (order: Terms, now: Now) => sql`
  case when presence.ping_at >= ${now}::timestamptz - interval '2 minutes' then
    ${KM_PER_DEGREE} * (point(0, 0) <-> point(
      presence.lat - ${order.pickupLat},
      (presence.lng - ${order.pickupLng}) * cosd(${order.pickupLat})))
  end`

/** An order that nobody has, and whose `offerAt` has come. */
export const isDueAt = (now: Instant) =>
  sql`${isOneOf(orders.status, unassignedStatuses)} and (${orders.offerAt} > ${now}) is not true`
