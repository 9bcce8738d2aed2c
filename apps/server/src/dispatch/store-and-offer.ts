import { jobFields } from '@delivery-partner/rules'
import { sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import { orders, UNIQUE_ORDER_CODE } from '../orders/tables'
import { batched } from '../platform/batch'
import type { Db } from '../platform/database/database'
import { rootCause } from '../platform/plain-error'
import { type Ask, type Offering, offerStatement } from './offer-statement'

const GIVEN = [
  ...(Object.keys(jobFields) as (keyof typeof jobFields)[]),
  ...(['id', 'codeKey', 'version', 'createdAt', 'handoverCode'] as const),
  ...(['customerName', 'customerPhone'] as const),
  ...(['partnerIds', 'skippedPartnerId', 'round', 'offerAt'] as const),
]

/** The offer statement, extended to store new orders and their items as well. */
export const storeAndOffer = offerStatement('store_and_offer', {
  types: {
    ...Object.fromEntries(
      GIVEN.map((field) => [field, orders[field].getSQLType()]),
    ),
    wakeAt: 'timestamptz',
    items: 'json',
  },
  write: sql`stored as (
    insert into orders (${sql.raw(GIVEN.map(toSnakeCase).join())}, status, offered_at, offer_expires_at, wake_at)
    select ${sql.raw(GIVEN.map((field) => `"${field}"`).join())},
      case when order_id is null then 'waiting' else 'offered' end,
      offered_at, offer_expires_at, coalesce(offer_expires_at, "wakeAt")
    from given left join (select distinct order_id, offered_at, offer_expires_at from made) offer on order_id = id
  ), packed as (
    insert into order_items (order_id, id, name, weight_grams, quantity)
    select given.id, item.* from given
    cross join json_to_recordset(items) as item (id uuid, name text, "weightGrams" int, quantity int))`,
})

export const isCodeInUse = (error: unknown) =>
  rootCause(error).constraint === UNIQUE_ORDER_CODE

/** Orders for named partners that arrive together share one statement and commit. */
export function storingTogether(db: Db): Offering {
  const inBatch = batched(async (asks: Ask[]) => {
    const choices = await storeAndOffer.toNamed(db, asks)
    const byId = new Map(choices.map((choice) => [choice.id, choice]))
    return ({ offerIds }) => offerIds.flatMap((id) => byId.get(id) ?? [])
  })
  return async (_, ask) => {
    try {
      if (ask.askNow) return await inBatch(ask)
    } catch (error) {
      // One order's code fails its whole batch; alone, only that one fails.
      if (!isCodeInUse(error)) throw error
    }
    return storeAndOffer.one(db, ask)
  }
}
