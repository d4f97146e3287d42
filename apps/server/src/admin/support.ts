import { withSchool } from '../db/open';
import type { Settings } from '../settings';
import { transact } from './accounts';

/** Anyone may write to support, so their text must not be able to steer a terminal. */
export const printable = (text: string): string => text.replace(/[^\P{Cc}\n]/gu, ' ');

export async function listSupportRequests(settings: Settings): Promise<string> {
  const requests = await withSchool(settings, (db) =>
    db.selectFrom('supportRequests').selectAll().orderBy('createdAt').execute(),
  );
  const entries = requests.map(({ id, createdAt, email, body }) =>
    printable(`${id}  ${createdAt}  ${email}\n${body.replace(/^/gm, '    ')}`),
  );
  return entries.join('\n\n') || 'There are no support requests.';
}

export function closeSupportRequest(settings: Settings, typedId: string): Promise<string> {
  return transact(settings, async ({ db }) => {
    const request = db.deleteFrom('supportRequests').where('id', '=', typedId.trim().toLowerCase());
    const closed = await request.returning('email').executeTakeFirst();
    if (!closed) throw new Error(`No support request has the id ${typedId}`);
    return printable(`The request from ${closed.email} is closed and erased.`);
  });
}
