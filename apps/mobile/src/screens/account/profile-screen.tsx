import type { Partner } from '@delivery-partner/rules'
import { useNavigation } from '@react-navigation/native'
import Bell from 'lucide-react-native/icons/bell'
import Landmark from 'lucide-react-native/icons/landmark'
import Settings from 'lucide-react-native/icons/settings'
import IdCard from 'lucide-react-native/icons/id-card'
import UserRound from 'lucide-react-native/icons/user-round'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TrackRecord } from '@/components/account/track-record'
import {
  Icon,
  QueryView,
  Row,
  RowGroup,
  SkeletonCard,
  TabScreen,
  Text,
} from '@/components/ui'
import { usePartnerQuery } from '@/hooks/use-partner'
import { phoneText } from '@/utils/wording'

function Identity({ name, phone }: Partner) {
  const { t } = useTranslation()
  const initial = name?.match(/\p{L}\p{M}*/u)?.[0].toUpperCase()
  return (
    <View className="flex-row items-center gap-4">
      <View
        aria-hidden
        className="size-16 items-center justify-center rounded-full bg-accent"
      >
        {initial ? (
          <Text variant="total" tone="onAccent" maxFontSizeMultiplier={1}>
            {initial}
          </Text>
        ) : (
          <Icon icon={UserRound} size={32} tone="onAccent" />
        )}
      </View>
      <View className="flex-1">
        <Text variant="subtotal">{name ?? t('profile.unnamed')}</Text>
        {phone ? <Text tone="muted">{phoneText(phone)}</Text> : null}
      </View>
    </View>
  )
}

export function ProfileScreen() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const query = usePartnerQuery()
  const { vehicleType, vehicleNumber, kycStatus } = query.data ?? {}

  return (
    <TabScreen title={t('profile.title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonCard />}>
        {(partner) => (
          <>
            <Identity {...partner} />
            <TrackRecord partner={partner} />
          </>
        )}
      </QueryView>
      <RowGroup>
        <Row
          icon={UserRound}
          label={t('profile.edit')}
          hint={[
            vehicleType && t(`profile.vehicleTypes.${vehicleType}`),
            vehicleNumber,
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => navigate('ProfileEdit')}
        />
        <Row
          icon={IdCard}
          label={t('kyc.title')}
          hint={kycStatus && t(`kyc.overall.${kycStatus}`)}
          tone={kycStatus === 'rejected' ? 'danger' : undefined}
          onPress={() => navigate('Documents')}
        />
        <Row
          icon={Landmark}
          label={t('bank.title')}
          onPress={() => navigate('BankAccounts')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigate('Settings')}
        />
        <Row
          icon={Bell}
          label={t('inbox.title')}
          onPress={() => navigate('Inbox')}
        />
      </RowGroup>
    </TabScreen>
  )
}
