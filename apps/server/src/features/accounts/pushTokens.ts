import type { Db, Row } from '../../db/schema';
import type { Handlers, Viewer } from '../../http/handler';
import { now } from '../../time';

async function setPushToken(
  db: Db,
  { sessionId }: Viewer,
  push: Pick<Row<'sessions'>, 'pushToken' | 'pushPlatform'>,
): Promise<void> {
  const update = db.updateTable('sessions').set({ ...push, pushUpdatedAt: now() });
  await update.where('id', '=', sessionId).execute();
}

export const putPushToken: Handlers['putPushToken'] = ({ db, viewer, body }) =>
  setPushToken(db, viewer, { pushToken: body.token, pushPlatform: body.platform });

export const deletePushToken: Handlers['deletePushToken'] = ({ db, viewer }) =>
  setPushToken(db, viewer, { pushToken: null, pushPlatform: null });
