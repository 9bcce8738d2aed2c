import { formatRupeeChange, formatRupees } from '@delivery-partner/rules'
import type { Adjustment } from '@delivery-partner/rules/ops'
import { notify } from '../notifications/notify'
import { readPartner } from '../partners/partners'
import type { Work } from '../platform/context'
import { found } from '../platform/refusal'
import { balanceOf } from './balance'
import { moveMoney } from './move-money'

export async function adjustBalance(
  work: Work,
  partnerId: string,
  { totalPaise, reason }: Adjustment,
) {
  const transaction = found(
    await moveMoney(work, partnerId, {
      cause: 'adjustment',
      totalPaise,
      reason,
    }),
  )
  await notify(work, partnerId, 'balance_adjusted', null, {
    amount: formatRupeeChange(totalPaise),
    reason,
  })
  return { ...transaction, payoutStatus: null }
}

export async function recordCashDeposit(
  work: Work,
  partnerId: string,
  amountPaise: number,
) {
  await moveMoney(work, partnerId, { cause: 'cash_deposit', amountPaise })
  await notify(work, partnerId, 'cash_recorded', null, {
    amount: formatRupees(amountPaise),
  })
  return balanceOf(await readPartner(work, partnerId))
}
