import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

export const connectionOptions = (connectionString: string): pg.ClientConfig => ({
  connectionString,
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

export function postgresDialect(connectionString: string): Dialect {
  // Counts, sums and the clock all fit a double.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    ...connectionOptions(connectionString),
    types,
    // A server that freezes in the middle of a write must not keep the clock from the others.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A lost connection fails its own queries, and the pool replaces it. Unheard, it ends the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
