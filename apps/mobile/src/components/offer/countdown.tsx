import { type Offer, SECOND } from '@delivery-partner/rules'
import Timer from 'lucide-react-native/icons/timer'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Heading, Icon, Text } from '@/components/ui'
import { useClock } from '@/hooks/use-clock'

const LAST_CALL_SECONDS = 10

const looks = {
  calm: { strip: 'bg-accent', bar: 'bg-on-accent', tone: 'onAccent' },
  lastCall: {
    strip: 'bg-danger-solid',
    bar: 'bg-on-solid',
    tone: 'onSolid',
  },
} as const

/** The only part of the sheet that redraws as time passes. */
export function Countdown({ offer }: { offer: Offer }) {
  const { t } = useTranslation()
  const expiresAt = Date.parse(offer.offerExpiresAt)
  const wholeSeconds = (expiresAt - Date.parse(offer.offeredAt)) / SECOND
  const seconds = useClock((now) =>
    Math.min(wholeSeconds, Math.max(0, Math.ceil((expiresAt - now) / SECOND))),
  )
  const { strip, bar, tone } =
    looks[seconds > LAST_CALL_SECONDS ? 'calm' : 'lastCall']

  return (
    <View className={`gap-1 px-5 py-2 ${strip}`}>
      <View className="flex-row items-center gap-2">
        <Heading tone={tone} className="flex-1" maxFontSizeMultiplier={1.5}>
          {t('offer.title')}
        </Heading>
        <View
          accessible
          role="timer"
          aria-label={t('offer.secondsLeft', { count: seconds })}
          className="flex-row items-center gap-1.5"
        >
          <Icon icon={Timer} size={22} tone={tone} />
          <Text figure variant="total" tone={tone} maxFontSizeMultiplier={1.5}>
            {t('common.units.seconds', { figure: seconds })}
          </Text>
        </View>
      </View>
      <View
        className={`h-1.5 rounded-full ${bar}`}
        style={{ width: `${(100 * seconds) / wholeSeconds}%` }}
      />
    </View>
  )
}
