import { limits, listedReason } from '@delivery-partner/rules'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '@/components/ui'
import { useReason } from '@/hooks/use-reason'
import { distanceText } from '@/utils/wording'
import { ReasonFields } from './reason-fields'

const reasons = ['weak_gps', 'wrong_pin', 'other'] as const
const overrideReason = listedReason(reasons)

interface DistanceSheetProps {
  distanceM: number | null
  isBusy: boolean
  onOverride(reason: string): void
  onClose(): void
}

export function DistanceSheet({
  distanceM,
  isBusy,
  onOverride,
  onClose,
}: DistanceSheetProps) {
  const { t } = useTranslation()
  const limit = distanceText(limits.pickupRadiusM)
  // Operations read a listed reason in English, whatever the partner's language.
  const state = useReason(overrideReason, ({ reason, text }) =>
    onOverride(text ?? t(`order.distance.reasons.${reason}`, { lng: 'en' })),
  )

  return (
    <ConfirmSheet
      open
      title={
        distanceM === null
          ? t('order.distance.unknown')
          : t('order.distance.away', { distance: distanceText(distanceM) })
      }
      message={t('order.distance.rule', { limit })}
      confirmLabel={t('order.distance.override')}
      busy={isBusy}
      onConfirm={state.submit}
      onClose={onClose}
    >
      <ReasonFields
        state={state}
        options={reasons.map((value) => ({
          value,
          label: t(`order.distance.reasons.${value}`),
        }))}
      />
    </ConfirmSheet>
  )
}
