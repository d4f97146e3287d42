import type { Handlers } from '../../http/handler';
import { withdrawFromGroups } from '../groups';
import { deleteMaterialsOf } from '../materials';
import { anonymiseComments } from '../wall';
import { confirmPassword } from './passwords';
import { announceRename } from './profile';
import { endSessions } from './sessions';

/** The row stays, with nothing of the person in it, for the messages and marks that refer to it. */
export const deleteAccount: Handlers['deleteAccount'] = async (context) => {
  const { db, transact, viewer, body, request } = context;
  await confirmPassword(db, viewer, request.ip, body.password);

  await transact(async (write) => {
    // First, since the frames that follow are built from this row.
    await write.db
      .updateTable('users')
      .set({ email: null, passwordHash: null, displayName: '', disabled: true, stamp: write.stamp })
      .where('id', '=', viewer.id)
      .execute();
    await withdrawFromGroups(write, viewer);
    await deleteMaterialsOf(write, viewer.id);
    await anonymiseComments(write, viewer.id);
    await write.db.deleteFrom('personalRecords').where('userId', '=', viewer.id).execute();
    await write.db.deleteFrom('supportRequests').where('email', '=', viewer.email).execute();
    await announceRename(write, viewer.id);
    await endSessions(write, viewer.id);
  });
};
