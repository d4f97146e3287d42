import { randomUUID } from 'node:crypto';
import type { Body, Material } from '@textbook/contract';
import { countRows } from '../../db/count';
import type { Db, Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { wholeList } from '../../http/lists';
import { checkLimit, refuse } from '../../refusal';
import { now } from '../../time';
import { teacherOfAll } from '../groups';
import { ownMaterial } from '../library';
import { announceAppearance, announceChange, attachedIds } from './publishing';
import { toCountedPost } from './records';

type Draft = Required<Body<'createPost'>>;

/** The first group's post takes the draft's id. */
async function addPosts(write: Write, authorId: string, draft: Draft): Promise<Row<'posts'>[]> {
  const { id: batchId, groupIds, body, materialIds, quote, scheduledFor } = draft;
  const { stamp } = write;
  const posts: Row<'posts'>[] = [];
  for (const groupId of groupIds) {
    const post = await write.db
      .insertInto('posts')
      .values({
        id: posts.length === 0 ? batchId : randomUUID(),
        batchId,
        groupId,
        authorId,
        body,
        materialIds: JSON.stringify(materialIds),
        quote: quote && JSON.stringify(quote),
        createdAt: stamp,
        scheduledFor: scheduledFor && scheduledFor > now() ? scheduledFor : null,
        pinned: false,
        commentsClosed: false,
        commentCount: 0,
        countStamp: stamp,
        stamp,
        deleted: false,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (post.scheduledFor) announceChange(write, post);
    else await announceAppearance(write, post);
    posts.push(post);
  }
  return posts;
}

/** Shares a material with these groups, by way of a post on each wall. */
export async function postMaterial(
  write: Write,
  { id, ownerId, title }: Pick<Material, 'id' | 'ownerId' | 'title'>,
  groupIds: string[],
): Promise<void> {
  const content = { body: title, materialIds: [id], quote: null, scheduledFor: null };
  await addPosts(write, ownerId, { id: randomUUID(), groupIds, ...content });
}

async function earlierPosts(db: Db, authorId: string, draft: Draft): Promise<Row<'posts'>[]> {
  const posts = await db
    .selectFrom('posts')
    .selectAll()
    .where((eb) => eb('batchId', '=', draft.id).or('id', '=', draft.id))
    .execute();
  if (posts.some((post) => post.authorId !== authorId || post.batchId !== draft.id)) {
    refuse('idTaken');
  }
  const place = ({ groupId }: Row<'posts'>): number => draft.groupIds.indexOf(groupId);
  return posts.sort((a, b) => place(a) - place(b));
}

export const createPost: Handlers['createPost'] = async ({ transact, settings, viewer, body }) => {
  const draft = { ...body, id: body.id ?? randomUUID() };
  const posts = await transact(async (write) => {
    const { db } = write;
    const earlier = await earlierPosts(db, viewer.id, draft);
    if (earlier.length > 0) return earlier;

    await teacherOfAll(db, viewer.id, draft.groupIds);
    for (const materialId of attachedIds(draft)) await ownMaterial(db, viewer.id, materialId);
    for (const groupId of draft.groupIds) {
      const count = await countRows(db.selectFrom('posts').where('groupId', '=', groupId));
      checkLimit(count + 1, settings.limits.postsPerGroup, 'posts on a wall');
    }
    return addPosts(write, viewer.id, draft);
  });
  return wholeList(viewer, posts.map(toCountedPost));
};
