import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs'
import { get } from 'node:http'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { limits, MINUTE } from '@delivery-partner/rules'
import { expect, onTestFinished, test, vi } from 'vitest'
import { freshDatabase, onPostgres } from '../../testing/databases'
import { documentForm, sampleJpeg, shop } from '../../testing/samples'
import { startTestServer } from '../../testing/test-server'
import { useServer } from '../../testing/use-server'
import {
  fingerprint,
  inspect,
  laterRelease,
  placeOf,
  rowsOf,
  runWith,
  useScratchPaths,
} from '../../tests/stored-data'
import * as paths from '../paths'
import { backup, restore } from './commands'

const newPath = useScratchPaths()
const server = await useServer()
const { database } = server.platform
const source = placeOf(server)

const partner = await server.onlinePartner(shop)
await server.orderAt('delivered', partner, {
  dropAddress: `"मीरा's" (flat), C:\\3, {NULL} 🍗`,
  dropLat: 12.1 + 0.2,
})
const largestFile = randomBytes(limits.fileBytes)
sampleJpeg.copy(largestFile)
sampleJpeg.copy(largestFile, limits.fileBytes - sampleJpeg.length)
const { frontFileId } = await (
  await server.signIn()
).ok(
  'POST /documents/aadhaar',
  documentForm('aadhaar', { front: largestFile, back: largestFile }),
)
const file = newPath()
const printed = await runWith(source, backup, file)
const whole = readFileSync(file)

const credit = () =>
  server.ops.ok(`POST /ops/partners/${partner.id}/adjustments`, {
    totalPaise: 100,
    reason: 'Rain bonus',
  })

function saved(bytes) {
  const path = newPath()
  writeFileSync(path, bytes)
  return path
}

/** A download whose body nobody reads yet. */
async function startDownload() {
  const headers = { authorization: `Bearer ${server.ops.token}` }
  const request = get(`${server.url}/ops/backup`, { headers })
  return (await once(request, 'response'))[0]
}

test('a backup is private, and says what it did', () => {
  expect(statSync(file).mode & 0o777).toBe(0o600)
  expect(printed).toMatch(/^Backing up .*Backed up \d+ rows/s)
})

test('a backup taken under traffic restores into a working server', async () => {
  const before = await partner.ok('GET /balance')
  const busyFile = newPath()
  let isDone = false
  const taking = runWith(source, backup, busyFile).finally(
    () => (isDone = true),
  )
  while (!isDone) await Promise.all([credit(), credit(), partner.ping()])
  await taking

  const target = await freshDatabase()
  await runWith(target, restore, busyFile)
  const restored = await startTestServer(target)
  onTestFinished(restored.stop)

  expect((await restored.ops.ok('GET /ops/audit')).differences).toEqual([])
  const balance = await restored.anyone.ok('GET /balance', undefined, {
    authorization: `Bearer ${partner.token}`,
  })
  expect(balance.availablePaise).toBeGreaterThanOrEqual(before.availablePaise)
  const front = await restored.ops.ok(`GET /ops/files/${frontFileId}`)
  expect(front.equals(largestFile)).toBe(true)
})

test('a reader that pauses stalls nobody, and still gets one moment', async () => {
  const atTheStart = await fingerprint(database)
  const download = await startDownload()
  await expect.poll(() => download.readableLength).toBeGreaterThan(200)

  await credit()
  await partner.refused('DELETE /me')

  const target = await freshDatabase()
  await runWith(target, restore, saved(await buffer(download)))
  await expect(runWith(target, restore, file)).rejects.toThrow(
    'already holds data',
  )
  expect(await inspect(target)).toEqual(atTheStart)
})

test('one download runs at a time, and a reader that leaves frees its place', async () => {
  const downloads = await Promise.all([startDownload(), startDownload()])
  expect(downloads.map(({ statusCode }) => statusCode).sort()).toEqual([
    200, 429,
  ])
  for (const download of downloads) download.destroy()
  await expect
    .poll(async () => (await server.ops.send('GET /ops/backup')).status)
    .toBe(200)
  expect(
    await rowsOf(database.db, 'select from pg_cursors where is_holdable'),
  ).toEqual([])
})

