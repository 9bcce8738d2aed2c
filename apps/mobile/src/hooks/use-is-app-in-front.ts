import { useSyncExternalStore } from 'react'
import { isInFront, onForegroundChange } from '@/device/foreground'

export const useIsAppInFront = () =>
  useSyncExternalStore(onForegroundChange, isInFront)
