import type { Partner } from '@delivery-partner/rules'
import { useTranslation } from 'react-i18next'
import { Card, Text } from '@/components/ui'
import { Fact } from '@/components/ui/fact'

const figure = (text: string | number) => (
  <Text figure variant="subtotal">
    {text}
  </Text>
)

export function TrackRecord({ partner }: { partner: Partner }) {
  const { t } = useTranslation()
  const { avgRating, totalDeliveries } = partner
  return (
    <Card className="flex-row flex-wrap">
      <Fact
        label={t('profile.rating')}
        value={
          avgRating === null
            ? t('profile.notRated')
            : figure(`${avgRating.toFixed(1)} / 5`)
        }
      />
      <Fact label={t('profile.deliveries')} value={figure(totalDeliveries)} />
    </Card>
  )
}
