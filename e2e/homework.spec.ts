import { makePdf } from '@textbook/book-extract/testing';
import { asFromCamera, LOCATION } from '../tools/testing/photos';
import {
  button,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  navigate,
  test,
  text,
  type Page,
} from './fixtures';
import { act, article, box } from './wallActions';

const toggle = (page: Page, name: string) => page.getByRole('switch', { name }).click();

test('homework is set in Lima, ticked offline in Tokyo, and marked from the names', async ({
  school,
  open,
}) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  const group = await school.group(marta, [ana, await school.student()]);
  const year = new Date().getFullYear() + 2;
  const student = await open(ana, 'groups', { timezoneId: 'Asia/Tokyo' });
  await expect(text(student, 'Nothing due')).toBeVisible();

  const teacher = await open(marta, `groups/${group.id}`, { timezoneId: 'America/Lima' });
  await button(teacher, 'Write a post').click();
  await box(teacher, 'Title (optional)').fill('Worksheet 3');
  await box(teacher, 'Post text').fill('All of it');
  await toggle(teacher, 'Set a due date');
  await field(teacher, 'Due date').fill(`${year}-03-05`);
  await toggle(teacher, 'Add to the gradebook');
  await expectAccessible(teacher);
  await button(teacher, 'Post').click();
  await expect(text(article(teacher, 'Worksheet 3'), `Due Mar 5, ${year}`)).toBeVisible();
  const { assessments } = await marta.call('getGradebook', { params: group });
  expect(assessments).toMatchObject([{ title: 'Worksheet 3', date: `${year}-03-05` }]);

  await expect(text(student, new RegExp(`^Due Mar 6, ${year}, 1:59.PM$`))).toBeVisible();
  await expectAccessible(student);
  await goOffline(student);
  await button(student, 'All homework').click();
  await student.getByRole('checkbox', { name: 'Done: Worksheet 3' }).click();
  await button(student, 'Back').click();
  await expect(text(student, 'All done')).toBeVisible();
  await expect(button(teacher, '0 of 2 done')).toBeVisible();

  await goOnline(student);
  await button(teacher, '1 of 2 done').click();
  await expect(teacher.getByRole('dialog')).toContainText(/Not yet \(1\).*Ticked done \(1\)/);
  await button(teacher, 'Enter scores').click();
  await expect(teacher).toHaveURL(new RegExp(assessments[0].id));
});

/** A whiteboard, stored on its side as a phone's camera does. */
async function photograph(page: Page, words: string) {
  const jpeg = await page.evaluate((words) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 1500 });
    const board = canvas.getContext('2d')!;
    Object.assign(board, { fillStyle: '#eee', font: '90px sans-serif' }).fillRect(0, 0, 3000, 1500);
    board.rotate(-Math.PI / 2);
    Object.assign(board, { fillStyle: '#123' }).fillText(words, -1400, 400);
    return canvas.toDataURL('image/jpeg').split(',')[1];
  }, words);
  return {
    name: 'IMG_1.jpg',
    mimeType: 'image/jpeg',
    buffer: asFromCamera(Buffer.from(jpeg, 'base64')),
  };
}

test('a photo is shared upright, without its location, and is searchable and seen offline', async ({
  school,
  open,
}) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  const group = await school.group(marta, [ana]);
  const teacher = await open(marta, `groups/${group.id}`);
  await button(teacher, 'Write a post').click();
  await box(teacher, 'Post text').fill('From today');
  await button(teacher, 'Add photos').click();
  const chooser = teacher.waitForEvent('filechooser');
  await button(teacher, 'Gallery').click();
  await (await chooser).setFiles(await photograph(teacher, 'Leaves store sugar as starch'));
  await box(teacher, 'Name').fill('Whiteboard');
  await button(teacher, 'Use 1 photo').click();
  await expect(button(teacher, 'Remove Whiteboard')).toBeVisible();
  await button(teacher, 'Post').click();

  const student = await open(ana, `groups/${group.id}`);
  const [{ material }] = (await ana.call('listLibrary')).items;
  expect((await ana.indexed(material)).cover?.aspect).toBeCloseTo(0.5);
  const download = async (name) => (await ana.send(name, { params: material })).text();
  expect(await download('downloadFile')).not.toContain(LOCATION);
  expect(await download('downloadIndex')).toContain('Leaves store sugar as starch');

  const picture = student.getByRole('img', { name: 'Whiteboard' }).first();
  await expect(picture).toBeVisible();
  await goOffline(student);
  await student.reload();
  await expect(picture).toBeVisible();
});

test('a post with two PDFs is reused in next term’s group, which has the books from the start', async ({
  school,
  open,
}) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  const old = await school.group(marta);
  const teacher = await open(marta, `groups/${old.id}`);
  await button(teacher, 'Write a post').click();
  await box(teacher, 'Post text').fill('Read both');
  const chooser = teacher.waitForEvent('filechooser');
  await button(teacher, 'Upload a PDF').click();
  const pdf = async (title: string) => ({
    name: `${title}.pdf`,
    mimeType: 'application/pdf',
    buffer: Buffer.from(await makePdf([title])),
  });
  await (await chooser).setFiles([await pdf('Cells'), await pdf('Tissues')]);
  await expect(button(teacher, 'Remove Tissues')).toBeVisible();
  await button(teacher, 'Post').click();
  await expect(article(teacher, 'Read both')).toContainText(/Cells.*Tissues/);

  await button(teacher, 'Group details').click();
  await button(teacher, 'Start next term’s group').click();
  await box(teacher, 'Name').fill('Biology 3B');
  await box(teacher, 'Term').fill('Autumn');
  await teacher.getByRole('checkbox', { name: 'Tissues' }).click();
  await button(teacher, 'Create group').click();
  await expect(text(teacher, 'No posts yet')).toBeVisible();
  const next = (await marta.call('listGroups')).items.find(({ id }) => id !== old.id)!;
  await ana.join(next);
  const student = await open(ana);
  await expect(text(student, 'Cells')).toBeVisible();
  await expect(text(student, 'Tissues')).toBeHidden();

  await navigate(teacher, `groups/${old.id}`);
  await act(teacher, 'Read both', 'Reuse post');
  await teacher.getByRole('checkbox', { name: 'Biology 3B' }).click();
  await button(teacher, 'Post').click();
  await expect(text(student, 'Tissues')).toBeVisible();
});
