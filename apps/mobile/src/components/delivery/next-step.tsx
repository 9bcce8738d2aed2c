import type { Order } from '@delivery-partner/rules'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { GuardedButton } from '@/components/ui/guarded-button'
import { useNextStep } from '@/hooks/use-next-step'
import { DistanceSheet } from './distance-sheet'

export function NextStep({ order }: { order: Order }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { next, take, tooFar, override, dismissWarning } = useNextStep(order)

  function press() {
    if (next === 'handover') navigate('Handover', { id: order.id })
    else if (next !== 'wait_for_shop') take.run(next)
  }

  return (
    <>
      {/* Each step is a new button, so a double tap cannot reach the one after. */}
      <GuardedButton
        key={next}
        label={t(`order.next.${next}`)}
        disabled={next === 'wait_for_shop'}
        busy={take.isBusy}
        onPress={press}
      />
      {tooFar && (
        <DistanceSheet
          distanceM={tooFar.distanceM}
          isBusy={override.isBusy}
          onOverride={override.run}
          onClose={dismissWarning}
        />
      )}
    </>
  )
}
