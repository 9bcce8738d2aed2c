import { pingsReply, pingsRequest } from '@delivery-partner/rules'
import type { Router } from '../platform/http/router'
import { createReportBatcher, takeReport } from './reports'

export function locationRoutes({ partner, platform }: Router) {
  const takeInBatch = createReportBatcher(platform)

  partner.write(
    'POST /locations',
    {
      summary: 'Send positions, and learn of the open offer and other news',
      body: pingsRequest,
      reply: pingsReply,
      withoutKey: ({ partnerId, body }) => takeInBatch({ partnerId, ...body }),
    },
    (work, { partnerId, body }) => takeReport(work, { partnerId, ...body }),
  )
}
