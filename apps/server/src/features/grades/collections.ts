import type { Grade } from '@textbook/contract';
import type { Db, Row } from '../../db/schema';
import { groupCollection } from '../../sync/groupCollection';

export const assessments = groupCollection({
  name: 'assessments',
  table: 'assessments',
  tombstones: true,
  views: { teacher: (row) => row },
});

export function toGrade({ fieldTimes, sent, ...row }: Row<'grades'>): Grade {
  return { ...row, ...(fieldTimes && { fieldTimes }), ...(sent && { sent }), deleted: false };
}

export const grades = groupCollection({
  name: 'grades',
  table: 'grades',
  views: { teacher: toGrade },
});

export function findGrade(
  db: Db,
  assessmentId: string,
  studentId: string,
): Promise<Row<'grades'> | undefined> {
  return db
    .selectFrom('grades')
    .selectAll()
    .where('assessmentId', '=', assessmentId)
    .where('studentId', '=', studentId)
    .executeTakeFirst();
}
