import type { Group } from '@textbook/contract';
import { readPage } from '../../db/paging';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Context, Handlers } from '../../http/handler';
import { pagedList } from '../../http/lists';
import { refuse } from '../../refusal';
import { isNews, mayBeNews } from '../../sync/collection';
import { limitGuesses } from '../throttles';
import { findAccess, memberOf, requireOpen, teacherOf } from './access';
import {
  forTeacher,
  members,
  memberRow,
  selectMemberships,
  toGroup,
  type MemberRow,
} from './collections';
import { addMembership, changeMembership, checkRoom } from './memberships';

/** To a removed member the code is as unknown as a wrong one. */
async function enter(
  write: Write,
  { viewer, body, settings }: Context<'joinGroup'>,
): Promise<Group | null> {
  const { db } = write;
  const withCode = db.selectFrom('groups').selectAll().where('joinCode', '=', body.code);
  const group = await withCode.executeTakeFirst();
  if (!group) return null;
  const access = await findAccess(db, viewer.id, group.id);
  if (access?.active) return toGroup(access);
  if (access && !access.left) return null;

  if (requireOpen(group).closed) refuse('groupClosed');
  const key = { groupId: group.id, userId: viewer.id };
  await checkRoom(db, settings.limits, key);
  if (access) await changeMembership(write, access, { active: true, left: false });
  else await addMembership(write, key, false);
  return toGroup(await memberOf(db, viewer.id, group.id));
}

export const joinGroup: Handlers['joinGroup'] = async (context) => {
  const { transact, viewer, request } = context;
  const guesser = { secret: 'joinCode', by: viewer.id, address: request.ip } as const;
  const group = await transact((write) =>
    limitGuesses(write, guesser, () => enter(write, context)),
  );
  return group ?? refuse('codeNotFound');
};

export const leaveGroup: Handlers['leaveGroup'] = ({ transact, viewer, params }) =>
  transact(async (write) => {
    const access = (await findAccess(write.db, viewer.id, params.id)) ?? refuse('notFound');
    if (access.teaches) refuse('forbidden');
    // A retry finds them gone. It must not turn a removal into a departure, which a code undoes.
    if (access.active) await changeMembership(write, access, { active: false, left: true });
  });

export const listMembers: Handlers['listMembers'] = async ({ db, viewer, params, query }) => {
  const access = await teacherOf(db, viewer.id, params.id);
  const rows = selectMemberships(db)
    .where('groupId', '=', access.groupId)
    .where(mayBeNews(members.storage, query.since, access.joinedStamp));
  return pagedList(viewer, query, (range) =>
    readPage(rows, { table: 'memberships', by: ['firstJoinedStamp', 'userId'] }, range, (row) => {
      const member = members.view(access, row);
      return member && isNews(member, query.since, access.joinedStamp) ? member : undefined;
    }),
  );
};

async function pupilOf(
  db: Db,
  { viewer, params }: Context<'updateMember' | 'removeMember'>,
): Promise<MemberRow> {
  await teacherOf(db, viewer.id, params.id);
  return memberRow(db, params.id, params.userId);
}

export const updateMember: Handlers['updateMember'] = (context) =>
  context.transact(async (write) => {
    const pupil = await pupilOf(write.db, context);
    const { muted, registerName, status, asksToTeach } = context.body;
    const returns = status === 'active' && !pupil.active;
    if (returns && pupil.left) refuse('forbidden', 'They left, and can come back with the code');
    if (returns) await checkRoom(write.db, context.settings.limits, pupil);
    await changeMembership(write, pupil, {
      muted,
      asksToTeach,
      registerName: registerName === '' ? null : registerName,
      active: returns || pupil.active,
    });
    return forTeacher(await pupilOf(write.db, context));
  });

export const removeMember: Handlers['removeMember'] = (context) =>
  context.transact(async (write) => {
    await changeMembership(write, await pupilOf(write.db, context), { active: false, left: false });
  });
