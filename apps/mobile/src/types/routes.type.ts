import type { DocumentType } from '@delivery-partner/rules'
import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type Tabs = Record<'Home' | 'Orders' | 'Earnings' | 'Profile', undefined>

export type Routes = {
  Tabs: NavigatorScreenParams<Tabs> | undefined
  Order: { id: string }
  Handover: { id: string }
  PayoutRequest: undefined
  Payouts: undefined
  Onboarding: undefined
  ProfileEdit: undefined
  Documents: undefined
  DocumentUpload: { type: DocumentType }
  BankAccounts: undefined
  BankAccountAdd: undefined
  Inbox: undefined
  Settings: undefined
}

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>

export type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? [Name, Routes[Name]?]
    : [Name, Routes[Name]]
}[keyof Routes]

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
