import {
  formatRupees,
  istClock,
  slotHours,
  totalPay,
} from '@delivery-partner/rules'
import type { OpsOrder, OpsOrderSummary } from '@delivery-partner/rules/ops'
import type { Desk } from './desk'
import { printDetails, printTable } from './output'
import { istTime, joined } from './wording'

function attentionOf(order: OpsOrderSummary) {
  const details: Record<string, string | null> = {
    problem: order.problem,
    distance_override: order.overrideReason,
  }
  return joined(
    order.needsAttention.map((need) => joined([need, details[need]], ': ')),
  )
}

export const orderRow = async (desk: Desk, order: OpsOrderSummary) => ({
  Code: order.code,
  Status: order.status,
  Slot: `${istClock(order.slotStart).format('D MMM')}, ${slotHours(order.slotStart, order.slotEnd)}`,
  Partner: await desk.ownerOf(order),
  Payment:
    order.paymentMethod === 'cod'
      ? `cash ${formatRupees(order.codAmountPaise)}`
      : 'prepaid',
  Pay: formatRupees(totalPay(order)),
  Attention: attentionOf(order),
})

export async function printOrder(desk: Desk, order: OpsOrder) {
  printDetails({
    ...(await orderRow(desk, order)),
    Pickup: order.pickupAddress,
    Drop: order.dropAddress,
    Customer: joined([order.customerName, order.customerPhone]),
    'Handover code': order.deliveryOtp,
    'Wrong codes': order.otpAttempts || null,
    Compensation: order.compensationPaise
      ? formatRupees(order.compensationPaise)
      : null,
    Stars: order.stars,
    Id: order.id,
  })
  printTable(
    order.items.map((item) => ({
      Item: item.name,
      Pack: `${item.weightGrams} g`,
      Quantity: item.quantity,
    })),
  )
  const offers = order.offers.map(async (offer) => ({
    'Offered to': await desk.ownerOf(offer),
    At: istTime(offer.offeredAt),
    Outcome: joined([offer.status, offer.reason], ': '),
  }))
  printTable(await Promise.all(offers))
  const events = order.events.map(async (event) => ({
    Event: event.status,
    At: istTime(event.at),
    Partner: await desk.ownerOf(event),
    Reason: joined([event.reason, event.text], ': '),
  }))
  printTable(await Promise.all(events))
}
