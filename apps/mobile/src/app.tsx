import { useAccount } from '@/hooks/use-account'
import { SignedInApp } from '@/navigation/signed-in-app'
import { UiProvider } from '@/providers/ui-provider'
import { LockedScreen } from '@/screens/sign-in/locked-screen'
import { SignInScreen } from '@/screens/sign-in/sign-in-screen'

export function App() {
  const { stage, session, isNew } = useAccount()
  if (stage === 'starting') return null
  if (session)
    return (
      <SignedInApp key={session.partnerId} session={session} isNew={isNew} />
    )
  return (
    <UiProvider>
      {stage === 'locked' ? <LockedScreen /> : <SignInScreen />}
    </UiProvider>
  )
}
