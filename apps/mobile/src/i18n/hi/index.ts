import bank from './bank.json'
import causes from './causes.json'
import common from './common.json'
import documents from './documents.json'
import earnings from './earnings.json'
import history from './history.json'
import home from './home.json'
import inbox from './inbox.json'
import kyc from './kyc.json'
import notices from './notices.json'
import offer from './offer.json'
import onboarding from './onboarding.json'
import order from './order.json'
import payouts from './payouts.json'
import profile from './profile.json'
import refusals from './refusals.json'
import settings from './settings.json'
import signIn from './sign-in.json'

export const hi = {
  bank,
  causes,
  common,
  documents,
  earnings,
  history,
  home,
  inbox,
  kyc,
  notices,
  offer,
  onboarding,
  order,
  payouts,
  profile,
  refusals,
  settings,
  signIn,
}
