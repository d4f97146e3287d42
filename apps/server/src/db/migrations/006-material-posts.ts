import { sql, type Kysely } from 'kysely';

const attached = (material: string): string =>
  `cast(posts."materialIds" as text) = '["' || ${material}.id || '"]'`;

// 0.1.0 did not mark the post that announces a material, but wrote it at the very moment of the
// upload, or of the edit that shared it. A post that merely reads like one is left as it is.
const STEPS = `
alter table posts add column automatic boolean not null default false;
alter table shares add column "withoutPost" boolean not null default false;

update posts set automatic = true
where not deleted and "editedAt" is null and exists (
  select 1 from materials
  where materials."ownerId" = posts."authorId" and ${attached('materials')}
    and posts."createdAt" in (materials."createdAt", materials.stamp)
);

update shares set "withoutPost" = true
where not deleted and not exists (
  select 1 from posts
  where posts."groupId" = shares."groupId" and not posts.deleted and posts."scheduledFor" is null
    and cast(posts."materialIds" as text) || coalesce(cast(posts.quote as text), '')
      like '%' || shares."materialId" || '%'
);

update clock set ms = ms + 1`;

const STILL_SHARED = sql.raw(`
  from materials join shares on shares."materialId" = materials.id
  where shares."groupId" = posts."groupId" and not shares.deleted and ${attached('materials')}`);

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STEPS.split(';')) await sql.raw(statement).execute(db);

  // Those posts catch up with the renames and deletions that they missed.
  const { rows } = await sql<{ ms: number }>`select ms from clock`.execute(db);
  const stamp = new Date(rows[0]?.ms ?? 0).toISOString();
  await sql`
    update posts set stamp = ${stamp}, body = (select title ${STILL_SHARED})
    where automatic and exists (select 1 ${STILL_SHARED} and title <> posts.body)
  `.execute(db);
  await sql`
    update posts set stamp = ${stamp}, "materialIds" = '[]', deleted = ("commentCount" = 0),
      body = case when "commentCount" = 0 then '' else body end
    where automatic and not exists (select 1 ${STILL_SHARED})
  `.execute(db);
  await sql`update activity set stamp = ${stamp} where collection = 'posts'`.execute(db);
}
