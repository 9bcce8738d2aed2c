import Headset from 'lucide-react-native/icons/headset'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { DeletionRow } from '@/components/settings/deletion-row'
import { LanguageChoice } from '@/components/settings/language-choice'
import { PermissionRows } from '@/components/settings/permission-rows'
import { SignOutRow } from '@/components/settings/sign-out-row'
import { Row, RowGroup, Screen } from '@/components/ui'
import { useOutsideApps } from '@/hooks/use-outside-apps'

export function SettingsScreen() {
  const { t } = useTranslation()
  const { callSupport } = useOutsideApps()
  return (
    <Screen title={t('settings.title')}>
      <PermissionRows />
      <RowGroup title={t('settings.language')}>
        <View className="px-4 py-2">
          <LanguageChoice />
        </View>
      </RowGroup>
      <RowGroup title={t('settings.account')}>
        {callSupport && (
          <Row
            icon={Headset}
            label={t('order.help.callSupport')}
            onPress={callSupport}
          />
        )}
        <SignOutRow />
        <DeletionRow />
      </RowGroup>
    </Screen>
  )
}
