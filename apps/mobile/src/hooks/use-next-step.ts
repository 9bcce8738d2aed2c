import {
  type Order,
  type PartnerStep,
  pickupPoint,
  pickupReach,
  type Point,
} from '@delivery-partner/rules'
import { useState } from 'react'
import { haptics } from '@/device/haptics'
import { whereabouts } from '@/runtime/whereabouts'
import { useAction } from './use-action'
import { useSession, useStatus } from './use-session'

interface Tap extends Partial<Point> {
  at: string
}

function nextStepOf({ status }: Order, isCutOff: boolean) {
  if (status === 'out_for_delivery') return 'handover'
  if (status === 'picked_up') return 'out_for_delivery'
  // With no signal the phone cannot learn that the order is ready.
  return status === 'ready_for_pickup' || isCutOff
    ? 'picked_up'
    : 'wait_for_shop'
}

export function useNextStep(order: Order) {
  const session = useSession()
  const isCutOff = useStatus(({ link }) => link === 'down')
  const [tooFar, setTooFar] = useState<{
    tap: Tap
    distanceM: number | null
  } | null>(null)

  async function record(
    status: PartnerStep,
    tap: Tap,
    overrideReason?: string,
  ) {
    await session.takeStep({
      orderId: order.id,
      status,
      ...tap,
      overrideReason,
    })
    setTooFar(null)
    haptics.success()
  }

  const take = useAction(async (status: PartnerStep) => {
    const at = new Date(session.now()).toISOString()
    // Only pickup is judged by its position, so only pickup waits for a fresh one.
    const fix =
      status === 'picked_up'
        ? await whereabouts()
        : session.status.getState().lastFix
    const tap = { at, lat: fix?.lat, lng: fix?.lng }
    const { distanceM, needsOverride } = pickupReach(fix, pickupPoint(order))
    if (status === 'picked_up' && needsOverride) setTooFar({ tap, distanceM })
    else await record(status, tap)
  })

  const override = useAction(async (reason: string) => {
    if (tooFar) await record('picked_up', tooFar.tap, reason)
  })

  return {
    next: nextStepOf(order, isCutOff),
    take,
    tooFar,
    override,
    dismissWarning: () => setTooFar(null),
  } as const
}
