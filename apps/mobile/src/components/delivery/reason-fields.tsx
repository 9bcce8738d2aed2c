import type { ComponentType } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceList, TextField } from '@/components/ui'
import type { Option, SingleChoice } from '@/components/ui/option'
import type { useReason } from '@/hooks/use-reason'

interface ReasonFieldsProps<Listed extends string> {
  state: ReturnType<typeof useReason<Listed>>
  options: Option<Listed>[]
  picker?: ComponentType<SingleChoice<Listed> & { error?: string }>
}

export function ReasonFields<Listed extends string>({
  state,
  options,
  picker: Picker = ChoiceList,
}: ReasonFieldsProps<Listed>) {
  const { t } = useTranslation()
  return (
    <>
      <Picker
        label={t('order.reason')}
        options={options}
        value={state.reason}
        onChange={state.setReason}
        error={state.errorOn('reason') && t('order.chooseReason')}
      />
      {state.needsText && (
        <TextField
          autoFocus
          label={t('order.reasonText')}
          value={state.text}
          onChangeText={state.setText}
          onSubmitEditing={state.submit}
          error={state.errorOn('text')}
        />
      )}
    </>
  )
}
