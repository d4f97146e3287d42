import {
  button,
  desktop,
  expect,
  expectAccessible,
  goOffline,
  navigate,
  test,
  text,
} from './fixtures';
import { act, article, box, comment, publish, send } from './wallActions';

test('an answer is news until it is read on any device, and helps the next to ask', async ({
  school,
  open,
}) => {
  const marta = await school.teacher();
  const [ana, ben] = [await school.student(), await school.student('Ben Cole')];
  const group = await school.group(marta, [ana]);
  const old = await publish(marta, [group], 'Read chapter 3');
  await comment(ana, old, 'Why are leaves green?', { kind: 'question' });
  const latest = await publish(marta, [group], 'Read chapter 4');
  await comment(ana, latest, 'Is it in the test?', { kind: 'question' });
  const seen = [old, latest].map(({ id }) => ({ id, updatedAt: old.createdAt }));
  await ana.call('postViews', { body: { changes: seen } });
  await ben.join(group);
  const [phone, laptop] = [await open(ana, 'activity'), await open(ana, 'groups', desktop)];
  const card = button(laptop, /Biology 2B/).first();
  await expect(card).toContainText('Up to date');

  const teacher = await open(marta, `groups/${group.id}`);
  await expect(text(teacher, 'Ben Cole and Ana Ruiz joined')).toBeVisible();
  await button(teacher, '2 open questions').click();
  await button(teacher, /Why are leaves/).click();
  await send(teacher, 'Chlorophyll reflects that colour', 'Write an answer');
  await button(teacher, 'Back').click();
  const answered = button(teacher, /Why are leaves.*Chlorophyll.*Answered/);
  const waiting = button(teacher, /Is it in the test.*Open question/);
  await expect(async () =>
    expect((await answered.boundingBox())!.y).toBeLessThan((await waiting.boundingBox())!.y),
  ).toPass();
  await expectAccessible(teacher);

  await expect(card).toContainText('1 new reply');
  await expect(button(laptop, '2 comments, 1 new')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, /Marta Rivera answered your question/).click();
  await expect(article(phone, 'Chlorophyll')).toBeInViewport();
  await expect(card).toContainText('Up to date');
  await expect(button(laptop, '2 comments')).toBeVisible();

  // What was said before Ben joined is not unread, but still answers him.
  const newcomer = await open(ben, `groups/${group.id}`);
  await expect(button(newcomer, '2 comments, 1 new')).toBeVisible();
  await button(newcomer, '1 comment, 1 open question').click();
  await goOffline(newcomer);
  await newcomer.getByRole('radio', { name: 'Question' }).click();
  await box(newcomer, 'Ask a question').fill('what makes LEAVES so green');
  await button(newcomer, /Why are leaves green/).click();
  await expect(newcomer.getByRole('dialog')).toContainText(/Teacher.*Chlorophyll reflects/);
  await button(newcomer, /^Open in Biology 2B/).click();
  await expect(article(newcomer, 'Read chapter 3')).toBeVisible();
  await button(newcomer, 'Back').click();
  await expect(box(newcomer, 'Ask a question')).toHaveValue('what makes LEAVES so green');
});

test('a long thread opens at its first unread comment, and every jump lands', async ({
  school,
  open,
}) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  const group = await school.group(marta, [ana]);
  const post = await publish(marta, [group], 'Read chapter 3');
  const comments = [];
  for (let number = 0; number < 300; number++) {
    const filler = 'Some are much longer than others. '.repeat(
      number ** 2 % 7 < 2 ? 0 : number % 13,
    );
    comments.push(await comment(marta, post, `Hint ${number}. ${filler}`));
  }
  await comment(marta, post, `Tall${'\nx'.repeat(450)}`);
  await comment(marta, post, `Top${'\n'.repeat(900)}bottom`);
  const spans: [string, string][] = [[comments[0]!.stamp, comments[199]!.stamp]];
  await ana.call('readMarks', {
    body: { changes: [{ id: post.id, spans, updatedAt: post.createdAt }] },
  });

  const page = await open(ana, `groups/${group.id}`);
  await button(page, '302 comments, 102 new').click();
  const hint = (number: number) => article(page, `Hint ${number}.`);
  await expect(hint(200)).toBeInViewport({ ratio: 0.95 });
  await expect(hint(200).getByRole('img', { name: 'Unread' })).toBeVisible();
  await expect(button(page, /^(9\d|10[01]) unread$/)).toBeVisible();
  await expect(hint(200)).toBeInViewport({ ratio: 0.95 });

  await send(page, 'Thank you');
  await expect(article(page, 'Thank you')).toBeInViewport({ ratio: 0.9 });
  for (const words of [/Tall/, /Top\s+bottom/]) {
    expect((await article(page, words).boundingBox())!.height).toBeLessThan(300);
  }

  await button(page, 'Back').click();
  await button(page, 'Search this wall').click();
  for (const number of [287, 61, 149]) {
    await page.getByRole('searchbox').fill(`hint ${number}.`);
    await button(page, new RegExp(`Hint ${number}\\.`)).click();
    // By the time that this shows, the list has settled.
    await expect(button(page, /^\d+ unread$/)).toBeVisible();
    await expect(hint(number)).toBeInViewport({ ratio: 0.95 });
    await button(page, 'Back').click();
  }

  await navigate(page, 'activity');
  await button(page, 'Mark all as read').click();
  await navigate(page, `groups/${group.id}`);
  await expect(button(page, '303 comments')).toBeVisible();
});

test('a report reaches only the teacher, and outlasts the comment', async ({ school, open }) => {
  const marta = await school.teacher();
  const [ana, ben] = [await school.student(), await school.student('Ben Cole')];
  const group = await school.group(marta, [ana, ben]);
  const post = await publish(marta, [group], 'Read chapter 3');
  for (const words of ['Ana is stupid', 'Boring', 'So boring']) await comment(ben, post, words);
  const thread = `posts/${post.id}`;
  const [victim, author] = [await open(ana, thread), await open(ben, thread)];
  const teacher = await open(marta, 'groups');

  await act(victim, 'Ana is stupid', 'Report to the teacher');
  await button(victim, 'Report').click();
  await expect(article(victim, 'Ana is stupid')).toContainText('You reported this');
  await expect(button(teacher, /Biology 2B/).first()).toContainText('1 reported comment');
  await expect(article(author, 'Ana is stupid')).not.toContainText(/report/i);
  await act(author, 'Ana is stupid', 'Delete comment');
  await button(author, 'Delete').click();

  await navigate(teacher, `groups/${group.id}`);
  await button(teacher, '1 reported comment').click();
  const report = article(teacher, 'Ana is stupid');
  await expect(report).toContainText(/Ben Cole.*Reported by Ana Ruiz.*This comment was deleted/);
  await expectAccessible(teacher);
  await button(report, 'Close report').click();
  await expect(report).toContainText('Report closed');

  await marta.call('updateGroup', { params: group, body: { archived: true } });
  await navigate(teacher, thread);
  await act(teacher, 'So boring', 'Delete all comments by Ben Cole');
  await button(teacher, 'Delete all').click();
  for (const page of [teacher, victim, author])
    await expect(text(page, '0 comments')).toBeVisible();
  await navigate(victim, `groups/${group.id}`);
  await expect(button(victim, '0 comments')).toBeVisible();
});
