import { MINUTE, SECOND } from '@delivery-partner/rules'
import { sendHandoverCodes } from './deliveries/handover-sms'
import { meetDeadlines } from './dispatch/deadlines'
import { rejectExpiredLicences } from './kyc/licence-expiry'
import { prunePings } from './locations/presence'
import { finishErasures } from './partners/deletion'
import type { Platform } from './platform/context'
import { pruneIdempotencyRecords } from './platform/idempotency'
import { pruneSignInCodes } from './sign-in/codes'

async function tidyUp(platform: Platform) {
  for (const prune of [pruneSignInCodes, pruneIdempotencyRecords, prunePings])
    await prune(platform.context())
  await platform.database.maintain?.()
}

interface Job {
  everyMs: number
  /** May give the milliseconds after which it wants to run sooner. */
  run(platform: Platform): Promise<number | void>
}

/** Every server runs all of these; each is safe beside itself on another. */
export const jobs: Job[] = [
  { everyMs: SECOND / 2, run: meetDeadlines },
  { everyMs: SECOND, run: sendHandoverCodes },
  { everyMs: 10 * SECOND, run: rejectExpiredLicences },
  { everyMs: MINUTE, run: finishErasures },
  { everyMs: 10 * MINUTE, run: tidyUp },
]
