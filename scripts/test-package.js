// Installs the package in an empty folder and runs its demo to a first offer.
// It packs this checkout, unless it is given a git URL to install instead.
import assert from 'node:assert/strict'
import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { runNpm } from './project.js'

const PATIENCE_MS = 120_000

const folder = mkdtempSync(join(tmpdir(), 'delivery-partner-package-'))
process.on('exit', () => rmSync(folder, { recursive: true, maxRetries: 5 }))

async function pack() {
  await runNpm(['pack', '--loglevel=warn', '--pack-destination', folder])
  return `./${readdirSync(folder)[0]}`
}

const source = process.argv[2] ?? (await pack())
writeFileSync(join(folder, 'package.json'), '{}')
await runNpm(['install', '--no-audit', source], { cwd: folder })
assert(!existsSync(join(folder, 'node_modules/expo')), 'Expo was installed')

const command = join(folder, 'node_modules/.bin/delivery-partner')
const options = { cwd: folder, env: { PATH: process.env.PATH, PORT: '0' } }
const demo = spawn(command, ['demo'], {
  ...options,
  stdio: ['ignore', 'pipe', 2],
})
process.prependListener('exit', () => demo.kill('SIGKILL'))
let output = ''
demo.stdout.on('data', (text) => (output += text)).pipe(process.stdout)

async function waitFor(what, look) {
  const deadline = Date.now() + PATIENCE_MS
  while (demo.exitCode === null && Date.now() < deadline) {
    const found = await look()
    if (found) return found
    await sleep(200)
  }
  assert.fail(`The demo never gave ${what}`)
}

const printed = (pattern) => waitFor(pattern, () => pattern.exec(output)?.[0])
const url = await printed(/http:\S+/)
const phone = await printed(/\d{10}/)
const headers = { 'content-type': 'application/json' }

async function call(method, path, body) {
  const reply = await fetch(url + path, {
    method,
    headers,
    body: JSON.stringify(body),
  })
  assert(reply.ok, `${path} gave ${reply.status}`)
  return reply.text()
}

const page = await call('GET', '/')
const script = await call('GET', /<script src="(.+?)"/.exec(page)[1])
for (const asset of script.match(/(?<=")\/assets\/[^"]+\.(ttf|wav|png)/g))
  await call('GET', asset)

await call('POST', '/auth/otp/send', { phone })
const code = await printed(/(?<=Sign-in code for \d+: )\d{6}/)
const session = await call('POST', '/auth/otp/verify', { phone, code })
headers.authorization = `Bearer ${JSON.parse(session).accessToken}`
await call('PUT', '/me/online', { isOnline: true })
const offer = await waitFor(
  'an offer',
  async () => JSON.parse(await call('GET', '/offer')).offer,
)

const orders = execFileSync(
  command,
  ['ops', '--demo', 'orders', 'list'],
  options,
)
assert(orders.includes(offer.code), 'ops did not list the order')

demo.kill('SIGTERM')
assert.deepEqual(await once(demo, 'exit'), [0, null])
console.log('The installed package works.')
