// axe on each of a teacher's screens, dialogs and sheets.
import { makePdf } from '@textbook/book-extract/testing';
import { classWithQuiz } from '../tools/testing/gradebook';
import {
  button,
  desktop,
  expect,
  expectAccessible,
  field,
  heading,
  test,
  text,
  type Page,
} from './fixtures';
import { chooseFromMenu } from './library';
import { act, article, box, comment, publish } from './wallActions';
import type { Locator } from '@playwright/test';

// Two passes of axe for each of a dozen states.
test.slow();

/** Checks the page once it shows `sign`. */
async function check(sign: Locator) {
  await expect(sign).toBeVisible();
  await expectAccessible(sign.page());
}

/** Checks the dialog or sheet that is opening, and closes it. */
async function checkModal(page: Page, name: string | RegExp) {
  const modal = page.getByRole('dialog', { name });
  await check(modal);
  await page.keyboard.press('Escape');
  await expect(modal).toBeHidden();
}

const pick = (page: Page, name: string) => page.getByRole('radio', { name }).click();

test('groups and materials', async ({ school, open }) => {
  const marta = await school.teacher();
  const members = await Promise.all(['Ana', 'Ben', 'Cai'].map((name) => school.student(name)));
  const { id } = await school.group(marta, members);
  await marta.call('removeMember', { params: { id, userId: members[1]!.id } });
  await marta.call('updateMember', {
    params: { id, userId: members[2]!.id },
    body: { muted: true },
  });
  await marta.upload(await makePdf(['Cells divide']), { title: 'Atlas' });

  const page = await open(marta);
  await chooseFromMenu(page, 'Atlas', 'Replace the file');
  await checkModal(page, /^Replace/);
  await chooseFromMenu(page, 'Atlas', 'Edit or share');
  await check(field(page, 'Title'));

  await page.goto('groups');
  await check(button(page, /Biology 2B/));
  await button(page, 'Create group').click();
  await field(page, 'Term').press('Enter');
  await check(text(page, 'This is required').first());

  await page.goto(`groups/${id}`);
  await check(heading(page, 'No posts yet'));
  await button(page, 'Upload Material').click();
  await check(field(page, 'Title'));

  await page.goto(`groups/${id}/details`);
  await check(button(page, 'Let back in'));
  await button(page, 'Options for Ana').click();
  await checkModal(page, 'Ana');
  await button(page, 'Archive group').click();
  await checkModal(page, /^Archive/);
});

test('the wall', async ({ school, open }) => {
  const [marta, ana, ben] = [
    await school.teacher(),
    await school.student(),
    await school.student('Ben'),
  ];
  const groups = [await school.group(marta, [ana, ben]), await school.group(marta)];
  const book = await marta.upload(await makePdf(['Cells divide']), { title: 'Atlas' });
  const quote = { materialId: book.id, version: 1, page: 1, text: 'Cells divide', rects: [] };
  const post = await publish(marta, groups, 'Read www.example.org', {
    materialIds: [book.id],
    quote,
  });
  await marta.call('updatePost', { params: { id: post.id }, body: { pinned: true } });
  await publish(marta, groups, 'Answers', { scheduledFor: '2099-03-02T08:00:00.000Z' });
  const question = await comment(ana, post, 'Which pages?', { kind: 'question' });
  const reply = await comment(ben, post, 'All', { parentId: question.id });
  await marta.call('endorseReply', { params: { id: reply.id }, body: { endorsed: true } });
  await comment(ben, post, 'Is it graded?', { kind: 'question' });

  const page = await open(marta, `groups/${post.groupId}`);
  await check(button(page, /^Seen by/));
  await button(page, /^Seen by/).click();
  await checkModal(page, /^Seen by/);
  await button(page, 'Post options').click();
  await checkModal(page, 'Post options');
  await act(page, 'Read', 'Edit post');
  await check(box(page, 'Post text'));
  await button(page, 'Back').click();

  await button(page, 'Write a post').click();
  await page.getByRole('switch', { name: 'Schedule for later' }).click();
  await check(field(page, 'Date'));
  await button(page, 'From your materials').click();
  await checkModal(page, 'From your materials');
  await button(page, 'Back').click();

  await button(page, '1 scheduled').click();
  await check(article(page, 'Answers'));
  await button(page, 'Back').click();
  await button(page, 'Search this wall').click();
  await page.getByRole('searchbox').fill('pages');
  await check(button(page, /Which pages/));

  await page.setViewportSize(desktop.viewport);
  await page.goto('questions');
  await button(page, /Is it graded/).click();
  await check(box(page, 'Write an answer'));
  await act(page, 'Is it graded', 'Delete comment');
  await checkModal(page, 'Delete this comment?');
});

test('grades and their export', async ({ school, open }) => {
  const { teacher, students, group, path } = await classWithQuiz(school, {
    Ana: 15,
    Ben: 13,
    Cai: 11,
    Dee: 4,
    Eli: null,
  });
  const { id } = await teacher.call('createAssessment', {
    params: { id: group.id },
    body: { kind: 'homework', title: 'Leaves', date: '2027-01-05', maxScore: 10 },
  });
  await teacher.call('putGrade', {
    params: { id, studentId: students[0]!.id },
    body: { score: 9, comment: 'Neat' },
  });

  const page = await open(teacher, path);
  await check(button(page, /Cells/));
  await button(page, /Cells/).click();
  await field(page, 'Score for Eli').fill('25');
  await check(text(page, 'Enter a score from 0 to 20'));
  await button(page, 'Add a comment for Ana').click();
  await checkModal(page, 'Ana');
  await pick(page, 'Analytics');
  await check(heading(page, 'Distribution'));
  await button(page, 'More options').click();
  await button(page, 'Edit assessment').click();
  await check(field(page, 'Maximum score'));

  await page.goto(`${path}/import?assessmentId=${id}`);
  await field(page, 'Cells from a spreadsheet').fill('Ana\t7\nZed\t4');
  await button(page, 'Preview').click();
  await check(text(page, 'Replaces 9'));

  await page.goto(path);
  await pick(page, 'Table');
  await check(button(page, /^Ana\. Cells/));
  await pick(page, 'Students');
  await check(button(page, /^Ana 2 of 2/));
  await button(page, /^Ana 2 of 2/).click();
  await check(heading(page, 'Trend'));

  await button(page, 'Export report').click();
  await page.getByRole('switch', { name: 'Only between two dates' }).click();
  await check(field(page, 'From'));
  await page.getByRole('combobox').click();
  await checkModal(page, 'Student');
});
