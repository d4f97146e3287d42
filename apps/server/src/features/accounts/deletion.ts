import type { Handlers } from '../../http/handler';
import { withdrawFromGroups } from '../groups';
import { deleteMaterialsOf } from '../materials';
import { anonymiseComments, anonymiseReports, eraseCompletions } from '../wall';
import { confirmPassword } from './passwords';
import { announceRename } from './profile';
import { endSessions } from './sessions';
import { users } from './user';

/** The row stays, with nothing of the person in it, for the messages and marks that refer to it. */
export const deleteAccount: Handlers['deleteAccount'] = async (context) => {
  const { transact, viewer, body } = context;
  await confirmPassword(context, body.password);

  await transact(async (write) => {
    const blank = {
      email: null,
      passwordHash: null,
      displayName: '',
      schoolName: null,
      disabled: true,
    };
    await users.update(write, viewer, blank);
    await withdrawFromGroups(write, viewer.id);
    await deleteMaterialsOf(write, viewer.id);
    await anonymiseComments(write, viewer.id);
    await eraseCompletions(write, viewer.id);
    await anonymiseReports(write, viewer.id);
    await write.db.deleteFrom('personalRecords').where('userId', '=', viewer.id).execute();
    await write.db.deleteFrom('usage').where('userId', '=', viewer.id).execute();
    await announceRename(write, viewer.id);
    await endSessions(write, viewer.id);
  });
};

/** A device that holds an account's books and notes asks, since no sign-in is left to tell it. */
export const findDeletedAccounts: Handlers['findDeletedAccounts'] = async ({ db, body }) => {
  const named = db.selectFrom('users').select('id').where('id', 'in', body.userIds);
  const deleted = await named.where('email', 'is', null).execute();
  return { userIds: deleted.map(({ id }) => id) };
};
