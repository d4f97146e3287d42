import { randomUUID } from 'node:crypto';
import type { Handlers } from '../../http/handler';
import { now } from '../../time';
import { limitUses } from '../throttles';

export const contactSupport: Handlers['contactSupport'] = async ({ db, body, request }) => {
  await limitUses(db, 'support', request.ip);
  await db
    .insertInto('supportRequests')
    .values({ ...body, id: body.id ?? randomUUID(), createdAt: now() })
    .onConflict((retry) => retry.doNothing())
    .execute();
};
