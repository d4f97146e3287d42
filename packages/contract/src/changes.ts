import { z } from 'zod';
import { user } from './accounts';
import { timestamp } from './fields';
import { assessment, grade } from './grades';
import { group, member } from './groups';
import { material } from './materials';
import { message, thread } from './messages';
import { annotation, placement, postView, slot, subject } from './personal';
import { defineRoutes, listQuery, paging } from './route';
import { comment, post } from './wall';

/** Everything a device keeps, by collection. A record comes after the one that holds it. */
const collections = z.object({
  /** Only the viewer. */
  users: z.array(user),
  groups: z.array(group),
  members: z.array(member),
  materials: z.array(material),
  posts: z.array(post),
  comments: z.array(comment),
  threads: z.array(thread),
  messages: z.array(message),
  assessments: z.array(assessment),
  grades: z.array(grade),
  annotations: z.array(annotation),
  slots: z.array(slot),
  subjects: z.array(subject),
  placements: z.array(placement),
  postViews: z.array(postView),
});

export const collectionNames = collections.keyof().options;
export type CollectionName = (typeof collectionNames)[number];
export type RecordOf<Name extends CollectionName> = z.infer<typeof collections>[Name][number];

export const changes = collections.partial();
export type Changes = z.infer<typeof changes>;

export const changeRoutes = defineRoutes({
  /**
   * Gives every record that the user may see with a stamp after `since`, deletions included,
   * and all the live records of a group joined since then. Without `since` it gives all live
   * records. While `next` is set, ask again with the same `since` and that cursor; keep the new
   * `since` only from the last page. When a group, post or assessment is deleted, what it holds
   * goes with it, and is not listed. A new `epoch` means that the school was restored from a backup:
   * drop what was fetched, start again without `since`, and send all personal records again.
   */
  getChanges: {
    method: 'GET',
    path: '/changes',
    summary: 'All that changed for you',
    query: listQuery,
    reply: changes.extend({ ...paging, now: timestamp, epoch: z.string() }),
  },
});
