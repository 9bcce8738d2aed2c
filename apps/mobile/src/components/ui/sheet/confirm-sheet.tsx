import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '../button'
import { FieldError } from '../field'
import { Text } from '../text'
import { Sheet, type SheetProps } from './sheet'

interface ConfirmSheetProps extends Pick<
  SheetProps,
  'open' | 'title' | 'children'
> {
  message?: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
  onClose: () => void
  danger?: boolean
  /** Holds the sheet open until the outcome is known. */
  busy?: boolean
  error?: string
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  danger,
  busy,
  error,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation()
  const footer = (
    <>
      <FieldError error={error} />
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          disabled={busy}
          onPress={onClose}
          className="min-w-[40%] shrink grow"
        />
        <Button
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={busy}
          onPress={onConfirm}
          className="min-w-[40%] shrink grow"
        />
      </View>
    </>
  )

  return (
    <Sheet onClose={busy ? undefined : onClose} footer={footer} {...sheet}>
      {message ? <Text tone="muted">{message}</Text> : null}
      {children}
    </Sheet>
  )
}
