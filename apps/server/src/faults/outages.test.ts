import { makePdf } from '@textbook/book-extract/testing';
import { expect, onTestFinished, test } from 'vitest';
import { seedClass, signIn } from '../testing/client';
import {
  commentUntilFailure,
  downloaded,
  PATIENCE,
  unaccountedFiles,
  untilIndexing,
} from '../testing/faults';
import { follow } from '../testing/follower';
import { startRelay } from '../testing/relay';
import { spawnTestServer } from '../testing/spawn';
import { createStorage, environmentOf } from '../testing/storage';
import { inMs, outcome } from '../testing/suite';

const options = { timeout: 180_000 };
const pdf = await makePdf(['Cells']);

/** A server that reaches one of its services through a relay. */
async function schoolBehindRelay(variable: 'DATABASE_URL' | 'S3_ENDPOINT', query = '') {
  const storage = await createStorage();
  const env = environmentOf(storage);
  const relay = await startRelay(env[variable] + query);
  const server = await spawnTestServer({ ...env, [variable]: relay.url });
  onTestFinished(() => server.close().then(relay.close).then(storage.remove));
  return { storage, relay, server, ...(await seedClass(server.url)) };
}

test.runIf(process.env.DATABASE_URL).each([
  ['stops', 'cut', ''],
  // Sooner than by default, to keep the test short.
  ['falls silent', 'silence', '?query_timeout=5000&idle_in_transaction_session_timeout=5000'],
])(
  'a database that %s gives 503s, and all resumes when it is back',
  options,
  async (_, fault, query) => {
    const { storage, relay, server, teacher, group, students } = await schoolBehindRelay(
      'DATABASE_URL',
      query,
    );
    const [ana, ben] = students;
    const post = await teacher.post(group, 'Hello');
    const [device, socket] = [follow(ben), await ben.listen()];
    onTestFinished(device.stop);
    const { acknowledged, failed } = commentUntilFailure(teacher, post);
    await expect.poll(() => acknowledged.length).toBeGreaterThan(20);
    const book = await teacher.upload(pdf);
    await untilIndexing(storage, book);
    await teacher.post(group, 'Later', { scheduledFor: inMs(1000) });

    relay[fault]();
    const attempts = [
      ana.call('health'),
      ana.call('getChanges'),
      signIn(server.url, ana),
      teacher.upload(pdf),
    ];
    expect(await Promise.all(attempts.map(outcome))).toEqual(Array(4).fill('unavailable'));
    for (const { error } of await failed) expect(error).toMatchObject({ status: 503 });
    expect(await socket.closed).toBe(1012);

    relay.restore();
    const unanswered = (await failed).map(({ id }) => id);
    for (const id of unanswered) {
      await expect.poll(() => outcome(teacher.comment(post, id, { id })), PATIENCE).toBe('ok');
    }
    const all = [...acknowledged, ...unanswered].sort();
    await expect.poll(() => device.texts('comments'), PATIENCE).toEqual(all);
    await expect.poll(() => device.texts('posts'), PATIENCE).toEqual(['Hello', 'Later']);
    expect((await teacher.indexed(book)).processing).toBe('ready');
    await expect.poll(() => unaccountedFiles(storage, teacher), PATIENCE).toEqual([]);
  },
);

test.runIf(process.env.S3_ENDPOINT)(
  'a file store that stops takes only books with it, until it is back',
  options,
  async () => {
    const { storage, relay, server, teacher, group } = await schoolBehindRelay('S3_ENDPOINT');
    const unwanted = await teacher.upload(pdf);
    const book = await teacher.upload(pdf);

    relay.cut();
    expect(await outcome(teacher.upload(pdf))).toBe('unavailable');
    expect(await outcome(teacher.call('downloadFile', { params: book }))).toBe('unavailable');
    await teacher.post(group, 'The wall still works');
    await teacher.call('deleteMaterial', { params: unwanted });
    await expect.poll(server.output).toMatch(/The file store failed.*Background work failed/);

    relay.restore();
    expect(await downloaded(teacher, book)).toEqual(pdf);
    expect((await teacher.indexed(book)).processing).toBe('ready');
    await expect.poll(() => unaccountedFiles(storage, teacher), PATIENCE).toEqual([]);
  },
);
