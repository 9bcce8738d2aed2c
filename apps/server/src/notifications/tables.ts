import { notificationKinds } from '@delivery-partner/rules'
import { isNull, sql } from 'drizzle-orm'
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { idColumn, instant } from '../platform/database/columns'

export const notifications = pgTable(
  'notifications',
  {
    /** An offer's notification shares the offer's id. */
    id: idColumn(),
    partnerId: uuid().notNull(),
    kind: text({ enum: notificationKinds }).notNull(),
    refId: uuid(),
    title: text().notNull(),
    body: text().notNull(),
    messageKey: text().notNull(),
    params: jsonb().$type<Record<string, string>>().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
    /** Rides on ping replies until the phone confirms it, or it is read. */
    toAnnounce: boolean().notNull().default(false),
  },
  (table) => [
    index('notifications_by_partner').on(table.partnerId, table.id),
    index('notifications_unread')
      .on(table.partnerId)
      .where(isNull(table.readAt)),
    index('notifications_to_announce')
      .on(table.partnerId, table.createdAt)
      .where(sql`${table.toAnnounce}`),
  ],
)
