import { useNavigation } from '@react-navigation/native'
import Bell from 'lucide-react-native/icons/bell'
import { useTranslation } from 'react-i18next'
import { OrderCard } from '@/components/delivery/order-card'
import { BalanceCard } from '@/components/earnings/available-balance'
import { DutyCard } from '@/components/home/duty-card'
import { PermissionBanners } from '@/components/home/permission-banners'
import { TodayCard } from '@/components/home/today-card'
import { Button, IconButton, TabScreen } from '@/components/ui'
import { useInboxFetchedAtLaunch, useUnreadCount } from '@/hooks/use-inbox'
import { useActiveOrder } from '@/hooks/use-order'
import { usePartner } from '@/hooks/use-partner'
import { useSession } from '@/hooks/use-session'

function InboxButton() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const count = useUnreadCount()
  useInboxFetchedAtLaunch()
  return (
    <IconButton
      icon={Bell}
      label={t('home.inbox')}
      count={count}
      onPress={() => navigate('Inbox')}
    />
  )
}

function ActiveOrder() {
  const order = useActiveOrder()
  return order && <OrderCard order={order} />
}

export function HomeScreen() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { refresh } = useSession()
  const partner = usePartner()
  const needsSetUp =
    partner && !partner.deletionRequestedAt && partner.dutyBlocks.length > 0

  return (
    <TabScreen
      title={t('home.title')}
      action={<InboxButton />}
      onRefresh={refresh}
    >
      <DutyCard />
      {needsSetUp && (
        <Button
          label={t('home.finishSetUp')}
          onPress={() => navigate('Onboarding')}
        />
      )}
      <PermissionBanners />
      <ActiveOrder />
      <BalanceCard />
      <TodayCard />
    </TabScreen>
  )
}
