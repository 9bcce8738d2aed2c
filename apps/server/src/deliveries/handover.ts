import { type HandoverRequest, limits } from '@delivery-partner/rules'
import { releasePartner } from '../dispatch/answers'
import { balanceOf } from '../ledger/balance'
import { moveMoney } from '../ledger/move-money'
import { readDeliveryTransaction } from '../ledger/statements'
import {
  changeOrder,
  lockOwnOrder,
  notifyHolder,
  requireStep,
  wrongStatus,
} from '../orders/orders'
import { readOrder } from '../orders/partner-view'
import type { OrderRow } from '../orders/tables'
import { readPartner } from '../partners/partners'
import { sameSecret } from '../platform/cipher'
import type { Work } from '../platform/context'
import { Refusal } from '../platform/refusal'
import { queueHandoverSms } from './handover-sms'

const attemptsLeftOn = (order: OrderRow) =>
  limits.handoverAttempts - order.otpAttempts

function requireOpenHandover(order: OrderRow) {
  requireStep(order, 'delivered')
  if (!attemptsLeftOn(order)) throw new Refusal('order_locked')
}

async function countWrongCode(work: Work, order: OrderRow) {
  const attemptsLeft = attemptsLeftOn(order) - 1
  const event = attemptsLeft ? undefined : ({ status: 'locked' } as const)
  await changeOrder(work, order, { otpAttempts: order.otpAttempts + 1 }, event)
  return attemptsLeft
    ? new Refusal('wrong_otp', { attemptsLeft })
    : new Refusal('order_locked')
}

export async function handOver(
  work: Work,
  partnerId: string,
  id: string,
  { code, cashCollected }: HandoverRequest,
) {
  const order = await lockOwnOrder(work, partnerId, id)
  const isRightCode = sameSecret(code, work.cipher.open(order.handoverCode))
  const isRepeat = order.status === 'delivered' && isRightCode

  if (!isRepeat) {
    requireOpenHandover(order)
    if (order.paymentMethod === 'cod' && !cashCollected)
      throw new Refusal('cash_not_confirmed')
    if (!isRightCode) return countWrongCode(work, order)
    await changeOrder(
      work,
      order,
      { status: 'delivered', deliveredAt: work.now },
      { status: 'delivered' },
    )
    await moveMoney(work, partnerId, { cause: 'delivery', order })
    await releasePartner(work, order, 'delivered')
  }
  return {
    order: await readOrder(work, partnerId, id),
    transaction: await readDeliveryTransaction(work, id),
    balance: balanceOf(await readPartner(work, partnerId)),
  }
}

export async function resendCode(work: Work, order: OrderRow) {
  requireOpenHandover(order)
  if (order.otpResends >= limits.handoverResends)
    throw new Refusal('no_resends_left')
  await changeOrder(work, order, { otpResends: order.otpResends + 1 })
  await queueHandoverSms(work, order.id)
}

export async function unlockHandover(work: Work, order: OrderRow) {
  requireStep(order, 'delivered')
  if (!order.otpAttempts) throw wrongStatus(order)
  await changeOrder(work, order, { otpAttempts: 0 }, { status: 'unlocked' })
  await notifyHolder(work, order, 'order_unlocked')
}
