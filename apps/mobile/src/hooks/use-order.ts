import { isActive } from '@delivery-partner/rules'
import { useMemo } from 'react'
import { heldKeys } from '@/sync/cache'
import type { OrderHeld } from '@/sync/held-order'
import { isUnsent, withUnsentSteps } from '@/sync/queued-step'
import { useFetched } from './use-fetched'
import { useHeld, useSession, useStatus } from './use-session'

const useAllSteps = () => useStatus((status) => status.steps)

/** The order last accepted, with the partner's unsent steps laid over it. */
export function useHeldOrder() {
  const order = useHeld<OrderHeld>(heldKeys.order)?.order
  const steps = useAllSteps()
  return useMemo(
    () => (order ? withUnsentSteps(order, steps) : null),
    [order, steps],
  )
}

export function useActiveOrder() {
  const order = useHeldOrder()
  return order && isActive(order.status) ? order : null
}

/** Any of the partner's orders. The one held on the phone needs no network. */
export function useOrder(id: string) {
  const held = useHeldOrder()
  const isHeld = held?.id === id
  const { data, error, fetchStatus, refetch } = useFetched(
    ['orders', id],
    (api) => api.order(id),
    !isHeld,
  )
  return { data: isHeld ? held : data, error, fetchStatus, refetch }
}

export const useQueuedSteps = (orderId: string) =>
  useAllSteps().filter((step) => step.orderId === orderId)

export const useUnsentStepCount = () =>
  useStatus(({ steps }) => steps.filter(isUnsent).length)

/** A cancelled order stays here, across restarts too, until the partner has seen it. */
export function useCancellation() {
  const held = useHeld<OrderHeld>(heldKeys.order)
  const isNews = held?.order?.status === 'cancelled' && !held.isEndSeen
  return {
    order: isNews ? held.order : null,
    dismiss: useSession().markOrderEndSeen,
  }
}
