import { isFinished } from '@delivery-partner/rules'
import { type Correction, paymentCause } from '@delivery-partner/rules/ops'
import { retellOpenOffers } from '../dispatch/offers'
import { changeOrder, notifyHolder, wrongStatus } from '../orders/orders'
import type { OrderRow } from '../orders/tables'
import type { Work } from '../platform/context'
import { invalidInput } from '../platform/refusal'
import { queueHandoverSms } from './handover-sms'

export async function correctOrder(
  work: Work,
  before: OrderRow,
  given: Correction,
) {
  if (isFinished(before.status)) throw wrongStatus(before)
  const correction = {
    ...(given.paymentMethod === 'prepaid' && { codAmountPaise: 0 }),
    ...given,
  }
  const cause = paymentCause({ ...before, ...correction })
  if (cause) throw invalidInput({ codAmountPaise: cause })

  const changed = (Object.keys(correction) as (keyof Correction)[]).filter(
    (field) => correction[field] !== before[field],
  )
  if (!changed.length) return

  const order = await changeOrder(work, before, correction, {
    status: 'corrected',
    reason: changed.join(', '),
  })
  await notifyHolder(work, order, 'order_corrected')
  await retellOpenOffers(work, order.id)
  if (order.status === 'out_for_delivery' && changed.includes('customerPhone'))
    await queueHandoverSms(work, order.id)
}
