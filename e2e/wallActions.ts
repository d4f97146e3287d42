import type { Call, Group } from '@textbook/contract';
import { button, type Page, type Person } from './fixtures';

/** A post or comment on the screen that is on top, by its words. */
export const article = (page: Page, words: string | RegExp) =>
  page.getByRole('article').filter({ hasText: words });

export const box = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function publish(
  teacher: Person,
  groups: Group[],
  body: string,
  extras: Partial<Call<'createPost'>['body']> = {},
) {
  const groupIds = groups.map(({ id }) => id);
  const { items } = await teacher.call('createPost', { body: { body, groupIds, ...extras } });
  return items.find(({ groupId }) => groupId === groupIds[0])!;
}

export const comment = (
  author: Person,
  { id }: { id: string },
  body: string,
  extras: Partial<Call<'addComment'>['body']> = {},
) => author.call('addComment', { params: { id }, body: { body, ...extras } });

/** The texts of a wall, as the server has them. */
export async function postsOf(person: Person, { id }: Group) {
  const { items } = await person.call('listPosts', { params: { id } });
  return items.map(({ body }) => body);
}

export async function commentsOf(person: Person, { id }: { id: string }) {
  const { items } = await person.call('listComments', { params: { id } });
  return items.map(({ body }) => body);
}

export async function send(page: Page, words: string, label = 'Add a comment') {
  await box(page, label).fill(words);
  await button(page, 'Send').click();
}

/** Chooses from the menu of a post or comment. */
export async function act(page: Page, words: string, action: string) {
  await button(article(page, words), /^(Post options|Options for)/).click();
  await button(page.getByRole('dialog'), action).click();
}
