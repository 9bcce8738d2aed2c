import { useEffect } from 'react'
import type { Api } from '@/api'
import { succeeds } from '@/utils/promises'
import { useAction } from './use-action'
import { pagedQuery, useFetched, usePaged } from './use-fetched'
import { useSession } from './use-session'

const fetchPage = (api: Api, cursor?: string) => api.inbox(cursor)

export const useInbox = () => usePaged(['inbox'], fetchPage)

export function useInboxFetchedAtLaunch() {
  const { api, cache } = useSession()
  useEffect(
    () =>
      void succeeds(() =>
        cache.infiniteQuery(pagedQuery(api, ['inbox'], fetchPage)),
      ),
    [api, cache],
  )
}

/** Asked for by itself, since the bell needs it after every notification. */
export const useUnreadCount = () =>
  useFetched(['inbox', 'unread'], (api) => api.unreadCount()).data

export function useInboxActions() {
  const { api, cache, openNotification } = useSession()
  return {
    open: useAction(openNotification),
    markAllRead: useAction(async () => {
      await api.markAllRead()
      await cache.invalidateQueries({ queryKey: ['inbox'] })
    }),
  }
}
