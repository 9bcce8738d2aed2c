/** From accept to handover, in order. A partner has one such order at most. */
export const activeStatuses = [
  'accepted',
  'packing',
  'ready_for_pickup',
  'picked_up',
  'out_for_delivery',
] as const

/** Nobody holds the order or an offer of it; it goes out when somebody can. */
export const unassignedStatuses = ['waiting', 'rejected', 'expired'] as const

export const orderStatuses = [
  ...unassignedStatuses,
  'offered',
  ...activeStatuses,
  'delivered',
  'cancelled',
] as const
export type OrderStatus = (typeof orderStatuses)[number]

/** Each step of a delivery: the status it follows, and who takes it. */
export const orderSteps = {
  packing: { from: 'accepted', by: 'shop' },
  ready_for_pickup: { from: 'packing', by: 'shop' },
  picked_up: { from: 'ready_for_pickup', by: 'partner' },
  out_for_delivery: { from: 'picked_up', by: 'partner' },
  delivered: { from: 'out_for_delivery', by: 'handover' },
} as const satisfies Partial<
  Record<OrderStatus, { from: OrderStatus; by: string }>
>
export type OrderStep = keyof typeof orderSteps

const oneOf =
  <Status extends string>(statuses: readonly Status[]) =>
  (status: string): status is Status =>
    statuses.some((listed) => listed === status)

export const isActive = oneOf(activeStatuses)
export const isUnassigned = oneOf(unassignedStatuses)
export const isFinished = oneOf(['delivered', 'cancelled'])

/** How an offer can close for a partner who did not win it. */
export const offerEndings = [
  'taken',
  'expired',
  'rejected',
  'cancelled',
] as const
export type OfferEnding = (typeof offerEndings)[number]

/** A won offer stays `accepted` until its order is delivered or cancelled. */
export const offerStatuses = [
  'open',
  'accepted',
  'delivered',
  ...offerEndings,
] as const

export const payoutStatuses = [
  'requested',
  'processing',
  'completed',
  'failed',
] as const
export type PayoutStatus = (typeof payoutStatuses)[number]

export const nextPayoutStatuses: Record<PayoutStatus, readonly PayoutStatus[]> =
  {
    requested: ['processing', 'failed'],
    processing: ['completed', 'failed'],
    completed: [],
    failed: [],
  }
