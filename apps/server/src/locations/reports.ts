import type { PingsReply, PingsRequest } from '@delivery-partner/rules'
import {
  offerMoreAfterCommit,
  offerWaitingOrders,
} from '../dispatch/dispatcher'
import { listOpenOffers } from '../dispatch/offers'
import { listToAnnounce, markAnnounced } from '../notifications/inbox'
import { batched } from '../platform/batch'
import type { Context, Platform, Work } from '../platform/context'
import { storePings } from './store-pings'

type Report = PingsRequest & { partnerId: string }

async function store(context: Context, reports: Report[]) {
  await storePings(context, reports)
  for (const { partnerId, announced } of reports)
    if (announced?.length) await markAnnounced(context, partnerId, announced)
}

/** What each phone should know; for a phone in a pocket, its only news. */
async function readNews(context: Context, partnerIds: string[]) {
  const open = await listOpenOffers(context, partnerIds)
  const offers = new Map(open.map((offer) => [offer.partnerId, offer]))
  const notices = await listToAnnounce(context, partnerIds)
  return ({ partnerId }: Report): PingsReply => ({
    offer: offers.get(partnerId) ?? null,
    notifications: notices.get(partnerId) ?? [],
  })
}

export async function takeReport(work: Work, report: Report) {
  await store(work, [report])
  offerMoreAfterCommit(work, [report])
  return (await readNews(work, [report.partnerId]))(report)
}

/** Reports that arrive together share one commit, and are answered after it. */
export const createReportBatcher = (platform: Platform) =>
  batched(async (reports: Report[]) => {
    const partnerIds = reports.map(({ partnerId }) => partnerId)
    await store(platform.context(), reports)
    await platform.background.run(() =>
      offerWaitingOrders(platform, partnerIds),
    )
    return readNews(platform.context(), partnerIds)
  })
