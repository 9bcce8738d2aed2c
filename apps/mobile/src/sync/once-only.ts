import {
  type HandoverRequest,
  MINUTE,
  type PayoutRequest,
} from '@delivery-partner/rules'
import { z } from 'zod'
import { isFinalRefusal, Refused } from '../utils/failure'
import type { Parts } from './parts'

/**
 * Writes that are never queued and must never happen twice. Each keeps its
 * idempotency key, across restarts too, until the server's answer is known.
 */
export function createOnceOnlyWrites({ phone, clock, api, saved }: Parts) {
  const unanswered = saved('keys', {
    shape: z.record(z.string(), z.string()),
    empty: {},
    outlastsSignOut: true,
  })

  async function keyed<Reply>(
    job: string,
    send: (key: string) => Promise<Reply>,
    { mustStore = false } = {},
  ) {
    const fresh = phone.randomId()
    const withKey = (keys: Record<string, string>) => ({
      [job]: fresh,
      ...keys,
    })
    await unanswered.commit(withKey).catch((notStored: unknown) => {
      if (mustStore) throw notStored
      return unanswered.set(withKey(unanswered.get()))
    })

    function forget() {
      const { [job]: spent, ...others } = unanswered.get()
      return unanswered.set(others)
    }
    try {
      const reply = await send(unanswered.get()[job] ?? fresh)
      await forget()
      return reply
    } catch (error) {
      if (isFinalRefusal(error)) await forget()
      throw error
    }
  }

  return {
    /** The same digits are a retry until `attempt` has settled; others are a new attempt. */
    handOver: (
      orderId: string,
      { code, cashCollected }: HandoverRequest,
      attempt: (key: string) => Promise<void>,
    ) =>
      keyed('handover', (key) =>
        attempt([key, orderId, code, cashCollected].join()),
      ),

    resendCode: (orderId: string) =>
      keyed('resend', (key) => api.resendCode(orderId, key + orderId)),

    /** `earlier` means that a request whose reply was lost had gone through instead. */
    async requestPayout(request: PayoutRequest) {
      try {
        const payout = await keyed(
          'payout',
          (key) => api.requestPayout(request, key),
          { mustStore: true },
        )
        return clock.now() - Date.parse(payout.requestedAt) > MINUTE
          ? 'earlier'
          : 'requested'
      } catch (error) {
        if (
          error instanceof Refused &&
          error.body.code === 'idempotency_conflict'
        )
          return 'earlier'
        throw error
      }
    },
  }
}
