import { z } from 'zod';
import { user } from './accounts';
import { timestamp } from './fields';
import { assessment, grade } from './grades';
import { group, member } from './groups';
import { completion } from './homework';
import { material } from './materials';
import { message, thread } from './messages';
import { annotation, placement, postView, readMark, slot, subject, tick } from './personal';
import { defineRoutes, listQuery, paging } from './route';
import { comment, post, report } from './wall';

/**
 * Everything a device keeps, by collection, in the order of a catch-up: the Library first, and a
 * record after the one that holds it.
 */
const collections = z.object({
  /** Only the viewer. */
  users: z.array(user),
  groups: z.array(group),
  materials: z.array(material),
  subjects: z.array(subject),
  placements: z.array(placement),
  slots: z.array(slot),
  members: z.array(member),
  posts: z.array(post),
  comments: z.array(comment),
  completions: z.array(completion),
  reports: z.array(report),
  assessments: z.array(assessment),
  grades: z.array(grade),
  threads: z.array(thread),
  messages: z.array(message),
  annotations: z.array(annotation),
  ticks: z.array(tick),
  postViews: z.array(postView),
  readMarks: z.array(readMark),
});

export const collectionNames = collections.keyof().options;
export type CollectionName = (typeof collectionNames)[number];
export type RecordOf<Name extends CollectionName> = z.infer<typeof collections>[Name][number];

/** Those of a group that its members are never sent. */
export const teacherCollections = ['assessments', 'grades', 'completions', 'reports'] as const;
export type TeacherCollection = (typeof teacherCollections)[number];

export const changes = collections.partial();
export type Changes = z.infer<typeof changes>;

const changesPage = changes.extend({ ...paging, now: timestamp, epoch: z.string() });

export const changeRoutes = defineRoutes({
  /**
   * Gives every record that the user may see with a stamp after `since`, deletions included,
   * and all the live records of a group joined since then. Without `since` it gives all live
   * records. While `next` is set, ask again with the same `since` and that cursor; keep the new
   * `since` only from the last page. When a group, post or assessment is deleted, what it holds
   * goes with it, and need not be listed. A new `epoch` means that the school was restored from a backup:
   * drop what was fetched, start again without `since`, and send all personal records again.
   */
  getChanges: {
    method: 'GET',
    path: '/changes',
    summary: 'All that changed for you',
    query: listQuery.extend({
      backfill: z
        .enum(['true', 'false'])
        .optional()
        .describe('With false, what groups held before `since` is left to /groups/:id/contents'),
    }),
    reply: changesPage,
  },
  getGroupContents: {
    method: 'GET',
    path: '/groups/:id/contents',
    summary: 'All that a group holds for you: members, posts, comments, assessments and grades',
    query: listQuery.pick({ cursor: true }),
    reply: changesPage,
  },
});
