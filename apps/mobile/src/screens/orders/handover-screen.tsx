import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useHeldOrder } from '@/hooks/use-order'
import type { ScreenProps } from '@/types/routes.type'
import { DeliveredSummary } from './delivered-summary'
import { HandoverForm } from './handover-form'

/** Follows the order, so a delivery whose reply was lost still ends in its summary. */
export function HandoverScreen({ route, navigation }: ScreenProps<'Handover'>) {
  const order = useHeldOrder()
  const status = order?.id === route.params.id ? order.status : null
  const hasNothingToShow =
    status !== 'out_for_delivery' && status !== 'delivered'
  const isFocused = useIsFocused()

  useEffect(() => {
    if (hasNothingToShow && isFocused) navigation.goBack()
  }, [hasNothingToShow, isFocused, navigation])

  if (!order || hasNothingToShow) return null
  if (status === 'out_for_delivery') return <HandoverForm order={order} />
  return (
    <DeliveredSummary
      order={order}
      onDone={() => navigation.popTo('Tabs', { screen: 'Home' })}
    />
  )
}
