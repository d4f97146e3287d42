import type {
  Assessment,
  CollectionName,
  Comment,
  Grading,
  MarkReport,
  MarkStatus,
  Completion,
  Material,
  PersonalCollection,
  Quote,
  Role,
} from '@textbook/contract';
import type { ColumnType, Generated, Kysely, Selectable } from 'kysely';

// Ids and instants are text. A column named `…At` is a date, by the wall clock. A `…Stamp` orders
// writes and is no date. A row's `stamp` is that of the write that last changed it.

/** Written as JSON text, read as a value. */
type Json<Value> = ColumnType<Value, string, string>;
type NullableJson<Value> = ColumnType<Value | null, string | null, string | null>;

export type JobKind = 'extractText' | 'readScans' | 'rebuildIndex' | 'cutPictures' | 'removeFile';

export interface Tables {
  /** One row. Every write locks it first, so stamps become visible in their own order. */
  clock: {
    /** The last stamp given. */
    ms: number;
    /** The last date given, so that no two writes share one. */
    dateMs: number;
    /** Changes with each restore, which tells devices that what they hold may be undone. */
    epoch: string;
  };
  /** One row. */
  school: {
    /** Used unless the settings give one. */
    teacherCode: string;
    /** When the clock was last found to be plausible, and how often it has not been since. */
    trustedTime: string;
    clockDoubts: number;
  };
  /** The last write to each collection of a user or a group. A catch-up reads only the newer ones. */
  activity: { holderId: string; collection: CollectionName; stamp: string };
  users: {
    id: string;
    /** `null`, like the hash, once the account is deleted. */
    email: string | null;
    passwordHash: string | null;
    displayName: string;
    role: Role;
    pushEnabled: boolean;
    schoolName: string | null;
    disabled: boolean;
    createdAt: string;
    stamp: string;
  };
  /** A sign-in on one device, with its push token. */
  sessions: {
    id: string;
    userId: string;
    familyHash: string;
    tokenHash: string;
    expiresAt: string;
    pushToken: string | null;
    pushPlatform: string | null;
    pushUpdatedAt: string | null;
  };
  throttles: { key: string; count: number; resetAt: string };
  /** How much of its limits an account has used. */
  usage: {
    userId: string;
    /** The size of its live personal records. */
    personalBytes: Generated<number>;
    /** In milliseconds: see `limitSending`. */
    sendDebtUntil: Generated<number>;
  };
  supportRequests: { id: string; email: string; body: string; createdAt: string };
  groups: {
    id: string;
    teacherId: string;
    name: string;
    subject: string;
    term: string;
    /** `null` once the teacher's account is deleted. */
    joinCode: string | null;
    grading: NullableJson<Grading>;
    archived: boolean;
    closed: boolean;
    createdAt: string;
    stamp: string;
  };
  /** The teacher has one too. Three viewers see different parts of it, so it has three stamps. */
  memberships: {
    groupId: string;
    userId: string;
    teaches: boolean;
    /** They have handed the group to a colleague, and may ask for it back. */
    taught: boolean;
    asksToTeach: boolean;
    active: boolean;
    left: boolean;
    muted: boolean;
    /** The last name that the group accepted. It takes none from a muted or former member. */
    displayName: string;
    registerName: string | null;
    studentNumber: string | null;
    termOverride: string | null;
    termComment: string | null;
    joinedAt: string;
    joinedStamp: string;
    firstJoinedStamp: string;
    /** For the teacher: any change. */
    stamp: string;
    /** For classmates: the name. */
    nameStamp: string;
    /** For the member: joining, removal, and muting while they are in. */
    accessStamp: string;
  };
  materials: {
    id: string;
    ownerId: string;
    title: string;
    subject: string;
    fileKey: string;
    sizeBytes: number;
    sha256: string;
    pageCount: number;
    version: number;
    textIndexKey: string;
    indexBytes: number;
    indexVersion: number;
    processing: Material['processing'];
    cover: NullableJson<NonNullable<Material['cover']>>;
    packs: Json<NonNullable<Material['packs']>>;
    /** Of the cover and the packs. */
    pictureBytes: number;
    photos: boolean;
    createdAt: string;
    stamp: string;
    deleted: boolean;
  };
  /** Whose material it was until it passed to a colleague, so that their devices hear of it. */
  formerOwners: { materialId: string; userId: string; stamp: string };
  shares: {
    materialId: string;
    groupId: string;
    firstSharedStamp: string;
    /** A post that carried it was deleted, so it no longer depends on the posts that are left. */
    withoutPost: boolean;
    stamp: string;
    deleted: boolean;
  };
  posts: {
    id: string;
    batchId: string;
    groupId: string;
    authorId: string;
    title: string;
    body: string;
    dueAt: string | null;
    assessmentId: string | null;
    automatic: boolean;
    materialIds: Json<string[]>;
    quote: NullableJson<Quote>;
    createdAt: string;
    editedAt: string | null;
    /** Stays set on a post deleted before it appeared, so that members never hear of it. */
    scheduledFor: string | null;
    pinned: boolean;
    commentsClosed: boolean;
    commentCount: number;
    /** Devices count comments themselves, so a new count does not move `stamp`. */
    countStamp: string;
    stamp: string;
    deleted: boolean;
  };
  comments: {
    id: string;
    postId: string;
    groupId: string;
    authorId: string;
    /** Set when the author's account is deleted. */
    anonymous: boolean;
    parentId: string | null;
    kind: Comment['kind'];
    body: string;
    quote: NullableJson<Quote>;
    createdAt: string;
    createdStamp: string | null;
    questionState: Comment['questionState'];
    endorsed: boolean;
    /** When a deleted comment's text is due to be erased. */
    eraseAt: string | null;
    stamp: string;
    deleted: boolean;
  };
  /** Follows each member's ticks, which are personal records, for their teacher to see. */
  completions: Completion;
  /** Each has its own copy of the comment's text, which is not erased with the comment. */
  reports: {
    id: string;
    groupId: string;
    postId: string;
    commentId: string;
    authorId: string | null;
    reporterId: string | null;
    body: string;
    quote: NullableJson<Quote>;
    createdAt: string;
    /** Set when it is closed. */
    eraseAt: string | null;
    stamp: string;
    deleted: boolean;
  };
  /** `firstId` is the lesser id, so a pair has one thread. */
  threads: { id: string; firstId: string; secondId: string; lastMessageAt: string; stamp: string };
  messages: {
    id: string;
    threadId: string;
    senderId: string;
    recipientId: string;
    body: string;
    createdAt: string;
    readAt: string | null;
    stamp: string;
  };
  assessments: Required<Assessment>;
  grades: {
    assessmentId: string;
    studentId: string;
    groupId: string;
    score: number | null;
    status: MarkStatus | null;
    late: boolean;
    comment: string;
    sent: NullableJson<MarkReport>;
    updatedAt: string;
    fieldTimes: NullableJson<Record<string, string>>;
    stamp: string;
  };
  /** The server only keeps and orders these, so their own fields are one JSON value. */
  personalRecords: {
    userId: string;
    collection: PersonalCollection;
    id: string;
    fields: Json<Record<string, unknown>>;
    updatedAt: string;
    fieldTimes: NullableJson<Record<string, string>>;
    stamp: string;
    deleted: boolean;
  };
  /** Events, as JSON text, that a command has left for a SQLite server. */
  mailbox: { event: string };
  jobs: {
    id: string;
    kind: JobKind;
    fileKey: string;
    /** While the job is claimed, when that claim lapses. */
    dueAt: string;
    claim: string | null;
    attempts: number;
  };
}

export type Db = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
