import { create } from 'zustand'
import type { Destination } from '@/types/routes.type'

/** A screen asked for from outside React, held until navigation can open it. */
export const useDestination = create<{ next: Destination | null }>(() => ({
  next: null,
}))

export const goTo = (...next: Destination) => useDestination.setState({ next })
