import { randomUUID } from 'node:crypto';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { isoTime } from '../../time';
import { copyGradebookSetUp } from '../grades';
import { addGroup, teacherOf, toGroup } from '../groups';
import { keepShares, share } from '../library';

/** They go straight to the Library, with no post, so the new wall begins empty. */
async function copyBooks(
  write: Write,
  fromId: string,
  toId: string,
  only?: string[],
): Promise<void> {
  const shared = await write.db
    .selectFrom('shares')
    .select('materialId')
    .where('groupId', '=', fromId)
    .where('deleted', '=', false)
    .execute();
  const ids = shared.map(({ materialId }) => materialId).filter((id) => only?.includes(id) ?? true);
  for (const id of ids) await share(write, id, toId);
  await keepShares(write, ids, toId);
}

/** How far a group's assessments move, in milliseconds, for the first to fall on this date. */
async function shiftTo(db: Db, groupId: string, firstDate: string): Promise<number> {
  const { first } = await db
    .selectFrom('assessments')
    .select(({ fn }) => fn.min<string | null>('date').as('first'))
    .where('groupId', '=', groupId)
    .where('deleted', '=', false)
    .executeTakeFirstOrThrow();
  return Date.parse(firstDate) - Date.parse(first ?? firstDate);
}

/** The old group may be archived. No member, post or grade comes along. */
const copyGroup: Handlers['copyGroup'] = ({ transact, settings, viewer, params, body }) =>
  transact(async (write) => {
    const { db } = write;
    const old = await teacherOf(db, viewer.id, params.id);
    const { id = randomUUID(), materialIds, gradebook, firstDate, ...details } = body;
    if (await addGroup(write, settings.limits, viewer.id, { id, ...details })) {
      await copyBooks(write, old.id, id, materialIds);
      const shift = firstDate ? await shiftTo(db, old.id, firstDate) : 0;
      const move = (date: string): string => isoTime(Date.parse(date) + shift).slice(0, 10);
      if (gradebook) await copyGradebookSetUp(write, old, id, move);
    }
    return toGroup(await teacherOf(db, viewer.id, id));
  });

export const nextTermHandlers = { copyGroup };
