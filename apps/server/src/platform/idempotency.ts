import { DAY, type RefusalBody } from '@delivery-partner/rules'
import { and, arrayContains, eq, lt } from 'drizzle-orm'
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

const OPERATIONS = 'operations'

const recordOf = (caller: string, keyDigest: string) =>
  and(eq(records.caller, caller), eq(records.keyDigest, keyDigest))

const partnersIn = (json: string) => [
  ...new Set(json.match(/(?<="partnerId":")[^"]+/g)),
]

/** Runs `write` once for a key, in its transaction, and replays it after. */
export async function writeOnce<Result extends object>(
  work: Work,
  { key, partnerId, content }: KeyedRequest,
  write: () => Promise<Result | Refusal>,
): Promise<Result | Refusal> {
  const { db, cipher } = work
  const caller = partnerId ?? OPERATIONS
  const keyDigest = cipher.digest(key)
  const requestDigest = cipher.digest(JSON.stringify(content))
  const thisKey = recordOf(caller, keyDigest)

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
  const outcome = JSON.stringify(
    result instanceof Refusal ? { refusal: result.body } : { result },
  )
  await db
    .update(records)
    .set({
      outcome: cipher.seal(outcome),
      aboutPartnerIds: partnerId ? null : partnersIn(outcome),
      expiresAt: work.movedMoney ? null : shifted(work.now, KEPT_FOR_MS),
    })
    .where(thisKey)
  return result
}

/**
 * Forgets what a partner was answered. In what operations were answered, each
 * thing of that partner's becomes what `redact` leaves of it. The keys stay
 * claimed, so that a late retry cannot write a second time.
 */
export async function redactOutcomes(
  { db, cipher }: Context,
  partnerId: string,
  redact: (thing: Record<string, unknown>) => object | null,
) {
  await db
    .update(records)
    .set({ outcome: null })
    .where(eq(records.caller, partnerId))

  const naming = await db
    .select()
    .from(records)
    .where(arrayContains(records.aboutPartnerIds, [partnerId]))
    .orderBy(records.keyDigest)
    .for('no key update')
  for (const { keyDigest, outcome } of naming) {
    if (!outcome) continue
    const left = JSON.parse(cipher.open(outcome), (_, value) =>
      value?.partnerId === partnerId ? redact(value) : value,
    )
    await db
      .update(records)
      .set({ outcome: left.result && cipher.seal(JSON.stringify(left)) })
      .where(recordOf(OPERATIONS, keyDigest))
  }
}

export async function pruneIdempotencyRecords({ db, now }: Context) {
  await db.delete(records).where(lt(records.expiresAt, now))
}
