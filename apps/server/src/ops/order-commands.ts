import { orderStatuses } from '@delivery-partner/rules'
import type { OpsOrderQuery } from '@delivery-partner/rules/ops'
import type { Command } from 'commander'
import { limitOption, statusOption } from './arguments'
import { atDesk, type Desk } from './desk'
import {
  addOrderChanges,
  type Recipients,
  recipientIds,
  recipientsOption,
  standing,
} from './order-changes'
import { readOrderFile } from './order-file'
import { orderRow, printOrder } from './order-views'

async function create(desk: Desk, file: string, recipients: Recipients) {
  const given = await readOrderFile(file)
  const partnerIds = (await recipientIds(desk, recipients)) ?? given.partnerIds
  const order = await desk.ops.createOrder({ ...given, partnerIds })
  await desk.show(order, standing(order))
}

const list = (desk: Desk, query: OpsOrderQuery) =>
  desk.showList(desk.ops.orders(query), (order) => orderRow(desk, order))

async function show(desk: Desk, code: string) {
  const order = await desk.ops.order(await desk.orderId(code))
  await desk.show(order, () => printOrder(desk, order))
}

export function addOrderCommands(ops: Command) {
  const orders = ops.command('orders').description('create and manage orders')

  orders
    .command('create')
    .description('create an order from a JSON file, and offer it')
    .argument('<file>')
    .addOption(recipientsOption())
    .action(atDesk(create))

  orders
    .command('list')
    .description('list orders, newest first')
    .addOption(statusOption(orderStatuses))
    .addOption(limitOption())
    .action(atDesk(list))

  orders
    .command('attention')
    .description('list the orders that need a person')
    .action(atDesk((desk) => list(desk, { attention: true })))

  orders
    .command('show')
    .description('show an order with its items, offers and events')
    .argument('<order>', 'code or id')
    .action(atDesk(show))

  addOrderChanges(orders)
}
