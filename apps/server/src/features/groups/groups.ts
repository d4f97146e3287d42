import { randomInt, randomUUID } from 'node:crypto';
import { joinCodeLength, type Body, type Group } from '@textbook/contract';
import { pageOf } from '../../db/paging';
import type { Db, Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Context, Handlers } from '../../http/handler';
import { pagedList } from '../../http/lists';
import { refuse } from '../../refusal';
import type { Limits } from '../../settings';
import { isNews } from '../../sync/collection';
import { teacherOf } from './access';
import { groups, listAccess, toGroup } from './collections';
import { addMembership, checkRoom } from './memberships';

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
  { viewer, params }: Context<'updateGroup' | 'changeJoinCode'>,
  change: Partial<Row<'groups'>>,
): Promise<Group> {
  const access = await teacherOf(write.db, viewer.id, params.id);
  return toGroup({ ...access, ...(await groups.update(write, access, change)) });
}

export const listGroups: Handlers['listGroups'] = async ({ db, viewer, query }) => {
  const all = (await listAccess(db, { userId: viewer.id })).map(toGroup);
  const news = all.filter((group) => isNews(group, query.since));
  return pagedList(viewer, query, (range) =>
    pageOf(news, { by: ({ joinedStamp, id }) => [joinedStamp, id] }, range),
  );
};

/** Gives whether it is new. If not, this is a repeat of the request that made it. */
export async function addGroup(
  write: Write,
  limits: Limits,
  teacherId: string,
  { id, ...details }: Required<Body<'createGroup'>>,
): Promise<boolean> {
  const { db } = write;
  const sameId = db.selectFrom('groups').select('teacherId').where('id', '=', id);
  const existing = await sameId.executeTakeFirst();
  if (existing) return existing.teacherId === teacherId ? false : refuse('idTaken');

  const membership = { groupId: id, userId: teacherId };
  await checkRoom(db, limits, membership);
  await groups.put(write, {
    ...details,
    id,
    teacherId,
    joinCode: await unusedCode(db),
    grading: null,
    archived: false,
    closed: false,
    createdAt: write.now,
  });
  await addMembership(write, membership, true);
  return true;
}

export const createGroup: Handlers['createGroup'] = ({ transact, settings, viewer, body }) =>
  transact(async (write) => {
    if (viewer.role !== 'teacher') refuse('forbidden');
    const { id = randomUUID() } = body;
    await addGroup(write, settings.limits, viewer.id, { ...body, id });
    return toGroup(await teacherOf(write.db, viewer.id, id));
  });

export const updateGroup: Handlers['updateGroup'] = (context) =>
  context.transact((write) => changeGroup(write, context, context.body));

export const changeJoinCode: Handlers['changeJoinCode'] = (context) =>
  context.transact(async (write) =>
    changeGroup(write, context, { joinCode: await unusedCode(write.db) }),
  );
