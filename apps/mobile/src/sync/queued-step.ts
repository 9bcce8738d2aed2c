import {
  activeStatuses,
  isActive,
  type Order,
  partnerSteps,
} from '@delivery-partner/rules'
import { z } from 'zod'

export const queuedStep = z.object({
  /** Its idempotency key. */
  id: z.string(),
  orderId: z.string(),
  status: z.enum(partnerSteps),
  at: z.string(),
  lat: z.number().optional(),
  lng: z.number().optional(),
  overrideReason: z.string().optional(),
  state: z.enum(['waiting', 'waiting_for_shop', 'refused']),
  refusal: z.object({ code: z.string(), message: z.string() }).optional(),
})
export type QueuedStep = z.infer<typeof queuedStep>

export const isUnsent = (step: QueuedStep) => step.state !== 'refused'

const PROGRESS: readonly string[] = [...activeStatuses, 'delivered']

export const hasReached = (status: string, step: string) =>
  PROGRESS.indexOf(status) >= PROGRESS.indexOf(step)

/** The order as the partner has left it, with their unsent steps taken. */
export function withUnsentSteps(order: Order, steps: QueuedStep[]): Order {
  const last = steps
    .filter((step) => step.orderId === order.id && isUnsent(step))
    .at(-1)
  const isAhead =
    last && isActive(order.status) && !hasReached(order.status, last.status)
  return isAhead ? { ...order, status: last.status } : order
}
