import { program } from 'commander'
import { PlainError } from './platform/plain-error'

program.name('delivery-partner')

program
  .command('serve')
  .description('run the server')
  .action(async () => (await import('./commands/serve')).serve())

await program.parseAsync().catch((error: unknown) => {
  if (error instanceof PlainError) program.error(error.message)
  throw error
})
