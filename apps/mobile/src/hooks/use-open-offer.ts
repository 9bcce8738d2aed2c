import {
  haversineM,
  type Offer,
  pickupPoint,
  type RejectRequest,
} from '@delivery-partner/rules'
import { useEffect } from 'react'
import { closeDatePicker } from '@/device/date-picker'
import { startRing, stopRing } from '@/device/ringer'
import { announce } from '@/device/screen-reader'
import { offerNotice } from '@/runtime/offer-alert'
import { heldKeys } from '@/sync/cache'
import { useAction } from './use-action'
import { useIsAppInFront } from './use-is-app-in-front'
import { useHeld, useSession, useStatus } from './use-session'

export const useOpenOffer = () => useHeld<Offer>(heldKeys.offer)

/** Rings for as long as the offer is on screen; behind other apps its notification does. */
export function useOfferAlarm(offer: Offer) {
  const isShowing = useIsAppInFront()
  const { title, body } = offerNotice(offer)

  useEffect(() => {
    if (!isShowing) return
    void closeDatePicker()
    startRing()
    return () => stopRing()
  }, [isShowing])

  useEffect(() => {
    if (isShowing) announce(`${title}. ${body}`)
  }, [isShowing, title, body])
}

export function useOfferAnswers(offer: Offer) {
  const session = useSession()
  return {
    accept: useAction(() => session.accept(offer)),
    reject: useAction((why: RejectRequest) => session.reject(offer, why)),
  }
}

/** Null until the phone has a position. */
export const useMetresToPickup = (offer: Offer) =>
  useStatus(
    ({ lastFix }) =>
      lastFix && Math.round(haversineM(lastFix, pickupPoint(offer))),
  )
