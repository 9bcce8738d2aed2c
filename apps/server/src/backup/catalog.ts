import { sql } from 'drizzle-orm'
import type { MigrationMeta } from 'drizzle-orm/migrator'
import type { Db } from '../platform/database/database'

/**
 * Asks the database, whose tables may be older than this release's. A table
 * that no migration names is somebody else's, and is left alone.
 */
export async function listTables(db: Db, migrations: MigrationMeta[]) {
  const statements = migrations.flatMap((migration) => migration.sql)
  const words = new Set(statements.join(' ').match(/\w+/g))
  const { rows } = await db.execute<{ name: string; binaryColumns: string[] }>(
    sql`
      select relname as name, array(
        select attname::text from pg_attribute
        where attrelid = pg_class.oid and atttypid = 'bytea'::regtype
      ) as "binaryColumns"
      from pg_class
      where relkind = 'r' and relnamespace = 'public'::regnamespace
      order by 1`,
  )
  return rows.filter(({ name }) => words.has(name))
}

/** The statements that take each foreign key away, and put it back. */
export async function listForeignKeys(db: Db, tables: string[]) {
  const { rows } = await db.execute<{ drop: string; add: string }>(sql`
    select
      format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint
    where contype = 'f' and conrelid::regclass::text = any(${sql.param(tables)}::text[])`)
  return rows
}
