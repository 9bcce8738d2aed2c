import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { HandoverScreen } from '@/screens/orders/handover-screen'
import { OrderScreen } from '@/screens/orders/order-screen'
import { PayoutRequestScreen } from '@/screens/payouts/payout-request-screen'
import { PayoutsScreen } from '@/screens/payouts/payouts-screen'
import type { Routes } from '@/types/routes.type'
import { TabScreens } from './tab-screens'

const Stack = createNativeStackNavigator<Routes>()

// With `getComponent`, a screen's code runs when it is first opened, not at launch.
export function Screens() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabScreens} />
      <Stack.Screen name="Order" getComponent={() => OrderScreen} />
      <Stack.Screen name="Handover" getComponent={() => HandoverScreen} />
      <Stack.Screen
        name="PayoutRequest"
        getComponent={() => PayoutRequestScreen}
      />
      <Stack.Screen name="Payouts" getComponent={() => PayoutsScreen} />
    </Stack.Navigator>
  )
}
