import { nameKey } from '@textbook/contract';
import { listAccess, replaceTeacher } from '../features/groups';
import type { Settings } from '../settings';
import { accountOf, transact } from './accounts';

/** Hands over all of a teacher's groups, archived ones too, or those of one name. */
export function handOver(
  settings: Settings,
  from: string,
  to: string,
  name?: string,
): Promise<string> {
  return transact(settings, async (write) => {
    const [teacher, colleague] = [await accountOf(write.db, from), await accountOf(write.db, to)];
    if (colleague.role !== 'teacher') throw new Error(`${to} is not a teacher's account`);
    if (colleague.disabled) throw new Error(`${to} is disabled. Enable it first`);
    if (colleague.id === teacher.id) throw new Error('The two addresses are of one account');

    const taught = (await listAccess(write.db, { userId: teacher.id })).filter(
      ({ teaches }) => teaches,
    );
    const chosen = taught.filter((group) => !name || nameKey(group.name) === nameKey(name));
    const list = (groups: typeof taught): string =>
      groups
        .map((group) => `\n  ${group.name} (${group.term})`)
        .sort()
        .join('');
    if (taught.length === 0) throw new Error(`${from} teaches no group`);
    if (chosen.length === 0) throw new Error(`${from} has no group "${name}", but:${list(taught)}`);

    for (const group of chosen) await replaceTeacher(write, group, colleague.id);
    return `${colleague.email} now teaches:${list(chosen)}`;
  });
}
