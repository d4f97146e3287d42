import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { withdrawFromGroups } from '../groups';
import { deleteMaterialsOf } from '../materials';
import { anonymiseComments, anonymiseReports, eraseCompletions } from '../wall';
import { confirmPassword } from './passwords';
import { announceRename } from './profile';
import { endSessions } from './sessions';
import { users } from './user';

/** The row stays, with nothing of the person in it, for the messages and marks that refer to it. */
export async function eraseAccount(write: Write, userId: string): Promise<void> {
  const blank = {
    email: null,
    passwordHash: null,
    displayName: '',
    schoolName: null,
    disabled: true,
  };
  await users.update(write, { id: userId }, blank);
  await withdrawFromGroups(write, userId);
  await deleteMaterialsOf(write, userId);
  await anonymiseComments(write, userId);
  await eraseCompletions(write, userId);
  await anonymiseReports(write, userId);
  await write.db.deleteFrom('personalRecords').where('userId', '=', userId).execute();
  await write.db.deleteFrom('usage').where('userId', '=', userId).execute();
  await announceRename(write, userId);
  await endSessions(write, userId);
}

export const deleteAccount: Handlers['deleteAccount'] = async (context) => {
  await confirmPassword(context, context.body.password);
  await context.transact((write) => eraseAccount(write, context.viewer.id));
};

/** A device that holds an account's books and notes asks, since no sign-in is left to tell it. */
export const findDeletedAccounts: Handlers['findDeletedAccounts'] = async ({ db, body }) => {
  const named = db.selectFrom('users').select('id').where('id', 'in', body.userIds);
  const deleted = await named.where('email', 'is', null).execute();
  return { userIds: deleted.map(({ id }) => id) };
};
