import { dueDayOf, headlineOf, type Assessment, type Body } from '@textbook/contract';
import { selectMarks } from '../../db/marks';
import type { Db, Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import { invalidField } from '../../http/errors';
import type { Limits } from '../../settings';
import { inUtc } from '../../time';
import { addAssessment, changeAssessment, removeAssessment } from '../grades';

type Homework = Pick<Row<'posts'>, 'groupId' | 'title' | 'body' | 'dueAt'>;

/** When a request makes a post due in a group, as written. `undefined` if it does not say. */
export function dueIn(
  { dueAt, dueAtByGroup = {} }: Pick<Body<'updatePost'>, 'dueAt' | 'dueAtByGroup'>,
  groupId: string,
): string | null | undefined {
  return groupId in dueAtByGroup ? dueAtByGroup[groupId] : dueAt;
}

/** Homework of this title that has neither grades nor a post, such as one copied from last term. */
function findPlanned(db: Db, groupId: string, title: string): Promise<Assessment | undefined> {
  const graded = selectMarks(db).select('assessmentId').where('groupId', '=', groupId);
  const posted = db
    .selectFrom('posts')
    .select('assessmentId')
    .where((eb) => eb.and({ groupId, deleted: false }))
    .where('assessmentId', 'is not', null);
  return db
    .selectFrom('assessments')
    .selectAll()
    .where((eb) => eb.and({ groupId, title, kind: 'homework', deleted: false }))
    .where('id', 'not in', graded)
    .where('id', 'not in', posted)
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();
}

/** Gives the assessment's id. With `dueAt` as its caller wrote it, the day is right for them. */
export async function addToGradebook(
  write: Write,
  limits: Limits,
  { groupId, dueAt, ...text }: Homework,
  maxScore: number,
): Promise<string> {
  if (dueAt === null) throw invalidField('dueAt', 'required');
  const details = { title: headlineOf(text), date: dueDayOf(dueAt), maxScore };
  const planned = await findPlanned(write.db, groupId, details.title);
  if (planned) return (await changeAssessment(write, planned, details)).id;
  return (await addAssessment(write, limits, groupId, { kind: 'homework', ...details })).id;
}

/**
 * Carries an edit of a post over to its assessment, and gives the `assessmentId` that it then has.
 * A title that the teacher changed in the gradebook stays, and so does any assessment with grades.
 */
export async function followInGradebook(
  write: Write,
  limits: Limits,
  old: Row<'posts'>,
  change: Body<'updatePost'>,
): Promise<string | null> {
  const { title = old.title, body = old.body, maxScore } = change;
  const written = dueIn(change, old.groupId);
  const dueAt = written === undefined ? old.dueAt : written;
  const linked = await write.db
    .selectFrom('assessments')
    .selectAll()
    .where('id', '=', old.assessmentId ?? '')
    .where('deleted', '=', false)
    .executeTakeFirst();
  if (!linked) {
    const homework = { groupId: old.groupId, title, body, dueAt };
    return maxScore ? addToGradebook(write, limits, homework, maxScore) : null;
  }

  const marks = selectMarks(write.db).select('studentId').where('assessmentId', '=', linked.id);
  if (maxScore === null && !(await marks.limit(1).executeTakeFirst())) {
    await removeAssessment(write, linked);
    return null;
  }

  const headline = headlineOf({ title, body });
  const edit = {
    ...(linked.title === headlineOf(old) && linked.title !== headline && { title: headline }),
    ...(dueAt && inUtc(dueAt) !== old.dueAt && { date: dueDayOf(dueAt) }),
    ...(maxScore && { maxScore }),
  };
  if (Object.keys(edit).length > 0) await changeAssessment(write, linked, edit);
  return linked.id;
}
