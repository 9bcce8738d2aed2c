import { type QueryKey, skipToken, useQuery } from '@tanstack/react-query'
import { createContext, use } from 'react'
import { useStore } from 'zustand'
import type { Session } from '@/sync/session'
import type { Status } from '@/sync/status'

export const SessionContext = createContext<Session | null>(null)

export function useSession() {
  const session = use(SessionContext)
  if (!session) throw new Error('Nobody is signed in.')
  return session
}

export const useStatus = <Part>(select: (status: Status) => Part) =>
  useStore(useSession().status, select)

/** Watches one of the values that the session keeps in the query client. */
export const useHeld = <Value>(queryKey: QueryKey) =>
  useQuery<Value | null>({ queryKey, queryFn: skipToken }).data ?? null
