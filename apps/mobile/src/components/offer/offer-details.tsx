import {
  dropPoint,
  haversineM,
  type Offer,
  pickupPoint,
  totalPay,
} from '@delivery-partner/rules'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Stops } from '@/components/delivery/stops'
import { TwoPinView } from '@/components/delivery/two-pin-view'
import { Money, Text } from '@/components/ui'
import { Fact } from '@/components/ui/fact'
import { useToday } from '@/hooks/use-clock'
import { useMetresToPickup } from '@/hooks/use-open-offer'
import {
  distanceText,
  loadText,
  paymentText,
  payPartsText,
  slotText,
} from '@/utils/wording'

// From this height there is room for larger type and the two pins.
const TALL_SCREEN = 840

function ToPickup({ offer }: { offer: Offer }) {
  const { t } = useTranslation()
  const metres = useMetresToPickup(offer)
  return (
    <Fact
      label={t('offer.toPickup')}
      value={metres === null ? t('offer.noPosition') : distanceText(metres)}
    />
  )
}

export const OfferDetails = memo(function OfferDetails({
  offer,
}: {
  offer: Offer
}) {
  const { t } = useTranslation()
  const today = useToday()
  const isTall = useWindowDimensions().height >= TALL_SCREEN
  const large = isTall ? 'subtotal' : 'heading'
  const [pickup, drop] = [pickupPoint(offer), dropPoint(offer)]

  return (
    <>
      <View accessible>
        <Text variant="caption" tone="muted" strong>
          {t('order.slot')}
        </Text>
        <Text variant={isTall ? 'title' : 'total'} maxFontSizeMultiplier={1.5}>
          {slotText(offer, today)}
        </Text>
      </View>

      <Stops order={offer} variant={large} foldAfterLines={3} />

      <View
        accessible
        className="rounded-xl border border-accent-line bg-accent-tint px-3 py-1.5"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text strong>{t('order.youEarn')}</Text>
          <Money paise={totalPay(offer)} variant={large} />
        </View>
        <Text variant="caption" tone="muted">
          {payPartsText(offer)}
        </Text>
      </View>

      <View className="flex-row flex-wrap gap-2">
        <ToPickup offer={offer} />
        <Fact
          label={t('offer.pickupToDrop')}
          value={distanceText(haversineM(pickup, drop))}
        />
        <Fact label={t('order.items')} value={loadText(offer)} />
        <Fact
          label={t(`order.methods.${offer.paymentMethod}`)}
          value={paymentText(offer)}
        />
      </View>

      {isTall && <TwoPinView pickup={pickup} drop={drop} />}
    </>
  )
})
