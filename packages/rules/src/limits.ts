export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** The sizes and counts that the app and the server both enforce. */
export const limits = {
  nameLength: 100,
  addressLength: 500,
  reasonLength: 500,
  orderCodeLength: 64,
  itemsPerOrder: 200,
  partnersPerOffer: 500,
  pageSize: 100,
  pingsPerRequest: 500,
  fileBytes: 5 * 1024 * 1024,
  imageLongEdgePx: 1600,
  amountPaise: 10_00_000_00,
  minimumPayoutPaise: 100_00,
  pickupRadiusM: 200,
  signInCodeDigits: 6,
  handoverCodeDigits: 4,
  handoverAttempts: 5,
  handoverResends: 3,
  minimumAgeYears: 18,
} as const
