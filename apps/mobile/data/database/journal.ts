import type { Journal } from '@/platform/journal';

type Statement = [sql: string, ...params: (string | number | null)[]];
type Run = (...statement: Statement) => Promise<void>;

/** Runs statements, and has the journal hold those that are still waiting when the page closes. */
export function journaled(run: Run, journal: Journal): Run {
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
export async function replay(database: { save: Run }, journal: Journal): Promise<void> {
  try {
    const statements = JSON.parse(journal.read() ?? '[]') as Statement[];
    // All wait at once, so that the journal keeps them if this page closes too.
    await Promise.all(statements.map((statement) => database.save(...statement)));
  } finally {
    journal.write(null);
  }
}
