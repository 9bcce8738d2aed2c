import {
  activeStatuses,
  eventStatuses,
  orderStatuses,
  paymentMethods,
  unassignedStatuses,
} from '@delivery-partner/rules'
import { isNotNull } from 'drizzle-orm'
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { partnerRef } from '../partners/tables'
import {
  idColumn,
  instant,
  isOneOf,
  newId,
  paise,
  sealed,
} from '../platform/database/columns'

export const UNIQUE_ORDER_CODE = 'one_order_for_a_code'

export const orders = pgTable(
  'orders',
  {
    id: idColumn(),
    code: text().notNull(),
    /** The code without case or separators, for finding it as it is typed. */
    codeKey: text().notNull(),
    version: integer().notNull(),
    status: text({ enum: orderStatuses }).notNull(),
    partnerId: partnerRef(),
    createdAt: instant().notNull(),

    slotStart: instant().notNull(),
    slotEnd: instant().notNull(),
    pickupAddress: text().notNull(),
    pickupLat: doublePrecision().notNull(),
    pickupLng: doublePrecision().notNull(),
    dropAddress: text().notNull(),
    dropLat: doublePrecision().notNull(),
    dropLng: doublePrecision().notNull(),
    customerName: text().notNull(),
    customerPhone: text().notNull(),
    itemCount: integer().notNull(),
    totalWeightGrams: integer().notNull(),
    paymentMethod: text({ enum: paymentMethods }).notNull(),
    codAmountPaise: paise(),
    basePaise: paise(),
    bonusPaise: paise(),
    tipPaise: paise(),

    /** Who may be asked; null for the nearest first. */
    partnerIds: uuid().array(),
    /** The partner whose cancelled order this one is a copy of. */
    skippedPartnerId: uuid(),
    /** Nobody is asked twice in a round. Offering again starts the next. */
    round: integer().notNull(),
    offerAt: instant(),
    offeredAt: instant(),
    offerExpiresAt: instant(),
    /** When dispatch must next look at this order. */
    wakeAt: instant(),

    handoverCode: sealed().notNull(),
    otpAttempts: integer().notNull().default(0),
    otpResends: integer().notNull().default(0),
    deliveredAt: instant(),
    stars: integer(),

    problem: text(),
    overrideReason: text(),
    overriddenAt: instant(),
    cancelledAt: instant(),
    cancelReason: text(),
    compensationPaise: paise(),
    redispatchedAs: uuid(),
  },
  (table) => [
    uniqueIndex(UNIQUE_ORDER_CODE).on(table.codeKey, table.code),
    uniqueIndex('one_active_order')
      .on(table.partnerId)
      .where(isOneOf(table.status, activeStatuses)),
    index('orders_by_status').on(table.status, table.id),
    index('orders_unassigned')
      .on(table.slotEnd)
      .where(isOneOf(table.status, unassignedStatuses)),
    index('orders_to_wake').on(table.wakeAt).where(isNotNull(table.wakeAt)),
    index('orders_overridden')
      .on(table.overriddenAt)
      .where(isNotNull(table.overriddenAt)),
  ],
)

export type OrderRow = typeof orders.$inferSelect

export const orderRef = () => uuid().references(() => orders.id)

const partOfOrder = () => ({
  orderId: orderRef().notNull(),
  id: uuid().notNull().$defaultFn(newId),
})

export const orderItems = pgTable(
  'order_items',
  {
    ...partOfOrder(),
    name: text().notNull(),
    weightGrams: integer().notNull(),
    quantity: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.id] })],
)

export const orderEvents = pgTable(
  'order_events',
  {
    ...partOfOrder(),
    /** The one partner who may see it. */
    partnerId: uuid(),
    status: text({ enum: eventStatuses }).notNull(),
    reason: text(),
    text: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.id] })],
)
