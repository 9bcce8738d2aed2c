import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { expect, onTestFinished, vi } from 'vitest'
import { testKeys } from './samples'

const launcher = fileURLToPath(
  new URL('../../../scripts/run.js', import.meta.url),
)

/** Removed when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'delivery-partner-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  return folder
}

/** `delivery-partner` as the npm scripts run it, with only these settings. */
export function startCommand(args, variables) {
  const child = spawn(process.execPath, [launcher, ...args], {
    env: { PATH: process.env.PATH, ...variables },
  })
  const output = { stdout: '', stderr: '' }
  for (const name of Object.keys(output))
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text))
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }))

  function stop(signal) {
    child.kill(signal)
    return ended
  }
  onTestFinished(() => stop('SIGKILL'))

  /** Waits for `pattern` in stdout, and gives what matched. */
  const printed = (pattern) =>
    vi.waitFor(() => {
      const match = pattern.exec(output.stdout)
      if (!match) throw new Error(`No ${pattern} in ${JSON.stringify(output)}`)
      return match[0]
    }, 120_000)

  return { ended, stop, printed }
}

export const runCommand = (args, variables) =>
  startCommand(args, variables).ended

/** How a command ends when it fails with one line that names `cause`. */
export const oneLineFailure = (cause) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^.*${cause.source}.*\n$`)),
})

/** `ops` against a test server. Words are split at spaces, but not in `rest`. */
export function opsAt(server) {
  const run = (words, ...rest) =>
    runCommand(['ops', ...words.split(' '), ...rest], {
      OPS_URL: server.url,
      OPS_KEY: testKeys.OPS_KEY,
    })

  async function text(...line) {
    const { stdout, ...ending } = await run(...line)
    expect(ending).toEqual({ code: 0, stderr: '' })
    return stdout
  }

  const json = async (...line) => JSON.parse(await text(...line, '--json'))
  return { run, text, json }
}
