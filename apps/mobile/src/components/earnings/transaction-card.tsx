import type { Transaction } from '@delivery-partner/rules'
import { useNavigation } from '@react-navigation/native'
import Bike from 'lucide-react-native/icons/bike'
import Landmark from 'lucide-react-native/icons/landmark'
import Scale from 'lucide-react-native/icons/scale'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, IconTile, Money, Text } from '@/components/ui'
import { useToday } from '@/hooks/use-clock'
import { momentText, payPartsText } from '@/utils/wording'

const icons = { delivery: Bike, adjustment: Scale, payout_debit: Landmark }

export const TransactionCard = memo(function TransactionCard({
  transaction,
}: {
  transaction: Transaction
}) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const today = useToday()
  const { type, orderId, orderCode, payoutStatus, totalPaise, reason } =
    transaction
  // A failed payout's line stays, but no longer counts against the balance.
  const isVoid = payoutStatus === 'failed'
  const tone = isVoid ? 'muted' : totalPaise < 0 ? 'danger' : 'success'
  const orderTitle = orderCode && t('order.title', { code: orderCode })

  const detail = {
    delivery: payPartsText(transaction),
    adjustment: [orderTitle, reason].filter(Boolean).join(' · '),
    payout_debit: isVoid
      ? t('payouts.givenBack')
      : payoutStatus && t(`payouts.statuses.${payoutStatus}`),
  }[type]

  const openOrder = orderId
    ? () => navigate('Order', { id: orderId })
    : undefined

  return (
    <Card
      className="gap-1.5 p-3.5"
      onPress={payoutStatus ? () => navigate('Payouts') : openOrder}
    >
      <View className="flex-row flex-wrap items-center justify-end gap-x-2.5">
        <IconTile icon={icons[type]} size={32} tone={tone} />
        <View className="grow basis-32">
          <Text strong>
            {type === 'delivery' ? orderTitle : t(`earnings.types.${type}`)}
          </Text>
          <Text variant="caption" tone="muted">
            {momentText(transaction.at, today)}
          </Text>
        </View>
        <Money
          signed
          paise={totalPaise}
          variant="heading"
          tone={tone}
          className={isVoid ? 'line-through' : undefined}
        />
      </View>
      <Text variant="small" tone="muted">
        {detail}
      </Text>
    </Card>
  )
})