test.runIf(onPostgres)(
  'the data moves to an embedded database and back',
  { timeout: 3 * MINUTE },
  async () => {
    const original = await fingerprint(database)
    await database.db.execute(
      'create table monthly_report as select 1 as month',
    )
    let from = source
    for (const to of [{ DATA_DIR: newPath() }, await freshDatabase()]) {
      const carried = newPath()
      await runWith(from, backup, carried)
      await runWith(to, restore, carried)
      from = to
    }
    expect(await inspect(from)).toEqual(original)
  },
)

test('a later release restores this backup; this one refuses a later backup', async () => {
  const [target, laterFile] = [await freshDatabase(), newPath()]
  const folder = vi.spyOn(paths, 'migrationsFolder', 'get')
  function restoreAndThen(migration) {
    folder.mockReset().mockReturnValue(laterRelease(newPath(), migration))
    return runWith(target, restore, file)
  }

  // Failing at its last step must leave the target empty for the next try.
  await expect(restoreAndThen('select 1 / 0')).rejects.toThrow('by zero')
  await restoreAndThen('alter table orders rename customer_name to buyer')
  await expect(runWith(target, restore, file)).rejects.toThrow(
    'newer than the backup',
  )
  await runWith(target, backup, laterFile)
  folder.mockRestore()

  expect(
    await inspect(target, ({ db }) => rowsOf(db, 'select buyer from orders')),
  ).toEqual([{ buyer: 'Meera Nair' }])
  await expect(
    runWith({ DATA_DIR: newPath() }, restore, laterFile),
  ).rejects.toThrow('newer release')
})

const partAfter = (start) => start + 4 + whole.readUInt32BE(start)
const second = partAfter(whole.indexOf('\n') + 1)
const flipped = (at) => Buffer.from(whole).fill(~whole[at], at, at + 1)

test.for([
  ['cut off', () => whole.subarray(0, -1), 'cut off or damaged'],
  ['cut between parts', () => whole.subarray(0, second), 'cut off or damaged'],
  ['changed', () => flipped(whole.length >> 1), 'cut off or damaged'],
  ['changed in a length', () => flipped(second), 'cut off or damaged'],
  [
    'missing a part',
    () =>
      Buffer.concat([
        whole.subarray(0, second),
        whole.subarray(partAfter(second)),
      ]),
    'cut off or damaged',
  ],
  ['added to', () => Buffer.concat([whole, sampleJpeg]), 'cut off or damaged'],
  ['empty', () => '', 'not a Delivery Partner backup'],
  ['of a later format', () => 'delivery-partner-backup 2\n', 'newer release'],
  [
    'under another key',
    () => whole,
    'SECRET_KEY is not',
    { SECRET_KEY: 'k'.repeat(32) },
  ],
  ['without its key', () => whole, 'Set SECRET_KEY', { SECRET_KEY: '' }],
])(
  'a file that is %s is refused, and nothing is made',
  async ([, bytes, cause, variables]) => {
    const DATA_DIR = newPath()
    await expect(
      runWith({ DATA_DIR, ...variables }, restore, saved(bytes())),
    ).rejects.toThrow(cause)
    expect(existsSync(DATA_DIR)).toBe(false)
  },
)

test('a backup that cannot be right leaves nothing behind', async () => {
  const folder = newPath()
  mkdirSync(folder)
  const refused = (variables, cause, to = join(folder, 'backup')) =>
    expect(runWith(variables, backup, to)).rejects.toThrow(cause)

  await refused({ DATA_DIR: join(folder, 'mistyped') }, 'nothing to back up')
  await refused({ ...source, SECRET_KEY: 'k'.repeat(32) }, 'SECRET_KEY is not')
  await refused(source, 'no such file or directory', join(folder, 'no/backup'))
  await refused(source, 'already exists', file)
  if (onPostgres) await refused(await freshDatabase(), 'nothing to back up')
  else await refused({ ...source, OPS_KEY: 'k'.repeat(32) }, 'operations key')

  expect(readdirSync(folder)).toEqual([])
  expect(readFileSync(file).equals(whole)).toBe(true)
})
