import { errors, type Grade } from '@textbook/contract';
import { readPage, type Page, type Range } from '../../db/paging';
import type { Db, Row } from '../../db/schema';
import type { Handlers } from '../../http/handler';
import { refuse } from '../../refusal';
import { earlier } from '../../time';
import { findPlace, readMembers, teacherOf, toGroup, type Place } from '../groups';
import { liveAssessment } from './assessments';

const toGrade = (row: Row<'grades'>): Grade => ({ ...row, deleted: false });

export const getGradebook: Handlers['getGradebook'] = async ({ db, viewer, params }) => {
  const place = await teacherOf(db, viewer.id, params.id);
  const students = (await readMembers(db, place))
    .filter(({ status }) => status === 'active')
    .map(({ userId, displayName, email = '', registerName = null }) => {
      return { id: userId, displayName, email, registerName };
    });
  const assessments = await db
    .selectFrom('assessments')
    .selectAll()
    .where('groupId', '=', place.id)
    .where('deleted', '=', false)
    .orderBy('date')
    .orderBy('id')
    .execute();
  const listed = new Set([...students, ...assessments].map(({ id }) => id));
  const rows = await db.selectFrom('grades').selectAll().where('groupId', '=', place.id).execute();
  const grades = rows.filter((row) => listed.has(row.studentId) && listed.has(row.assessmentId));
  return { group: toGroup(place), students, assessments, grades: grades.map(toGrade) };
};

/** A removed pupil can be marked too: the score may have been entered offline before they went. */
export const putGrade: Handlers['putGrade'] = ({ transact, viewer, params, body }) =>
  transact(async (write) => {
    const { db, stamp } = write;
    const { id: assessmentId, studentId } = params;
    const { groupId, maxScore } = await liveAssessment(db, viewer.id, assessmentId);
    if ((await findPlace(db, studentId, groupId))?.teaches !== false) refuse('notFound');

    const updatedAt = earlier(body.updatedAt ?? stamp, stamp);
    const held = await db
      .selectFrom('grades')
      .selectAll()
      .where('assessmentId', '=', assessmentId)
      .where('studentId', '=', studentId)
      .executeTakeFirst();
    if (held && held.updatedAt >= updatedAt) return toGrade(held);
    if ((body.score ?? 0) > maxScore) {
      refuse('scoreAboveMax', `${errors.scoreAboveMax.message} of ${maxScore}`);
    }

    const mark = { score: body.score, comment: body.comment, updatedAt, stamp };
    const row = { assessmentId, studentId, groupId, ...mark };
    await db
      .insertInto('grades')
      .values(row)
      .onConflict((old) => old.columns(['assessmentId', 'studentId']).doUpdateSet(mark))
      .execute();
    const grade = toGrade(row);
    write.tell({ groupId, only: 'teacher' }, { type: 'changed', changes: { grades: [grade] } });
    return grade;
  });

export function readGradeChanges(
  db: Db,
  place: Place,
  since: string | undefined,
  range: Range,
): Promise<Page<Grade>> {
  const inGroup = db.selectFrom('grades').selectAll().where('groupId', '=', place.id);
  const grades = inGroup.where('stamp', '>', since ?? '');
  // A write sets one grade, so a stamp alone places it.
  return readPage(grades, { table: 'grades', by: ['stamp'] }, range, toGrade);
}
