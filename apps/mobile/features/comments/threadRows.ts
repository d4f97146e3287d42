import type { Comment } from '@textbook/contract';

export interface ThreadRow {
  id: string;
  /** `null` stands in for a deleted comment whose replies remain. */
  comment: Comment | null;
  /** The top-level comment that this row is or belongs to, unless it was deleted. */
  root: Comment | null;
}

/** A comment that is still in the outbox has no stamp from the server. */
export const isDelivered = (comment: Comment): boolean => comment.stamp !== '';

/** Oldest first. Unsent comments come last, where the server will put them. */
export function inOrder(a: Comment, b: Comment): number {
  const [first, second] = a.createdAt === b.createdAt ? [a.id, b.id] : [a.createdAt, b.createdAt];
  return Number(isDelivered(b)) - Number(isDelivered(a)) || (first < second ? -1 : 1);
}

/** Each comment followed by its replies. */
export function threadRows(comments: readonly Comment[]): ThreadRow[] {
  const branches = new Map<string, { root: Comment | null; replies: Comment[] }>();
  for (const comment of [...comments].sort(inOrder)) {
    const id = comment.parentId ?? comment.id;
    const branch = branches.get(id) ?? { root: null, replies: [] };
    branches.set(id, branch);
    if (comment.parentId) branch.replies.push(comment);
    else branch.root = comment;
  }
  return [...branches].flatMap(([id, { root, replies }]) => [
    { id, comment: root, root },
    ...replies.map((comment) => ({ id: comment.id, comment, root })),
  ]);
}

export const isOpenQuestion = (comment: Comment): boolean =>
  comment.questionState === 'open' && isDelivered(comment);

/** For a preview, whose few lines must not go to line breaks. */
export const oneLine = (text: string): string => text.replace(/\s+/g, ' ');
