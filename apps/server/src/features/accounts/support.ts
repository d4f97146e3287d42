import { randomUUID } from 'node:crypto';
import type { Write } from '../../db/writer';
import type { Context, Handlers } from '../../http/handler';
import { now } from '../../time';
import { countUse } from '../throttles';
import { findByEmail } from './user';

/**
 * A school shares one address, so each sender is counted apart. Only those who name no account,
 * and could make up senders without end, are also counted together.
 */
async function countSender(write: Write, context: Context<'contactSupport'>): Promise<void> {
  const { signer, request, body } = context;
  const claims = signer.verify(request.headers.authorization?.split(' ').at(-1));
  await countUse(write, 'supportBySender', claims?.userId ?? `${request.ip} ${body.email}`);
  if (claims || (await findByEmail(write.db, body.email)).length > 0) return;
  await countUse(write, 'supportByStrangers', request.ip);
}

/** A repeat with the same id is not counted, and may carry a correction. */
export const contactSupport: Handlers['contactSupport'] = async (context) => {
  const { id = randomUUID(), ...written } = context.body;
  const isNew = await context.transact(async (write) => {
    const repeat = write.db.updateTable('supportRequests').set(written).where('id', '=', id);
    if (await repeat.returning('id').executeTakeFirst()) return false;
    await countSender(write, context);
    const row = { id, ...written, createdAt: now() };
    await write.db.insertInto('supportRequests').values(row).execute();
    return true;
  });
  // At the level that is logged by default. Its words and sender stay out of the log.
  if (isNew)
    context.request.log.warn({ id }, 'A new support request. The `support` command lists it');
};
