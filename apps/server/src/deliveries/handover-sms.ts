import { MINUTE, SECOND } from '@delivery-partner/rules'
import { and, eq, getTableColumns, lte, sql } from 'drizzle-orm'
import { orders } from '../orders/tables'
import { shifted } from '../platform/clock'
import type { Context, Platform, Work } from '../platform/context'
import { SMS_TIMEOUT_MS } from '../platform/sms'
import { handoverMessages as messages } from './tables'

const MESSAGES_AT_ONCE = 50
const CLAIM_MS = SMS_TIMEOUT_MS + 2 * SECOND

export async function queueHandoverSms(work: Work, orderId: string) {
  await work.db.insert(messages).values({ orderId, dueAt: work.now })
  // The partner's step does not wait for the gateway.
  work.afterCommit(
    (platform) =>
      void platform.background.run(() => sendHandoverCodes(platform)),
  )
}

/** A claim only postpones a row, so one whose server dies comes due again. */
function claimDue({ db, now }: Context) {
  const due = db
    .select({ id: messages.id })
    .from(messages)
    .where(lte(messages.dueAt, now))
    .orderBy(messages.dueAt)
    .limit(MESSAGES_AT_ONCE)
    .for('update', { skipLocked: true })
  return db
    .update(messages)
    .set({ dueAt: shifted(now, CLAIM_MS), tries: sql`${messages.tries} + 1` })
    .from(orders)
    .where(
      and(
        eq(orders.id, messages.orderId),
        sql`${messages.id} = any(array${due})`,
      ),
    )
    .returning({ ...getTableColumns(orders), ...getTableColumns(messages) })
}

async function send(
  platform: Platform,
  message: Awaited<ReturnType<typeof claimDue>>[number],
) {
  const { db, cipher } = platform.context()
  const { id, orderId, tries } = message
  try {
    if (tries === 1 || message.status === 'out_for_delivery')
      await platform.sendSms({
        purpose: 'handover',
        phone: message.customerPhone,
        code: cipher.open(message.handoverCode),
        order: message.code,
      })
  } catch (err) {
    platform.log.error(
      { err, orderId, tries },
      'a handover SMS was not sent; it will be tried again',
    )
    const dueAt = shifted(
      platform.context().now,
      Math.min(2 ** (tries - 1) * SECOND, MINUTE),
    )
    await db.update(messages).set({ dueAt }).where(eq(messages.id, id))
    return
  }
  await db.delete(messages).where(eq(messages.id, id))
}

export async function sendHandoverCodes(platform: Platform) {
  const claimed = await claimDue(platform.context())
  await Promise.all(claimed.map((message) => send(platform, message)))
}
