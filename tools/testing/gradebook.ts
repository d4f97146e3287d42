import type { School } from './school';

/** A group of these students with one quiz, "Cells", out of 20, and the scores given. */
export async function classWithQuiz(school: School, scores: Record<string, number | null>) {
  const teacher = await school.teacher();
  const students = await Promise.all(Object.keys(scores).map((name) => school.student(name)));
  const group = await school.group(teacher, students);
  const quiz = await teacher.call('createAssessment', {
    params: { id: group.id },
    body: { kind: 'quiz', title: 'Cells', date: '2027-01-04', maxScore: 20 },
  });
  for (const { id: studentId, name } of students) {
    const score = scores[name] ?? null;
    if (score !== null)
      await teacher.call('putGrade', { params: { id: quiz.id, studentId }, body: { score } });
  }

  /** What the server holds, by student's name. */
  async function saved(field: 'score' | 'status' | 'late' | 'comment' = 'score') {
    const { grades } = await teacher.call('getGradebook', { params: { id: group.id } });
    const gradeOf = (id: string) =>
      grades.find((grade) => grade.studentId === id && grade.assessmentId === quiz.id);
    return Object.fromEntries(students.map(({ id, name }) => [name, gradeOf(id)?.[field] ?? null]));
  }

  const path = `groups/${group.id}/grades`;
  return { teacher, students, group, quiz, saved, path, scoresPath: `${path}/scores/${quiz.id}` };
}

/** Ana, with 5 out of 5 in five homeworks and 40 out of 100 in the quiz "Final". */
export async function classWithTerm(school: School) {
  const [teacher, ana] = await Promise.all([school.teacher(), school.student('Ana')]);
  const group = await school.group(teacher, [ana]);
  const homeworks = [1, 2, 3, 4, 5].map((day) => ['homework', `Sheet ${day}`, 5, 5] as const);
  const ids: string[] = [];
  for (const [kind, title, maxScore, score] of [
    ...homeworks,
    ['quiz', 'Final', 100, 40] as const,
  ]) {
    const body = { kind, title, maxScore, date: `2027-01-0${ids.length + 1}` };
    const { id } = await teacher.call('createAssessment', { params: { id: group.id }, body });
    await teacher.call('putGrade', { params: { id, studentId: ana.id }, body: { score } });
    ids.push(id);
  }
  return { teacher, ana, group, ids, path: `groups/${group.id}/grades` };
}
