import {
  formatRupees,
  nextPayoutStatuses,
  payoutRefusal,
  type PayoutRequest,
} from '@delivery-partner/rules'
import type { OpsPayout, PayoutStatusChange } from '@delivery-partner/rules/ops'
import { eq } from 'drizzle-orm'
import { accountWithId, listAccounts } from '../bank-accounts/bank-accounts'
import type { BankAccountRow } from '../bank-accounts/tables'
import { balanceOf } from '../ledger/balance'
import { moveMoney } from '../ledger/move-money'
import { notify } from '../notifications/notify'
import { lockOwnerOf, lockPartner } from '../partners/partners'
import type { Context, Work } from '../platform/context'
import { found, Refusal } from '../platform/refusal'
import { type PayoutRow, payouts } from './tables'

const noticeParams = ({
  amountPaise,
  accountLast4,
  failureReason,
}: PayoutRow) => ({
  amount: formatRupees(amountPaise),
  last4: accountLast4 ?? '',
  ...(failureReason && { reason: failureReason }),
})

async function openPayout(
  work: Work,
  account: BankAccountRow,
  amountPaise: number,
) {
  const { db, now, cipher } = work
  const { partnerId, holderName, ifsc, accountLast4 } = account
  const accountNumber = cipher.open(account.accountEncrypted)
  const values = {
    partnerId,
    bankAccountId: account.id,
    account: cipher.seal(JSON.stringify({ holderName, accountNumber, ifsc })),
    accountLast4,
    amountPaise,
    requestedAt: now,
  }
  const payout = found(await db.insert(payouts).values(values).returning())
  await moveMoney(work, partnerId, { cause: 'payout_requested', payout })
  return payout
}

export async function requestPayout(
  work: Work,
  partnerId: string,
  { amountPaise, bankAccountId }: PayoutRequest,
) {
  const balance = balanceOf(await lockPartner(work, partnerId))
  const account = accountWithId(
    await listAccounts(work, partnerId),
    bankAccountId,
  )
  const refusal = payoutRefusal(amountPaise, balance)
  if (refusal) throw new Refusal(refusal)
  if (account.status !== 'verified') throw new Refusal('account_not_verified')
  return openPayout(work, account, amountPaise)
}

/** Pays out the whole balance, however small, so that an account can close. */
export async function makeClosingPayout(work: Work, partnerId: string) {
  const balance = balanceOf(await lockPartner(work, partnerId))
  if (balance.onItsWayPaise) throw new Refusal('payout_open')
  if (balance.availablePaise <= 0)
    throw new Refusal('insufficient_balance', {
      message: 'there is no balance to pay out',
    })
  const primary = (await listAccounts(work, partnerId)).find(
    ({ isPrimary }) => isPrimary,
  )
  if (!primary) throw new Refusal('no_verified_account')

  const payout = await openPayout(work, primary, balance.availablePaise)
  await notify(
    work,
    partnerId,
    'payout_closing',
    payout.id,
    noticeParams(payout),
  )
  return payout
}

export async function setPayoutStatus(
  work: Work,
  id: string,
  { status, failureReason }: PayoutStatusChange,
) {
  const { db, now } = work
  const { row } = await lockOwnerOf(work, () =>
    db.select().from(payouts).where(eq(payouts.id, id)),
  )
  if (
    status === 'requested' ||
    !nextPayoutStatuses[row.status].includes(status)
  )
    throw new Refusal('wrong_status', { status: row.status })

  const change = {
    status,
    failureReason: status === 'failed' ? failureReason : null,
    completedAt: status === 'completed' ? now : null,
  }
  const payout = found(
    await db.update(payouts).set(change).where(eq(payouts.id, id)).returning(),
  )
  if (status !== 'processing')
    await moveMoney(work, payout.partnerId, {
      cause: `payout_${status}`,
      payout,
    })
  await notify(
    work,
    payout.partnerId,
    `payout_${status}`,
    id,
    noticeParams(payout),
  )
  return payout
}

export const withAccountDetails = (
  { cipher }: Context,
  payout: PayoutRow,
): OpsPayout => ({
  ...payout,
  holderName: null,
  accountNumber: null,
  ifsc: null,
  ...(payout.account && JSON.parse(cipher.open(payout.account))),
})
