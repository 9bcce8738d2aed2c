import {
  type BalanceChange,
  kycStatuses,
  vehicleTypes,
} from '@delivery-partner/rules'
import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { idColumn, instant, paise } from '../platform/database/columns'

export const partners = pgTable(
  'partners',
  {
    id: idColumn(),
    /** Null once erased, so that the number can sign up afresh. */
    phone: text().unique(),
    name: text(),
    dob: date(),
    vehicleType: text({ enum: vehicleTypes }),
    vehicleNumber: text(),
    licenceNumber: text(),
    licenceExpiry: date(),
    emergencyName: text(),
    emergencyPhone: text(),
    emergencyRelation: text(),

    isOnline: boolean().notNull().default(false),
    kycStatus: text({ enum: kycStatuses }).notNull().default('incomplete'),
    hasVerifiedAccount: boolean().notNull().default(false),
    starsTotal: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),

    // The kept balance. Only `moveMoney` writes these.
    totalDeliveries: integer().notNull().default(0),
    earnedPaise: paise(),
    adjustedPaise: paise(),
    paidOutPaise: paise(),
    onItsWayPaise: paise(),
    cashToHandInPaise: paise(),
    lastChange: jsonb().$type<BalanceChange>(),
    balanceAt: instant().notNull(),

    createdAt: instant().notNull(),
    deletionRequestedAt: instant(),
    erasedAt: instant(),
  },
  (table) => [
    // Dispatch relies on this, and so asks only whether a partner is online.
    check(
      'online_only_when_cleared',
      sql`not ${table.isOnline} or (${table.kycStatus} = 'approved' and ${table.hasVerifiedAccount} and ${table.deletionRequestedAt} is null)`,
    ),
    index('partners_by_licence_expiry').on(table.licenceExpiry),
    index('partners_leaving')
      .on(table.erasedAt)
      .where(sql`${table.deletionRequestedAt} is not null`),
  ],
)

export type PartnerRow = typeof partners.$inferSelect

export const partnerRef = () => uuid().references(() => partners.id)
