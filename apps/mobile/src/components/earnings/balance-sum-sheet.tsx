import { type Balance, formatRupees } from '@delivery-partner/rules'
import Banknote from 'lucide-react-native/icons/banknote'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner, DetailRow, Money, Sheet } from '@/components/ui'

export function BalanceSumSheet({
  balance,
  onClose,
}: {
  balance: Balance
  onClose(): void
}) {
  const { t } = useTranslation()
  const terms = [
    ['earned', balance.earnedPaise],
    ['adjusted', balance.adjustedPaise],
    ['paidOut', -balance.paidOutPaise],
    ['onItsWay', -balance.onItsWayPaise],
  ] as const

  return (
    <Sheet open title={t('earnings.sum.title')} onClose={onClose}>
      {terms.map(([term, paise]) => (
        <DetailRow
          key={term}
          label={t(`earnings.sum.${term}`)}
          value={<Money signed paise={paise} variant="row" />}
        />
      ))}
      <View className="h-px bg-line" />
      <DetailRow
        label={t('earnings.balance.available')}
        value={<Money paise={balance.availablePaise} variant="total" />}
      />
      {balance.cashToHandInPaise > 0 && (
        <Banner
          tone="muted"
          icon={Banknote}
          text={t('earnings.sum.cashApart', {
            amount: formatRupees(balance.cashToHandInPaise),
          })}
        />
      )}
    </Sheet>
  )
}
