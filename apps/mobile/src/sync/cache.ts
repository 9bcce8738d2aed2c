import { MINUTE, SECOND } from '@delivery-partner/rules'
import { QueryClient } from '@tanstack/react-query'
import { Refused } from '../utils/failure'

/** Only this folder writes these. They are stored, and never fetched by a screen. */
export const heldKeys = {
  partner: ['held', 'partner'],
  offer: ['held', 'offer'],
  order: ['held', 'order'],
  balance: ['held', 'balance'],
} as const

/** The first part of the key of everything that screens fetch. */
export type Topic =
  | 'earnings'
  | 'transactions'
  | 'payouts'
  | 'orders'
  | 'documents'
  | 'bankAccounts'
  | 'inbox'

export function createCache() {
  const cache = new QueryClient({
    defaultOptions: {
      // A phone cannot say whether it is online; only a request can.
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        staleTime: 30 * SECOND,
        gcTime: 5 * MINUTE,
        refetchOnWindowFocus: false,
        retry: (failures, error) => failures < 1 && !(error instanceof Refused),
      },
    },
  })
  cache.setQueryDefaults(['held'], { gcTime: Infinity })
  return cache
}

/** Refetches what is on screen of these topics, and the rest when next shown. */
export function outdate(cache: QueryClient, ...topics: Topic[]) {
  for (const topic of topics) {
    const queryKey = [topic]
    // Invalidating alone would let a first load finish with what it had read.
    void cache
      .cancelQueries({ queryKey })
      .then(() => cache.invalidateQueries({ queryKey }))
  }
}
