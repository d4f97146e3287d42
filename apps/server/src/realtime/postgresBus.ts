import { sql } from 'kysely';
import pg from 'pg';
import { connectionOptions, SERVER_NAME } from '../db/postgres';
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
export const notifyingBus: Bus = {
  async publish(transaction, events) {
    if (events.length > 0) {
      const payloads = sql`unnest(${toPayloads(events)}::text[])`;
      await sql`select pg_notify(${CHANNEL}, part) from ${payloads} as part`.execute(transaction);
    }
    return () => undefined;
  },
  close: async () => undefined,
};

/** Servers that kept books apart would each fail on the other's, and refuse the other's tokens. */
async function checkPeers(client: pg.Client, name: string): Promise<void> {
  const { rowCount } = await client.query(
    `select from pg_stat_activity where datname = current_database()
     and application_name like '${SERVER_NAME} %' and application_name <> $1`,
    [name],
  );
  if (!rowCount) return;
  throw new Error(
    'Another server on this database has other files or another TOKEN_SECRET. Give all of them one shared DATA_DIR or one S3 bucket.',
  );
}

/** Listens too. Only servers with the same `fingerprint` may run together. */
export async function postgresBus(
  { databaseUrl, fingerprint }: { databaseUrl: string; fingerprint: string },
  listener: BusListener,
  report: (error: unknown) => void,
): Promise<Bus> {
  const name = `${SERVER_NAME} ${fingerprint}`;
  let listening: pg.Client | undefined;

  async function listen(check?: typeof checkPeers): Promise<void> {
    const client = new pg.Client(connectionOptions(databaseUrl));
    client.on('notification', reassemble(listener)).on('error', report);
    try {
      await client.connect();
      await client.query(`select set_config('application_name', $1, false)`, [name]);
      await check?.(client, name);
      await client.query(`listen ${CHANNEL}`);
      listening = client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  /** Sockets close when events stop, to find another server, and again for those opened since. */
  async function watch(): Promise<void> {
    if (!listening) return listen().then(() => listener.interrupted());
    try {
      await listening.query('select');
    } catch (error) {
      void listening.end();
      listening = undefined;
      listener.interrupted();
      throw error;
    }
  }

  await listen(checkPeers);
  const stopWatching = repeat(1000, watch, report);

  return {
    ...notifyingBus,
    async close() {
      await stopWatching();
      await listening?.end();
    },
  };
}
