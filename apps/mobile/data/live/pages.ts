import { collectionNames, contractVersion, type Changes, type Reply } from '@textbook/contract';
import { z } from 'zod';
import type { OnSkipped } from '../api/readReply';
import type { HeldGroups } from '../database/accountRows';

/** A page of `/changes`, or of a group's contents. */
export interface Page extends Pick<Reply<'getChanges'>, 'epoch' | 'since' | 'next' | 'now'> {
  changes: Changes;
  /** Groups of whose gradebook it held a record that this app cannot read. */
  skippedIn: string[];
}

const GRADEBOOK = ['members', 'assessments', 'grades'];
const deletion = z.looseObject({ stamp: z.string(), deleted: z.literal(true) });
const inGroup = z.object({ groupId: z.string() });

export async function readPage(
  request: (onSkipped: OnSkipped) => Promise<Reply<'getChanges'>>,
): Promise<Page> {
  const skipped: [string, unknown][] = [];
  const { epoch, since, next, now, ...changes } = await request((...item) => skipped.push(item));
  const skippedIn: string[] = [];
  for (const [list, record] of skipped) {
    const name = collectionNames.find((known) => known === list);
    const group = inGroup.safeParse(record).data;
    // A deletion needs only its key and stamp, and no later fetch would name it again.
    if (name && deletion.safeParse(record).success) (changes[name] as unknown[]).push(record);
    else if (group && GRADEBOOK.includes(list)) skippedIn.push(group.groupId);
  }
  return { epoch, since, next, now, changes, skippedIn };
}

export function withSkips(groups: HeldGroups, { skippedIn }: Page): HeldGroups {
  if (skippedIn.length === 0) return groups;
  const marked = skippedIn.map((id) => [id, { ...groups[id], skippedBy: contractVersion }]);
  return { ...groups, ...Object.fromEntries(marked) };
}
