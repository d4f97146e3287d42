import { withSchool } from '../db/open';
import type { Settings } from '../settings';

/** Anyone may write to support, so their text must not be able to steer a terminal. */
export const printable = (text: string): string => text.replace(/[^\P{Cc}\n]/gu, ' ');

export async function listSupportRequests(settings: Settings): Promise<string> {
  const requests = await withSchool(settings, (db) =>
    db.selectFrom('supportRequests').selectAll().orderBy('createdAt').execute(),
  );
  const entries = requests.map(({ createdAt, email, body }) =>
    printable(`${createdAt}  ${email}\n${body.replace(/^/gm, '    ')}`),
  );
  return entries.join('\n\n') || 'There are no support requests.';
}
