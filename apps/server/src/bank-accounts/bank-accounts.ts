import {
  accountDeletionRefusal,
  type BankAccountRequest,
} from '@delivery-partner/rules'
import type { BankReview } from '@delivery-partner/rules/ops'
import { desc, eq } from 'drizzle-orm'
import { notify } from '../notifications/notify'
import { setStanding } from '../partners/duty'
import { lockOwnerOf, lockPresentPartner } from '../partners/partners'
import type { Context, Work } from '../platform/context'
import { found, Refusal } from '../platform/refusal'
import { type BankAccountRow, bankAccounts } from './tables'

const MOST_ACCOUNTS = 20

export const listAccounts = ({ db }: Context, partnerId: string) =>
  db
    .select()
    .from(bankAccounts)
    .where(eq(bankAccounts.partnerId, partnerId))
    .orderBy(desc(bankAccounts.id))

async function lockAccounts(work: Work, partnerId: string) {
  await lockPresentPartner(work, partnerId)
  return listAccounts(work, partnerId)
}

export const accountWithId = (accounts: BankAccountRow[], id: string) =>
  found(accounts.filter((account) => account.id === id))

const updateAccount = async (
  { db }: Work,
  id: string,
  change: Partial<BankAccountRow>,
) =>
  found(
    await db
      .update(bankAccounts)
      .set(change)
      .where(eq(bankAccounts.id, id))
      .returning(),
  )

/** Keeps one verified account primary while there is any. True if there is. */
async function settlePrimary(work: Work, partnerId: string) {
  const verified = (await listAccounts(work, partnerId)).filter(
    ({ status }) => status === 'verified',
  )
  const oldest = verified.at(-1)
  if (oldest && !verified.some(({ isPrimary }) => isPrimary))
    await updateAccount(work, oldest.id, { isPrimary: true })
  return verified.length > 0
}

// A number is unique within a bank, which an IFSC's first four letters name.
const bankOf = (ifsc: string) => ifsc.slice(0, 4)

export async function addAccount(
  work: Work,
  partnerId: string,
  { holderName, accountNumber, ifsc }: BankAccountRequest,
) {
  const { db, cipher } = work
  const accounts = await lockAccounts(work, partnerId)
  const held = accounts.find(
    (account) =>
      bankOf(account.ifsc) === bankOf(ifsc) &&
      cipher.open(account.accountEncrypted) === accountNumber,
  )
  if (held?.status === 'verified') return held
  if (held)
    return updateAccount(work, held.id, { holderName, ifsc, status: 'pending' })
  if (accounts.length >= MOST_ACCOUNTS) throw new Refusal('too_many_accounts')

  const account = {
    partnerId,
    holderName,
    ifsc,
    accountLast4: accountNumber.slice(-4),
    accountEncrypted: cipher.seal(accountNumber),
  }
  return found(await db.insert(bankAccounts).values(account).returning())
}

export async function makePrimary(work: Work, partnerId: string, id: string) {
  const account = accountWithId(await lockAccounts(work, partnerId), id)
  if (account.status !== 'verified') throw new Refusal('account_not_verified')
  await work.db
    .update(bankAccounts)
    .set({ isPrimary: false })
    .where(eq(bankAccounts.partnerId, partnerId))
  return updateAccount(work, id, { isPrimary: true })
}

export async function deleteAccount(work: Work, partnerId: string, id: string) {
  const accounts = await lockAccounts(work, partnerId)
  const refusal = accountDeletionRefusal(accountWithId(accounts, id), accounts)
  if (refusal) throw new Refusal(refusal)
  await work.db.delete(bankAccounts).where(eq(bankAccounts.id, id))
  await settlePrimary(work, partnerId)
}

export async function reviewAccount(
  work: Work,
  id: string,
  { status }: BankReview,
) {
  const select = () =>
    work.db.select().from(bankAccounts).where(eq(bankAccounts.id, id))
  const { partner, row } = await lockOwnerOf(work, select)
  await updateAccount(work, id, {
    status,
    isPrimary: row.isPrimary && status === 'verified',
  })
  await notify(work, partner.id, `bank_${status}`, id, {
    last4: row.accountLast4,
  })
  await setStanding(work, partner, {
    hasVerifiedAccount: await settlePrimary(work, partner.id),
  })
  return found(await select())
}
