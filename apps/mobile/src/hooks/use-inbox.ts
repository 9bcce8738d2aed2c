import { usePaged } from './use-fetched'

export const useInbox = () =>
  usePaged(['inbox'], (api, cursor) => api.inbox(cursor))

export const useUnreadCount = () => useInbox().data?.pages[0]?.unreadCount
