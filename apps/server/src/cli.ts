#!/usr/bin/env node
import { program } from 'commander'
import { addOpsCommand } from './ops/command'
import { printFailure } from './ops/terminal'
import { PlainError } from './platform/plain-error'

program.name('delivery-partner').configureOutput({
  outputError: (text) => printFailure(text.trim().replaceAll('\n', ' ')),
})

// The server is loaded only by the commands that run it, so `ops` starts fast.
program
  .command('demo')
  .description('run the server, the app for the browser and a simulated shop')
  .action(async () => (await import('./commands/demo')).demo())

program
  .command('serve')
  .description('run the server')
  .action(async () => (await import('./commands/serve')).serve())

addOpsCommand(program)

program
  .command('backup <file>')
  .description('write all the data to a new file')
  .action(async (file: string) =>
    (await import('./backup/commands')).backup(file),
  )

program
  .command('restore <file>')
  .description('fill an empty database from a backup')
  .action(async (file: string) =>
    (await import('./backup/commands')).restore(file),
  )

await program.parseAsync().catch((error: unknown) => {
  // The system's own errors, such as a missing file, also fit on a line.
  const isPlain =
    error instanceof PlainError ||
    (error instanceof Error && 'syscall' in error)
  if (!isPlain) throw error
  printFailure(error.message)
  process.exit()
})
