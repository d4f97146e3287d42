import { compareText, type Group, type Post } from '@textbook/contract';

export interface Feed {
  /** What is on the wall, newest first. */
  published: Post[];
  pinned: Post[];
  /** What is still to appear, soonest first. */
  scheduled: Post[];
}

type Dated = Pick<Post, 'id' | 'createdAt'>;

/** Ids break ties, so that every device shows one order. */
export const newestFirst = (a: Dated, b: Dated): number =>
  compareText(b.createdAt, a.createdAt) || compareText(b.id, a.id);

export function arrangeFeed(posts: readonly Post[]): Feed {
  const published = posts.filter((post) => post.scheduledFor === null).sort(newestFirst);
  return {
    published,
    pinned: published.filter((post) => post.pinned),
    scheduled: posts
      .filter((post) => post.scheduledFor !== null)
      .sort((a, b) => compareText(a.scheduledFor ?? '', b.scheduledFor ?? '')),
  };
}

/** A newcomer is spared the wall's past, and a teacher records no views. `views` are by post. */
export function isUnread(
  post: Post,
  group: Group,
  viewerId: string,
  views: Readonly<Record<string, unknown>>,
): boolean {
  const isNews = post.authorId !== viewerId && post.createdAt > group.joinedAt;
  return isNews && !group.teaches && !group.archived && !views[post.id];
}

/** How many posts, from the top of a feed, appeared after `moment`. */
export function countNewer(published: readonly Post[], moment: string): number {
  const firstOlder = published.findIndex((post) => post.createdAt <= moment);
  return firstOlder < 0 ? published.length : firstOlder;
}

/** Where a question about a book goes: the newest post that carries it and takes comments. */
export function postToAskOn(posts: readonly Post[], materialId: string): Post | undefined {
  return arrangeFeed(posts).published.find(
    ({ commentsClosed, materialIds, quote }) =>
      !commentsClosed && (materialIds.includes(materialId) || quote?.materialId === materialId),
  );
}
