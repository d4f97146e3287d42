import type { Group } from '@textbook/contract';
import type { Db, Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Context, Handlers } from '../../http/handler';
import { wholeList } from '../../http/lists';
import { refuse } from '../../refusal';
import { limitGuesses } from '../throttles';
import { findPlace, memberOf, requireOpen, teacherOf } from './access';
import { announceMember, membersOf, readMembers } from './memberRecords';
import { addMembership, changeMembership, checkRoom } from './memberships';
import { toGroup } from './places';

/** To a removed member the code is as unknown as a wrong one. */
async function enter(
  write: Write,
  { viewer, body, settings }: Context<'joinGroup'>,
): Promise<Group | null> {
  const { db } = write;
  const withCode = db.selectFrom('groups').selectAll().where('joinCode', '=', body.code);
  const group = await withCode.executeTakeFirst();
  if (!group) return null;
  const place = await findPlace(db, viewer.id, group.id);
  if (place?.active) return toGroup(place);
  if (place && !place.left) return null;

  requireOpen(group);
  const key = { groupId: group.id, userId: viewer.id };
  await checkRoom(db, settings.limits, key);
  if (place) await changeMembership(write, { ...place, ...key }, { active: true, left: false });
  else {
    await addMembership(write, key, false);
    await announceMember(write, group.id, viewer.id);
  }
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
    const place = (await findPlace(write.db, viewer.id, params.id)) ?? refuse('notFound');
    if (place.teaches) refuse('forbidden');
    // A retry finds them gone. It must not turn a removal into a departure, which a code undoes.
    if (!place.active) return;
    const membership = { ...place, groupId: place.id, userId: viewer.id };
    await changeMembership(write, membership, { active: false, left: true });
  });

export const listMembers: Handlers['listMembers'] = async ({ db, viewer, params, query }) =>
  wholeList(viewer, await readMembers(db, await teacherOf(db, viewer.id, params.id), query.since));

async function pupilOf(
  db: Db,
  { viewer, params }: Context<'updateMember' | 'removeMember'>,
): Promise<Row<'memberships'>> {
  await teacherOf(db, viewer.id, params.id);
  const pupil = membersOf(db, params.id).where('userId', '=', params.userId);
  return (await pupil.executeTakeFirst()) ?? refuse('notFound');
}

export const updateMember: Handlers['updateMember'] = (context) =>
  context.transact(async (write) => {
    const pupil = await pupilOf(write.db, context);
    const { muted, registerName, status } = context.body;
    const returns = status === 'active' && !pupil.active;
    if (returns && pupil.left) refuse('forbidden', 'They left, and can come back with the code');
    if (returns) await checkRoom(write.db, context.settings.limits, pupil);
    return changeMembership(write, pupil, {
      muted,
      registerName: registerName === '' ? null : registerName,
      active: returns || pupil.active,
    });
  });

export const removeMember: Handlers['removeMember'] = (context) =>
  context.transact(async (write) => {
    await changeMembership(write, await pupilOf(write.db, context), { active: false, left: false });
  });
