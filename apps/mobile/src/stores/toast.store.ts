import { create } from 'zustand'

const SHOWN_MS = { success: 2500, muted: 3500, warning: 5000, danger: 5000 }

export interface Toast {
  id: number
  message: string
  tone: keyof typeof SHOWN_MS
}

export const useToast = create<Toast | null>(() => null)

let lastId = 0

/** A new toast replaces the one on screen. */
export function showToast(message: string, tone: Toast['tone'] = 'muted') {
  useToast.setState({ id: ++lastId, message, tone }, true)
}

/** Starts a toast's time on screen. The returned function stops the clock. */
export function timeToast({ tone }: Toast) {
  const timer = setTimeout(() => useToast.setState(null, true), SHOWN_MS[tone])
  return () => clearTimeout(timer)
}
