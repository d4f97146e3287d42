import { makePdf } from '@textbook/book-extract/testing';
import { describe, expect, test } from 'vitest';
import { seedClass } from '../../testing/client';
import { HOUR, inMs, serverForFile } from '../../testing/suite';

const { url } = await serverForFile();
const pdf = await makePdf(['Cells']);

async function seed(shared: boolean) {
  const { teacher, group, students } = await seedClass(url, ['Ana']);
  const [ana] = students;
  const book = await teacher.upload(pdf, { title: 'Cells', groupIds: shared ? [group.id] : [] });
  return {
    ...{ teacher, group, ana, book },
    attach: (fields?) => teacher.post(group, 'Cells', { materialIds: [book.id], ...fields }),
    detach: (post) =>
      teacher.call('updatePost', { params: post, body: { materialIds: { remove: [book.id] } } }),
    edit: (body) => teacher.call('updateMaterial', { params: book, body }),
    wall: async () => (await ana.call('listPosts', { params: group })).items,
    inLibrary: async () => (await ana.call('listLibrary')).items.length === 1,
  };
}

describe('a removed attachment', () => {
  test('is taken back with the last post that has it, and a scheduled post holds nothing', async () => {
    const { attach, detach, inLibrary } = await seed(false);
    const [first, second] = [await attach(), await attach()];
    await attach({ scheduledFor: inMs(HOUR) });
    await detach(first);
    expect(await inLibrary()).toBe(true);
    await detach(second);
    expect(await inLibrary()).toBe(false);
  });

  test('stays while the post quotes it', async () => {
    const { book, attach, detach, inLibrary } = await seed(false);
    await detach(await attach({ quote: { materialId: book.id, version: 1, page: 1, text: 'C' } }));
    expect(await inLibrary()).toBe(true);
  });

  test('stays if it was uploaded to the group, even once that post is deleted', async () => {
    const { teacher, group, attach, detach, edit, wall, inLibrary } = await seed(true);
    const [automatic] = await wall();
    await detach(await attach());
    await teacher.call('deletePost', { params: automatic });
    await detach(await attach());
    expect(await inLibrary()).toBe(true);

    await edit({ groupIds: { remove: [group.id] } });
    await detach(await attach());
    expect(await inLibrary()).toBe(false);
  });
});

describe('a material’s automatic post', () => {
  test('follows its rename and deletion, unlike a post that only reads the same', async () => {
    const { teacher, book, attach, edit, wall } = await seed(true);
    await attach();
    await edit({ title: 'Tissues' });
    expect(await wall()).toMatchObject([
      { body: 'Cells', automatic: false },
      { body: 'Tissues', automatic: true, editedAt: null },
    ]);
    await teacher.call('deleteMaterial', { params: book });
    expect(await wall()).toMatchObject([{ body: 'Cells', automatic: false }]);
  });

  test('stays for its comments when the group loses the material', async () => {
    const { ana, edit, wall } = await seed(true);
    await ana.comment((await wall())[0], 'Is this in the exam?');
    await edit({ groupIds: [] });
    expect(await wall()).toMatchObject([{ body: 'Cells', materialIds: [], commentCount: 1 }]);
  });

  test('becomes the teacher’s own once she rewords it, and not by a pin', async () => {
    const { teacher, edit, wall } = await seed(true);
    const [post] = await wall();
    await teacher.call('updatePost', { params: post, body: { pinned: true } });
    expect(await wall()).toMatchObject([{ automatic: true }]);
    await teacher.call('updatePost', { params: post, body: { body: 'Read this' } });
    await edit({ title: 'Tissues' });
    expect(await wall()).toMatchObject([{ body: 'Read this', automatic: false }]);
  });
});
