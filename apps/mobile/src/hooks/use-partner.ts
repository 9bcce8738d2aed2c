import type { Partner } from '@delivery-partner/rules'
import { heldKeys } from '@/sync/cache'
import { NoConnection } from '@/utils/failure'
import { useHeld, useSession, useStatus } from './use-session'

/** Null only until the first reply after signing in. */
export const usePartner = () => useHeld<Partner>(heldKeys.partner)

/** The partner, in the shape that `QueryView` takes. */
export function usePartnerQuery() {
  const hasFailed = useStatus((status) => status.partnerFailed)
  return {
    data: usePartner() ?? undefined,
    error: hasFailed ? new NoConnection() : null,
    fetchStatus: hasFailed ? ('idle' as const) : ('fetching' as const),
    refetch: useSession().refresh,
  }
}
