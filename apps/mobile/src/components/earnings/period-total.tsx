import type { Period } from '@delivery-partner/rules'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components/ui'
import { useEarnings } from '@/hooks/use-earnings'
import { PrivateMoney } from './private-money'

export function PeriodTotal({ period }: { period: Period }) {
  const { t } = useTranslation()
  const { data, isError } = useEarnings(period)

  return (
    <View className="shrink grow">
      <Text variant="small" tone="muted" strong>
        {t(`earnings.totals.${period}`)}
      </Text>
      <View className="min-h-8 flex-row flex-wrap items-center justify-between gap-x-3">
        {data && <PrivateMoney paise={data.totalPaise} variant="total" />}
        <Text variant="small" tone="muted">
          {data
            ? t('earnings.deliveries', { count: data.count })
            : t(isError ? 'earnings.totalUnknown' : 'common.loading')}
        </Text>
      </View>
    </View>
  )
}
