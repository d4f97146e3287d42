import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from './schema';

/** The grades that hold anything. One that was cleared keeps its row, for the times of its fields. */
export function selectMarks(db: Db): SelectQueryBuilder<Tables, 'grades', object> {
  return db
    .selectFrom('grades')
    .where((eb) =>
      eb('score', 'is not', null)
        .or('status', 'is not', null)
        .or('late', '=', true)
        .or('comment', '!=', ''),
    );
}
