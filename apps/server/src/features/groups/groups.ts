import { randomInt, randomUUID } from 'node:crypto';
import { joinCodeLength, type Group } from '@textbook/contract';
import { isNews } from '../../db/paging';
import type { Db, Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { wholeList } from '../../http/lists';
import { stale } from '../../realtime/announcements';
import { refuse } from '../../refusal';
import { teacherOf } from './access';
import { addMembership, checkRoom } from './memberships';
import { placesOf, toGroup, type Place } from './places';

/** Without I and O, which are read off a whiteboard as 1 and 0. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

async function unusedCode(db: Db): Promise<string> {
  const pick = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  const code = Array.from({ length: joinCodeLength }, pick).join('');
  const holder = db.selectFrom('groups').select('id').where('joinCode', '=', code);
  return (await holder.executeTakeFirst()) ? unusedCode(db) : code;
}

async function changeGroup(
  write: Write,
  place: Place,
  change: Partial<Row<'groups'>>,
): Promise<Group> {
  const stamped = { ...change, stamp: write.stamp };
  await write.db.updateTable('groups').set(stamped).where('id', '=', place.id).execute();
  write.tell({ groupId: place.id }, stale);
  return toGroup({ ...place, ...stamped });
}

export const listGroups: Handlers['listGroups'] = async ({ db, viewer, query }) => {
  const groups = (await placesOf(db, viewer.id)).map(toGroup);
  groups.sort((a, b) => a.joinedAt.localeCompare(b.joinedAt));
  return wholeList(
    viewer,
    groups.filter((group) => isNews(group, query.since)),
  );
};

export const createGroup: Handlers['createGroup'] = ({ transact, settings, viewer, body }) =>
  transact(async (write) => {
    const { db, stamp } = write;
    if (viewer.role !== 'teacher') refuse('forbidden');
    const { id = randomUUID(), ...details } = body;
    const sameId = db.selectFrom('groups').select('teacherId').where('id', '=', id);
    const existing = await sameId.executeTakeFirst();
    if (existing && existing.teacherId !== viewer.id) refuse('idTaken');

    if (!existing) {
      const membership = { groupId: id, userId: viewer.id };
      await checkRoom(db, settings.limits, membership);
      const stamps = { createdAt: stamp, stamp, activityStamp: stamp, commentStamp: stamp };
      const own = { id, teacherId: viewer.id, joinCode: await unusedCode(db), archived: false };
      await db
        .insertInto('groups')
        .values({ ...details, ...own, ...stamps })
        .execute();
      await addMembership(write, membership, true);
    }
    return toGroup(await teacherOf(db, viewer.id, id));
  });

export const updateGroup: Handlers['updateGroup'] = ({ transact, viewer, params, body }) =>
  transact(async (write) =>
    changeGroup(write, await teacherOf(write.db, viewer.id, params.id), body),
  );

export const changeJoinCode: Handlers['changeJoinCode'] = ({ transact, viewer, params }) =>
  transact(async (write) => {
    const place = await teacherOf(write.db, viewer.id, params.id);
    return changeGroup(write, place, { joinCode: await unusedCode(write.db) });
  });
