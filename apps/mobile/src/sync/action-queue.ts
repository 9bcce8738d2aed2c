import { z } from 'zod'
import { isFinalRefusal, type Refused } from '../utils/failure'
import { coalesced } from '../utils/promises'
import type { HeldOrder } from './held-order'
import type { Parts } from './parts'
import {
  hasReached,
  isUnsent,
  type QueuedStep,
  queuedStep,
} from './queued-step'

type Tap = Omit<QueuedStep, 'id' | 'state' | 'refusal'>

/** Steps are stored first, then sent strictly in order until the server has them. */
export function createActionQueue(
  { phone, api, status, saved }: Parts,
  order: HeldOrder,
) {
  const queue = saved('steps', {
    shape: z.array(queuedStep),
    empty: [],
    onChange: (steps) => status.setState({ steps }),
    outlastsSignOut: true,
  })

  const remove = ({ id }: QueuedStep) =>
    queue.set(queue.get().filter((step) => step.id !== id))

  const mark = ({ id }: QueuedStep, change: Partial<QueuedStep>) =>
    queue.set(
      queue
        .get()
        .map((step) => (step.id === id ? { ...step, ...change } : step)),
    )

  async function send({ id, orderId, state, refusal, ...request }: QueuedStep) {
    const reply = await api.takeStep(orderId, request, id)
    // A repeat gets the first reply again, which may be from before the order ended.
    await (order.active()?.id === orderId
      ? order.receive(reply)
      : order.refresh())
  }

  async function settleRefused(step: QueuedStep, refused: Refused) {
    const { code, message, status: now = '' } = refused.body
    if (
      step.status === 'picked_up' &&
      (now === 'accepted' || now === 'packing')
    )
      return mark(step, { state: 'waiting_for_shop' })
    // First, so that the step stays owed until the order that refused it is known.
    await order.refresh()
    if (hasReached(now, step.status)) return remove(step)
    await mark(step, { state: 'refused', refusal: { code, message } })
    await phone.tell({ type: 'step_refused', refusal: refused })
  }

  /** Rejects when the server cannot be reached, leaving the rest queued. */
  const drain = coalesced(async () => {
    await queue.recover()
    for (const step of queue.get().filter(isUnsent)) {
      const first = queue
        .get()
        .find((other) => other.orderId === step.orderId && isUnsent(other))
      if (first?.id !== step.id) continue
      try {
        await send(step)
        await remove(step)
      } catch (error) {
        if (!isFinalRefusal(error)) throw error
        await settleRefused(step, error)
      }
    }
  })

  /** Resolves once the step is safe: stored here, or failing that on the server. */
  async function take(tap: Tap) {
    const step: QueuedStep = { ...tap, id: phone.randomId(), state: 'waiting' }
    try {
      await queue.commit((steps) => {
        const unsent = steps.filter(isUnsent)
        const isRepeat = unsent.some(
          ({ orderId, status }) =>
            orderId === tap.orderId && status === tap.status,
        )
        return isRepeat ? unsent : [...unsent, step]
      })
    } catch (notStored) {
      return drain()
        .then(() => send(step))
        .catch((error: unknown) =>
          Promise.reject(isFinalRefusal(error) ? error : notStored),
        )
    }
    drain().catch(() => {})
  }

  return { take, drain }
}

export type ActionQueue = ReturnType<typeof createActionQueue>
