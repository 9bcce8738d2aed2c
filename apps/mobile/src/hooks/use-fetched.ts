import type { Page } from '@delivery-partner/rules'
import { useIsFocused } from '@react-navigation/native'
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query'
import type { Api } from '@/api'
import type { Topic } from '@/sync/cache'
import { useSession } from './use-session'

type Key = [Topic, ...unknown[]]
type FetchPage<Data> = (api: Api, cursor?: string) => Promise<Data>

export function useFetched<Data>(
  queryKey: Key,
  fetch: (api: Api) => Promise<Data>,
  enabled = true,
) {
  const { api } = useSession()
  return useQuery({ queryKey, queryFn: () => fetch(api), enabled })
}

export const pagedQuery = <Data extends Page<unknown>>(
  api: Api,
  queryKey: Key,
  fetchPage: FetchPage<Data>,
) =>
  infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(api, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  })

export const usePaged = <Data extends Page<unknown>>(
  queryKey: Key,
  fetchPage: FetchPage<Data>,
) =>
  useInfiniteQuery({
    ...pagedQuery(useSession().api, queryKey, fetchPage),
    // A list out of sight would refetch every page that it holds at each change.
    subscribed: useIsFocused(),
  })
