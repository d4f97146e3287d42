import type { Grade } from '@textbook/contract';
import type { Row } from '../../db/schema';
import { groupCollection } from '../../sync/groupCollection';

export const assessments = groupCollection({
  name: 'assessments',
  table: 'assessments',
  tombstones: true,
  views: { teacher: (row) => row },
});

export function toGrade({ fieldTimes, ...row }: Row<'grades'>): Grade {
  return { ...row, ...(fieldTimes && { fieldTimes }), deleted: false };
}

export const grades = groupCollection({
  name: 'grades',
  table: 'grades',
  views: { teacher: toGrade },
});
