import { AppState } from 'react-native'

export const isInFront = () => AppState.currentState === 'active'

/** Tells each change once, though iOS leaves the front in two steps. */
export function onForegroundChange(listener: (inFront: boolean) => void) {
  let wasInFront = isInFront()
  const subscription = AppState.addEventListener('change', (state) => {
    const inFront = state === 'active'
    if (inFront === wasInFront) return
    wasInFront = inFront
    listener(inFront)
  })
  return () => subscription.remove()
}
