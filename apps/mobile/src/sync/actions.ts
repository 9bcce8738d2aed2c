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
        const changed = await api.setOnline(isOnline)
        await Promise.all([
          partner.receive(changed),
          isOnline || offers.withdraw(),
        ])
      } finally {
        // A reply can be lost, or be overtaken by what operations did since.
        void catchUp.on('partner', 'offer')
      }
    },

    async changeProfile(profile: Partial<Profile>) {
      await partner.receive(await api.changeProfile(profile))
      outdate(cache, 'documents')
      void catchUp.on('partner')
    },

    async handOver(orderId: string, request: HandoverRequest) {
      await steps.drain()
      await onceOnly.handOver(orderId, request, async (key) => {
        try {
          const done = await api.handOver(orderId, request, key)
          await Promise.all([
            order.receive(done.order),
            balance.receive(done.balance),
          ])
        } catch (error) {
          const learning = catchUp.on('order', 'balance')
          if (error instanceof Refused) await learning
          throw error
        }
      })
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
      const isWon = () => order.active()?.id === target.refId
      if (target.kind === 'new_order' && !isWon()) {
        await catchUp.on('offer')
        if (offers.current()?.id === target.id) return
        if (!isWon()) await phone.tell({ type: 'tapped_offer_gone' })
      }
      await phone.tell({ type: 'push_opened', target })
    },
  }
}
