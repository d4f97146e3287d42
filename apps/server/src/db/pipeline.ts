import { DummyDriver, Kysely } from 'kysely';
import type { Db, Tables } from './schema';

// Writes take turns, so on PostgreSQL each wait for an answer holds up every other write.
// Statements that need nothing from each other are therefore sent together, and share one wait.

/** The same transaction, but it sends each statement at once. Kysely's own waits for the last answer. */
export async function pipelined(transaction: Db): Promise<Db> {
  const executor = transaction.getExecutor();
  const connection = await executor.provideConnection(async (held) => held);
  const driver = Object.assign(new DummyDriver(), { acquireConnection: async () => connection });
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => executor.adapter,
      createQueryCompiler: () => executor,
      createIntrospector: () => transaction.introspection,
    },
  });
}

/**
 * `Promise.all` for steps of one write. It fails, with the first step's error, only once all have
 * ended, so that no statement can follow the rollback.
 */
export async function together<Steps extends unknown[]>(
  ...steps: Steps
): Promise<{ [Step in keyof Steps]: Awaited<Steps[Step]> }> {
  for (const step of await Promise.allSettled(steps)) {
    if (step.status === 'rejected') throw step.reason;
  }
  return Promise.all(steps);
}
