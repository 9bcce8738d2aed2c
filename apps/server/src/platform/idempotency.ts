import { DAY, type RefusalBody } from '@delivery-partner/rules'
import { and, eq, lt } from 'drizzle-orm'
import { shifted } from './clock'
import type { Context, Work } from './context'
import { found, Refusal } from './refusal'
import { idempotencyRecords as records } from './tables'

const KEPT_FOR_MS = 30 * DAY

interface KeyedRequest {
  key: string
  /** Null for operations. */
  partnerId: string | null
  /** All that makes it this request: the route and its cleaned input. */
  content: unknown
}

const partnerIn = (result: object) =>
  'partnerId' in result && typeof result.partnerId === 'string'
    ? result.partnerId
    : null

/** Runs `write` once for a key, in its transaction, and replays it after. */
export async function writeOnce<Result extends object>(
  work: Work,
  { key, partnerId, content }: KeyedRequest,
  write: () => Promise<Result | Refusal>,
): Promise<Result | Refusal> {
  const { db, cipher } = work
  const caller = partnerId ?? 'operations'
  const keyDigest = cipher.digest(key)
  const requestDigest = cipher.digest(JSON.stringify(content))
  const thisKey = and(
    eq(records.caller, caller),
    eq(records.keyDigest, keyDigest),
  )

  // A second request with this key waits here until the first one ends.
  const claimed = await db
    .insert(records)
    .values({ caller, keyDigest, requestDigest })
    .onConflictDoNothing()
    .returning({ caller: records.caller })

  if (!claimed.length) {
    const first = found(await db.select().from(records).where(thisKey))
    if (first.requestDigest !== requestDigest)
      throw new Refusal('idempotency_conflict')
    if (!first.outcome) throw new Refusal('not_found')
    const { result, refusal }: { result: Result; refusal?: RefusalBody } =
      JSON.parse(cipher.open(first.outcome))
    return refusal ? new Refusal(refusal.code, refusal) : result
  }

  const result = await write()
  const outcome =
    result instanceof Refusal ? { refusal: result.body } : { result }
  await db
    .update(records)
    .set({
      outcome: cipher.seal(JSON.stringify(outcome)),
      aboutPartnerId: partnerId ?? partnerIn(result),
      expiresAt: work.movedMoney ? null : shifted(work.now, KEPT_FOR_MS),
    })
    .where(thisKey)
  return result
}

/** The keys stay claimed, so that a late retry cannot write a second time. */
export async function forgetOutcomesAbout({ db }: Context, partnerId: string) {
  await db
    .update(records)
    .set({ outcome: null })
    .where(eq(records.aboutPartnerId, partnerId))
}

export async function pruneIdempotencyRecords({ db, now }: Context) {
  await db.delete(records).where(lt(records.expiresAt, now))
}
