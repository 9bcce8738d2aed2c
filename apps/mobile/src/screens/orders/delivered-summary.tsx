import { formatRupees, type Order } from '@delivery-partner/rules'
import Banknote from 'lucide-react-native/icons/banknote'
import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { PaySection } from '@/components/delivery/order-sections'
import { BalanceCard } from '@/components/earnings/available-balance'
import { Banner, Heading, IconTile, Screen } from '@/components/ui'
import { GuardedButton } from '@/components/ui/guarded-button'

export function DeliveredSummary({
  order,
  onDone,
}: {
  order: Order
  onDone(): void
}) {
  const { t } = useTranslation()
  return (
    <Screen
      title={t('order.title', { code: order.code })}
      onBack={null}
      footer={<GuardedButton label={t('common.done')} onPress={onDone} />}
    >
      <View className="flex-row flex-wrap items-center justify-center gap-x-3 pb-1">
        <IconTile icon={Check} size={48} tone="success" />
        <Heading variant="title" className="shrink">
          {t('order.statuses.delivered')}
        </Heading>
      </View>
      <BalanceCard />
      <PaySection order={order} />
      {order.codAmountPaise > 0 && (
        <Banner
          icon={Banknote}
          text={t('order.handInCash', {
            amount: formatRupees(order.codAmountPaise),
          })}
        />
      )}
    </Screen>
  )
}
