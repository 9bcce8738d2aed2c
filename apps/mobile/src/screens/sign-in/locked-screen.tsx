import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, EmptyState, Screen } from '@/components/ui'
import { useAccount } from '@/hooks/use-account'
import { SignInScreen } from './sign-in-screen'

/** The secure store cannot be read, so it is not known who is signed in. */
export function LockedScreen() {
  const { t } = useTranslation()
  const { restore } = useAccount()
  const [isSigningIn, setSigningIn] = useState(false)
  if (isSigningIn) return <SignInScreen />

  return (
    <Screen
      title={t('signIn.appName')}
      footer={
        <Button
          variant="secondary"
          label={t('signIn.locked.signInAgain')}
          onPress={() => setSigningIn(true)}
        />
      }
    >
      <EmptyState
        icon={LockKeyhole}
        title={t('signIn.locked.title')}
        hint={t('signIn.locked.hint')}
        action={{ label: t('common.retry'), onPress: restore }}
      />
    </Screen>
  )
}
