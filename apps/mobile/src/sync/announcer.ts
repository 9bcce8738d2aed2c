import type { Notification, NotificationKind } from '@delivery-partner/rules'
import { z } from 'zod'
import { outdate, type Topic } from './cache'
import type { Parts } from './parts'

const IDS_REMEMBERED = 200

// An offer is left out, as it has an alert of its own.
const topicsOf: Partial<Record<NotificationKind, Topic[]>> = {
  order_update: ['orders'],
  kyc: ['documents'],
  payout: ['payouts', 'transactions'],
  general: ['bankAccounts'],
}

export function createAnnouncer({ phone, cache, saved, signedInAt }: Parts) {
  const announced = saved('announced', {
    shape: z.array(z.string()),
    empty: [],
  })

  return {
    ids: announced.get,

    /** Announces it once, however many roads bring it. True if it was news. */
    async announce(notification: Notification) {
      const { id, kind, createdAt } = notification
      const topics = topicsOf[kind]
      const isOld =
        Date.parse(createdAt) < signedInAt || announced.get().includes(id)
      if (!topics || isOld) return false
      outdate(cache, 'inbox', ...topics)
      await announced.set([...announced.get(), id].slice(-IDS_REMEMBERED))
      await phone.tell({ type: 'notified', notification })
      return true
    },
  }
}
