import { sql, type Kysely } from 'kysely';

// The books that are already stored get theirs after the rebuild that 005 asks for.
const STEPS = `
alter table materials add column cover json;
alter table materials add column packs json not null default '[]';
alter table materials add column "pictureBytes" integer not null default 0`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STEPS.split(';')) await sql.raw(statement).execute(db);
}
