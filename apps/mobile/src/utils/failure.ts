import type { RefusalBody } from '@delivery-partner/rules'

/** The server understood the request and said no. */
export class Refused extends Error {
  override readonly name = 'Refused'
  readonly status: number
  readonly body: RefusalBody

  constructor(status: number, body: RefusalBody) {
    super(body.message)
    this.status = status
    this.body = body
  }
}

/** No answer came, so the request may or may not have been carried out. */
export class NoConnection extends Error {
  override readonly name = 'NoConnection'
}

/** The phone's storage is full or cannot be read. */
export class NotStored extends Error {
  override readonly name = 'NotStored'
}

/** A no that sending the same request again would not change. */
export const isFinalRefusal = (error: unknown): error is Refused =>
  error instanceof Refused && error.status !== 401 && error.status !== 429
