import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'

export const inProject = (...path) => join(import.meta.dirname, '..', ...path)

/** For set-up steps, so that stdout holds only what the command itself prints. */
export const ALL_TO_STDERR = ['ignore', 2, 2]

const STOP_SIGNALS = ['SIGINT', 'SIGTERM']

/** Runs a Node program. If it fails or is stopped, this process ends too. */
export async function runNode(args, options) {
  const child = spawn(process.execPath, args, {
    cwd: inProject(),
    stdio: 'inherit',
    ...options,
  })
  const passOn = (signal) => child.kill(signal)
  for (const signal of STOP_SIGNALS) process.on(signal, passOn)
  const [code] = await once(child, 'exit')
  if (code !== 0 || child.killed) process.exit(code || 1)
  for (const signal of STOP_SIGNALS) process.off(signal, passOn)
}

/** The npm that started this script, which needs no shell on Windows. */
export const runNpm = (args, options) =>
  runNode([process.env.npm_execpath, ...args], options)
