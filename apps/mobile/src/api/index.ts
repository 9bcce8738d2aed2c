import { accountApi } from './account'
import type { Call } from './client'
import { deliveriesApi } from './deliveries'
import { moneyApi } from './money'

export const createApi = (call: Call) => ({
  ...accountApi(call),
  ...deliveriesApi(call),
  ...moneyApi(call),
})

export type Api = ReturnType<typeof createApi>
