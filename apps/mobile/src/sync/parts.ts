import type { QueryClient } from '@tanstack/react-query'
import type { StoreApi } from 'zustand/vanilla'
import type { Api } from '../api'
import type { Phone } from './phone'
import type { Shelf } from './saved'
import type { ServerClock } from './server-clock'
import type { Status } from './status'

/** What each part of one partner's session is handed. */
export interface Parts {
  phone: Phone
  clock: ServerClock
  api: Api
  cache: QueryClient
  status: StoreApi<Status>
  saved: Shelf['saved']
  /** In the server's epoch milliseconds. Nothing before it is news. */
  signedInAt: number
}
