import { useState } from 'react'
import { RefreshControl } from 'react-native'
import { useColors } from '@/theme'

/** Spins only for a pull, never for a refresh that the app began itself. */
export function useRefreshControl(refresh?: () => Promise<unknown>) {
  const colors = useColors()
  const [refreshing, setRefreshing] = useState(false)
  if (!refresh) return undefined

  const stop = () => setRefreshing(false)
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true)
        void refresh().finally(stop)
      }}
      colors={[colors.accentInk]}
      tintColor={colors.accentInk}
      progressBackgroundColor={colors.card}
    />
  )
}
