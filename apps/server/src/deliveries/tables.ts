import { integer, pgTable } from 'drizzle-orm/pg-core'
import { orderRef } from '../orders/tables'
import { idColumn, instant } from '../platform/database/columns'

/** Handover codes still to be sent. The phone and code stay in the order. */
export const handoverMessages = pgTable('handover_messages', {
  id: idColumn(),
  orderId: orderRef().notNull(),
  tries: integer().notNull().default(0),
  dueAt: instant().notNull(),
})
