import { randomUUID } from 'node:crypto';
import { sql, type Kysely } from 'kysely';

// In the SQL that SQLite and PostgreSQL have in common. A table follows those it refers to.
const SCHEMA = `
create table clock (ms bigint not null, epoch text not null);

create table users (
  id text primary key,
  email text unique,
  "passwordHash" text,
  "displayName" text not null,
  role text not null,
  "pushEnabled" boolean not null,
  disabled boolean not null,
  "createdAt" text not null,
  stamp text not null,
  "activityStamp" text not null
);

create table sessions (
  id text primary key,
  "userId" text not null references users,
  "familyHash" text not null unique,
  "tokenHash" text not null,
  "expiresAt" text not null,
  "pushToken" text,
  "pushPlatform" text,
  "pushUpdatedAt" text
);
create index sessions_by_user on sessions ("userId");

create table throttles (key text primary key, count integer not null, "resetAt" text not null);

create table "supportRequests" (
  id text primary key,
  email text not null,
  body text not null,
  "createdAt" text not null
);

create table groups (
  id text primary key,
  "teacherId" text not null references users,
  name text not null,
  subject text not null,
  term text not null,
  "joinCode" text unique,
  archived boolean not null,
  "createdAt" text not null,
  stamp text not null,
  "activityStamp" text not null,
  "commentStamp" text not null
);

create table memberships (
  "groupId" text not null references groups,
  "userId" text not null references users,
  teaches boolean not null,
  active boolean not null,
  "left" boolean not null,
  muted boolean not null,
  "registerName" text,
  "firstJoinedAt" text not null,
  "joinedAt" text not null,
  stamp text not null,
  "nameStamp" text not null,
  "accessStamp" text not null,
  primary key ("groupId", "userId")
);
create index memberships_by_user on memberships ("userId");

create table materials (
  id text primary key,
  "ownerId" text not null references users,
  title text not null,
  subject text not null,
  "fileKey" text not null unique,
  "sizeBytes" integer not null,
  sha256 text not null,
  "pageCount" integer not null,
  version integer not null,
  "textIndexKey" text not null,
  "indexBytes" integer not null,
  "indexVersion" integer not null,
  processing text not null,
  "createdAt" text not null,
  stamp text not null,
  deleted boolean not null
);
create index materials_by_owner on materials ("ownerId");

create table shares (
  "materialId" text not null references materials,
  "groupId" text not null references groups,
  "firstSharedAt" text not null,
  stamp text not null,
  deleted boolean not null,
  primary key ("materialId", "groupId")
);
create index shares_by_group on shares ("groupId");

create table posts (
  id text primary key,
  "batchId" text not null,
  "groupId" text not null references groups,
  "authorId" text not null references users,
  body text not null,
  "materialIds" json not null,
  quote json,
  "createdAt" text not null,
  "editedAt" text,
  "scheduledFor" text,
  pinned boolean not null,
  "commentsClosed" boolean not null,
  "commentCount" integer not null,
  "countStamp" text not null,
  stamp text not null,
  deleted boolean not null
);
create index posts_on_wall on posts ("groupId", "createdAt", id);
create index posts_by_stamp on posts ("groupId", stamp, id);
create index posts_by_batch on posts ("batchId");
create index posts_scheduled on posts ("scheduledFor") where "scheduledFor" is not null;

create table comments (
  id text primary key,
  "postId" text not null references posts,
  "groupId" text not null,
  "authorId" text not null,
  anonymous boolean not null,
  "parentId" text,
  kind text not null,
  body text not null,
  quote json,
  "createdAt" text not null,
  "questionState" text,
  endorsed boolean not null,
  "eraseAt" text,
  stamp text not null,
  deleted boolean not null
);
create index comments_on_post on comments ("postId", "createdAt", id);
create index comments_by_stamp on comments ("groupId", stamp, id);
create index comments_to_erase on comments ("eraseAt") where "eraseAt" is not null;

create table threads (
  id text primary key,
  "firstId" text not null references users,
  "secondId" text not null references users,
  "lastMessageAt" text not null,
  stamp text not null,
  unique ("firstId", "secondId")
);
create index threads_by_second on threads ("secondId");

create table messages (
  id text primary key,
  "threadId" text not null references threads,
  "senderId" text not null,
  "recipientId" text not null,
  body text not null,
  "createdAt" text not null,
  "readAt" text,
  stamp text not null
);
create index messages_in_thread on messages ("threadId", "createdAt", id);
create index messages_sent on messages ("senderId", stamp, id);
create index messages_received on messages ("recipientId", stamp, id);

create table assessments (
  id text primary key,
  "groupId" text not null references groups,
  kind text not null,
  title text not null,
  date text not null,
  "maxScore" double precision not null,
  stamp text not null,
  deleted boolean not null
);
create index assessments_by_stamp on assessments ("groupId", stamp, id);

create table grades (
  "assessmentId" text not null references assessments,
  "studentId" text not null references users,
  "groupId" text not null,
  score double precision,
  comment text not null,
  "updatedAt" text not null,
  stamp text not null,
  primary key ("assessmentId", "studentId")
);
create index grades_by_stamp on grades ("groupId", stamp);

create table "personalRecords" (
  "userId" text not null references users,
  collection text not null,
  id text not null,
  fields json not null,
  "updatedAt" text not null,
  stamp text not null,
  deleted boolean not null,
  primary key ("userId", collection, id)
);
create index personal_by_stamp on "personalRecords" ("userId", collection, stamp, id);

create table mailbox (event text not null);

create table jobs (
  id text primary key,
  kind text not null,
  "fileKey" text not null,
  "dueAt" text not null,
  claim text,
  attempts integer not null
)`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of SCHEMA.split(';')) await sql.raw(statement).execute(db);
  await sql`insert into clock (ms, epoch) values (0, ${randomUUID()})`.execute(db);
}
