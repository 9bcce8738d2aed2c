import { type BankAccount, formatRupees, limits } from '@delivery-partner/rules'
import Landmark from 'lucide-react-native/icons/landmark'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { BalanceCard } from '@/components/earnings/available-balance'
import {
  Button,
  ChoiceList,
  ConfirmSheet,
  DetailRow,
  FormField,
  Money,
  Screen,
} from '@/components/ui'
import { usePayoutForm } from '@/hooks/use-payout-form'

export function PayoutForm({
  accounts,
  onRequested,
}: {
  accounts: BankAccount[]
  onRequested(): void
}) {
  const { t } = useTranslation()
  const { control, toConfirm, request, allPaise, fillAll, review, cancel } =
    usePayoutForm(accounts, onRequested)
  const options = accounts.map(({ id, accountLast4, holderName, ifsc }) => ({
    value: id,
    label: t('payouts.accountEnding', { last4: accountLast4 }),
    hint: `${holderName} · ${ifsc}`,
    icon: Landmark,
  }))
  const chosen = options.find(({ value }) => value === toConfirm?.bankAccountId)

  return (
    <Screen
      title={t('payouts.request')}
      footer={<Button label={t('payouts.continue')} onPress={review} />}
    >
      <BalanceCard />
      <FormField
        figure
        control={control}
        name="amountPaise"
        label={t('payouts.amount')}
        hint={t('payouts.atLeast', {
          amount: formatRupees(limits.minimumPayoutPaise),
        })}
        prefix="₹"
        inputMode="decimal"
        onSubmitEditing={() => review()}
      />
      {allPaise > 0 && (
        <Button
          variant="secondary"
          size="small"
          label={t('payouts.all')}
          onPress={fillAll}
          className="self-start"
        />
      )}
      <Controller
        control={control}
        name="bankAccountId"
        render={({ field }) => (
          <ChoiceList
            label={t('payouts.payTo')}
            options={options}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />

      {toConfirm && (
        <ConfirmSheet
          open
          title={t('payouts.confirmTitle')}
          confirmLabel={t('payouts.confirm')}
          busy={request.isBusy}
          error={request.failure}
          onConfirm={() => request.run(toConfirm)}
          onClose={cancel}
        >
          <DetailRow
            label={t('payouts.amount')}
            value={<Money paise={toConfirm.amountPaise} variant="total" />}
          />
          {chosen && (
            <DetailRow label={t('payouts.payTo')} value={chosen.label} />
          )}
        </ConfirmSheet>
      )}
    </Screen>
  )
}
