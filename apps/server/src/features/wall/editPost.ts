import { editSet, maxCount } from '@textbook/contract';
import { attachedIds } from '../../db/attachments';
import type { Db, Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Context, Handlers } from '../../http/handler';
import { wholeList } from '../../http/lists';
import { checkLimit } from '../../refusal';
import { inUtc, now } from '../../time';
import { requireOpen, requireTeacher } from '../groups';
import { keepShares, usableMaterial, share } from '../library';
import { posts, requireLive, toCountedPost } from './collections';
import { removePost } from './erasure';
import { dueIn, followInGradebook } from './gradedPosts';
import { takeBack } from './materialPosts';
import { publish } from './publishing';

/** The post's live copies on the viewer's other walls, if the request's `scope` is `all`. */
async function otherCopies(
  db: Db,
  post: Row<'posts'>,
  { query, viewer }: Context<'updatePost' | 'deletePost'>,
  { archivedToo }: { archivedToo: boolean },
): Promise<Row<'posts'>[]> {
  if (query.scope === 'group') return [];
  const copies = db
    .selectFrom('posts')
    .innerJoin('groups', 'groups.id', 'posts.groupId')
    .selectAll('posts')
    .where('batchId', '=', post.batchId)
    .where('posts.id', '!=', post.id)
    .where('teacherId', '=', viewer.id)
    .where('deleted', '=', false);
  return (archivedToo ? copies : copies.where('archived', '=', false)).execute();
}

async function edit(
  write: Write,
  old: Row<'posts'>,
  { body: change, viewer, settings }: Context<'updatePost'>,
): Promise<Row<'posts'>> {
  const { title = old.title, body = old.body, pinned, commentsClosed } = change;
  const due = dueIn(change, old.groupId);
  const dueAt = due === undefined ? old.dueAt : inUtc(due);
  const materialIds = editSet(old.materialIds, change.materialIds);
  checkLimit(materialIds.length, maxCount.attachments, 'attachments');
  // Only what is newly attached is shared, so an edit never brings back what was unshared.
  const added = materialIds.filter((id) => !old.materialIds.includes(id));
  for (const id of added) await usableMaterial(write.db, viewer.id, id);
  const reworded =
    title !== old.title ||
    body !== old.body ||
    dueAt !== old.dueAt ||
    String(materialIds) !== String(old.materialIds);
  const waiting = old.scheduledFor !== null;

  const post = await posts.update(write, old, {
    title,
    body,
    dueAt,
    assessmentId: await followInGradebook(write, settings.limits, old, change),
    materialIds,
    pinned,
    commentsClosed,
    automatic: old.automatic && !reworded,
    ...(waiting ? { scheduledFor: change.scheduledFor } : reworded && { editedAt: write.now }),
  });
  if (waiting) return (post.scheduledFor ?? '') <= now() ? publish(write, post) : post;
  for (const id of added) await share(write, id, post.groupId);
  for (const id of old.materialIds) {
    if (!materialIds.includes(id)) await takeBack(write, id, post.groupId);
  }
  return post;
}

async function taughtPost(
  db: Db,
  { viewer, params }: Context<'updatePost' | 'deletePost'>,
): ReturnType<typeof posts.find> {
  const found = await posts.find(db, viewer.id, params.id);
  requireTeacher(found.standing);
  return found;
}

export const updatePost: Handlers['updatePost'] = (context) =>
  context.transact(async (write) => {
    const { row: post, standing } = await taughtPost(write.db, context);
    requireOpen(standing);
    const copies = await otherCopies(write.db, requireLive(post), context, { archivedToo: false });
    const edited = [];
    for (const copy of [post, ...copies]) edited.push(await edit(write, copy, context));
    return wholeList(context.viewer, edited.map(toCountedPost));
  });

/** Taking something down is possible even in an archived group. */
export const deletePost: Handlers['deletePost'] = (context) =>
  context.transact(async (write) => {
    const { row: post } = await taughtPost(write.db, context);
    const copies = await otherCopies(write.db, post, context, { archivedToo: true });
    for (const copy of post.deleted ? copies : [post, ...copies]) {
      if (copy.scheduledFor === null) await keepShares(write, attachedIds(copy), copy.groupId);
      await removePost(write, copy);
    }
  });
