import { seedClass } from './client';
import { quiz } from './suite';

/** Ana and Ben's class, with one quiz that is not yet marked. */
export async function classWithQuiz(url: string) {
  const {
    teacher,
    group,
    students: [ana, ben],
  } = await seedClass(url);
  const assessment = await teacher.call('createAssessment', { params: group, body: quiz });
  const mark = ({ id }, body) =>
    teacher.call('putGrade', { params: { id: assessment.id, studentId: id }, body });
  const grade = (body, params = group) => teacher.call('updateGrading', { params, body });
  const gradebook = (params = group) => teacher.call('getGradebook', { params });
  return { teacher, group, ana, ben, assessment, mark, grade, gradebook };
}
