import { orderSchema } from '@delivery-partner/rules'
import { opsOrderSchema } from '@delivery-partner/rules/ops'
import type { z } from 'zod'
import type { Work } from '../platform/context'
import type { Router, WriteLine } from '../platform/http/router'
import { readOpsOrder } from './ops-view'
import { lockOrder, lockOwnOrder } from './orders'
import { readOrder } from './partner-view'
import type { OrderRow } from './tables'

type OrderWrite = <Body>(
  line: WriteLine,
  spec: { summary: string; body?: z.ZodType<Body> },
  change: (work: Work, order: OrderRow, body: Body) => Promise<unknown>,
) => void

/** Routes that lock the order in their path, change it, and answer with it. */
export function orderWrites({ partner, operations }: Router) {
  const byHolder: OrderWrite = (line, spec, change) =>
    partner.write(
      line,
      { ...spec, reply: orderSchema },
      async (work, { partnerId, id, body }) => {
        await change(work, await lockOwnOrder(work, partnerId, id), body)
        return readOrder(work, partnerId, id)
      },
    )

  const byOperations: OrderWrite = (line, spec, change) =>
    operations.write(
      line,
      { ...spec, reply: opsOrderSchema },
      async (work, { id, body }) => {
        await change(work, await lockOrder(work, id), body)
        return readOpsOrder(work, id)
      },
    )

  return { byHolder, byOperations }
}
