import {
  isUnassigned,
  type NoticeKey,
  type OrderStep,
  orderSteps,
} from '@delivery-partner/rules'
import { eq } from 'drizzle-orm'
import { notify } from '../notifications/notify'
import type { Context, Work } from '../platform/context'
import { found, Refusal } from '../platform/refusal'
import { orderEvents, orderItems, type OrderRow, orders } from './tables'

type NewEvent = Omit<typeof orderEvents.$inferInsert, 'orderId' | 'at'> & {
  at?: string
}

/** Every change to an order starts here, before any partner is locked. */
export const lockOrder = async ({ db }: Work, id: string) =>
  found(
    await db
      .select()
      .from(orders)
      .where(eq(orders.id, id))
      .for('no key update'),
  )

export async function lockOwnOrder(work: Work, partnerId: string, id: string) {
  const order = await lockOrder(work, id)
  if (order.partnerId !== partnerId) throw new Refusal('not_found')
  return order
}

export const wrongStatus = ({ status }: OrderRow) =>
  status === 'cancelled'
    ? new Refusal('order_cancelled')
    : new Refusal('wrong_status', { status })

export function requireStep(order: OrderRow, step: OrderStep) {
  if (order.status !== orderSteps[step].from) throw wrongStatus(order)
}

/** Changes a locked order, records the event, and tells the partner who holds it. */
export async function changeOrder(
  work: Work,
  before: OrderRow,
  change: Partial<OrderRow>,
  event?: NewEvent,
) {
  const version = before.version + 1
  const order = { ...before, ...change, version }
  const { id: orderId, partnerId, status } = order
  await work.db
    .update(orders)
    .set({ ...change, version })
    .where(eq(orders.id, orderId))
  if (event)
    await work.db
      .insert(orderEvents)
      .values({ orderId, partnerId, at: work.now, ...event })
  if (partnerId && !isUnassigned(status))
    work.tell(partnerId, 'order_update', {
      orderId,
      version,
      status,
      reason: order.cancelReason ?? undefined,
    })
  return order
}

export async function notifyHolder(
  work: Work,
  { id, partnerId, code }: OrderRow,
  notice: NoticeKey,
  params?: Record<string, string>,
) {
  if (partnerId) await notify(work, partnerId, notice, id, { code, ...params })
}

export const listItems = ({ db }: Context, orderId: string) =>
  db
    .select()
    .from(orderItems)
    .where(eq(orderItems.orderId, orderId))
    .orderBy(orderItems.id)

export const listEvents = ({ db }: Context, orderId: string) =>
  db
    .select()
    .from(orderEvents)
    .where(eq(orderEvents.orderId, orderId))
    .orderBy(orderEvents.id)
