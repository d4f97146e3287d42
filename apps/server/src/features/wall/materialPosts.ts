import { attaches } from '../../db/attachments';
import type { Db, Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import { sharedGroupIds, unshareUnlessKept } from '../library';
import { posts } from './collections';
import { removePost } from './erasure';
import { withoutMaterials } from './publishing';

/** The posts on a wall that attach or quote a material. */
function postsWith(db: Db, materialId: string, groupId: string): Promise<Row<'posts'>[]> {
  return db
    .selectFrom('posts')
    .selectAll()
    .where('groupId', '=', groupId)
    .where('deleted', '=', false)
    .where('scheduledFor', 'is', null)
    .where(attaches(materialId))
    .execute();
}

export async function renameAutomaticPosts(
  write: Write,
  materialId: string,
  title: string,
): Promise<void> {
  for (const groupId of await sharedGroupIds(write.db, materialId)) {
    for (const post of await postsWith(write.db, materialId, groupId)) {
      if (post.automatic) await posts.update(write, post, { body: title });
    }
  }
}

/** For a material that leaves a group. A post with comments stays for their sake, without it. */
export async function withdrawAutomaticPosts(
  write: Write,
  materialId: string,
  groupId: string,
): Promise<void> {
  for (const post of await postsWith(write.db, materialId, groupId)) {
    if (!post.automatic) continue;
    if (post.commentCount > 0) await posts.update(write, post, { materialIds: [] });
    else await removePost(write, post);
  }
}

/** For a material that its owner deletes, but that lives on with a colleague. */
export async function detachFromScheduledPosts(
  write: Write,
  { id, ownerId }: Pick<Row<'materials'>, 'id' | 'ownerId'>,
): Promise<void> {
  const scheduled = await write.db
    .selectFrom('posts')
    .innerJoin('groups', 'groups.id', 'groupId')
    .select(['posts.id', 'materialIds', 'quote'])
    .where('teacherId', '=', ownerId)
    .where('scheduledFor', 'is not', null)
    .where(attaches(id))
    .execute();
  for (const post of scheduled) await posts.update(write, post, withoutMaterials(post, [id]));
}

/** For an attachment that a post has lost. The group keeps it if it was also shared another way. */
export async function takeBack(write: Write, materialId: string, groupId: string): Promise<void> {
  const others = await postsWith(write.db, materialId, groupId);
  if (others.length === 0) await unshareUnlessKept(write, materialId, groupId);
}
