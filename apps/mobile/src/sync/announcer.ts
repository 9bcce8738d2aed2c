import type { Notification, NotificationKind } from '@delivery-partner/rules'
import { z } from 'zod'
import { outdate, type Topic } from './cache'
import type { Parts } from './parts'

const IDS_REMEMBERED = 200

const topicsOf: Record<NotificationKind, Topic[]> = {
  new_order: [],
  order_update: ['orders'],
  kyc: ['documents'],
  payout: ['payouts', 'transactions'],
  general: ['bankAccounts'],
}

/** Announces each notification once, however many roads bring it. True if it was new. */
export function createAnnouncer({ phone, cache, saved }: Parts) {
  const announced = saved('announced', {
    shape: z.array(z.string()),
    empty: [],
  })

  return async function announce(notification: Notification) {
    const { id, kind } = notification
    // An offer has an alert of its own.
    if (kind === 'new_order' || announced.get().includes(id)) return false
    outdate(cache, 'inbox', ...topicsOf[kind])
    await announced.set([...announced.get(), id].slice(-IDS_REMEMBERED))
    await phone.tell({ type: 'notified', notification })
    return true
  }
}
