import { formatRupees, isFinished, limits } from '@delivery-partner/rules'
import type { CancelRequest } from '@delivery-partner/rules/ops'
import { eq } from 'drizzle-orm'
import { releasePartner } from '../dispatch/answers'
import { createWaitingOrder, readableCode } from '../dispatch/create-order'
import { offerMoreAfterCommit, passOn } from '../dispatch/dispatcher'
import { closeOffers } from '../dispatch/offers'
import { offers } from '../dispatch/tables'
import { moveMoney } from '../ledger/move-money'
import {
  changeOrder,
  listItems,
  notifyHolder,
  wrongStatus,
} from '../orders/orders'
import type { OrderRow } from '../orders/tables'
import type { Work } from '../platform/context'
import { invalidInput } from '../platform/refusal'

/** The copy's code starts as the original's does, so the shop knows the bag. */
async function copyForOthers(work: Work, order: OrderRow) {
  const suffix = `-R${readableCode(2)}`
  const others = order.partnerIds?.filter((id) => id !== order.partnerId)
  const copy = {
    ...order,
    code: order.code.slice(0, limits.orderCodeLength - suffix.length) + suffix,
    items: await listItems(work, order.id),
    partnerIds: others?.length ? others : null,
  }
  return createWaitingOrder(
    work,
    copy,
    order.partnerId ?? order.skippedPartnerId,
  )
}

export async function cancelOrder(
  work: Work,
  order: OrderRow,
  { reason, compensationPaise, redispatch }: CancelRequest,
) {
  if (isFinished(order.status)) throw wrongStatus(order)
  if (compensationPaise && !order.partnerId)
    throw invalidInput({
      compensationPaise: 'no partner has accepted this order',
    })

  const copyId = redispatch ? await copyForOthers(work, order) : null
  await changeOrder(
    work,
    order,
    {
      status: 'cancelled',
      cancelledAt: work.now,
      cancelReason: reason,
      compensationPaise,
      redispatchedAs: copyId,
      wakeAt: null,
    },
    { status: 'cancelled', reason },
  )

  if (compensationPaise && order.partnerId) {
    await moveMoney(work, order.partnerId, {
      cause: 'adjustment',
      totalPaise: compensationPaise,
      reason,
      order,
    })
    await notifyHolder(work, order, 'order_compensated', {
      reason,
      amount: formatRupees(compensationPaise),
    })
  } else {
    await notifyHolder(work, order, 'order_cancelled', { reason })
  }
  await releasePartner(work, order, 'cancelled')
  offerMoreAfterCommit(
    work,
    await closeOffers(work, eq(offers.orderId, order.id), 'cancelled', {
      reason,
    }),
  )
  // After the waiting orders, so that the copy does not jump their queue.
  if (copyId) work.afterCommit((platform) => passOn(platform, copyId))
}
