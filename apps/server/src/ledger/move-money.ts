import { SECOND } from '@delivery-partner/rules'
import { eraseIfSettled, isDueForErasure } from '../partners/deletion'
import { lockPresentPartner, updatePartner } from '../partners/partners'
import { earlier, shifted } from '../platform/clock'
import type { Work } from '../platform/context'
import { Refusal } from '../platform/refusal'
import { availablePaise, balanceOf, keptFigures } from './balance'
import { effectOf, type Movement } from './movements'
import { cashDeposits, transactions } from './tables'

const LONGEST_LOCK_WAIT_MS = 5 * SECOND

/**
 * The one door for money. It locks the partner, moves the kept balance, stamps
 * a later `at` and writes the money row. Gives the transaction, if one is made.
 */
export async function moveMoney(
  work: Work,
  partnerId: string,
  movement: Movement,
) {
  const { db, now } = work
  const { adds, line } = effectOf(movement)
  const orderCode = movement.order?.code ?? null

  const before = await lockPresentPartner(work, partnerId)
  const figures = Object.fromEntries(
    keptFigures.map((figure) => [figure, before[figure] + (adds[figure] ?? 0)]),
  )
  const deltaPaise =
    availablePaise({ ...before, ...figures }) - availablePaise(before)
  const partner = await updatePartner(work, partnerId, {
    ...figures,
    lastChange: { cause: movement.cause, deltaPaise, orderCode },
    balanceAt: now > before.balanceAt ? now : shifted(before.balanceAt, 1),
  })
  if (partner.cashToHandInPaise < 0) throw new Refusal('more_than_cash_held')

  work.movedMoney = true
  work.tell(partnerId, 'balance', balanceOf(partner))
  if (isDueForErasure(partner))
    work.afterCommit((platform) => eraseIfSettled(platform, partnerId))

  // A row is dated after the one that it waited for, but never follows a clock
  // that was once far ahead.
  const at = earlier(partner.balanceAt, shifted(now, LONGEST_LOCK_WAIT_MS))
  const row = { partnerId, at }
  if (movement.cause === 'cash_deposit')
    await db
      .insert(cashDeposits)
      .values({ ...row, amountPaise: movement.amountPaise })
  if (!line) return []
  return db
    .insert(transactions)
    .values({ ...row, ...line, orderId: movement.order?.id, orderCode })
    .returning()
}
