import {
  documentRules,
  inputCauses,
  notices,
  refusals,
} from '@delivery-partner/rules'
import bank from './bank.json'
import common from './common.json'
import earnings from './earnings.json'
import history from './history.json'
import home from './home.json'
import inbox from './inbox.json'
import kyc from './kyc.json'
import offer from './offer.json'
import onboarding from './onboarding.json'
import order from './order.json'
import payouts from './payouts.json'
import profile from './profile.json'
import settings from './settings.json'
import signIn from './sign-in.json'

const wordsOf = <Key extends string, Rule, Words>(
  rules: Record<Key, Rule>,
  pick: (rule: Rule, key: string) => Words,
) =>
  Object.fromEntries(
    Object.entries<Rule>(rules).map(([key, rule]) => [key, pick(rule, key)]),
  ) as Record<Key, Words>

const asSentence = (words: string) =>
  words.replace(/^./, (first) => first.toUpperCase())

// Shown exactly as the API words them.
const FIXED_PHRASES = [
  'offer_expired',
  'order_taken',
  'order_cancelled',
  'order_locked',
  'minimum_payout',
]

export const en = {
  bank,
  common,
  earnings,
  history,
  home,
  inbox,
  kyc,
  offer,
  onboarding,
  order,
  payouts,
  profile,
  settings,
  signIn,
  causes: wordsOf(inputCauses, asSentence),
  documents: wordsOf(documentRules, ({ name }) => name),
  notices: wordsOf(
    notices,
    ({ title, body }): Record<'title' | 'body', string> => ({ title, body }),
  ),
  refusals: wordsOf(refusals, ([, message], code) =>
    FIXED_PHRASES.includes(code) ? message : asSentence(message),
  ),
}
