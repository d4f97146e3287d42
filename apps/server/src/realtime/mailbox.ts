import type { Db } from '../db/schema';
import type { Bus, BusListener } from './bus';

// SQLite has no NOTIFY, so a command leaves its events in a table for the server to collect.

export const mailboxBus: Bus = {
  async publish(transaction, events) {
    const rows = events.map((event) => ({ event: JSON.stringify(event) }));
    if (rows.length > 0) await transaction.insertInto('mailbox').values(rows).execute();
    return () => undefined;
  },
  close: async () => undefined,
};

export async function collectMail(db: Db, listener: BusListener): Promise<void> {
  // Looking first spares an idle server the write lock.
  if (!(await db.selectFrom('mailbox').select('event').executeTakeFirst())) return;
  const rows = await db.deleteFrom('mailbox').returning('event').execute();
  listener.deliver(rows.map(({ event }) => JSON.parse(event)));
}
