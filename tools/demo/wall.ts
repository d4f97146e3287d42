import type { Call, Comment, Post, Quote } from '@textbook/contract';
import type { Person } from './people';
import type { SchoolClass } from './groups';
import type { School } from './school';

type Extras<Name extends 'createPost' | 'addComment'> = Partial<Call<Name>['body']>;

const practicalNotes = `Thursday is our practical: testing a leaf for starch. Read the method before you come, because we start straight away.

Please bring:
• your lab coat and goggles
• a pencil and ruler for the drawing
• a hair tie, if you need one

We will work in the same pairs as last week. One of you handles the hot water and the other keeps the time, then you swap for the second leaf. The ethanol stays on my bench, so come to me when you reach step 2.

The write-up is due the Monday after: one side of paper, with a labelled drawing and your answers to all three questions.`;

/** Gives the copy on the first group's wall. */
async function post(
  groups: [SchoolClass, ...SchoolClass[]],
  body: string,
  extras: Extras<'createPost'> = {},
): Promise<Post> {
  const [{ id, teacher }] = groups;
  const groupIds = groups.map((group) => group.id);
  const { items } = await teacher.call('createPost', { body: { body, groupIds, ...extras } });
  const copy = items.find(({ groupId }) => groupId === id);
  if (!copy) throw new Error('The post did not reach its group');
  return copy;
}

function say(who: Person, on: Post, body: string, extras?: Extras<'addComment'>): Promise<Comment> {
  return who.call('addComment', { params: { id: on.id }, body: { body, ...extras } });
}

async function see({ id }: Post, readers: Person[]): Promise<void> {
  const changes = [{ id, updatedAt: new Date().toISOString() }];
  for (const reader of readers) await reader.call('postViews', { body: { changes } });
}

export async function seedWall(school: School): Promise<void> {
  const { biology, otherBiology, history, teacher, student, classmates, reader } = school;
  const [aarav = student, zoe = student, mateo = student, amira = student] = classmates;
  const question = { kind: 'question' } as const;
  const passage = (page: number, text: string): Quote => ({
    materialId: reader.id,
    version: reader.version,
    page,
    text,
    rects: [],
  });

  const welcome = await post(
    [biology, otherBiology],
    'Homework is due on Mondays. If you are stuck, ask under the post: someone else is wondering too. I answer every day by 5 pm.',
  );
  await teacher.call('updatePost', {
    params: { id: welcome.id },
    query: { scope: 'all' },
    body: { pinned: true, commentsClosed: true },
  });
  await see(welcome, biology.students);

  const practical = await post([biology], practicalNotes, { materialIds: [school.practical.id] });
  await see(practical, biology.students.slice(0, 10));
  const goggles = await say(mateo, practical, 'Can I wear the goggles over my glasses?', question);
  await say(teacher, practical, 'Yes. The large pairs are in the blue tray.', {
    parentId: goggles.id,
  });

  const boil = await say(student, practical, 'Why do we boil the leaf first?', question);
  await say(teacher, practical, 'It softens the cell walls, so that the iodine can get in.', {
    parentId: boil.id,
  });
  const unkind = await say(aarav, practical, 'Only Mateo would need to ask that.');
  await mateo.call('reportComment', { params: { id: unkind.id } });

  const reading = await post(
    [biology, otherBiology],
    'For Monday, read chapter 3 and think about this sentence. What colour would a leaf look under red light? More on colour and light: https://en.wikipedia.org/wiki/Chlorophyll',
    {
      materialIds: [reader.id],
      quote: passage(
        15,
        'Chlorophyll absorbs red and blue light well but green light poorly, which is why leaves look green.',
      ),
    },
  );
  await see(reading, classmates.slice(0, 8));
  const night = await say(
    aarav,
    reading,
    'Do plants stop respiring while they photosynthesise?',
    question,
  );
  const green = await say(zoe, reading, 'Where does the green light go?', {
    ...question,
    quote: reading.quote,
  });
  await say(teacher, reading, 'Most of it is reflected, and some passes through the leaf.', {
    parentId: green.id,
  });
  const answer = await say(
    zoe,
    reading,
    'No, they respire all the time. In daylight they just make more oxygen than they use.',
    { parentId: night.id },
  );
  await teacher.call('endorseReply', { params: { id: answer.id }, body: { endorsed: true } });
  await say(mateo, reading, 'Nearly black, I think, because there is no green light to reflect.');
  await say(amira, reading, 'Why a quarter and not a half?', {
    ...question,
    quote: passage(17, 'At twice the distance, the light is only a quarter as intense.'),
  });

  const trip = await post([otherBiology], 'Our pond survey is next Wednesday. Wear old shoes!');
  await say(otherBiology.students[0] ?? student, trip, 'Do we still go if it rains?', question);

  const tomorrow = new Date();
  tomorrow.setHours(24 + 8, 0, 0, 0);
  await post([biology, otherBiology], 'Reminder: the photosynthesis quiz is on Friday.', {
    scheduledFor: tomorrow.toISOString(),
  });

  const sources = await post(
    [history],
    'Bring your paragraph on the two accounts to Tuesday’s lesson.',
  );
  await say(student, sources, 'Should it be handwritten or typed?', question);
}
