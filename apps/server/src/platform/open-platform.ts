import type { DestinationStream } from 'pino'
import { createBackground } from './background'
import { createCipher } from './cipher'
import { type Clock, instantAt } from './clock'
import type { Platform, Work } from './context'
import type { Db } from './database/database'
import { openDatabase } from './database/open-database'
import { createLog } from './log'
import type { Settings } from './settings'
import { createSmsSender, type SendSms } from './sms'
import { createHub } from './stream/hub'

export interface PlatformOptions {
  migrationsFolder: string
  clock?: Clock
  logTo?: DestinationStream
  sendSms?: SendSms
}

export async function openPlatform(
  settings: Settings,
  {
    migrationsFolder,
    clock = Date.now,
    logTo,
    sendSms = createSmsSender(settings),
  }: PlatformOptions,
) {
  const log = createLog(settings.LOG_LEVEL, logTo)
  const cipher = createCipher(settings.SECRET_KEY)
  const database = await openDatabase(settings, migrationsFolder, log)
  const hub = await createHub({
    clock,
    log,
    databaseUrl: settings.DATABASE_URL,
  }).catch(async (error: unknown) => {
    await database.close()
    throw error
  })
  const background = createBackground(log)

  const context = (db = database.db) => ({
    db,
    now: instantAt(clock()),
    settings,
    cipher,
  })

  async function commitThenTell<Result>(
    commit: (write: (db: Db) => Promise<Result>) => Promise<Result>,
    write: (work: Work) => Promise<Result>,
  ) {
    const frames: Parameters<Work['tell']>[] = []
    const steps: Parameters<Work['afterCommit']>[0][] = []
    const result = await commit((db) => {
      const work: Work = {
        tell: (...frame) => frames.push(frame),
        afterCommit: (step) => steps.push(step),
        inTransaction: (more) =>
          db === database.db ? platform.transact(more) : more(work),
        movedMoney: false,
        ...context(db),
      }
      return write(work)
    })
    for (const frame of frames) hub.tell(...frame)
    for (const step of steps) await background.run(async () => step(platform))
    return result
  }

  const platform: Platform = {
    settings,
    clock,
    log,
    cipher,
    database,
    hub,
    background,
    sendSms,
    context,
    transact: (write) => commitThenTell(database.transaction, write),
    perform: (write) => commitThenTell((run) => run(database.db), write),
    async close() {
      await background.stop()
      await hub.close()
      await database.close()
    },
  }
  return platform
}
