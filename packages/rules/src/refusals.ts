import type { InputCause } from './typed/causes'

/** Every refusal: its HTTP status and its English message. */
export const refusals = {
  invalid_input: [400, 'check the highlighted details'],
  unauthorized: [401, 'sign in again'],
  not_found: [404, 'not found'],
  too_large: [413, 'the request is too large'],
  rate_limited: [429, 'too many tries, wait and try again'],
  idempotency_conflict: [409, 'this key was used for a different request'],

  wrong_code: [400, 'wrong code'],
  code_expired: [400, 'this code no longer works, ask for a new one'],
  sms_failed: [424, 'the SMS could not be sent, try again'],

  kyc_not_approved: [409, 'your documents must be approved first'],
  no_verified_account: [409, 'a verified bank account is needed'],
  deletion_requested: [409, 'this account is being deleted'],
  balance_remaining: [409, 'withdraw your balance first'],
  order_active: [409, 'finish your active order first'],
  account_pending: [409, 'an account being checked cannot be deleted'],
  last_verified_account: [409, 'your last verified account cannot be deleted'],
  account_not_verified: [409, 'this bank account is not verified'],
  too_many_accounts: [409, 'delete a bank account before adding another'],

  offer_expired: [409, 'offer expired'],
  order_taken: [409, 'order taken'],
  order_cancelled: [409, 'order cancelled'],
  order_code_in_use: [409, 'another order has this code'],
  wrong_status: [409, 'this step does not fit the current status'],
  too_far_from_pickup: [409, 'you are not within 200 m of the pickup'],
  cash_not_confirmed: [409, 'confirm that you collected the cash'],
  wrong_otp: [400, 'wrong code'],
  order_locked: [423, 'contact support'],
  no_resends_left: [429, 'the code cannot be sent again, contact support'],

  minimum_payout: [400, 'minimum ₹100'],
  payout_open: [409, 'another payout is still on its way'],
  insufficient_balance: [409, 'that is more than the available balance'],
  more_than_cash_held: [409, 'that is more than the cash to hand in'],
} as const satisfies Record<string, readonly [number, string]>

export type RefusalCode = keyof typeof refusals

export interface RefusalDetails {
  /** `invalid_input`: the cause for each field, in English. */
  fields?: Record<string, string>
  /** `invalid_input`: the same as keys, where the cause has one. */
  fieldCauses?: Record<string, InputCause>
  /** `too_far_from_pickup`: null without a position. */
  distanceM?: number | null
  /** `wrong_otp` and `wrong_code`. */
  attemptsLeft?: number
  /** `wrong_status`: the status that the thing has now. */
  status?: string
  /** `rate_limited`. */
  retryAfterSeconds?: number
}

export interface RefusalBody extends RefusalDetails {
  code: RefusalCode
  message: string
}
