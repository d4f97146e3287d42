import { makePdf } from '@textbook/book-extract/testing';
import { describe, expect, onTestFinished, test } from 'vitest';
import { seedClass } from '../testing/client';
import {
  commentUntilFailure,
  downloaded,
  PATIENCE,
  stores,
  unaccountedFiles,
  untilIndexing,
} from '../testing/faults';
import { follow } from '../testing/follower';
import { beginUpload } from '../testing/slowUpload';
import { spawnTestServer } from '../testing/spawn';
import { createStorage, environmentOf } from '../testing/storage';

describe.each(stores)('with books in $store', ({ bucket }) => {
  test(
    'kill -9 amid writes, an upload and indexing loses nothing',
    { timeout: 180_000 },
    async () => {
      const storage = await createStorage({ bucket });
      const server = await spawnTestServer(environmentOf(storage));
      onTestFinished(() => server.close().then(storage.remove));
      const {
        teacher,
        group,
        students: [ana, ben],
      } = await seedClass(server.url);
      const post = await teacher.post(group, 'Hello');
      const device = follow(ben);
      onTestFinished(device.stop);

      beginUpload(teacher).write(Buffer.alloc(1024 * 1024));
      await expect.poll(() => unaccountedFiles(storage, teacher)).toHaveLength(1);
      const { acknowledged, failed } = commentUntilFailure(teacher, post);
      await expect.poll(() => acknowledged.length).toBeGreaterThan(20);
      const pdf = await makePdf(['Cells']);
      const book = await teacher.upload(pdf, { groupIds: [group.id] });
      await untilIndexing(storage, book);
      await server.kill();
      const unanswered = (await failed).map(({ id }) => id);
      await server.restart();

      await expect
        .poll(() => device.texts('comments'))
        .toEqual(expect.arrayContaining(acknowledged));
      for (const id of unanswered) await teacher.comment(post, id, { id });
      const all = [...acknowledged, ...unanswered].sort();
      await expect.poll(() => device.texts('comments')).toEqual(all);
      const { items: wall } = await ana.call('listPosts', { params: group });
      expect(wall.at(-1).commentCount).toBe(all.length);

      expect(await ana.indexed(book)).toMatchObject({ processing: 'ready', indexVersion: 2 });
      expect(await downloaded(ana, book)).toEqual(pdf);
      await expect.poll(() => unaccountedFiles(storage, teacher), PATIENCE).toEqual([]);
    },
  );
});
