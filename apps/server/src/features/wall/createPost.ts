import { randomUUID } from 'node:crypto';
import type { Body, Material } from '@textbook/contract';
import { attachedIds } from '../../db/attachments';
import { countRows } from '../../db/rows';
import type { Db, Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { wholeList } from '../../http/lists';
import { checkLimit, refuse } from '../../refusal';
import type { Limits } from '../../settings';
import { inUtc, now } from '../../time';
import { teacherOf, teacherOfAll } from '../groups';
import { usableMaterial } from '../library';
import { posts, toCountedPost } from './collections';
import { addToGradebook, dueIn } from './gradedPosts';
import { postAppeared, shareAttachments } from './publishing';

type Draft = Required<Body<'createPost'>>;

/** Gives the id of each group's assessment. */
async function addHomework(
  write: Write,
  limits: Limits,
  draft: Draft,
): Promise<Map<string, string>> {
  const assessmentIds = new Map<string, string>();
  if (draft.maxScore === null) return assessmentIds;
  for (const groupId of draft.groupIds) {
    const homework = { ...draft, groupId, dueAt: dueIn(draft, groupId) ?? null };
    assessmentIds.set(groupId, await addToGradebook(write, limits, homework, draft.maxScore));
  }
  return assessmentIds;
}

/** The first group's post takes the draft's id. */
async function addPosts(
  write: Write,
  authorId: string,
  draft: Draft,
  { automatic = false, assessmentIds = new Map<string, string>() },
): Promise<Row<'posts'>[]> {
  const { id: batchId, groupIds, title, body, materialIds, quote } = draft;
  const scheduledFor = draft.scheduledFor && draft.scheduledFor > now() ? draft.scheduledFor : null;
  const added: Row<'posts'>[] = [];
  for (const groupId of groupIds) {
    const values = {
      id: added.length === 0 ? batchId : randomUUID(),
      batchId,
      groupId,
      authorId,
      title,
      body,
      dueAt: inUtc(dueIn(draft, groupId) ?? null),
      assessmentId: assessmentIds.get(groupId) ?? null,
      automatic,
      materialIds,
      quote,
      createdAt: write.now,
      editedAt: null,
      scheduledFor,
      pinned: false,
      commentsClosed: false,
      commentCount: 0,
      countStamp: write.stamp,
      deleted: false,
    };
    const post = await posts.put(write, values, scheduledFor ? undefined : postAppeared);
    if (!scheduledFor) await shareAttachments(write, post);
    added.push(post);
  }
  return added;
}

/** Shares a material with these groups, by way of a post on each wall. */
export async function postMaterial(
  write: Write,
  { id, ownerId, title }: Pick<Material, 'id' | 'ownerId' | 'title'>,
  groupIds: string[],
): Promise<void> {
  const content = { title: '', body: title, materialIds: [id], quote: null, scheduledFor: null };
  const notHomework = { dueAt: null, dueAtByGroup: {}, maxScore: null };
  const draft = { id: randomUUID(), groupIds, ...content, ...notHomework };
  await addPosts(write, ownerId, draft, { automatic: true });
}

async function earlierPosts(db: Db, authorId: string, draft: Draft): Promise<Row<'posts'>[]> {
  const earlier = await db
    .selectFrom('posts')
    .selectAll()
    .where((eb) => eb('batchId', '=', draft.id).or('id', '=', draft.id))
    .execute();
  if (earlier.some((post) => post.authorId !== authorId || post.batchId !== draft.id)) {
    refuse('idTaken');
  }
  const rank = ({ groupId }: Row<'posts'>): number => draft.groupIds.indexOf(groupId);
  return earlier.sort((a, b) => rank(a) - rank(b));
}

export const createPost: Handlers['createPost'] = async ({ transact, settings, viewer, body }) => {
  const draft = { ...body, id: body.id ?? randomUUID() };
  const added = await transact(async (write) => {
    const { db } = write;
    const earlier = await earlierPosts(db, viewer.id, draft);
    if (earlier.length > 0) {
      // A group may have changed hands since.
      for (const { groupId } of earlier) await teacherOf(db, viewer.id, groupId);
      return earlier;
    }

    await teacherOfAll(db, viewer.id, draft.groupIds);
    for (const materialId of attachedIds(draft)) await usableMaterial(db, viewer.id, materialId);
    for (const groupId of draft.groupIds) {
      const count = await countRows(db.selectFrom('posts').where('groupId', '=', groupId));
      checkLimit(count + 1, settings.limits.postsPerGroup, 'posts on a wall');
    }
    const assessmentIds = await addHomework(write, settings.limits, draft);
    return addPosts(write, viewer.id, draft, { assessmentIds });
  });
  return wholeList(viewer, added.map(toCountedPost));
};
