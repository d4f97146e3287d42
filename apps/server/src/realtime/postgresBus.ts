import { sql } from 'kysely';
import pg from 'pg';
import { connectionOptions } from '../db/postgres';
import { repeat } from '../jobs/repeat';
import type { Bus, BusEvent, BusListener } from './bus';

const CHANNEL = 'textbook_events';

/** A payload must stay under 8,000 bytes. */
const PART = /.{1,7900}/g;

/** Each part says how many follow, which also keeps PostgreSQL from merging equal ones. */
function toPayloads(events: BusEvent[]): string[] {
  const parts = Buffer.from(JSON.stringify(events)).toString('base64').match(PART) ?? [];
  return parts.map((part, index) => `${parts.length - 1 - index} ${part}`);
}

/** A transaction's notifications arrive together and in order. */
function reassemble(listener: BusListener): (notification: pg.Notification) => void {
  let gathered = '';
  return ({ payload = '' }) => {
    const [following, part] = payload.split(' ');
    gathered += part;
    if (following !== '0') return;
    const json = Buffer.from(gathered, 'base64').toString();
    gathered = '';
    listener.deliver(JSON.parse(json));
  };
}

/** `NOTIFY` is part of the transaction: it is sent if and when the write commits. */
export async function postgresBus(
  databaseUrl: string,
  listener: BusListener,
  report: (error: unknown) => void,
): Promise<Bus> {
  let listening: pg.Client | undefined;

  async function listen(): Promise<void> {
    const client = new pg.Client(connectionOptions(databaseUrl));
    client.on('notification', reassemble(listener)).on('error', report);
    client.on('end', () => {
      if (listening === client) listening = undefined;
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      listening = client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  async function reconnect(): Promise<void> {
    if (listening) return;
    await listen();
    listener.interrupted();
  }

  await listen();
  const stopReconnecting = repeat(1000, reconnect, report);

  return {
    async publish(transaction, events) {
      if (events.length > 0) {
        const payloads = sql`unnest(${toPayloads(events)}::text[])`;
        await sql`select pg_notify(${CHANNEL}, part) from ${payloads} as part`.execute(transaction);
      }
      return () => undefined;
    },
    async close() {
      await stopReconnecting();
      await listening?.end();
    },
  };
}
