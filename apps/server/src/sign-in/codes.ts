import { HOUR, limits, MINUTE, SECOND } from '@delivery-partner/rules'
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm'
import { randomText } from '../platform/cipher'
import { shifted } from '../platform/clock'
import type { Context, Platform, Work } from '../platform/context'
import { found, Refusal } from '../platform/refusal'
import { signInCodes as codes } from './tables'

const CODE_LIFE_MS = 10 * MINUTE
const WRONG_TRIES = 5
const hourly = { unusedPerNumber: 5, allPerNumber: 30, unusedPerAddress: 1000 }

/** The last hour's codes for a number, oldest first, locked across servers. */
async function lockRecentCodes({ db, now, cipher }: Work, phone: string) {
  const phoneDigest = cipher.digest(phone)
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${phoneDigest}))`)
  return db
    .select()
    .from(codes)
    .where(
      and(
        eq(codes.phoneDigest, phoneDigest),
        gt(codes.createdAt, shifted(now, -HOUR)),
      ),
    )
    .orderBy(codes.createdAt)
}

async function storeCode(
  work: Work,
  phone: string,
  address: string,
  code: string,
) {
  const { db, now, cipher } = work
  const recent = await lockRecentCodes(work, phone)
  const unused = recent.filter((sent) => sent.countsToLimit)
  const blocking =
    unused.at(-hourly.unusedPerNumber) ?? recent.at(-hourly.allPerNumber)
  if (blocking) {
    const waitMs = Date.parse(blocking.createdAt) + HOUR - Date.parse(now)
    throw new Refusal('rate_limited', {
      retryAfterSeconds: Math.ceil(waitMs / SECOND),
    })
  }

  const addressDigest = cipher.digest(address)
  const fromAddress = await db.$count(
    codes,
    and(
      eq(codes.addressDigest, addressDigest),
      eq(codes.countsToLimit, true),
      gt(codes.createdAt, shifted(now, -HOUR)),
    ),
  )
  if (fromAddress >= hourly.unusedPerAddress) throw new Refusal('rate_limited')

  const values = {
    phoneDigest: cipher.digest(phone),
    addressDigest,
    codeDigest: cipher.digest(phone + code),
    createdAt: now,
  }
  return found(
    await db.insert(codes).values(values).returning({ id: codes.id }),
  )
}

export async function sendSignInCode(
  platform: Platform,
  phone: string,
  address: string,
) {
  const code = randomText(limits.signInCodeDigits)
  const { id } = await platform.transact((work) =>
    storeCode(work, phone, address, code),
  )
  try {
    await platform.sendSms({ purpose: 'sign-in', phone, code })
  } catch (err) {
    platform.log.error({ err }, 'a sign-in SMS was not sent')
    // The code stays usable: after a time-out the SMS may yet arrive.
    await platform.database.db
      .update(codes)
      .set({ countsToLimit: false })
      .where(eq(codes.id, id))
    throw new Refusal('sms_failed')
  }
}

/** Any live code will do, since a resent SMS can overtake the first. */
export async function spendSignInCode(work: Work, phone: string, code: string) {
  const { db, now, cipher } = work
  const recent = await lockRecentCodes(work, phone)
  const live = recent.filter(
    (sent) =>
      sent.codeDigest &&
      sent.wrongTries < WRONG_TRIES &&
      sent.createdAt > shifted(now, -CODE_LIFE_MS),
  )
  if (!live.length) throw new Refusal('code_expired')
  const among = (rows: typeof recent) =>
    inArray(
      codes.id,
      rows.map(({ id }) => id),
    )

  const codeDigest = cipher.digest(phone + code)
  if (live.some((sent) => sent.codeDigest === codeDigest)) {
    await db
      .update(codes)
      .set({ codeDigest: null, countsToLimit: false })
      .where(among(recent))
    return null
  }
  await db
    .update(codes)
    .set({ wrongTries: sql`${codes.wrongTries} + 1` })
    .where(among(live))
  const tried = Math.min(...live.map((sent) => sent.wrongTries)) + 1
  return new Refusal('wrong_code', { attemptsLeft: WRONG_TRIES - tried })
}

export async function pruneSignInCodes({ db, now }: Context) {
  await db.delete(codes).where(lt(codes.createdAt, shifted(now, -HOUR)))
}
