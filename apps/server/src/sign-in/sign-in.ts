import { takeOffline } from '../partners/duty'
import { lockPartner } from '../partners/partners'
import { partners } from '../partners/tables'
import { addBlankDocuments } from '../kyc/documents'
import type { Work } from '../platform/context'
import { newId } from '../platform/database/columns'
import { found } from '../platform/refusal'
import { spendSignInCode } from './codes'
import { endSession, startSession } from './sessions'
import type { TokenIssuer } from './tokens'

export async function signIn(
  work: Work,
  tokens: TokenIssuer,
  phone: string,
  code: string,
) {
  const refusal = await spendSignInCode(work, phone, code)
  if (refusal) return refusal

  const id = newId()
  // The update changes nothing; it locks and returns a partner who exists.
  const partner = found(
    await work.db
      .insert(partners)
      .values({ id, phone, createdAt: work.now, balanceAt: work.now })
      .onConflictDoUpdate({
        target: partners.phone,
        set: { createdAt: partners.createdAt },
      })
      .returning({ id: partners.id }),
  )
  const isNew = partner.id === id
  if (isNew) await addBlankDocuments(work, id)
  return {
    ...(await startSession(work, tokens, partner.id)),
    isNew,
    partnerId: partner.id,
  }
}

export async function signOut(work: Work, partnerId: string) {
  await takeOffline(work, await lockPartner(work, partnerId))
  await endSession(work, partnerId)
}
