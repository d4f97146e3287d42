import { joinSpans, spansCover, type Comment, type Group, type Span } from '@textbook/contract';
import type { Bucket } from '@textbook/replica';

/** A post's comments, and who is looking at them. */
export interface Reading {
  comments: Bucket<Comment>;
  group: Group;
  userId: string;
  /** What the user's read mark on the post holds. */
  spans: readonly Span[];
}

/**
 * When a comment became news to the user. Their own never do, nor those from before they joined.
 * An endorsed reply is news again to the one who asked.
 */
function newsStamp({ comments, group, userId }: Reading, comment: Comment): string | null {
  const { authorId, createdStamp, endorsed, parentId } = comment;
  if (authorId === userId || !createdStamp) return null;
  const answersUser = endorsed && !group.teaches && comments[parentId ?? '']?.authorId === userId;
  const stamp = answersUser ? comment.stamp : createdStamp;
  return stamp > group.joinedStamp ? stamp : null;
}

export function isUnread(reading: Reading, comment: Comment): boolean {
  const stamp = newsStamp(reading, comment);
  return stamp !== null && !reading.group.archived && !spansCover(reading.spans, stamp);
}

/** The read mark once `seen` are read too. Read comments that follow each other share a span. */
export function spansAfter(reading: Reading, seen: readonly Comment[]): Span[] {
  const seenStamps = new Set(seen.map((comment) => newsStamp(reading, comment)));
  const stamps = Object.values(reading.comments).flatMap((one) => newsStamp(reading, one) ?? []);
  const runs: Span[] = [];
  let run: Span | undefined;
  for (const stamp of stamps.sort()) {
    if (!seenStamps.has(stamp) && !spansCover(reading.spans, stamp)) run = undefined;
    else if (run) run[1] = stamp;
    else runs.push((run = [stamp, stamp]));
  }
  return joinSpans([...reading.spans, ...runs]);
}

/** The same for a device that may lack some comments, which a span must not cover unseen. */
export function spansAfterEach(reading: Reading, seen: readonly Comment[]): Span[] {
  const stamps = seen.flatMap((comment) => newsStamp(reading, comment) ?? []);
  return joinSpans([...reading.spans, ...stamps.map((stamp): Span => [stamp, stamp])]);
}
