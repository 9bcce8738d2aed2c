import type { FrameData, FrameType } from '@delivery-partner/rules'
import type { Logger } from 'pino'
import type { Background } from './background'
import type { Cipher } from './cipher'
import type { Clock, Instant } from './clock'
import type { Database, Db } from './database/database'
import type { Settings } from './settings'
import type { SendSms } from './sms'
import type { Hub } from './stream/hub'

/** What a read needs. */
export interface Context {
  db: Db
  now: Instant
  settings: Settings
  cipher: Cipher
}

/** One write. Its `db` is the transaction; nothing leaves before the commit. */
export interface Work extends Context {
  tell<Type extends FrameType>(
    partnerId: string,
    type: Type,
    data: FrameData<Type>,
  ): void
  /** Runs before the reply. If it fails, a sweep must be able to catch up. */
  afterCommit(step: (platform: Platform) => Promise<unknown> | void): void
  /** The same write, made to span several statements if it did not already. */
  inTransaction: Write
  movedMoney: boolean
}

type Write = <Result>(write: (work: Work) => Promise<Result>) => Promise<Result>

export interface Platform {
  settings: Settings
  clock: Clock
  log: Logger
  cipher: Cipher
  database: Database
  hub: Hub
  background: Background
  sendSms: SendSms
  context(): Context
  transact: Write
  /** For a write that is one statement, which saves BEGIN and COMMIT. */
  perform: Write
  close(): Promise<void>
}
