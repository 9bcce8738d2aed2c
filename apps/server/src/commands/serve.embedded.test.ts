import { readdirSync } from 'node:fs'
import { expect, test, vi } from 'vitest'
import { freshDatabase } from '../../testing/databases'
import {
  oneLineFailure,
  runCommand,
  scratchFolder,
  startCommand,
} from '../../testing/run-command'

// Each test starts whole servers, which is slow on a busy machine.
vi.setConfig({ testTimeout: 180_000 })

async function startServing() {
  const settings = { ...(await freshDatabase()), PORT: '0' }
  const command = startCommand(['serve'], settings)
  const url = await command.printed(/http:\/\/127\.0\.0\.1:\d+/)
  return { ...command, url, settings: { ...settings, PORT: new URL(url).port } }
}

test('it has nothing of the demo, and stops cleanly on SIGTERM', async () => {
  const { url, settings, stop } = await startServing()

  for (const path of ['/', '/demo'])
    expect((await fetch(url + path)).status).toBe(404)
  const partners = await runCommand(['ops', 'partners', 'list'], settings)
  expect(partners).toEqual({ code: 0, stdout: 'None.\n', stderr: '' })

  expect(await stop('SIGTERM')).toMatchObject({ code: 0, stderr: '' })
})

test('a second signal does not cut the stop short', async () => {
  const { stop } = await startServing()
  const [ending] = await Promise.all([stop('SIGINT'), stop('SIGTERM')])
  expect(ending).toMatchObject({ code: 0, stderr: '' })
})

test('a port in use and a locked folder each end with one line', async () => {
  const { settings } = await startServing()

  expect(
    await runCommand(['serve'], { ...settings, ...(await freshDatabase()) }),
  ).toEqual(oneLineFailure(/Port \d+ is already in use/))
  expect(await runCommand(['serve'], { ...settings, PORT: '0' })).toEqual(
    oneLineFailure(/is locked: another server is using it/),
  )
})

test('production names the settings that it lacks, and makes no keys', async () => {
  const DATA_DIR = scratchFolder()
  expect(
    await runCommand(['serve'], {
      NODE_ENV: 'production',
      PORT: '0',
      DATA_DIR,
    }),
  ).toEqual(oneLineFailure(/SECRET_KEY, OPS_KEY, SMS_URL/))
  expect(readdirSync(DATA_DIR)).toEqual([])
})
