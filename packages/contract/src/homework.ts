import { z } from 'zod';
import { firstCharacters } from './characters';
import { id, replicated } from './fields';
import { maxLength } from './limits';

// Homework is a post with a due date.

/** A member's tick, as their teacher sees it. Taking the tick back deletes it. */
export const completion = z.object({ postId: id, userId: id, groupId: id, ...replicated });
export type Completion = z.infer<typeof completion>;

/** What lists and the gradebook call a post: its title, or else its first line. */
export function headlineOf({ title, body }: { title: string; body: string }): string {
  return title || firstCharacters(body.split('\n', 1)[0]?.trim() ?? '', maxLength.postTitle);
}

/** The day of a `localInstant`, where it was chosen. Midnight ends a day rather than begins one. */
export function dueDayOf(written: string): string {
  const wallClock = Date.parse(written.replace(/[+-]\d\d:\d\d$/, 'Z'));
  return new Date(wallClock - 1).toISOString().slice(0, 10);
}
