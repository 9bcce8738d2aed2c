import { z } from 'zod'
import { because } from '../typed/causes'
import { accountNumber, ifscCode } from '../typed/identifiers'
import { personName } from '../typed/text'
import { id } from './common'

export const bankAccountStatuses = ['pending', 'verified', 'failed'] as const

export const bankAccountRequest = z
  .object({
    holderName: personName,
    accountNumber,
    accountNumberAgain: accountNumber,
    ifsc: ifscCode,
  })
  .refine(
    (account) => account.accountNumber === account.accountNumberAgain,
    because('account_mismatch', 'accountNumberAgain'),
  )
export type BankAccountRequest = z.infer<typeof bankAccountRequest>

export const bankAccountSchema = z.object({
  id,
  partnerId: id,
  holderName: z.string(),
  accountLast4: z.string(),
  ifsc: z.string(),
  status: z.enum(bankAccountStatuses),
  isPrimary: z.boolean(),
})
export type BankAccount = z.infer<typeof bankAccountSchema>

/** Why one of a partner's accounts cannot be deleted. */
export function accountDeletionRefusal(
  account: Pick<BankAccount, 'status'>,
  accounts: readonly Pick<BankAccount, 'status'>[],
) {
  if (account.status === 'pending') return 'account_pending'
  const verified = accounts.filter(({ status }) => status === 'verified')
  if (account.status === 'verified' && verified.length === 1)
    return 'last_verified_account'
  return null
}
