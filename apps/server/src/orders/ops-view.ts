import {
  activeStatuses,
  DAY,
  limits,
  orderCodeKey,
  unassignedStatuses,
} from '@delivery-partner/rules'
import type {
  AttentionReason,
  OpsOrder,
  OpsOrderQuery,
} from '@delivery-partner/rules/ops'
import { eq, getTableColumns, or, type SQL, sql } from 'drizzle-orm'
import { isDueAt } from '../dispatch/eligibility'
import { offers } from '../dispatch/tables'
import { type Instant, shifted } from '../platform/clock'
import type { Context } from '../platform/context'
import { isOneOf, namesThatHold } from '../platform/database/columns'
import { matching, readPage } from '../platform/database/paging'
import { found } from '../platform/refusal'
import { listEvents, listItems } from './orders'
import { orders } from './tables'

const isUnfinished = isOneOf(orders.status, [
  ...unassignedStatuses,
  'offered',
  ...activeStatuses,
])

const attentionAt = (now: Instant): Record<AttentionReason, SQL> => ({
  waiting: isDueAt(now),
  late: sql`${isUnfinished} and ${orders.slotEnd} < ${now}`,
  locked: sql`${isUnfinished} and ${orders.otpAttempts} >= ${limits.handoverAttempts}`,
  problem: sql`${isUnfinished} and ${orders.problem} is not null`,
  // Outlasts the delivery, which may be over before anybody has looked.
  distance_override: sql`${orders.overriddenAt} > ${shifted(now, -DAY)}`,
})

const select = ({ db, now }: Context) =>
  db
    .select({
      ...getTableColumns(orders),
      needsAttention: namesThatHold(attentionAt(now)),
    })
    .from(orders)

/** Found first and paged after, or the planner would walk all history by id. */
function needingAttention({ db, now }: Context) {
  const ids = db
    .select({ id: orders.id })
    .from(orders)
    .where(or(...Object.values(attentionAt(now))))
  return sql`${orders.id} = any(array${ids})`
}

export const listOpsOrders = (context: Context, query: OpsOrderQuery) =>
  readPage(
    select(context),
    orders.id,
    query,
    matching(orders.status, query.status),
    matching(orders.codeKey, query.code && orderCodeKey(query.code)),
    query.attention ? needingAttention(context) : undefined,
  )

export async function readOpsOrder(
  context: Context,
  id: string,
): Promise<OpsOrder> {
  const order = found(await select(context).where(eq(orders.id, id)))
  return {
    ...order,
    deliveryOtp: context.cipher.open(order.handoverCode),
    items: await listItems(context, id),
    events: await listEvents(context, id),
    offers: await context.db
      .select()
      .from(offers)
      .where(eq(offers.orderId, id))
      .orderBy(offers.id),
  }
}
