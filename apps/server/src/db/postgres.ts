import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** Starts the name of a running server's connection, in every release. */
export const SERVER_NAME = 'textbook_events';

export const connectionOptions = (connectionString: string): pg.ClientConfig => ({
  connectionString,
  connectionTimeoutMillis: 10_000,
  // Behind a network that has gone silent, a query and every write after it would wait for ever.
  query_timeout: 30_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

const MAX_PREPARED_STATEMENTS = 500;

/** Names each statement, so that a connection parses and plans it once and not on every use. */
function statementNames(): (text: string) => string | undefined {
  const names = new Map<string, string>();
  return (text) => {
    if (!names.has(text) && names.size < MAX_PREPARED_STATEMENTS) {
      names.set(text, `s${names.size}`);
    }
    return names.get(text);
  };
}

/** A pooled connection whose statements are prepared. */
function lease(
  client: pg.PoolClient,
  nameOf: ReturnType<typeof statementNames>,
): PostgresPoolClient {
  const query = (text: string, values: unknown[]): Promise<unknown> =>
    client.query({ name: nameOf(text), text, values }).catch((error: unknown) => {
      // After a timeout the connection still waits for its answer, and must not be used again.
      if (!(error instanceof pg.DatabaseError)) void client.end();
      throw error;
    });

  // Kysely's type also covers cursors, which nothing here uses.
  return { query, release: client.release } as PostgresPoolClient;
}

export function postgresDialect(connectionString: string): Dialect {
  // Counts, sums and the clock all fit a double.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    ...connectionOptions(connectionString),
    types,
    pipeline: true,
    // A server that freezes in the middle of a write must not keep the clock row locked.
    idle_in_transaction_session_timeout: 30_000,
  });
  // The pool replaces a lost connection. Without a listener, its error would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const nameOf = statementNames();
  return new PostgresDialect({
    pool: { connect: async () => lease(await pool.connect(), nameOf), end: () => pool.end() },
  });
}
