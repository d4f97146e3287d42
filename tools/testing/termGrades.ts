import { presetScales } from '@textbook/gradebook';
import { classWithQuiz } from './gradebook';
import type { School } from './school';

/** One teacher's Biology 2B, with a term grade, Chemistry 3C, without, and Physics 1A, empty. */
export async function classesWithTermGrade(school: School) {
  const biology = await classWithQuiz(school, { Ana: 15, Ben: 18 });
  const { teacher, students, group } = biology;
  await teacher.call('updateGrading', {
    params: { id: group.id },
    body: { method: 'points', scale: presetScales.letters },
  });
  await teacher.call('updateTermDetails', {
    params: { id: group.id, studentId: students[0]!.id },
    body: { studentNumber: '007', termComment: 'A steady term.' },
  });

  const chemistry = await school.group(teacher, students.slice(1), { name: 'Chemistry 3C' });
  const { id } = await teacher.call('createAssessment', {
    params: { id: chemistry.id },
    body: { kind: 'homework', title: 'Salts', date: '2027-01-05', maxScore: 10 },
  });
  await teacher.call('putGrade', {
    params: { id, studentId: students[1]!.id },
    body: { score: 5 },
  });
  await school.group(teacher, [], { name: 'Physics 1A' });
  return biology;
}
