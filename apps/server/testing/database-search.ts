import { sql } from 'drizzle-orm'

/** For each text found anywhere in the database, decrypted, the tables that hold it. */
export async function searchDatabase(
  { platform },
  texts,
  { decrypt = true } = {},
) {
  const rowsOf = async (query) =>
    (await platform.database.db.execute(query)).rows
  const readable = (value) =>
    value instanceof Uint8Array
      ? Buffer.from(
          decrypt ? platform.cipher.openBytes(value) : value,
        ).toString()
      : JSON.stringify(value)

  const found = {}
  for (const { tablename } of await rowsOf(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  )) {
    const rows = await rowsOf(sql`select * from ${sql.identifier(tablename)}`)
    const content = rows.flatMap(Object.values).map(readable).join('\n')
    for (const text of texts)
      if (content.includes(text)) (found[text] ??= []).push(tablename)
  }
  return found
}
