import { sql, type Kysely } from 'kysely';

const SCHEMA = `
alter table comments add column "createdStamp" text;

create table reports (
  id text primary key,
  "groupId" text not null,
  "postId" text not null,
  "commentId" text not null references comments,
  "authorId" text,
  "reporterId" text,
  body text not null,
  quote json,
  "createdAt" text not null,
  "eraseAt" text,
  stamp text not null,
  deleted boolean not null
);
create index reports_on_comment on reports ("commentId");
create index reports_by_stamp on reports ("groupId", stamp, id);
create index reports_to_erase on reports ("eraseAt") where "eraseAt" is not null`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of SCHEMA.split(';')) await sql.raw(statement).execute(db);

  // The members that a teacher already has are no news to her.
  const { rows } = await sql<{ ms: number }>`select ms from clock`.execute(db);
  const stamp = new Date(rows[0]?.ms ?? 0).toISOString();
  const fields = JSON.stringify({ spans: [[new Date(0).toISOString(), stamp]] });
  await sql`
    insert into "personalRecords" ("userId", collection, id, fields, "updatedAt", stamp, deleted)
    select "teacherId", 'readMarks', groups.id, ${sql.lit(fields)}, groups."createdAt", ${sql.lit(stamp)}, false
    from groups join users on users.id = "teacherId" where email is not null
  `.execute(db);
}
