import type { BankAccountRequest } from '@delivery-partner/rules'
import { useTranslation } from 'react-i18next'
import { FormScreen, keypads } from '@/components/form'
import { FormField } from '@/components/ui'
import { useBankAccountForm } from '@/hooks/use-bank-accounts'

export function BankAccountAddScreen() {
  const { t } = useTranslation()
  const { control, save, submit } = useBankAccountForm()
  const field = (name: keyof BankAccountRequest) => ({
    control,
    name,
    label: t(`bank.fields.${name}`),
  })

  return (
    <FormScreen
      title={t('bank.add')}
      save={save}
      submitLabel={t('common.save')}
      onSubmit={submit}
    >
      <FormField
        {...field('holderName')}
        {...keypads.name}
        hint={t('bank.holderHint')}
      />
      <FormField {...field('accountNumber')} {...keypads.digits} />
      <FormField {...field('accountNumberAgain')} {...keypads.digits} />
      <FormField
        {...field('ifsc')}
        {...keypads.lettersAndDigits}
        hint={t('bank.ifscHint')}
      />
    </FormScreen>
  )
}
