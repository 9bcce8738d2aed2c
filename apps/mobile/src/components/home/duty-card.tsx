import Bike from 'lucide-react-native/icons/bike'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Moon from 'lucide-react-native/icons/moon'
import Radio from 'lucide-react-native/icons/radio'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner, Card, ConfirmSheet, Text, Toggle } from '@/components/ui'
import { useDutySwitch, useReachability } from '@/hooks/use-duty-switch'
import { usePartner } from '@/hooks/use-partner'
import { usePermissionFixes } from '@/hooks/use-permission-fixes'

const waiting = { icon: Hourglass, tone: 'warning' } as const

const looks = {
  live: { icon: Radio, tone: 'success' },
  delivering: { icon: Bike, tone: 'muted' },
  connecting: { icon: Hourglass, tone: 'muted' },
  down: { icon: WifiOff, tone: 'danger' },
  offline: { icon: Moon, tone: 'muted' },
  kyc_not_approved: waiting,
  no_verified_account: waiting,
  deletion_requested: waiting,
} as const

/** The online toggle, and the truth about whether offers can arrive. */
export function DutyCard() {
  const { t } = useTranslation()
  const partner = usePartner()
  const reachability = useReachability()
  const fix = usePermissionFixes()
  const { change, isAskingBackground, endAsking } = useDutySwitch()
  const standing = partner
    ? partner.isOnline
      ? 'online'
      : 'offline'
    : 'unknown'

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Text variant="subtotal" className="flex-1">
          {t(`home.standing.${standing}`)}
        </Text>
        <Toggle
          label={t('home.goOnline')}
          value={standing === 'online'}
          disabled={!partner || partner.dutyBlocks.length > 0}
          busy={change.isBusy}
          onChange={change.run}
        />
      </View>
      {reachability.map((state, place) => (
        <Banner
          key={place}
          {...looks[state]}
          text={t(`home.reachability.${state}`)}
        />
      ))}

      <ConfirmSheet
        open={isAskingBackground}
        title={t('home.background.title')}
        message={t('home.background.why')}
        confirmLabel={t('home.allow')}
        cancelLabel={t('home.background.later')}
        onClose={endAsking}
        onConfirm={() => {
          endAsking()
          void fix('background')
        }}
      />
    </Card>
  )
}
