import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ConfirmSheet, FieldError, Screen } from '@/components/ui'
import type { FormSave } from '@/hooks/use-form-save'

interface FormScreenProps extends PropsWithChildren {
  title: string
  save: FormSave
  submitLabel: string
  onSubmit: () => void
  disabled?: boolean
  /** Stays in sight, just above the button. */
  note?: ReactNode
}

export function FormScreen({
  title,
  save,
  submitLabel,
  onSubmit,
  disabled,
  note,
  children,
}: FormScreenProps) {
  const { t } = useTranslation()
  const footer = (
    <>
      <FieldError error={save.failure} />
      {note}
      <Button
        label={submitLabel}
        busy={save.isBusy}
        disabled={disabled}
        onPress={onSubmit}
      />
    </>
  )

  return (
    <Screen title={title} footer={footer} className="gap-4">
      {children}
      <ConfirmSheet
        danger
        open={save.leaving.isOpen}
        title={t('profile.unsaved.title')}
        message={t('profile.unsaved.message')}
        confirmLabel={t('profile.unsaved.leave')}
        cancelLabel={t('profile.unsaved.stay')}
        onConfirm={save.leaving.leave}
        onClose={save.leaving.stay}
      />
    </Screen>
  )
}
