import BellOff from 'lucide-react-native/icons/bell-off'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui'
import {
  useIsAtDemoPosition,
  usePermissionFixes,
  useShortfalls,
} from '@/hooks/use-permission-fixes'

export function PermissionBanners() {
  const { t } = useTranslation()
  const shortfalls = useShortfalls()
  const isAtDemoPosition = useIsAtDemoPosition()
  const fix = usePermissionFixes()

  return (
    <>
      {isAtDemoPosition && (
        <Banner
          tone="muted"
          icon={FlaskConical}
          text={t('home.demoPosition')}
        />
      )}
      {shortfalls.map((shortfall) => (
        <Banner
          key={shortfall}
          icon={shortfall === 'notifications' ? BellOff : MapPinOff}
          text={t(`home.shortfalls.${shortfall}`)}
          action={{
            label: t(
              shortfall === 'locationSwitch' ? 'home.turnOn' : 'home.allow',
            ),
            onPress: () => fix(shortfall),
          }}
        />
      ))}
    </>
  )
}
