import type { Person } from './people';
import type { School } from './school';

/** Two people take turns, `first` first. Each reads what they answer, so the last line is unread. */
async function converse(first: Person, second: Person, lines: string[]): Promise<void> {
  const { id } = await first.call('openThread', { body: { userId: second.id } });
  const params = { id };
  let upTo: string | undefined;
  for (const [turn, body] of lines.entries()) {
    const speaker = turn % 2 === 0 ? first : second;
    if (upTo) await speaker.call('markThreadRead', { params, body: { upTo } });
    upTo = (await speaker.call('sendMessage', { params, body: { body } })).createdAt;
  }
}

export async function seedMessages(school: School): Promise<void> {
  const { teacher, historyTeacher, student, classmates } = school;
  await converse(historyTeacher, student, [
    'Your essay plan is strong. Add one source that disagrees with you.',
    'Thank you! I will use the letter from the reading pack.',
  ]);
  await converse(student, teacher, [
    'I missed Monday’s practical because of the dentist. Can I catch up?',
    'Of course. Come to Lab 2 on Thursday at lunchtime.',
    'Thanks! Should I read anything first?',
    'Pages 14 to 18, on photosynthesis. Bring your lab book.',
  ]);
  const questions = [
    'Could I hand in the lab report on Friday? Our match was moved to tomorrow.',
    'Is the diagram of the leaf going to be in the quiz?',
  ];
  for (const [at, classmate] of classmates.slice(0, questions.length).entries()) {
    await converse(classmate, teacher, questions.slice(at, at + 1));
  }
}
