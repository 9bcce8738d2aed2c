import Landmark from 'lucide-react-native/icons/landmark'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { QueryScreen } from '@/components/account/query-screen'
import { BankAccountCard } from '@/components/bank/bank-account-card'
import { Button, EmptyState } from '@/components/ui'
import { useBankAccounts } from '@/hooks/use-bank-accounts'
import type { ScreenProps } from '@/types/routes.type'

export function BankAccountsScreen({
  navigation,
}: ScreenProps<'BankAccounts'>) {
  const { t } = useTranslation()
  const query = useBankAccounts()
  const addButton = (
    <Button
      icon={Plus}
      label={t('bank.add')}
      onPress={() => navigation.navigate('BankAccountAdd')}
    />
  )

  return (
    <QueryScreen title={t('bank.title')} query={query} footer={addButton}>
      {(accounts) =>
        accounts.length ? (
          accounts.map((account) => (
            <BankAccountCard
              key={account.id}
              account={account}
              among={accounts}
            />
          ))
        ) : (
          <EmptyState
            icon={Landmark}
            title={t('payouts.noAccount')}
            hint={t('payouts.onlyVerified')}
          />
        )
      }
    </QueryScreen>
  )
}
