import {
  CommonActions,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native'
import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { CancellationSheet } from '@/components/delivery/cancellation-sheet'
import { IncomingOffer } from '@/components/offer/incoming-offer'
import { SessionContext } from '@/hooks/use-session'
import { UiProvider } from '@/providers/ui-provider'
import { goTo, useDestination } from '@/stores/destination.store'
import { resumeDraft } from '@/stores/document-draft.store'
import type { Session } from '@/sync/session'
import { useNavigationTheme } from '@/theme'
import { Screens } from './screens'

const ONBOARDING_OVER_HOME = {
  routes: [{ name: 'Tabs' }, { name: 'Onboarding' }],
}

export function SignedInApp({
  session,
  isNew,
}: {
  session: Session
  isNew: boolean
}) {
  const navigation = useNavigationContainerRef()
  const theme = useNavigationTheme()
  const [isReady, setReady] = useState(false)

  useEffect(() => {
    if (!isReady) return
    function follow({ next } = useDestination.getState()) {
      if (!next) return
      useDestination.setState({ next: null })
      navigation.dispatch(
        CommonActions.navigate(next[0], next[1], { pop: true }),
      )
    }
    follow()
    return useDestination.subscribe(follow)
  }, [isReady, navigation])

  useEffect(() => {
    void resumeDraft(session.partnerId).then(
      (type) => type && goTo('DocumentUpload', { type }),
    )
  }, [session.partnerId])

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.cache}>
        <NavigationContainer
          ref={navigation}
          theme={theme}
          initialState={isNew ? ONBOARDING_OVER_HOME : undefined}
          documentTitle={{ enabled: false }}
          onReady={() => setReady(true)}
        >
          <UiProvider>
            <Screens />
            <CancellationSheet />
            <IncomingOffer />
          </UiProvider>
        </NavigationContainer>
      </QueryClientProvider>
    </SessionContext>
  )
}
