import type { Balance } from '@delivery-partner/rules'
import type { PartnerRow } from '../partners/tables'

/** The figures kept on a partner's row, which the audit can recompute. */
export const keptFigures = [
  'totalDeliveries',
  'earnedPaise',
  'adjustedPaise',
  'paidOutPaise',
  'onItsWayPaise',
  'cashToHandInPaise',
] as const
export type KeptFigure = (typeof keptFigures)[number]

export const availablePaise = (partner: PartnerRow) =>
  partner.earnedPaise +
  partner.adjustedPaise -
  partner.paidOutPaise -
  partner.onItsWayPaise

export const balanceOf = (partner: PartnerRow): Balance => ({
  availablePaise: availablePaise(partner),
  earnedPaise: partner.earnedPaise,
  adjustedPaise: partner.adjustedPaise,
  paidOutPaise: partner.paidOutPaise,
  onItsWayPaise: partner.onItsWayPaise,
  cashToHandInPaise: partner.cashToHandInPaise,
  lastChange: partner.lastChange,
  at: partner.balanceAt,
})
