import { and, eq, lte } from 'drizzle-orm'
import { batchedLookUp } from '../platform/batch'
import type { Platform, Work } from '../platform/context'
import { isAmong, newId } from '../platform/database/columns'
import type { SessionGate } from '../platform/http/guards'
import { Refusal } from '../platform/refusal'
import { sessions } from './tables'
import type { TokenIssuer } from './tokens'

export async function endSession(work: Work, partnerId: string) {
  const [ended] = await work.db
    .delete(sessions)
    .where(eq(sessions.partnerId, partnerId))
    .returning()
  if (ended) work.afterCommit(({ hub }) => hub.endSession(ended))
}

export async function startSession(
  work: Work,
  tokens: TokenIssuer,
  partnerId: string,
) {
  await endSession(work, partnerId)
  const session = { id: newId(), partnerId }
  await work.db.insert(sessions).values(session)
  return tokens.issue(session, 0)
}

/** A token lasts until its successor is used, so a lost reply can be retried. */
export async function refreshSession(
  { db }: Work,
  tokens: TokenIssuer,
  refreshToken: string,
) {
  const session = tokens.read('refresh', refreshToken)
  if (!session) throw new Refusal('unauthorized')
  const { id, partnerId, generation } = session
  const renewed = await db
    .update(sessions)
    .set({ generation })
    .where(
      and(
        eq(sessions.partnerId, partnerId),
        eq(sessions.id, id),
        lte(sessions.generation, generation),
      ),
    )
    .returning()
  if (!renewed.length) throw new Refusal('unauthorized')
  return tokens.issue(session, generation + 1)
}

/** Checks each request against the database; those arriving together share a query. */
export function createSessionGate(
  { database }: Platform,
  tokens: TokenIssuer,
): SessionGate {
  const currentSession = batchedLookUp('partnerId', (partnerIds) =>
    database.db
      .select()
      .from(sessions)
      .where(isAmong(sessions.partnerId, partnerIds)),
  )
  return {
    sessionOf: (accessToken) => tokens.read('access', accessToken),
    isLive: async ({ id, partnerId }) =>
      (await currentSession(partnerId))?.id === id,
  }
}
