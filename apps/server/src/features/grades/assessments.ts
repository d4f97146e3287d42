import { randomUUID } from 'node:crypto';
import { errors, nameOf, type Assessment, type Body } from '@textbook/contract';
import { countRows } from '../../db/rows';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { checkLimit, refuse } from '../../refusal';
import type { Limits } from '../../settings';
import { requireOpen, teacherOf } from '../groups';
import { assessments } from './collections';

/** One in an open group, even a deleted one. */
async function findAssessment(db: Db, userId: string, id: string): Promise<Assessment> {
  const { row, standing } = await assessments.find(db, userId, id);
  requireOpen(standing);
  return row;
}

export async function liveAssessment(db: Db, userId: string, id: string): Promise<Assessment> {
  const assessment = await findAssessment(db, userId, id);
  return assessment.deleted ? refuse('notFound') : assessment;
}

export async function addAssessment(
  write: Write,
  limits: Limits,
  groupId: string,
  { id = randomUUID(), categoryId = null, ...details }: Body<'createAssessment'>,
): Promise<Assessment> {
  const inGroup = write.db.selectFrom('assessments').where('groupId', '=', groupId);
  const count = await countRows(inGroup.where('deleted', '=', false));
  checkLimit(count + 1, limits.assessmentsPerGroup, 'assessments in a group');
  return assessments.put(write, { ...details, id, categoryId, groupId, deleted: false });
}

export const createAssessment: Handlers['createAssessment'] = (context) =>
  context.transact(async (write) => {
    const { viewer, params, body, settings } = context;
    const group = await teacherOf(write.db, viewer.id, params.id);
    const { id = randomUUID() } = body;
    const sameId = write.db.selectFrom('assessments').selectAll().where('id', '=', id);
    const earlier = await sameId.executeTakeFirst();
    if (earlier) return earlier.groupId === group.id ? earlier : refuse('idTaken');

    requireOpen(group);
    return addAssessment(write, settings.limits, group.id, { ...body, id });
  });

/** Removed pupils count too, since their marks return with them. */
async function checkMaximum(db: Db, { id, maxScore }: Assessment): Promise<void> {
  const above = await db
    .selectFrom('grades')
    .innerJoin('memberships', (member) =>
      member.onRef('memberships.groupId', '=', 'grades.groupId').onRef('userId', '=', 'studentId'),
    )
    .select(['registerName', 'displayName', 'score'])
    .where('assessmentId', '=', id)
    .where('score', '>', maxScore)
    .orderBy('score', 'desc')
    .execute();
  if (above.length === 0) return;
  const names = above.map((row) => `${nameOf(row)} (${row.score})`);
  refuse('maxBelowScore', `${errors.maxBelowScore.message}: ${names.join(', ')}`);
}

export async function changeAssessment(
  write: Write,
  assessment: Assessment,
  edit: Body<'updateAssessment'>,
): Promise<Assessment> {
  const edited = await assessments.update(write, assessment, edit);
  await checkMaximum(write.db, edited);
  return edited;
}

export const updateAssessment: Handlers['updateAssessment'] = ({
  transact,
  viewer,
  params,
  body,
}) =>
  transact(async (write) => {
    const assessment = await liveAssessment(write.db, viewer.id, params.id);
    return changeAssessment(write, assessment, body);
  });

export async function removeAssessment(write: Write, assessment: Assessment): Promise<void> {
  await write.db.deleteFrom('grades').where('assessmentId', '=', assessment.id).execute();
  await assessments.update(write, assessment, { title: '', deleted: true });
}

export const deleteAssessment: Handlers['deleteAssessment'] = ({ transact, viewer, params }) =>
  transact(async (write) => {
    const assessment = await findAssessment(write.db, viewer.id, params.id);
    if (!assessment.deleted) await removeAssessment(write, assessment);
  });
