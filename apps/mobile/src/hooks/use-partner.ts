import { type Partner, profileSchema } from '@delivery-partner/rules'
import type { UseQueryResult } from '@tanstack/react-query'
import { heldKeys } from '@/sync/cache'
import { NoConnection } from '@/utils/failure'
import { useHeld, useSession, useStatus } from './use-session'

export const profileFields = profileSchema.keyof().options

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

/** One query that has its data once the partner is known too. */
export function useWithPartner<Data>(query: UseQueryResult<Data>) {
  const partner = usePartnerQuery()
  const { error, fetchStatus } = partner.data ? query : partner
  return {
    data:
      query.data && partner.data
        ? ([query.data, partner.data] as const)
        : undefined,
    error,
    fetchStatus,
    refetch: partner.refetch,
  }
}
