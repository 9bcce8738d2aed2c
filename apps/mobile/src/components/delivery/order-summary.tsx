import { isActive, MINUTE, type Order } from '@delivery-partner/rules'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, DetailRow, Money, Text } from '@/components/ui'
import { useClock, useToday } from '@/hooks/use-clock'
import { durationText, slotText } from '@/utils/wording'
import { CancellationDetails } from './cancellation-sheet'
import { OrderStatusChip } from './order-status-chip'

function TimeLeft({ slotEnd }: { slotEnd: string }) {
  const { t } = useTranslation()
  const minutes = useClock((now) =>
    Math.floor((Date.parse(slotEnd) - now) / MINUTE),
  )
  const duration = durationText(Math.abs(minutes) * MINUTE)
  return (
    <Text variant="small" strong tone={minutes < 0 ? 'danger' : 'muted'}>
      {t(minutes < 0 ? 'order.lateBy' : 'order.timeLeft', { duration })}
    </Text>
  )
}

export function OrderSummary({ order }: { order: Order }) {
  const { t } = useTranslation()
  const today = useToday()
  const { status, paymentMethod } = order

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <OrderStatusChip status={status} />
        {isActive(status) && <TimeLeft slotEnd={order.slotEnd} />}
      </View>
      <Text variant="subtotal">{slotText(order, today)}</Text>
      <DetailRow
        label={t('order.payment')}
        value={t(`order.methods.${paymentMethod}`)}
      />
      {paymentMethod === 'cod' && (
        <DetailRow
          label={t(
            status === 'delivered'
              ? 'order.cashCollected'
              : 'order.cashToCollect',
          )}
          value={<Money paise={order.codAmountPaise} variant="heading" />}
        />
      )}
      <CancellationDetails order={order} />
    </Card>
  )
}
