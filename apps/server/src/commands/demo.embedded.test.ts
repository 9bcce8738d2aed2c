import { readdirSync, renameSync } from 'node:fs'
import { join } from 'node:path'
import { haversineM, pickupPoint } from '@delivery-partner/rules'
import { expect, onTestFinished, test, vi } from 'vitest'
import { callerAt } from '../../testing/callers'
import { freshDatabase } from '../../testing/databases'
import {
  runCommand,
  scratchFolder,
  startCommand,
} from '../../testing/run-command'
import { testKeys } from '../../testing/samples'
import { startSmsGateway } from '../../testing/sms-gateway'

// Each test starts whole servers, which is slow on a busy machine.
vi.setConfig({ testTimeout: 180_000 })

async function dataDirWithDemo() {
  const { DATA_DIR: prepared } = await freshDatabase()
  const folder = scratchFolder()
  renameSync(prepared, join(folder, 'demo'))
  return folder
}

async function startDemo(variables) {
  const demo = startCommand(['demo'], { PORT: '0', ...variables })
  const url = await demo.printed(/http:\S+/)
  const phone = await demo.printed(/\d{10}/)
  const anyone = callerAt({ url })

  async function signIn() {
    await anyone.ok('POST /auth/otp/send', { phone })
    const code = await demo.printed(/(?<=Sign-in code for \d+: )\d{6}/)
    const session = await anyone.ok('POST /auth/otp/verify', { phone, code })
    return callerAt({ url }, session.accessToken)
  }
  return { ...demo, url, phone, anyone, signIn }
}

test('it reaches a first offer, using none of a real server’s settings', async () => {
  const gateway = await startSmsGateway()
  onTestFinished(gateway.stop)
  const DATA_DIR = await dataDirWithDemo()
  const demo = await startDemo({
    ...testKeys,
    DATA_DIR,
    NODE_ENV: 'production',
    HOST: '127.0.0.2',
    SMS_URL: gateway.url,
    DATABASE_URL: gateway.url.replace('http', 'postgres'),
  })

  const partner = await demo.signIn()
  await partner.ok('PUT /me/online', { isOnline: true })
  const offer = await vi.waitUntil(
    async () => (await partner.ok('GET /offer')).offer,
    30_000,
  )

  const { position } = await demo.anyone.ok('GET /demo')
  expect(haversineM(position, pickupPoint(offer))).toBeLessThan(200)
  expect(new URL(demo.url).hostname).toBe('127.0.0.1')
  expect(gateway.sms).toEqual([])
  expect(readdirSync(DATA_DIR)).toEqual(['demo'])
  expect(
    await callerAt(demo, testKeys.OPS_KEY).refused('GET /ops/orders'),
  ).toMatchObject({ code: 'unauthorized' })

  const { stdout, ...ending } = await demo.stop('SIGINT')
  expect(ending).toEqual({ code: 0, stderr: '' })
  expect(stdout.match(/Sign-in code|{/g)).toEqual(['Sign-in code'])
})

test('a second run keeps the partner signed in, and ops finds it', async () => {
  const variables = { DATA_DIR: await dataDirWithDemo() }
  const first = await startDemo(variables)
  const { token } = await first.signIn()
  await first.stop('SIGKILL')

  const second = await startDemo(variables)

  const me = await callerAt(second, token).ok('GET /me')
  expect(me).toMatchObject({ phone: second.phone, dutyBlocks: [] })
  const { stdout } = await runCommand(
    ['ops', '--demo', 'partners', 'list', '--json'],
    { ...variables, ...testKeys },
  )
  expect(JSON.parse(stdout)).toMatchObject([{ id: me.id }])
})
