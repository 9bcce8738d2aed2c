import Landmark from 'lucide-react-native/icons/landmark'
import { useTranslation } from 'react-i18next'
import { EmptyState, QueryView, Screen } from '@/components/ui'
import { useBankAccounts } from '@/hooks/use-bank-accounts'
import type { ScreenProps } from '@/types/routes.type'
import { PayoutForm } from './payout-form'

export function PayoutRequestScreen({
  navigation,
}: ScreenProps<'PayoutRequest'>) {
  const { t } = useTranslation()
  const query = useBankAccounts()
  const verified = query.data?.filter(({ status }) => status === 'verified')
  if (verified?.length)
    return (
      <PayoutForm
        accounts={verified}
        onRequested={() => navigation.popTo('Payouts')}
      />
    )

  return (
    <Screen title={t('payouts.request')}>
      <QueryView query={query}>
        {(accounts) => (
          <EmptyState
            icon={Landmark}
            title={t(
              accounts.some(({ status }) => status === 'pending')
                ? 'payouts.accountPending'
                : 'payouts.noAccount',
            )}
            hint={t('payouts.onlyVerified')}
            action={{
              label: t('payouts.bankAccounts'),
              onPress: () => navigation.navigate('BankAccounts'),
            }}
          />
        )}
      </QueryView>
    </Screen>
  )
}
