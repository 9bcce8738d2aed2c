import { type Period, periods } from '@delivery-partner/rules'
import { useNavigation } from '@react-navigation/native'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AvailableBalance } from '@/components/earnings/available-balance'
import { PeriodTotal } from '@/components/earnings/period-total'
import { PrivateMoney } from '@/components/earnings/private-money'
import { TransactionCard } from '@/components/earnings/transaction-card'
import {
  Button,
  Card,
  FilterPills,
  Heading,
  PagedList,
  TabScreen,
} from '@/components/ui'
import { Fact } from '@/components/ui/fact'
import { useTransactions } from '@/hooks/use-earnings'
import { useLiveBalance } from '@/hooks/use-live-balance'

function PayoutCard() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { balance } = useLiveBalance()

  return (
    <Card className="gap-3">
      {balance && (
        <View className="flex-row flex-wrap gap-2">
          <Fact
            label={t('earnings.sum.onItsWay')}
            value={
              <PrivateMoney paise={balance.onItsWayPaise} variant="heading" />
            }
          />
          <Fact
            label={t('earnings.cashToHandIn')}
            value={
              <PrivateMoney
                paise={balance.cashToHandInPaise}
                variant="heading"
              />
            }
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          label={t('payouts.request')}
          onPress={() => navigate('PayoutRequest')}
          className="shrink grow-[3]"
        />
        <Button
          size="small"
          variant="secondary"
          label={t('payouts.title')}
          onPress={() => navigate('Payouts')}
          className="shrink grow"
        />
      </View>
    </Card>
  )
}

function Periods() {
  const { t } = useTranslation()
  const [period, setPeriod] = useState<Period>('today')
  const options = periods.map((value) => ({
    value,
    label: t(`earnings.periods.${value}`),
  }))
  return (
    <>
      <FilterPills
        label={t('earnings.period')}
        options={options}
        value={period}
        onChange={setPeriod}
      />
      <Card>
        <PeriodTotal period={period} />
      </Card>
    </>
  )
}

export function EarningsScreen() {
  const { t } = useTranslation()
  const transactions = useTransactions()

  return (
    <TabScreen
      list
      title={t('earnings.title')}
      hero={<AvailableBalance tone="onAccent" />}
    >
      <PagedList
        query={transactions}
        renderItem={(transaction) => (
          <TransactionCard transaction={transaction} />
        )}
        empty={{
          compact: true,
          icon: ReceiptText,
          title: t('earnings.empty'),
          hint: t('earnings.emptyHint'),
        }}
        header={
          <>
            <PayoutCard />
            <Periods />
            <Heading className="pt-1">{t('earnings.transactions')}</Heading>
          </>
        }
      />
    </TabScreen>
  )
}
