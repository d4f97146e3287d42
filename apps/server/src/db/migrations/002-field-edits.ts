import { sql, type Kysely } from 'kysely';

const STEPS = `
alter table clock add column "dateMs" bigint not null default 0;
update clock set "dateMs" = ms;

alter table memberships add column "joinedStamp" text not null default '';
update memberships set "joinedStamp" = "joinedAt";
alter table memberships rename column "firstJoinedAt" to "firstJoinedStamp";
alter table shares rename column "firstSharedAt" to "firstSharedStamp";

alter table grades add column "fieldTimes" json;
alter table "personalRecords" add column "fieldTimes" json;

alter table users drop column "activityStamp";
alter table groups drop column "activityStamp";
alter table groups drop column "commentStamp";
create table activity (
  "holderId" text not null,
  collection text not null,
  stamp text not null,
  primary key ("holderId", collection)
)`;

const HELD_BY = {
  users: 'users groups materials threads messages annotations slots subjects placements postViews',
  groups: 'members posts comments assessments grades',
};

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STEPS.split(';')) await sql.raw(statement).execute(db);

  // Marks everything, so that each device's next catch-up looks everywhere once.
  const { rows } = await sql<{ ms: number }>`select ms from clock`.execute(db);
  const stamp = new Date(rows[0]?.ms ?? 0).toISOString();
  for (const [table, collections] of Object.entries(HELD_BY)) {
    for (const collection of collections.split(' ')) {
      await sql`
        insert into activity select id, ${sql.lit(collection)}, ${sql.lit(stamp)} from ${sql.table(table)}
      `.execute(db);
    }
  }
}
