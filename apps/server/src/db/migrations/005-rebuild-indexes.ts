import { sql, type Kysely } from 'kysely';

/** Has every book's index built again in version 2. A book that awaits its first gets that anyway. */
export async function up(db: Kysely<unknown>): Promise<void> {
  // The rebuild reads what is left of a scan.
  await sql`delete from jobs where kind = 'readScans'`.execute(db);
  await sql`
    insert into jobs (id, kind, "fileKey", "dueAt", attempts)
    select 'rebuild-' || id, 'rebuildIndex', "fileKey", '2000-01-01T00:00:00.000Z', 0 from materials
    where not deleted and "fileKey" not in (select "fileKey" from jobs where kind = 'extractText')
  `.execute(db);
}
