import { readSettings } from '../platform/settings'
import { startServer } from '../server'
import { runUntilStopped } from './run-until-stopped'

export async function serve() {
  await runUntilStopped(startServer(readSettings(process.env)))
}
