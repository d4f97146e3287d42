import { sql, type Kysely } from 'kysely';

const STEPS = `
alter table posts add column title text not null default '';
alter table posts add column "dueAt" text;
alter table posts add column "assessmentId" text;
alter table materials add column photos boolean not null default false;

create table completions (
  "postId" text not null references posts,
  "userId" text not null references users,
  "groupId" text not null,
  stamp text not null,
  deleted boolean not null,
  primary key ("postId", "userId")
);
create index completions_by_stamp on completions ("groupId", stamp)`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STEPS.split(';')) await sql.raw(statement).execute(db);
}
