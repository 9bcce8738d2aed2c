// One partner's money, worked out from the specification alone. It must share
// no code with the server or the rules package.

export const emptyBooks = {
  credited: 0,
  deliveries: 0,
  lines: 0,
  cash: 0,
  /** `{ id, paise, status }`, oldest first. */
  payouts: [],
}

const isOpen = ({ status }) => status === 'requested' || status === 'processing'
const hasNotFailed = ({ status }) => status !== 'failed'
const total = (payouts) => payouts.reduce((sum, { paise }) => sum + paise, 0)

export const balanceIn = ({ credited, payouts, cash }) => ({
  availablePaise: credited - total(payouts.filter(hasNotFailed)),
  onItsWayPaise: total(payouts.filter(isOpen)),
  cashToHandInPaise: cash,
})

/** Each gives what changes in the books, or the code of its refusal. */
const effects = {
  delivery: (books, { basePaise, bonusPaise, tipPaise, codAmountPaise }) => ({
    credited: books.credited + basePaise + bonusPaise + tipPaise,
    deliveries: books.deliveries + 1,
    lines: books.lines + 1,
    cash: books.cash + codAmountPaise,
  }),

  adjustment: (books, { paise }) => ({
    credited: books.credited + paise,
    lines: books.lines + 1,
  }),

  deposit: ({ cash }, { paise }) =>
    paise > cash ? 'more_than_cash_held' : { cash: cash - paise },

  payout(books, { id, paise }) {
    const { availablePaise } = balanceIn(books)
    if (paise < 100_00) return 'minimum_payout'
    if (books.payouts.some(isOpen)) return 'payout_open'
    if (availablePaise < 100_00) return 'minimum_payout'
    if (paise > availablePaise) return 'insufficient_balance'
    return {
      lines: books.lines + 1,
      payouts: [...books.payouts, { id, paise, status: 'requested' }],
    }
  },

  settlement({ payouts }, { payoutId, status }) {
    const index = payouts.findLastIndex(({ id }) => id === payoutId)
    const payout = payouts[index]
    if (!payout) return 'not_found'
    const fits = {
      processing: payout.status === 'requested',
      completed: payout.status === 'processing',
      failed: isOpen(payout),
    }
    return fits[status]
      ? { payouts: payouts.with(index, { ...payout, status }) }
      : 'wrong_status'
  },
}

/**
 * The books after moves that overlapped, in an order that gives each the
 * `refusal` it got, or none. Null when no order does.
 */
export function booksAfter(books, moves) {
  if (!moves.length) return books
  for (const move of moves) {
    const effect = effects[move.kind](books, move)
    const refusal = typeof effect === 'string' ? effect : undefined
    const after =
      refusal === move.refusal &&
      booksAfter(
        refusal ? books : { ...books, ...effect },
        moves.filter((other) => other !== move),
      )
    if (after) return after
  }
  return null
}
