import { randomUUID } from 'node:crypto';
import { noGrading, sameCategoryIn, type Grading } from '@textbook/contract';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { refuse } from '../../refusal';
import { forTeacher, groups, members, requireOpen, memberRow, teacherOf, toGroup } from '../groups';
import { assessments } from './collections';

interface GradedGroup {
  id: string;
  grading: Grading | null;
}

export const updateGrading: Handlers['updateGrading'] = ({ transact, viewer, params, body }) =>
  transact(async (write) => {
    const group = requireOpen(await teacherOf(write.db, viewer.id, params.id));
    const grading = { ...noGrading, ...group.grading, ...body };
    if (grading.method === 'categories' && grading.categories.length === 0) {
      refuse('invalid', 'Weighting by categories needs at least one category');
    }
    await groups.update(write, group, { grading });
    return toGroup(await teacherOf(write.db, viewer.id, group.id));
  });

/** The assessments of `to` keep their categories, as far as `from` has ones of the same name. */
async function replaceGrading(write: Write, to: GradedGroup, from: GradedGroup): Promise<void> {
  await groups.update(write, to, { grading: from.grading });
  const named = await write.db
    .selectFrom('assessments')
    .select(['id', 'categoryId'])
    .where('groupId', '=', to.id)
    .where('categoryId', 'is not', null)
    .where('deleted', '=', false)
    .execute();
  for (const { id, categoryId: before } of named) {
    const categoryId = sameCategoryIn(from.grading, to.grading, before);
    if (categoryId !== before) await assessments.update(write, { id }, { categoryId });
  }
}

export const copyGrading: Handlers['copyGrading'] = ({ transact, viewer, params, body }) =>
  transact(async (write) => {
    const from = await teacherOf(write.db, viewer.id, params.id);
    const items = [];
    for (const id of body.groupIds) {
      await replaceGrading(write, requireOpen(await teacherOf(write.db, viewer.id, id)), from);
      items.push(toGroup(await teacherOf(write.db, viewer.id, id)));
    }
    return { items };
  });

/**
 * Gives a new group the grading and the assessments of another, without marks. The caller checks
 * that the user teaches both. `moveDate` gives each copy's date from the original's.
 */
export async function copyGradebookSetUp(
  write: Write,
  from: GradedGroup,
  toGroupId: string,
  moveDate: (date: string) => string = (date) => date,
): Promise<void> {
  await groups.update(write, { id: toGroupId }, { grading: from.grading });
  const originals = await assessments.readAll(write.db, {
    groupId: from.id,
    teaches: true,
    joinedStamp: '',
  });
  await assessments.putAll(
    write,
    originals.map(({ kind, title, date, maxScore, categoryId = null }) => ({
      ...{ id: randomUUID(), groupId: toGroupId, deleted: false },
      ...{ kind, title, date: moveDate(date), maxScore, categoryId },
    })),
  );
}

export const updateTermDetails: Handlers['updateTermDetails'] = ({
  transact,
  viewer,
  params,
  body,
}) =>
  transact(async (write) => {
    const { id: groupId, studentId: userId } = params;
    requireOpen(await teacherOf(write.db, viewer.id, groupId));
    const row = await memberRow(write.db, groupId, userId);
    return forTeacher({ ...row, ...(await members.update(write, row, body)) });
  });
