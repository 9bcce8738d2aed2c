import { formatRupees } from '@delivery-partner/rules'
import { type Command, Option } from 'commander'
import { addAccountCommands } from './account-commands'
import { atDesk, type Desk } from './desk'
import { addDocumentCommands } from './document-commands'
import { addOrderCommands } from './order-commands'
import { addPartnerCommands } from './partner-commands'
import { addPayoutCommands } from './payout-commands'
import { endWithReader, printLine } from './terminal'

async function audit(desk: Desk) {
  const report = await desk.ops.audit()
  const { partnersChecked, differences } = report
  if (differences.length) process.exitCode = 1
  await desk.show(report, async () => {
    for (const difference of differences) {
      const { figure, kept, recomputed } = difference
      const inWords = figure.endsWith('Paise') ? formatRupees : String
      printLine(
        `${await desk.ownerOf(difference)}: ${figure} is kept as ${inWords(kept)}, but the rows give ${inWords(recomputed)}.`,
      )
    }
    printLine(
      `Partners checked: ${partnersChecked}. Differences: ${differences.length}.`,
    )
  })
}

export function addOpsCommand(program: Command) {
  const ops = program
    .command('ops')
    .description('run the back office')
    .option('--url <address>', 'the server; else OPS_URL, or HOST and PORT')
    .addOption(new Option('--demo', 'use the running demo').conflicts('url'))
    .option('--json', 'print the server’s reply as JSON')
    .option('--retry <key>', 'repeat a write that got no reply, safely')
    .configureHelp({ showGlobalOptions: true })
    .addHelpText(
      'after',
      '\nThe key is OPS_KEY, or else the one that the server keeps in DATA_DIR.',
    )
    .hook('preAction', endWithReader)

  addOrderCommands(ops)
  addPartnerCommands(ops)
  addDocumentCommands(ops)
  addAccountCommands(ops)
  addPayoutCommands(ops)
  ops
    .command('audit')
    .description('recompute every balance from its rows')
    .action(atDesk(audit))
}
