import type { CompiledQuery } from 'kysely';
import type { Db } from './schema';

const MARK = '/* no answer needed */ ';

export const needsNoAnswer = (sql: string): boolean => sql.startsWith(MARK);

/**
 * Inside a transaction, runs a statement that gives no result and cannot be refused. On PostgreSQL
 * the next one follows at once, which matters because writes take turns and each wait holds up all
 * the rest. If it does fail, so does the whole transaction.
 */
export async function send(transaction: Db, query: CompiledQuery): Promise<void> {
  await transaction.executeQuery({ ...query, sql: MARK + query.sql });
}
