import {
  isActive,
  type Order,
  orderSchema,
  type OrderUpdate,
} from '@delivery-partner/rules'
import { z } from 'zod'
import { isFinalRefusal } from '../utils/failure'
import { heldKeys, outdate } from './cache'
import type { OpenOffer } from './open-offer'
import type { Parts } from './parts'

const heldShape = z.object({
  /** Kept after it ends, so that a late copy cannot bring it back. */
  order: orderSchema.nullable(),
  isEndSeen: z.boolean(),
})
export type OrderHeld = z.infer<typeof heldShape>

const NO_ORDER: OrderHeld = { order: null, isEndSeen: false }

/** The one home of the order that the partner last accepted. */
export function createHeldOrder(
  { phone, clock, api, cache, saved }: Parts,
  offers: OpenOffer,
) {
  const held = saved('order', {
    shape: heldShape,
    empty: NO_ORDER,
    onChange: (value) => cache.setQueryData(heldKeys.order, value),
  })

  function active() {
    const { order } = held.get()
    return order && isActive(order.status) ? order : null
  }

  async function receive(order: Order) {
    const { order: before, isEndSeen } = held.get()
    const isSame = before?.id === order.id
    if (
      before &&
      (isSame
        ? order.version < before.version
        : clock.isOutdated(order.offeredAt, before.offeredAt))
    )
      return

    if (order.status !== before?.status) outdate(cache, 'orders')
    await Promise.all([
      held.set({ order, isEndSeen: isSame && isEndSeen }),
      offers.close(order.offerId, 'accepted'),
      !isSame &&
        isActive(order.status) &&
        phone.tell({ type: 'order_won', orderId: order.id }),
    ])
  }

  async function readEnding({ id }: Order) {
    try {
      await receive(await api.order(id))
    } catch (error) {
      if (!isFinalRefusal(error)) throw error
      // The server has no such order, as after a restore from backup.
      if (held.get().order?.id === id) await held.set(NO_ORDER)
    }
  }

  return {
    active,
    receive,

    /** Shows a frame's status at once; the rest of the order follows by `refresh`. */
    async update({ orderId, version, status, reason }: OrderUpdate) {
      const { order } = held.get()
      if (order?.id === orderId && order.version < version)
        await receive({
          ...order,
          version,
          status,
          cancelReason: reason ?? null,
        })
    },

    async refresh() {
      const { order } = await api.activeOrder()
      const last = held.get().order
      const hasEndedUnread =
        last && last.id !== order?.id && !last.deliveredAt && !last.cancelledAt
      if (hasEndedUnread) await readEnding(last)
      if (order) await receive(order)
    },

    markEndSeen: () => held.set({ ...held.get(), isEndSeen: true }),
  }
}

export type HeldOrder = ReturnType<typeof createHeldOrder>
