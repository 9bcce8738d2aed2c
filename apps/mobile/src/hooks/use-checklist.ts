import type { BankAccount, KycStatus, Partner } from '@delivery-partner/rules'
import { useBankAccounts } from './use-bank-accounts'
import { profileFields, useWithPartner } from './use-partner'

export interface ChecklistItem {
  screen: 'ProfileEdit' | 'Documents' | 'BankAccounts'
  status: KycStatus
}

function bankStatus(accounts: BankAccount[]): KycStatus {
  const statuses = accounts.map(({ status }) => status)
  if (statuses.includes('verified')) return 'approved'
  if (statuses.includes('pending')) return 'pending'
  return accounts.length ? 'rejected' : 'incomplete'
}

const checklistOf = (
  accounts: BankAccount[],
  partner: Partner,
): ChecklistItem[] => [
  {
    screen: 'ProfileEdit',
    status: profileFields.every((name) => partner[name])
      ? 'approved'
      : 'incomplete',
  },
  { screen: 'Documents', status: partner.kycStatus },
  { screen: 'BankAccounts', status: bankStatus(accounts) },
]

export function useChecklist() {
  const query = useWithPartner(useBankAccounts())
  const items = query.data && checklistOf(...query.data)
  return {
    query: { ...query, data: items },
    /** The first item that waits for the partner rather than for a review. */
    next: items?.find(
      ({ status }) => status === 'incomplete' || status === 'rejected',
    )?.screen,
  }
}
