import { writeFile } from 'node:fs/promises'
import {
  formatRupees,
  idInput,
  type Payout,
  type PayoutStatus,
  payoutStatuses,
} from '@delivery-partner/rules'
import type { OpsPayout } from '@delivery-partner/rules/ops'
import { Argument, type Command } from 'commander'
import { PlainError } from '../platform/plain-error'
import { ownedList, readAs, several } from './arguments'
import { bankFile } from './bank-file'
import { Refused } from './caller'
import { everyItem } from './client'
import { atDesk, type Desk, type OwnedFilters } from './desk'
import { printFailure, printLine } from './terminal'
import { istTime, joined, payoutStanding } from './wording'

type Filters = OwnedFilters<PayoutStatus>

const payoutRow = (payout: OpsPayout) => ({
  Id: payout.id,
  Amount: formatRupees(payout.amountPaise),
  Status: joined([payout.status, payout.failureReason], ': '),
  Requested: istTime(payout.requestedAt),
  Holder: payout.holderName,
  Account: payout.accountNumber,
  IFSC: payout.ifsc,
})

/** Unless told otherwise, it leaves out what a bank has had already. */
async function exportForBank(desk: Desk, filters: Filters, to: string | true) {
  const query = await desk.ownedQuery<PayoutStatus>({
    status: 'requested',
    ...filters,
  })
  // Read whole first, so that a failure never leaves half a file to be paid.
  const payouts = await everyItem(desk.ops.payouts(query))
  if (to === true) return void process.stdout.write(bankFile(payouts))

  await writeFile(to, bankFile(payouts), { mode: 0o600 })
  const total = payouts.reduce((sum, payout) => sum + payout.amountPaise, 0)
  await desk.show(
    payouts,
    `Saved ${to}: ${payouts.length} ${query.status}, ${formatRupees(total)} in all.`,
  )
}

async function list(desk: Desk, filters: Filters & { csv?: string | true }) {
  if (filters.csv) return exportForBank(desk, filters, filters.csv)
  await desk.showList(
    desk.ops.payouts(await desk.ownedQuery(filters)),
    payoutRow,
  )
}

/** One that is refused is named, and does not hold up the others. */
async function mark(
  desk: Desk,
  status: PayoutStatus,
  ids: string[],
  { reason }: { reason?: string },
) {
  if ((status === 'failed') !== Boolean(reason?.trim()))
    throw new PlainError('Give --reason for failed, and only for failed.')
  const marked: Payout[] = []
  try {
    for (const id of new Set(ids))
      await desk.ops.markPayout(id, { status, failureReason: reason }).then(
        (payout) => marked.push(payout),
        (error: unknown) => {
          if (!(error instanceof Refused)) throw error
          printFailure(`Payout ${id}: ${error.message}`)
        },
      )
  } finally {
    await desk.show(marked, async () => {
      for (const payout of marked) printLine(payoutStanding(payout))
    })
  }
}

export function addPayoutCommands(ops: Command) {
  const payouts = ops.command('payouts').description('pay partners')

  ownedList(payouts, 'list payouts, with the accounts to pay', payoutStatuses)
    .option('--csv [file]', 'as CSV for the bank: those requested, by default')
    .action(atDesk(list))

  payouts
    .command('mark')
    .description('record what became of one payout or many')
    .addArgument(
      new Argument('<status>', 'the next one').choices(
        payoutStatuses.filter((status) => status !== 'requested'),
      ),
    )
    .argument('<id...>', 'from the list or the CSV', several(readAs(idInput)))
    .option('--reason <text>', 'why it failed; shown to the partner')
    .action(atDesk(mark))
}
