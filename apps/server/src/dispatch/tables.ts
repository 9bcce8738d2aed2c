import { offerEndings, offerStatuses } from '@delivery-partner/rules'
import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { orderRef } from '../orders/tables'
import { partnerRef } from '../partners/tables'
import { instant, isOneOf } from '../platform/database/columns'

/** An offer in one of these keeps its partner from getting another. */
export const engagingStatuses = ['open', 'accepted'] as const

export const offers = pgTable(
  'offers',
  {
    partnerId: partnerRef().notNull(),
    id: uuid().notNull(),
    orderId: orderRef().notNull(),
    round: integer().notNull(),
    status: text({ enum: offerStatuses }).notNull(),
    reason: text(),
    offeredAt: instant().notNull(),
    offerExpiresAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.partnerId, table.id] }),
    // One index for "one open offer" and "no offer during an order", so that
    // no race can fall between the two.
    uniqueIndex('one_engagement')
      .on(table.partnerId)
      .where(isOneOf(table.status, engagingStatuses)),
    index('offers_by_order').on(table.orderId, table.partnerId),
    // For history's two filters.
    index('offers_by_day').on(table.partnerId, table.offeredAt),
    index('offers_by_ending')
      .on(table.partnerId, table.status, table.id)
      .where(isOneOf(table.status, offerEndings)),
  ],
)

export type OfferRow = typeof offers.$inferSelect
