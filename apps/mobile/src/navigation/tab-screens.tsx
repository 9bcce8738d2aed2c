import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import Bike from 'lucide-react-native/icons/bike'
import House from 'lucide-react-native/icons/house'
import Package from 'lucide-react-native/icons/package'
import UserRound from 'lucide-react-native/icons/user-round'
import Wallet from 'lucide-react-native/icons/wallet'
import { useTranslation } from 'react-i18next'
import { RoundAction } from '@/components/ui'
import { useActiveOrder } from '@/hooks/use-order'
import { ProfileScreen } from '@/screens/account/profile-screen'
import { EarningsScreen } from '@/screens/earnings/earnings-screen'
import { HomeScreen } from '@/screens/home/home-screen'
import { HistoryScreen } from '@/screens/orders/history-screen'
import type { Tabs } from '@/types/routes.type'
import { TabBar, tabIcon } from './tab-bar'

const Tab = createBottomTabNavigator<Tabs>()

function ActiveOrderShortcut() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const order = useActiveOrder()
  if (!order) return null
  return (
    <RoundAction
      icon={Bike}
      label={t('home.openActiveOrder')}
      onPress={() => navigate('Order', { id: order.id })}
    />
  )
}

export function TabScreens() {
  const { t } = useTranslation()
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} action={<ActiveOrderShortcut />} />}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: t('home.title'), tabBarIcon: tabIcon(House) }}
      />
      <Tab.Screen
        name="Orders"
        getComponent={() => HistoryScreen}
        options={{ title: t('history.title'), tabBarIcon: tabIcon(Package) }}
      />
      <Tab.Screen
        name="Earnings"
        getComponent={() => EarningsScreen}
        options={{ title: t('earnings.title'), tabBarIcon: tabIcon(Wallet) }}
      />
      <Tab.Screen
        name="Profile"
        getComponent={() => ProfileScreen}
        options={{ title: t('profile.title'), tabBarIcon: tabIcon(UserRound) }}
      />
    </Tab.Navigator>
  )
}
