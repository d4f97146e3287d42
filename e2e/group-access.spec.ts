import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { classWithQuiz } from '../tools/testing/gradebook';
import { button, expect, expectAccessible, field, heading, navigate, test, text } from './fixtures';
import { article, comment, publish } from './wallActions';

test('the QR code leads through signing up into the group, until it is closed', async ({
  school,
  open,
  page: pupil,
}) => {
  const marta = await school.teacher();
  const group = await school.group(marta);
  const teacher = await open(marta, `groups/${group.id}/details`, { colorScheme: 'dark' });
  await button(teacher, 'QR code').click();
  const picture = PNG.sync.read(await teacher.getByRole('img', { name: 'QR code' }).screenshot());
  const link = jsQR(new Uint8ClampedArray(picture.data), picture.width, picture.height)!.data;
  await expectAccessible(teacher);
  await button(teacher, 'Close').click();
  const closed = teacher.getByRole('switch', { name: 'Closed to newcomers' });
  await closed.click();
  await expect(text(teacher, /^This group is closed to newcomers/)).toBeVisible();

  await pupil.goto(link);
  await expect(text(pupil, /^You have been invited to a group/)).toBeVisible();
  await button(pupil, 'New here? Sign up').click();
  await pupil.reload();
  await pupil.locator('input[autocomplete=name]').fill('Ana Ruiz');
  await field(pupil, 'E-mail').fill(school.newEmail());
  await field(pupil, 'Password').fill('correct horse');
  await pupil.keyboard.press('Enter');
  await expect(field(pupil, 'Group code')).toHaveValue(group.joinCode!);
  await button(pupil, 'Join').click();
  await expect(text(pupil, /^This group takes no new members/)).toBeVisible();

  await closed.click();
  await expect(button(teacher, 'Copy link')).toBeVisible();
  await button(pupil, 'Join').click();
  await expect(heading(pupil, 'Groups')).toBeVisible();
  await expect(heading(teacher, '1 member')).toBeVisible();
});

test('a teacher hands her group to a colleague, and has it back when he agrees', async ({
  school,
  open,
}) => {
  const { teacher: marta, group, path } = await classWithQuiz(school, { Ana: 15 });
  const post = await publish(marta, [group], 'Read chapter 1');
  await comment(marta, post, 'Skip the last page');
  const sam = await school.teacher('Sam Bell');
  await sam.join(group);
  const hers = await open(marta, `groups/${group.id}/details`);
  const his = await open(sam, `groups/${group.id}`);

  await button(hers, 'Hand over to a colleague').click();
  await button(hers, `Sam Bell (${sam.email})`).click();
  await button(hers, 'Hand over').click();
  await expect(button(his, 'Write a post')).toBeVisible();
  await button(hers, /^Ask for the group back/).click();
  await expect(text(his, `${marta.name} asks for this group back`)).toBeVisible();
  await expectAccessible(his);
  await navigate(his, path);
  await expect(text(his, /75\.0/).first()).toBeVisible();
  await navigate(his, `posts/${post.id}`);
  await expect(article(his, 'Skip the last page')).toContainText('Teacher');

  await navigate(his, `groups/${group.id}`);
  await button(his, 'Hand back').click();
  await button(his, 'Hand over').click();
  await expect(button(his, 'Write a post')).toBeHidden();
  await button(hers, 'Grades').click();
  await expect(text(hers, /75\.0/).first()).toBeVisible();
});
