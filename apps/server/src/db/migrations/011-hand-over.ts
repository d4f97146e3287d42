import { sql, type Kysely } from 'kysely';

const STEPS = `
alter table groups add column closed boolean not null default false;
alter table memberships add column taught boolean not null default false;
alter table memberships add column "asksToTeach" boolean not null default false;
create table "formerOwners" (
  "materialId" text not null references materials,
  "userId" text not null references users,
  stamp text not null,
  primary key ("materialId", "userId")
);
create index former_owners_by_user on "formerOwners" ("userId")`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STEPS.split(';')) await sql.raw(statement).execute(db);
}
