/** Takes a listener, and gives a way to remove it. */
export type Feed<Value> = (listener: (value: Value) => void) => () => void

export function createFeed<Value>() {
  const listeners = new Set<(value: Value) => void>()
  const listen: Feed<Value> = (listener) => {
    listeners.add(listener)
    return () => void listeners.delete(listener)
  }
  return {
    listen,
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
  }
}
