import { randomBytes } from 'node:crypto';
import { sql, type Kysely } from 'kysely';

const SCHEMA = `
create table school (
  "teacherCode" text not null,
  "trustedTime" text not null,
  "clockDoubts" integer not null
);

create table usage (
  "userId" text primary key references users,
  "personalBytes" bigint not null default 0,
  "sendDebtUntil" bigint not null default 0
);

insert into usage ("userId", "personalBytes")
select "userId", sum(octet_length(cast(fields as text))) from "personalRecords"
where not deleted and collection <> 'postViews' group by "userId"

`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of SCHEMA.split(';')) await sql.raw(statement).execute(db);
  const teacherCode = randomBytes(5).toString('hex');
  await sql`insert into school values (${teacherCode}, ${new Date().toISOString()}, 0)`.execute(db);
}
