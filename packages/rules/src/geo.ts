import { limits } from './limits'

export interface Point {
  lat: number
  lng: number
}

export const EARTH_RADIUS_M = 6_371_000

const radians = (degrees: number) => (degrees * Math.PI) / 180

export function haversineM(from: Point, to: Point) {
  const halfChordSquared =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2
  return (
    2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(halfChordSquared)))
  )
}

export const pickupPoint = (order: {
  pickupLat: number
  pickupLng: number
}) => ({
  lat: order.pickupLat,
  lng: order.pickupLng,
})

export const dropPoint = (order: { dropLat: number; dropLng: number }) => ({
  lat: order.dropLat,
  lng: order.dropLng,
})

/** The 200 m rule. Without a position, pickup needs the override too. */
export function pickupReach(position: Point | null, pickup: Point) {
  const distanceM = position && Math.ceil(haversineM(position, pickup))
  const needsOverride = distanceM === null || distanceM > limits.pickupRadiusM
  return { distanceM, needsOverride }
}
