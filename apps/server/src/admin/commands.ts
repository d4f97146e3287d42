import { randomBytes } from 'node:crypto';
import { fields } from '@textbook/contract';
import type { Db } from '../db/schema';
import type { Writer } from '../db/writer';
import { endSessions, hashPassword } from '../features/accounts';

interface School {
  db: Db;
  transact: Writer;
}

export interface Command {
  takesEmail: boolean;
  summary: string;
  /** Gives what to print. */
  run(school: School, email: string): Promise<string>;
}

/** Anyone may write to support, so their text must not be able to steer a terminal. */
const printable = (text: string): string => text.replace(/[^\P{Cc}\n]/gu, ' ');

async function listSupportRequests({ db }: School): Promise<string> {
  const requests = await db
    .selectFrom('supportRequests')
    .selectAll()
    .orderBy('createdAt')
    .execute();
  const entries = requests.map(({ createdAt, email, body }) =>
    printable(`${createdAt}  ${email}\n${body.replace(/^/gm, '    ')}`),
  );
  return entries.join('\n\n') || 'There are no support requests.';
}

function changeAccount(
  { transact }: School,
  typedEmail: string,
  change: { passwordHash?: string; disabled?: boolean },
): Promise<void> {
  return transact(async (write) => {
    const user = await write.db
      .updateTable('users')
      .set(change)
      .where('email', '=', fields.email.safeParse(typedEmail).data ?? typedEmail)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Error(`No account has the address ${typedEmail}`));
    if (change.disabled !== false) await endSessions(write, user.id);
  });
}

export const commands: Record<string, Command> = {
  support: {
    takesEmail: false,
    summary: 'List support requests, oldest first',
    run: listSupportRequests,
  },
  'reset-password': {
    takesEmail: true,
    summary: 'Give an account a new password, and sign it out everywhere',
    async run(school, email) {
      const password = randomBytes(8).toString('hex');
      await changeAccount(school, email, { passwordHash: await hashPassword(password) });
      return `New password: ${password}`;
    },
  },
  disable: {
    takesEmail: true,
    summary: 'Sign an account out everywhere, and refuse its sign-ins',
    async run(school, email) {
      await changeAccount(school, email, { disabled: true });
      return 'The account is disabled.';
    },
  },
  enable: {
    takesEmail: true,
    summary: 'Let a disabled account sign in again',
    async run(school, email) {
      await changeAccount(school, email, { disabled: false });
      return 'The account is enabled.';
    },
  },
};
