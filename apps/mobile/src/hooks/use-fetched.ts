import type { Page } from '@delivery-partner/rules'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import type { Api } from '@/api'
import type { Topic } from '@/sync/cache'
import { useSession } from './use-session'

type Key = [Topic, ...unknown[]]

export function useFetched<Data>(
  queryKey: Key,
  fetch: (api: Api) => Promise<Data>,
  enabled = true,
) {
  const { api } = useSession()
  return useQuery({ queryKey, queryFn: () => fetch(api), enabled })
}

export function usePaged<Data extends Page<unknown>>(
  queryKey: Key,
  fetchPage: (api: Api, cursor: string | undefined) => Promise<Data>,
) {
  const { api } = useSession()
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(api, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  })
}
