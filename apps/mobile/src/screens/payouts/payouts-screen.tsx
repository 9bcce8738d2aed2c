import type { Payout } from '@delivery-partner/rules'
import Landmark from 'lucide-react-native/icons/landmark'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  Card,
  Chip,
  DetailRow,
  Money,
  PagedList,
  Screen,
  Text,
} from '@/components/ui'
import { useToday } from '@/hooks/use-clock'
import { usePayouts } from '@/hooks/use-earnings'
import type { ScreenProps } from '@/types/routes.type'
import { momentText } from '@/utils/wording'

const tones = {
  requested: 'muted',
  processing: 'warning',
  completed: 'success',
  failed: 'danger',
} as const

function PayoutCard({
  amountPaise,
  status,
  accountLast4,
  requestedAt,
  completedAt,
  failureReason,
}: Payout) {
  const { t } = useTranslation()
  const today = useToday()
  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2 pb-1">
        <Money paise={amountPaise} variant="subtotal" />
        <Chip label={t(`payouts.statuses.${status}`)} tone={tones[status]} />
      </View>
      <DetailRow
        label={t('payouts.payTo')}
        value={t('payouts.accountEnding', { last4: accountLast4 })}
      />
      <DetailRow
        label={t('payouts.requestedAt')}
        value={momentText(requestedAt, today)}
      />
      {completedAt ? (
        <DetailRow
          label={t('payouts.paidAt')}
          value={momentText(completedAt, today)}
        />
      ) : null}
      {failureReason ? (
        <>
          <Text strong tone="danger">
            {failureReason}
          </Text>
          <Text variant="small" tone="muted">
            {t('payouts.givenBack')}
          </Text>
        </>
      ) : null}
    </Card>
  )
}

export function PayoutsScreen({ navigation }: ScreenProps<'Payouts'>) {
  const { t } = useTranslation()
  const payouts = usePayouts()
  return (
    <Screen list title={t('payouts.title')}>
      <PagedList
        query={payouts}
        renderItem={(payout) => <PayoutCard {...payout} />}
        empty={{
          icon: Landmark,
          title: t('payouts.empty'),
          hint: t('payouts.emptyHint'),
          action: {
            label: t('payouts.request'),
            onPress: () => navigation.navigate('PayoutRequest'),
          },
        }}
      />
    </Screen>
  )
}
