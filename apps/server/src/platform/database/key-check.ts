import { eq } from 'drizzle-orm'
import type { Cipher } from '../cipher'
import { PlainError } from '../plain-error'
import { serverFacts } from '../tables'
import type { Db } from './database'

/** Tells one key from another without giving either away. */
export const keyMark = (cipher: Cipher) => cipher.digest('key_check')

/** Ties the data to the first key used on it: another could not decrypt it. */
export async function checkSecretKey(db: Db, cipher: Cipher) {
  const fact = { name: 'key_check', value: keyMark(cipher) }
  const [stored] = await db
    .select()
    .from(serverFacts)
    .where(eq(serverFacts.name, fact.name))
  if (!stored) await db.insert(serverFacts).values(fact)
  else if (stored.value !== fact.value)
    throw new PlainError(
      'SECRET_KEY is not the key that this data was stored with.',
    )
}
