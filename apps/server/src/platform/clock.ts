/** Epoch milliseconds. Handed in, so that tests can move time. */
export type Clock = () => number

/** ISO 8601 in UTC, as rows and replies hold it. These sort as text. */
export type Instant = string

export const instantAt = (time: number): Instant => new Date(time).toISOString()

export const shifted = (instant: Instant, ms: number) =>
  instantAt(Date.parse(instant) + ms)

export const earlier = (one: Instant, other: Instant) =>
  one < other ? one : other
