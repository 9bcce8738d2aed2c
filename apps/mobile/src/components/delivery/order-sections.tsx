import {
  dropPoint,
  isActive,
  type Order,
  payParts,
  pickupPoint,
  totalPay,
} from '@delivery-partner/rules'
import Navigation from 'lucide-react-native/icons/navigation'
import Phone from 'lucide-react-native/icons/phone'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, Card, DetailRow, Money, Text } from '@/components/ui'
import { useOutsideApps } from '@/hooks/use-outside-apps'
import { loadText, phoneText, weightText } from '@/utils/wording'
import { Stops } from './stops'

interface SectionProps {
  order: Order
}

export function RouteSection({ order }: SectionProps) {
  const { t } = useTranslation()
  const { navigateTo } = useOutsideApps()
  const hasGoods =
    order.status === 'picked_up' || order.status === 'out_for_delivery'

  return (
    <Card className="gap-3">
      <Stops order={order} />
      {isActive(order.status) && (
        <Button
          variant="secondary"
          size="small"
          icon={Navigation}
          label={t(`order.navigateTo.${hasGoods ? 'drop' : 'pickup'}`)}
          onPress={() =>
            navigateTo(hasGoods ? dropPoint(order) : pickupPoint(order))
          }
        />
      )}
    </Card>
  )
}

export function CustomerSection({
  order: { customerName, customerPhone },
}: SectionProps) {
  const { t } = useTranslation()
  const { call } = useOutsideApps()
  if (!customerName) return null

  return (
    <Card className="flex-row flex-wrap items-center">
      <View className="grow basis-40">
        <Text variant="caption" tone="muted" strong>
          {t('order.customer')}
        </Text>
        <Text strong variant="row">
          {customerName}
        </Text>
        <Text tone="muted">
          {customerPhone ? phoneText(customerPhone) : t('order.phoneHidden')}
        </Text>
      </View>
      {customerPhone ? (
        <Button
          variant="secondary"
          size="small"
          icon={Phone}
          label={t('order.call')}
          onPress={() => call(customerPhone)}
        />
      ) : null}
    </Card>
  )
}

export function ItemsSection({ order }: SectionProps) {
  return (
    <Card title={loadText(order)}>
      {order.items.map(({ id, name, quantity, weightGrams }) => (
        <DetailRow
          key={id}
          label={name}
          value={`${quantity} × ${weightText(weightGrams)}`}
        />
      ))}
    </Card>
  )
}

export function PaySection({ order }: SectionProps) {
  const { t } = useTranslation()
  const isEarned = order.status === 'delivered'
  const totalLabel = isEarned
    ? 'youEarned'
    : isActive(order.status)
      ? 'youEarn'
      : 'payOffered'

  return (
    <Card>
      {payParts.map((part) => (
        <DetailRow
          key={part}
          label={t(`earnings.parts.${part}`)}
          value={<Money paise={order[part]} />}
        />
      ))}
      <View className="h-px bg-line" />
      <DetailRow
        label={t(`order.${totalLabel}`)}
        value={<Money paise={totalPay(order)} variant="subtotal" />}
      />
    </Card>
  )
}
