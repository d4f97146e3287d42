import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { renameInGroups } from '../groups';
import { renameInThreads } from '../messages';
import { confirmPassword, hashPassword } from './passwords';
import { endSessions } from './sessions';
import { toUser, users } from './user';

/** Other people's records carry the user's name, so they change with it. */
export async function announceRename(write: Write, userId: string): Promise<void> {
  await renameInGroups(write, userId);
  await renameInThreads(write, userId);
}

export const updateProfile: Handlers['updateProfile'] = ({ transact, viewer, body }) =>
  transact(async (write) => {
    const user = toUser(await users.update(write, viewer, body));
    if (body.displayName !== undefined) await announceRename(write, user.id);
    return user;
  });

export const changePassword: Handlers['changePassword'] = async (context) => {
  const { transact, viewer, body } = context;
  // A repeat after a lost reply finds the new password already in place.
  await confirmPassword(context, body.currentPassword, body.newPassword);
  const passwordHash = await hashPassword(body.newPassword);
  await transact(async (write) => {
    await write.db.updateTable('users').set({ passwordHash }).where('id', '=', viewer.id).execute();
    await endSessions(write, viewer.id, viewer.sessionId);
  });
};
