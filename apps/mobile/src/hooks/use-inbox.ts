import { useAction } from './use-action'
import { usePaged } from './use-fetched'
import { useSession } from './use-session'

export const useInbox = () =>
  usePaged(['inbox'], (api, cursor) => api.inbox(cursor))

export const useUnreadCount = () => useInbox().data?.pages[0]?.unreadCount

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
