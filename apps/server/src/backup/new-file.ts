import { randomBytes } from 'node:crypto'
import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { PlainError } from '../platform/plain-error'

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const

/** Fails if the name is taken. */
const claim = (file: string) =>
  writeFileSync(file, '', { flag: 'wx', mode: 0o600 })

/** Has `fill` write a private draft, which gets its real name only once whole. */
export async function createFile<Result>(
  file: string,
  fill: (draft: string) => Promise<Result>,
) {
  if (existsSync(file))
    throw new PlainError(`${file} already exists. Give the name of a new file.`)
  const draft = `${file}.${randomBytes(4).toString('hex')}.partial`
  claim(draft)

  function discardDraft() {
    for (const signal of STOP_SIGNALS) process.off(signal, stop)
    rmSync(draft, { force: true })
  }
  function stop(signal: NodeJS.Signals) {
    discardDraft()
    process.kill(process.pid, signal)
  }

  for (const signal of STOP_SIGNALS) process.on(signal, stop)
  try {
    const result = await fill(draft)
    // A rename alone would replace a file that has appeared meanwhile.
    claim(file)
    renameSync(draft, file)
    return result
  } finally {
    discardDraft()
  }
}
