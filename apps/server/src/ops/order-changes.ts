import { formatRupees, phoneNumber, typedRupees } from '@delivery-partner/rules'
import {
  type Correction,
  type OpsOrder,
  type ShopStep,
  shopSteps,
} from '@delivery-partner/rules/ops'
import { Argument, type Command, Option } from 'commander'
import { PlainError } from '../platform/plain-error'
import {
  type PartnerName,
  partnerName,
  position,
  readAs,
  several,
  wholeNumber,
} from './arguments'
import { atDesk, type Desk } from './desk'
import { joined } from './wording'

export interface Recipients {
  to?: PartnerName[]
}

export const recipientsOption = () =>
  new Option('--to <partner...>', 'offer it only to these partners').argParser(
    several(partnerName),
  )

export const recipientIds = async (desk: Desk, { to }: Recipients) =>
  to && Promise.all(to.map(desk.partnerId))

export const standing = ({ code, status }: OpsOrder) =>
  `Order ${code} is ${status.replaceAll('_', ' ')}.`

async function offer(desk: Desk, code: string, recipients: Recipients) {
  const order = await desk.ops.offerOrder(
    await desk.orderId(code),
    await recipientIds(desk, recipients),
  )
  await desk.show(order, standing(order))
}

async function step(desk: Desk, code: string, status: ShopStep) {
  const order = await desk.ops.stepOrder(await desk.orderId(code), status)
  await desk.show(order, standing(order))
}

interface CorrectionOptions extends Pick<
  Correction,
  'dropAddress' | 'customerName' | 'customerPhone'
> {
  cash?: number
  prepaid?: boolean
  dropAt?: [lat: number, lng: number]
}

async function correct(desk: Desk, code: string, given: CorrectionOptions) {
  if (!Object.keys(given).length)
    throw new PlainError('Say what to correct; --help lists the options.')
  const { cash, prepaid, dropAt, ...texts } = given
  const order = await desk.ops.correctOrder(await desk.orderId(code), {
    ...texts,
    ...(cash !== undefined && { paymentMethod: 'cod', codAmountPaise: cash }),
    ...(prepaid && { paymentMethod: 'prepaid' }),
    ...(dropAt && { dropLat: dropAt[0], dropLng: dropAt[1] }),
  })
  await desk.show(order, `Order ${order.code} is corrected.`)
}

async function cancel(
  desk: Desk,
  code: string,
  given: { reason: string; compensation?: number; redispatch?: boolean },
) {
  const { compensation, ...request } = given
  const order = await desk.ops.cancelOrder(await desk.orderId(code), {
    ...request,
    compensationPaise: compensation,
  })
  const copy =
    order.redispatchedAs && (await desk.ops.order(order.redispatchedAs))
  const sentences = [
    standing(order),
    compensation && `The partner gets ${formatRupees(compensation)}.`,
    copy && `Its copy, ${copy.code}, is ${copy.status}.`,
  ]
  await desk.show(order, joined(sentences, ' '))
}

async function unlock(desk: Desk, code: string) {
  const order = await desk.ops.unlockOrder(await desk.orderId(code))
  await desk.show(order, `Order ${order.code} is unlocked.`)
}

async function rate(desk: Desk, code: string, stars: number) {
  const order = await desk.ops.rateOrder(await desk.orderId(code), stars)
  await desk.show(order, `Order ${order.code} is rated ${stars} of 5.`)
}

export function addOrderChanges(orders: Command) {
  const change = (name: string, description: string) =>
    orders
      .command(name)
      .description(description)
      .argument('<order>', 'code or id')

  change('offer', 'offer an order again, even to those already asked')
    .addOption(recipientsOption())
    .action(atDesk(offer))

  change('step', 'take one of the shop’s steps')
    .addArgument(new Argument('<status>', 'the next one').choices(shopSteps))
    .action(atDesk(step))

  change('correct', 'correct the payment, drop or customer')
    .option('--cash <rupees>', 'cash to collect', readAs(typedRupees))
    .addOption(new Option('--prepaid', 'no cash to collect').conflicts('cash'))
    .option('--drop-address <text>', 'the address to deliver to')
    .option('--drop-at <lat,lng>', 'its place on the map', position)
    .option('--customer-name <name>', 'who takes the order')
    .option('--customer-phone <phone>', 'their number', readAs(phoneNumber))
    .action(atDesk(correct))

  change('cancel', 'cancel an order')
    .requiredOption('--reason <text>', 'shown to the partner')
    .option('--compensation <rupees>', 'paid to them', readAs(typedRupees))
    .option('--redispatch', 'offer a copy to somebody else')
    .action(atDesk(cancel))

  change('unlock', 'restore five handover attempts').action(atDesk(unlock))

  change('rate', 'record the customer’s rating')
    .argument('<stars>', '1 to 5', wholeNumber(5))
    .action(atDesk(rate))
}
