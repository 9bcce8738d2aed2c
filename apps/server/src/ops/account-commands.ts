import {
  type BankAccount,
  bankAccountStatuses,
  withoutSeparators,
} from '@delivery-partner/rules'
import type { BankReview, OpsBankAccount } from '@delivery-partner/rules/ops'
import type { Command } from 'commander'
import { PlainError } from '../platform/plain-error'
import { ownedList, partnerArgument, type PartnerName } from './arguments'
import { everyItem } from './client'
import { atDesk, type Desk, type OwnedFilters } from './desk'
import { joined } from './wording'

const list = async (desk: Desk, filters: OwnedFilters<BankAccount['status']>) =>
  desk.showList(
    desk.ops.bankAccounts(await desk.ownedQuery(filters)),
    async (account) => ({
      Partner: await desk.ownerOf(account),
      Holder: account.holderName,
      Account: account.accountNumber,
      IFSC: account.ifsc,
      Status: joined([account.status, account.isPrimary && 'primary']),
    }),
  )

function isMeant(account: OpsBankAccount, typed?: string) {
  if (typed === undefined) return account.status === 'pending'
  return [account.accountNumber, account.accountLast4, account.id]
    .map(withoutSeparators)
    .includes(withoutSeparators(typed))
}

async function findAccount(desk: Desk, name: PartnerName, typed?: string) {
  const partnerId = await desk.partnerId(name)
  const held = await everyItem(desk.ops.bankAccounts({ partnerId }))
  const meant = held.filter((account) => isMeant(account, typed))
  if (meant.length > 1) {
    const choices = meant.map(
      ({ id, accountNumber, ifsc }) => `${id} (${accountNumber}, ${ifsc})`,
    )
    throw new PlainError(`Say which account: ${choices.join(' or ')}.`)
  }
  if (meant[0]) return meant[0]
  throw new PlainError(
    `This partner has no ${typed === undefined ? 'pending account' : `account "${typed}"`}.`,
  )
}

const review =
  (status: BankReview['status']) =>
  async (desk: Desk, name: PartnerName, typed?: string) => {
    const { id, accountNumber } = await findAccount(desk, name, typed)
    await desk.show(
      await desk.ops.reviewBankAccount(id, { status }),
      `Account ${accountNumber} is marked ${status}.`,
    )
  }

export function addAccountCommands(ops: Command) {
  const accounts = ops.command('accounts').description('review bank accounts')

  ownedList(accounts, 'list bank accounts', bankAccountStatuses).action(
    atDesk(list),
  )

  const verdicts = { verify: 'verified', fail: 'failed' } as const
  for (const [name, status] of Object.entries(verdicts))
    accounts
      .command(name)
      .description(`mark an account ${status}`)
      .addArgument(partnerArgument())
      .argument(
        '[account]',
        'number, last 4 digits or id; else the pending one',
      )
      .action(atDesk(review(status)))
}
