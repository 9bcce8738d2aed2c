import { totalPay } from '@delivery-partner/rules'
import type { OrderRow } from '../orders/tables'
import type { PayoutRow } from '../payouts/tables'
import type { KeptFigure } from './balance'
import type { transactions } from './tables'

export type Movement = { order?: OrderRow } & (
  | { cause: 'delivery'; order: OrderRow }
  | { cause: 'adjustment'; totalPaise: number; reason: string }
  | {
      cause: 'payout_requested' | 'payout_completed' | 'payout_failed'
      payout: PayoutRow
    }
  | { cause: 'cash_deposit'; amountPaise: number }
)

interface Effect {
  /** What is added to each kept figure. */
  adds: Partial<Record<KeptFigure, number>>
  line?: Omit<typeof transactions.$inferInsert, 'partnerId' | 'at'>
}

const single = (paise: number) => ({ basePaise: paise, totalPaise: paise })

/** What each kind of movement does to the balance, and the line it leaves. */
export function effectOf(movement: Movement): Effect {
  switch (movement.cause) {
    case 'delivery': {
      const { basePaise, bonusPaise, tipPaise, codAmountPaise } = movement.order
      const totalPaise = totalPay(movement.order)
      return {
        adds: {
          totalDeliveries: 1,
          earnedPaise: totalPaise,
          cashToHandInPaise: codAmountPaise,
        },
        line: { type: 'delivery', basePaise, bonusPaise, tipPaise, totalPaise },
      }
    }
    case 'adjustment':
      return {
        adds: { adjustedPaise: movement.totalPaise },
        line: {
          type: 'adjustment',
          ...single(movement.totalPaise),
          reason: movement.reason,
        },
      }
    case 'payout_requested': {
      const { id, amountPaise } = movement.payout
      return {
        adds: { onItsWayPaise: amountPaise },
        line: { type: 'payout_debit', ...single(-amountPaise), payoutId: id },
      }
    }
    case 'payout_completed': {
      const { amountPaise } = movement.payout
      return {
        adds: { onItsWayPaise: -amountPaise, paidOutPaise: amountPaise },
      }
    }
    case 'payout_failed':
      return { adds: { onItsWayPaise: -movement.payout.amountPaise } }
    case 'cash_deposit':
      return { adds: { cashToHandInPaise: -movement.amountPaise } }
  }
}
