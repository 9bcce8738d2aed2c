import { jobFields } from '@delivery-partner/rules'
import { type SQL, sql } from 'drizzle-orm'
import { orders } from '../orders/tables'
import { parameter } from '../platform/database/prepared'
import { offerStatement } from './offer-statement'

const GIVEN_COLUMNS = [
  ...(Object.keys(jobFields) as (keyof typeof jobFields)[]),
  ...(['id', 'codeKey', 'version', 'createdAt', 'handoverCode'] as const),
  ...(['customerName', 'customerPhone'] as const),
  ...(['partnerIds', 'skippedPartnerId', 'round', 'offerAt'] as const),
]

const given = Object.fromEntries(
  GIVEN_COLUMNS.map((name) => [name, parameter(name)]),
) as Record<(typeof GIVEN_COLUMNS)[number], SQL>

/** The offer statement, extended to store a new order and its items as well. */
export const storeAndOffer = offerStatement('store_and_offer', (db) => {
  const insertOrder = db.insert(orders).values({
    ...given,
    status: sql`case when exists (select from made) then 'offered' else 'waiting' end`,
    offeredAt: sql`(select offered_at from made limit 1)`,
    offerExpiresAt: sql`(select offer_expires_at from made limit 1)`,
    wakeAt: sql`coalesce((select offer_expires_at from made limit 1), ${parameter('wakeAt')})`,
  })
  return sql`stored as ${insertOrder}, packed as (
    insert into order_items (order_id, id, name, weight_grams, quantity)
    select * from json_to_recordset(${parameter('itemsJson', 'text')}::json)
      as item ("orderId" uuid, id uuid, name text, "weightGrams" int, quantity int))`
})
