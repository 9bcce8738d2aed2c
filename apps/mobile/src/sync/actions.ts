import type {
  HandoverRequest,
  PayoutRequest,
  ProblemRequest,
  Profile,
} from '@delivery-partner/rules'
import { Refused } from '../utils/failure'
import { succeeds } from '../utils/promises'
import { outdate } from './cache'
import type { Mirror } from './mirror'
import { createOnceOnlyWrites } from './once-only'
import type { Parts } from './parts'
import type { PushTarget } from './push-channel'

/** What a partner can do that changes the mirrored state. */
export function createActions(
  parts: Parts,
  { partner, balance, offers, order, answers, steps, catchUp }: Mirror,
) {
  const { phone, api, cache } = parts
  const onceOnly = createOnceOnlyWrites(parts)

  return {
    accept: answers.accept,
    reject: answers.reject,
    takeStep: steps.take,
    markOrderEndSeen: order.markEndSeen,

    async setOnline(isOnline: boolean) {
      try {
        await partner.receive(await api.setOnline(isOnline))
      } catch (error) {
        // The server may have made the change, or know why it cannot be made.
        void catchUp.on('partner')
        throw error
      }
      if (!isOnline) await offers.withdraw()
    },

    async changeProfile(profile: Partial<Profile>) {
      await partner.receive(await api.changeProfile(profile))
      outdate(cache, 'documents')
    },

    async handOver(orderId: string, request: HandoverRequest) {
      await steps.drain()
      try {
        const done = await onceOnly.handOver(orderId, request)
        await Promise.all([
          order.receive(done.order),
          balance.receive(done.balance),
        ])
      } catch (error) {
        const learning = catchUp.on('order', 'balance')
        if (error instanceof Refused) await learning
        throw error
      }
    },

    resendCode: async (orderId: string) =>
      order.receive(await onceOnly.resendCode(orderId)),

    reportProblem: async (orderId: string, problem: ProblemRequest) =>
      order.receive(await api.reportProblem(orderId, problem)),

    requestPayout: (request: PayoutRequest) =>
      onceOnly.requestPayout(request).finally(() => void catchUp.on('balance')),

    /** A tap on a notification, in the inbox or in the system's tray. */
    async openNotification(target: PushTarget) {
      void succeeds(() => api.markRead(target.id)).then(() =>
        outdate(cache, 'inbox'),
      )
      if (target.kind === 'new_order' && order.active()?.id !== target.refId) {
        await catchUp.on('offer')
        if (offers.current()?.id === target.id) return
        await phone.tell({ type: 'tapped_offer_gone' })
      }
      await phone.tell({ type: 'push_opened', target })
    },
  }
}
