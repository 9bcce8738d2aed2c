import Bell from 'lucide-react-native/icons/bell'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useTranslation } from 'react-i18next'
import { Loading, Row, RowGroup } from '@/components/ui'
import { usePermissionStates } from '@/hooks/use-permission-states'

const icons = { notifications: Bell, location: MapPin, background: LocateFixed }

export function PermissionRows() {
  const { t } = useTranslation()
  const permissions = usePermissionStates()
  if (!permissions) return <Loading />

  return (
    <RowGroup title={t('settings.permissions.title')}>
      {permissions.map(({ name, state, change }) => (
        <Row
          key={name}
          icon={icons[name]}
          tone={state === 'allowed' ? 'success' : 'danger'}
          label={t(`settings.permissions.${name}`)}
          hint={t(`settings.permissions.states.${state}`)}
          onPress={change}
        />
      ))}
    </RowGroup>
  )
}
