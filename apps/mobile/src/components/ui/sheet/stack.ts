import { createContext, type ReactNode } from 'react'
import { createStore } from 'zustand'

export const CLOSING_MS = 200

export interface Standing {
  /** Sliding away, with the content that it had when last open. */
  closing: boolean
  onTop: boolean
}

interface Layer {
  id: number
  urgent: boolean
  closing: boolean
  render: (standing: Standing) => ReactNode
}

/** The sheets on screen, lowest first. */
export const createStack = () => createStore<Layer[]>(() => [])
type Stack = ReturnType<typeof createStack>

/** Each host has its own, so a closing sheet cannot outlive its partner's session. */
export const SheetStack = createContext(createStack())

let lastId = 0

/** A place in the stack for one opening of one sheet. */
export function newLayer(stack: Stack) {
  const id = ++lastId
  const others = (layers: Layer[]) => layers.filter((layer) => layer.id !== id)
  const update = (change: (layers: Layer[]) => Layer[]) =>
    stack.setState(change, true)

  return {
    show(render: Layer['render'], urgent = false) {
      update((layers) =>
        [...others(layers), { id, urgent, closing: false, render }].sort(
          (a, b) => Number(a.urgent) - Number(b.urgent) || a.id - b.id,
        ),
      )
    },
    close() {
      update((layers) =>
        layers.map((layer) =>
          layer.id === id ? { ...layer, closing: true } : layer,
        ),
      )
      setTimeout(() => update(others), CLOSING_MS)
    },
  }
}
