import { randomUUID } from 'node:crypto';
import { errors, type Assessment } from '@textbook/contract';
import { countRows } from '../../db/count';
import { changedSince, readPage, type Page, type Range } from '../../db/paging';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { checkLimit, refuse } from '../../refusal';
import { requireOpen, teacherOf, type Place } from '../groups';

function assessmentById(db: Db, id: string): Promise<Assessment | undefined> {
  return db.selectFrom('assessments').selectAll().where('id', '=', id).executeTakeFirst();
}

/** One in an open group that the user teaches, even a deleted one. */
async function findAssessment(db: Db, userId: string, id: string): Promise<Assessment> {
  const assessment = (await assessmentById(db, id)) ?? refuse('notFound');
  requireOpen(await teacherOf(db, userId, assessment.groupId));
  return assessment;
}

export async function liveAssessment(db: Db, userId: string, id: string): Promise<Assessment> {
  const assessment = await findAssessment(db, userId, id);
  return assessment.deleted ? refuse('notFound') : assessment;
}

async function save(write: Write, unstamped: Omit<Assessment, 'stamp'>): Promise<Assessment> {
  const assessment = { ...unstamped, stamp: write.stamp };
  await write.db
    .insertInto('assessments')
    .values(assessment)
    .onConflict((existing) => existing.column('id').doUpdateSet(assessment))
    .execute();
  write.tell(
    { groupId: assessment.groupId, only: 'teacher' },
    { type: 'changed', changes: { assessments: [assessment] } },
  );
  return assessment;
}

export const createAssessment: Handlers['createAssessment'] = (context) =>
  context.transact(async (write) => {
    const { viewer, params, body, settings } = context;
    const group = await teacherOf(write.db, viewer.id, params.id);
    const { id = randomUUID() } = body;
    const earlier = await assessmentById(write.db, id);
    if (earlier) return earlier.groupId === group.id ? earlier : refuse('idTaken');

    requireOpen(group);
    const inGroup = write.db.selectFrom('assessments').where('groupId', '=', group.id);
    const count = await countRows(inGroup.where('deleted', '=', false));
    checkLimit(count + 1, settings.limits.assessmentsPerGroup, 'assessments in a group');
    return save(write, { ...body, id, groupId: group.id, deleted: false });
  });

/** Removed pupils count too, since their marks return with them. */
async function checkMaximum(db: Db, { id, maxScore }: Assessment): Promise<void> {
  const above = await db
    .selectFrom('grades')
    .innerJoin('users', 'users.id', 'studentId')
    .innerJoin('memberships', (member) =>
      member.onRef('memberships.groupId', '=', 'grades.groupId').onRef('userId', '=', 'studentId'),
    )
    .select(['registerName', 'displayName', 'score'])
    .where('assessmentId', '=', id)
    .where('score', '>', maxScore)
    .orderBy('score', 'desc')
    .execute();
  if (above.length === 0) return;
  const names = above.map((row) => `${row.registerName ?? row.displayName} (${row.score})`);
  refuse('maxBelowScore', `${errors.maxBelowScore.message}: ${names.join(', ')}`);
}

export const updateAssessment: Handlers['updateAssessment'] = ({
  transact,
  viewer,
  params,
  body,
}) =>
  transact(async (write) => {
    const edited = { ...(await liveAssessment(write.db, viewer.id, params.id)), ...body };
    await checkMaximum(write.db, edited);
    return save(write, edited);
  });

export const deleteAssessment: Handlers['deleteAssessment'] = ({ transact, viewer, params }) =>
  transact(async (write) => {
    const assessment = await findAssessment(write.db, viewer.id, params.id);
    if (assessment.deleted) return;
    await write.db.deleteFrom('grades').where('assessmentId', '=', assessment.id).execute();
    await save(write, { ...assessment, title: '', deleted: true });
  });

export function readAssessmentChanges(
  db: Db,
  place: Place,
  since: string | undefined,
  range: Range,
): Promise<Page<Assessment>> {
  const assessments = db
    .selectFrom('assessments')
    .selectAll()
    .where('groupId', '=', place.id)
    .where(changedSince('assessments', since));
  return readPage(assessments, { table: 'assessments', by: ['stamp', 'id'] }, range, (row) => row);
}
