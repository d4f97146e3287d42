import { sql, type Kysely } from 'kysely';

const STEPS = `
alter table users add column "schoolName" text;
alter table groups add column grading json;
alter table memberships add column "studentNumber" text;
alter table memberships add column "termOverride" text;
alter table memberships add column "termComment" text;
alter table assessments add column "categoryId" text;
alter table grades add column status text;
alter table grades add column late boolean not null default false;
alter table grades add column sent json`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STEPS.split(';')) await sql.raw(statement).execute(db);
}
