import { sql, type Kysely } from 'kysely';

const STEPS = `
alter table memberships add column "displayName" text not null default '';
update memberships set "displayName" = (select "displayName" from users where id = "userId")`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STEPS.split(';')) await sql.raw(statement).execute(db);
}
