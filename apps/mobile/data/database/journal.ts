import type { Journal } from '@/platform/journal';
import type { Queries } from './database';

type Statement = Parameters<Queries['run']>;

/** Runs statements, and has the journal hold those that are still waiting when the page closes. */
export function journaled(run: Queries['run'], journal: Journal): Queries['run'] {
  const waiting = new Set<Statement>();
  let isWritten = false;

  function write(): void {
    isWritten = waiting.size > 0;
    try {
      journal.write(null);
      if (isWritten) journal.write(JSON.stringify([...waiting]));
    } catch {
      // Too much for the journal, so they have only the database.
    }
  }
  journal.watchClosing(write);

  return (...statement) => {
    waiting.add(statement);
    return run(...statement).finally(() => {
      waiting.delete(statement);
      // The page lives on, and an old statement must not be replayed over a newer one.
      if (isWritten) write();
    });
  };
}

/** Finishes the last page's writes. They were made for its tables, so this precedes migrating. */
export async function replay(database: Queries, journal: Journal): Promise<void> {
  try {
    for (const statement of JSON.parse(journal.read() ?? '[]') as Statement[])
      await database.run(...statement);
  } finally {
    journal.write(null);
  }
}
