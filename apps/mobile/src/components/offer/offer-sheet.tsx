import {
  type Offer,
  rejectReasons,
  rejectRequest,
} from '@delivery-partner/rules'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ReasonFields } from '@/components/delivery/reason-fields'
import { Stops } from '@/components/delivery/stops'
import { Button, Heading, SelectField, Sheet } from '@/components/ui'
import { GuardedButton } from '@/components/ui/guarded-button'
import { useOfferAlarm, useOfferAnswers } from '@/hooks/use-open-offer'
import { useReason } from '@/hooks/use-reason'
import { Countdown } from './countdown'
import { OfferDetails } from './offer-details'

export function OfferSheet({ offer }: { offer: Offer }) {
  const { t } = useTranslation()
  const { accept, reject } = useOfferAnswers(offer)
  const [isRejecting, setRejecting] = useState(false)
  const reason = useReason(rejectRequest, reject.run)
  useOfferAlarm(offer)

  const buttons = isRejecting ? (
    <>
      <Button
        variant="secondary"
        label={t('common.back')}
        disabled={reject.isBusy}
        onPress={() => setRejecting(false)}
        className="shrink grow"
      />
      <Button
        variant="danger"
        label={t('offer.confirmReject')}
        busy={reject.isBusy}
        onPress={reason.submit}
        className="shrink grow-[3]"
      />
    </>
  ) : (
    <>
      <GuardedButton
        variant="secondary"
        label={t('offer.reject')}
        disabled={accept.isBusy}
        onPress={() => setRejecting(true)}
        className="shrink grow"
      />
      <GuardedButton
        key={offer.version}
        label={t('offer.accept')}
        busy={accept.isBusy}
        onPress={accept.run}
        className="shrink grow-[3]"
      />
    </>
  )

  return (
    <Sheet
      open
      urgent
      title={t('offer.title')}
      header={<Countdown offer={offer} />}
      footer={<View className="flex-row gap-2.5">{buttons}</View>}
    >
      {isRejecting ? (
        <>
          <Stops order={offer} variant="small" foldAfterLines={2} />
          {/* Pushed down, to where a thumb reaches. */}
          <Heading variant="heading" className="mt-auto">
            {t('offer.whyReject')}
          </Heading>
          <ReasonFields
            picker={SelectField}
            state={reason}
            options={rejectReasons.map((value) => ({
              value,
              label: t(`offer.reasons.${value}`),
            }))}
          />
        </>
      ) : (
        <OfferDetails offer={offer} />
      )}
    </Sheet>
  )
}
