import { isSameReport, reportOf, type Reply } from '@textbook/contract';
import type { Handlers } from '../../http/handler';
import { findAccess, sharesClass } from '../groups';
import { messageFromTeacher } from '../messages';
import { liveAssessment } from './assessments';
import { findGrade, grades } from './collections';

type Outcome = Reply<'sendMarks'>['items'][number]['outcome'];

/** A grade remembers what its pupil was told, so neither a retry nor a second device repeats it. */
export const sendMarks: Handlers['sendMarks'] = ({ transact, viewer, params, body }) =>
  transact(async (write) => {
    const { db } = write;
    const assessment = await liveAssessment(db, viewer.id, params.id);

    async function send({ studentId, mark, body: text }: (typeof body.messages)[number]) {
      const grade = await findGrade(db, assessment.id, studentId);
      if (isSameReport(mark, grade?.sent)) return 'alreadySent';
      if (!grade || !isSameReport(mark, reportOf(grade, assessment))) return 'changed';
      const isMember = (await findAccess(db, studentId, assessment.groupId))?.active;
      if (!isMember || !(await sharesClass(db, viewer.id, studentId))) return 'unreachable';
      await messageFromTeacher(write, viewer.id, studentId, text);
      await grades.update(write, grade, { sent: mark });
      return 'sent';
    }

    const items: { studentId: string; outcome: Outcome }[] = [];
    for (const message of body.messages) {
      items.push({ studentId: message.studentId, outcome: await send(message) });
    }
    return { items };
  });
