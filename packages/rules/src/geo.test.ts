import fc from 'fast-check'
import { expect, test } from 'vitest'
import { haversineM, pickupReach } from './geo'

const METRES_PER_DEGREE = 111_194.926_645
const degrees = (most) =>
  fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((micro) => micro / 1e6)
const point = fc.record({ lat: degrees(90), lng: degrees(180) })

/** By the straight chords to the point and to its opposite: another formula. */
function arcM(from, to) {
  const [one, other] = [from, to].map((place) => {
    const [lat, lng] = [place.lat, place.lng].map(
      (angle) => (angle * Math.PI) / 180,
    )
    return [
      Math.cos(lat) * Math.cos(lng),
      Math.cos(lat) * Math.sin(lng),
      Math.sin(lat),
    ]
  })
  const chord = (sign) =>
    Math.hypot(...one.map((part, axis) => part + sign * other[axis]))
  return ((Math.atan2(chord(-1), chord(1)) * 360) / Math.PI) * METRES_PER_DEGREE
}

test('the haversine is the distance over the globe, poles and date line included', () => {
  fc.assert(
    fc.property(point, point, (from, to) => {
      expect(haversineM(from, to)).toBeCloseTo(arcM(from, to), 0)
      expect(haversineM(from, from)).toBe(0)
    }),
    { seed: 1, numRuns: 1000 },
  )
})

const pickup = { lat: 19.07, lng: 72.87 }

test.each([
  [0, 0, false],
  [199.9, 200, false],
  [200.1, 201, true],
])(
  '%d m from the pickup shows as %i m; override needed: %s',
  (metres, distanceM, needsOverride) => {
    const position = { ...pickup, lat: pickup.lat + metres / METRES_PER_DEGREE }
    expect(pickupReach(position, pickup)).toEqual({ distanceM, needsOverride })
  },
)

test('with no position, pickup needs the override', () => {
  expect(pickupReach(null, pickup)).toEqual({
    distanceM: null,
    needsOverride: true,
  })
})
