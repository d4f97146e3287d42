import {
  button,
  choose,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  heading,
  openTab,
  test,
  text,
  type Page,
} from './fixtures';

async function fillSlot(page: Page, subject: string, weekday: string, start: string, end: string) {
  await button(page, 'Add slot').first().click();
  await field(page, 'Subject').fill(subject);
  await choose(page, 'Weekday', weekday);
  await field(page, 'Start').fill(start);
  await field(page, 'End').fill(end);
}

async function addSlot(...slot: Parameters<typeof fillSlot>) {
  await fillSlot(...slot);
  await button(slot[0], 'Save').click();
}

test('Acceptance 11: Schedule validation', async ({ school, open }) => {
  const student = await school.student();
  const page = await open(student, 'schedule');
  await expect(heading(page, 'No classes yet')).toBeVisible();
  await addSlot(page, 'Biology', 'Tuesday', '10:00', '09:00');
  await expect(text(page, 'End must be after start')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Start').fill('09:00');
  await button(page, 'Save').click();
  await expect(text(page, 'End must be after start')).toBeVisible();

  await field(page, 'Start').fill('08:00');
  await expect(text(page, 'End must be after start')).toBeHidden();
  await button(page, 'Save').click();
  await expect(button(page, /^Biology, Tuesday, 8:00\sAM – 9:00\sAM$/)).toBeVisible();
  await expect(text(page, '1 class a week')).toBeVisible();
  await expect
    .poll(async () => (await student.call('getChanges')).slots)
    .toMatchObject([{ start: '08:00', end: '09:00' }]);
});

test('an overlap is warned of, allowed, and shown side by side', async ({ school, open }) => {
  const page = await open(await school.student(), 'schedule');
  await addSlot(page, 'Biology', 'Monday', '09:00', '10:00');
  await fillSlot(page, 'Choir', 'Monday', '10:00', '10:30');
  await expect(text(page, /^Overlaps/)).toBeHidden();
  await field(page, 'Start').fill('09:30');
  await expect(text(page, /^Overlaps Biology \(9:00\sAM – 10:00\sAM\)$/)).toBeVisible();
  await button(page, 'Save').click();

  const biology = (await button(page, /^Biology.*Overlaps another class$/).boundingBox())!;
  const choir = (await button(page, /^Choir.*Overlaps another class$/).boundingBox())!;
  expect(choir.x).toBeGreaterThanOrEqual(biology.x + biology.width);
  expect(Math.min(choir.width, choir.height)).toBeGreaterThanOrEqual(44);
  await expectAccessible(page);
});

test('a long press edits a slot, and the keyboard deletes it', async ({ school, open }) => {
  const student = await school.student();
  await school.group(await school.teacher(), [student]);
  const page = await open(student, 'schedule');
  await addSlot(page, 'Biology', 'Sunday', '09:00', '10:00');

  await button(page, /^Biology/).hover();
  await page.mouse.down();
  await expect(button(page, 'Edit')).toBeVisible();
  await page.mouse.up();
  await expectAccessible(page);
  await button(page, 'Edit').click();
  await field(page, 'Room').fill('x'.repeat(31));
  await button(page, 'Save').click();
  await expect(text(page, 'Use at most 30 characters')).toBeVisible();
  await field(page, 'Room').fill(' Lab  2 ');
  await choose(page, 'Group', 'Biology 2B');
  await button(page, 'Save').click();

  const slot = button(page, /^Biology, Sunday, .*, Lab 2, Biology 2B$/);
  await slot.press('Enter');
  await button(page, 'Delete').press('Enter');
  await expect(heading(page, 'No classes yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(slot).toBeVisible();
});

test('a slot added offline survives a restart and reaches another device', async ({
  school,
  open,
}) => {
  const student = await school.student();
  const [phone, tablet] = [await open(student, 'schedule'), await open(student, 'schedule')];
  await goOffline(phone);
  await addSlot(phone, 'History', 'Friday', '13:00', '14:00');
  await expect(button(phone, /^History, Friday/)).toBeVisible();
  await expect(phone).toHaveURL(/schedule$/);
  await phone.reload();
  await openTab(phone, 'Schedule');
  await expect(button(phone, /^History, Friday/)).toBeVisible();
  await expect(heading(tablet, 'No classes yet')).toBeVisible();

  await goOnline(phone);
  await expect(button(tablet, /^History, Friday/)).toBeVisible();
});

test('leaving a half-filled slot asks first', async ({ school, open }) => {
  const page = await open(await school.student(), 'schedule/slot');
  await field(page, 'Subject').fill('Latin');
  await button(page, 'Back').click();
  await expectAccessible(page);
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Subject')).toHaveValue('Latin');
});
