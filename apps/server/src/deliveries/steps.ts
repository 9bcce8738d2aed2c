import {
  isActive,
  pickupPoint,
  pickupReach,
  type ProblemRequest,
  type StepRequest,
} from '@delivery-partner/rules'
import type { ShopStep } from '@delivery-partner/rules/ops'
import {
  changeOrder,
  notifyHolder,
  requireStep,
  wrongStatus,
} from '../orders/orders'
import type { OrderRow } from '../orders/tables'
import { earlier } from '../platform/clock'
import type { Work } from '../platform/context'
import { Refusal } from '../platform/refusal'
import { queueHandoverSms } from './handover-sms'

export async function takeShopStep(
  work: Work,
  order: OrderRow,
  { status }: { status: ShopStep },
) {
  requireStep(order, status)
  await changeOrder(work, order, { status }, { status })
  if (status === 'ready_for_pickup')
    await notifyHolder(work, order, 'order_ready')
}

/** Judged by where the partner was at the tap, however late it arrives. */
function usesOverride(
  order: OrderRow,
  { lat, lng, overrideReason }: StepRequest,
) {
  const position = lat == null || lng == null ? null : { lat, lng }
  const { distanceM, needsOverride } = pickupReach(position, pickupPoint(order))
  if (needsOverride && !overrideReason)
    throw new Refusal('too_far_from_pickup', { distanceM })
  return needsOverride
}

export async function takePartnerStep(
  work: Work,
  order: OrderRow,
  step: StepRequest,
) {
  const { status, lat, lng, overrideReason, at = work.now } = step
  requireStep(order, status)
  const overrides = status === 'picked_up' && usesOverride(order, step)
  const reason = overrides ? overrideReason : null
  await changeOrder(
    work,
    order,
    { status, ...(overrides && { overrideReason, overriddenAt: work.now }) },
    { status, reason, lat, lng, at: earlier(at, work.now) },
  )
  if (status === 'out_for_delivery') await queueHandoverSms(work, order.id)
}

export async function reportProblem(
  work: Work,
  order: OrderRow,
  { reason, text }: ProblemRequest,
) {
  if (!isActive(order.status)) throw wrongStatus(order)
  await changeOrder(
    work,
    order,
    { problem: reason },
    { status: 'problem_reported', reason, text },
  )
}
