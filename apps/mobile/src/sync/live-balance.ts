import { type Balance, balanceSchema } from '@delivery-partner/rules'
import { z } from 'zod'
import { heldKeys, outdate } from './cache'
import type { Parts } from './parts'

const heldShape = balanceSchema.extend({
  /** When it was last known to be right, in the server's epoch milliseconds. */
  knownAt: z.number(),
})
export type BalanceHeld = z.infer<typeof heldShape>

/** The one home of the balance. From any road, the latest `at` wins. */
export function createLiveBalance({ clock, api, cache, status, saved }: Parts) {
  const held = saved('balance', {
    shape: heldShape.nullable(),
    empty: null,
    onChange: (value) => cache.setQueryData(heldKeys.balance, value),
  })

  function noteChange(
    before: Balance,
    { availablePaise, lastChange }: Balance,
  ) {
    outdate(cache, 'earnings', 'transactions', 'payouts')
    const deltaPaise = availablePaise - before.availablePaise
    // After several changes missed, the last one's cause does not explain the sum.
    const isExplained = lastChange?.deltaPaise === deltaPaise
    if (deltaPaise)
      status.setState({
        unseenChange: isExplained ? lastChange : { deltaPaise },
      })
  }

  async function receive(balance: Balance) {
    const before = held.get()
    if (before && balance.at < before.at) return
    const stored = held.set({ ...balance, knownAt: clock.now() })
    if (before && balance.at > before.at) noteChange(before, balance)
    await stored
  }

  return {
    receive,
    refresh: async () => receive(await api.balance()),

    /** The stream was carrying every change until this time. */
    async heldUntil(knownAt: number) {
      const balance = held.get()
      if (balance && knownAt > balance.knownAt)
        await held.set({ ...balance, knownAt })
    },
  }
}

export type LiveBalance = ReturnType<typeof createLiveBalance>
