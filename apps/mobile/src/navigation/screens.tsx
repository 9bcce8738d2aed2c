import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { BankAccountAddScreen } from '@/screens/account/bank-account-add-screen'
import { BankAccountsScreen } from '@/screens/account/bank-accounts-screen'
import { DocumentUploadScreen } from '@/screens/account/document-upload-screen'
import { DocumentsScreen } from '@/screens/account/documents-screen'
import { ProfileEditScreen } from '@/screens/account/profile-edit-screen'
import { SettingsScreen } from '@/screens/account/settings-screen'
import { InboxScreen } from '@/screens/inbox/inbox-screen'
import { OnboardingScreen } from '@/screens/onboarding/onboarding-screen'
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
      <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      <Stack.Screen name="ProfileEdit" getComponent={() => ProfileEditScreen} />
      <Stack.Screen name="Documents" getComponent={() => DocumentsScreen} />
      <Stack.Screen
        name="DocumentUpload"
        getComponent={() => DocumentUploadScreen}
      />
      <Stack.Screen
        name="BankAccounts"
        getComponent={() => BankAccountsScreen}
      />
      <Stack.Screen
        name="BankAccountAdd"
        getComponent={() => BankAccountAddScreen}
      />
      <Stack.Screen name="Inbox" getComponent={() => InboxScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Stack.Navigator>
  )
}
