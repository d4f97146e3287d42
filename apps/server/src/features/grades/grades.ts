import {
  compareText,
  completeMark,
  errors,
  isInRegister,
  termDetails,
  type Assessment,
  type Dated,
  type Grade,
} from '@textbook/contract';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { refuse } from '../../refusal';
import { applyEdits } from '../../sync/offlineEdits';
import { findAccess, memberOf, members, toGroup } from '../groups';
import { liveAssessment } from './assessments';
import { assessments, findGrade, grades, toGrade } from './collections';

export const getGradebook: Handlers['getGradebook'] = async ({ db, viewer, params }) => {
  const access = await memberOf(db, viewer.id, params.id);
  const columns = await assessments.readAll(db, access);
  const students = (await members.readAll(db, access))
    .filter(isInRegister)
    .sort((a, b) => compareText(a.joinedAt ?? '', b.joinedAt ?? ''))
    .map(({ userId, displayName, email = '', registerName = null, ...member }) => {
      return { id: userId, displayName, email, registerName, ...termDetails.parse(member) };
    });
  const listed = new Set([...students, ...columns].map(({ id }) => id));
  const teacher = db.selectFrom('users').select('schoolName').where('id', '=', viewer.id);
  return {
    group: toGroup(access),
    schoolName: (await teacher.executeTakeFirstOrThrow()).schoolName || undefined,
    students,
    assessments: columns.sort((a, b) => compareText(a.date, b.date) || compareText(a.id, b.id)),
    grades: (await grades.readAll(db, access)).filter(
      ({ studentId, assessmentId }) => listed.has(studentId) && listed.has(assessmentId),
    ),
  };
};

/** A score and its status share one time, so that a merge takes both or neither. */
function toEdit(body: Partial<Grade>, now: string): Partial<Grade> & Dated {
  const { fieldTimes, updatedAt = now } = body;
  const markedAt = fieldTimes?.score ?? fieldTimes?.status;
  const times = markedAt && { fieldTimes: { ...fieldTimes, score: markedAt, status: markedAt } };
  return completeMark({ ...body, updatedAt, ...times });
}

/** Someone outside the register can be marked too: the score may have been entered offline. */
async function saveGrade(
  write: Write,
  { id: assessmentId, groupId, maxScore }: Pick<Assessment, 'id' | 'groupId' | 'maxScore'>,
  studentId: string,
  body: Partial<Grade>,
): Promise<Grade> {
  const { db } = write;
  if ((await findAccess(db, studentId, groupId))?.teaches !== false) refuse('notFound');

  const row = await findGrade(db, assessmentId, studentId);
  const held = row && toGrade(row);
  const edit = toEdit(body, write.now);
  const merged = applyEdits<Grade>(write, 'grades', held, [edit]);
  if (merged === held) return held;

  const {
    score = null,
    status = null,
    late = false,
    comment = '',
    updatedAt,
    fieldTimes = null,
  } = merged;
  if ((score ?? 0) > maxScore) {
    refuse('scoreAboveMax', `${errors.scoreAboveMax.message} of ${maxScore}`);
  }
  const mark = { score, status, late, comment, sent: row?.sent ?? null, updatedAt, fieldTimes };
  return toGrade(await grades.put(write, { assessmentId, studentId, groupId, ...mark }));
}

export const putGrade: Handlers['putGrade'] = ({ transact, viewer, params, body }) =>
  transact(async (write) =>
    saveGrade(write, await liveAssessment(write.db, viewer.id, params.id), params.studentId, body),
  );

export const putGrades: Handlers['putGrades'] = ({ transact, viewer, params, body }) =>
  transact(async (write) => {
    const assessment = await liveAssessment(write.db, viewer.id, params.id);
    const items = [];
    for (const { studentId, ...edit } of body.grades) {
      items.push(await saveGrade(write, assessment, studentId, edit));
    }
    return { items };
  });
