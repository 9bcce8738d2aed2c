import type { Audit } from '@delivery-partner/rules/ops'
import { type SQL, sql } from 'drizzle-orm'
import { partners } from '../partners/tables'
import type { Context } from '../platform/context'
import { type KeptFigure, keptFigures } from './balance'

const recomputed: Record<KeptFigure, SQL> = {
  totalDeliveries: sql`lines.deliveries`,
  earnedPaise: sql`lines.earned`,
  adjustedPaise: sql`lines.adjusted`,
  paidOutPaise: sql`paid.completed`,
  onItsWayPaise: sql`paid.open`,
  cashToHandInPaise: sql`coalesce(cash.collected, 0) - coalesce(deposits.handed_in, 0)`,
}

const comparisons = sql.join(
  keptFigures.map(
    (figure) =>
      sql`(${figure}::text, ${partners[figure]}::float8, coalesce(${recomputed[figure]}, 0)::float8)`,
  ),
  sql`, `,
)

/** One statement, so it sees one moment and is right under traffic. */
export async function auditBalances({ db }: Context): Promise<Audit> {
  const { rows } = await db.execute<Audit['differences'][number]>(sql`
    select partners.id as "partnerId", figure, kept, recomputed
    from partners
    left join (
      select partner_id,
        count(*) filter (where type = 'delivery') as deliveries,
        sum(total_paise) filter (where type = 'delivery') as earned,
        sum(total_paise) filter (where type = 'adjustment') as adjusted
      from transactions group by 1
    ) lines on lines.partner_id = partners.id
    left join (
      select partner_id,
        sum(amount_paise) filter (where status = 'completed') as completed,
        sum(amount_paise) filter (where status in ('requested', 'processing')) as open
      from payouts group by 1
    ) paid on paid.partner_id = partners.id
    left join (
      select partner_id, sum(cod_amount_paise) as collected
      from orders where status = 'delivered' group by 1
    ) cash on cash.partner_id = partners.id
    left join (
      select partner_id, sum(amount_paise) as handed_in from cash_deposits group by 1
    ) deposits on deposits.partner_id = partners.id
    cross join lateral (values ${comparisons}) compared (figure, kept, recomputed)
    where kept <> recomputed
    order by 1, 2`)
  return { partnersChecked: await db.$count(partners), differences: rows }
}
