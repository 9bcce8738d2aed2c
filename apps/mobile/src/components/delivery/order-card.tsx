import { type OrderSummary, totalPay } from '@delivery-partner/rules'
import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, Money, Text } from '@/components/ui'
import { useToday } from '@/hooks/use-clock'
import { slotText } from '@/utils/wording'
import { OrderStatusChip } from './order-status-chip'
import { Stops } from './stops'

export const OrderCard = memo(function OrderCard({
  order,
}: {
  order: OrderSummary
}) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const today = useToday()
  const isPaying = order.partnerId !== null && order.status !== 'cancelled'
  const payPaise = isPaying ? totalPay(order) : order.compensationPaise

  return (
    <Card
      className="gap-0 overflow-hidden p-0"
      onPress={() => navigate('Order', { id: order.id })}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2 bg-accent-tint px-4 py-2.5">
        <Text strong className="shrink">
          {slotText(order, today)}
        </Text>
        <OrderStatusChip status={order.status} />
      </View>
      <View className="px-4 py-3">
        <Stops order={order} variant="small" />
      </View>
      <View className="flex-row items-center justify-between gap-2 border-t border-line px-4 py-2.5">
        <Text variant="small" tone="muted" className="flex-1">
          {order.code} · {t(`order.methods.${order.paymentMethod}`)}
        </Text>
        {payPaise > 0 && <Money paise={payPaise} variant="heading" />}
      </View>
    </Card>
  )
})
