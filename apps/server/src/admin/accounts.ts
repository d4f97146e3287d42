import { randomBytes } from 'node:crypto';
import { fields } from '@textbook/contract';
import type { Db, Row } from '../db/schema';
import { isPostgres, withSchool } from '../db/open';
import { createWriter, type Write } from '../db/writer';
import { endSessions, findByEmail, hashPassword } from '../features/accounts';
import { mailboxBus } from '../realtime/mailbox';
import { notifyingBus } from '../realtime/postgresBus';
import type { Settings } from '../settings';

/** A write whose events reach the school's running servers. */
export function transact<Result>(
  settings: Settings,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  return withSchool(settings, (db) => {
    const bus = isPostgres(settings.databaseUrl) ? notifyingBus : mailboxBus;
    return createWriter(db, bus)(work);
  });
}

export async function accountOf(db: Db, typedEmail: string): Promise<Row<'users'>> {
  const [user] = await findByEmail(db, fields.email.safeParse(typedEmail).data ?? typedEmail);
  if (!user) throw new Error(`No account has the address ${typedEmail}`);
  return user;
}

function changeAccount(
  settings: Settings,
  typedEmail: string,
  change: { passwordHash?: string; disabled?: boolean },
): Promise<void> {
  return transact(settings, async (write) => {
    const user = await accountOf(write.db, typedEmail);
    await write.db.updateTable('users').set(change).where('id', '=', user.id).execute();
    if (change.disabled !== false) await endSessions(write, user.id);
  });
}

export async function resetPassword(settings: Settings, email: string): Promise<string> {
  const password = randomBytes(8).toString('hex');
  await changeAccount(settings, email, { passwordHash: await hashPassword(password) });
  return `New password: ${password}`;
}

export async function disable(settings: Settings, email: string): Promise<string> {
  await changeAccount(settings, email, { disabled: true });
  return 'The account is disabled.';
}

export async function enable(settings: Settings, email: string): Promise<string> {
  await changeAccount(settings, email, { disabled: false });
  return 'The account is enabled.';
}
