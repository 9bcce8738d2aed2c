import LogOut from 'lucide-react-native/icons/log-out'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet, Row, Spinner } from '@/components/ui'
import { useSignOut } from '@/hooks/use-leaving'

export function SignOutRow() {
  const { t } = useTranslation()
  const { isBusy, warnedOf, ask, confirm, cancel } = useSignOut()
  return (
    <>
      <Row
        icon={LogOut}
        tone="muted"
        label={t('settings.signOut')}
        trailing={isBusy && <Spinner />}
        onPress={isBusy ? undefined : ask}
      />
      <ConfirmSheet
        danger
        open={warnedOf > 0}
        title={t('settings.unsent.title', { count: warnedOf })}
        message={t('settings.unsent.message')}
        confirmLabel={t('settings.signOut')}
        busy={isBusy}
        onConfirm={confirm}
        onClose={cancel}
      />
    </>
  )
}
