import { once } from 'node:events';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../db/open';
import { Outage } from '../outage';
import { createStorage } from '../testing/storage';
import { inMs } from '../testing/suite';
import { addJob } from './claim';
import { JobQueue } from './queue';

const storage = await createStorage();
const db = await openDatabase(storage);
afterAll(() => db.destroy().then(storage.remove));
const waiting = () => db.selectFrom('jobs').selectAll().execute();
afterEach(() => db.deleteFrom('jobs').execute());

async function startQueue(run, report = vi.fn()) {
  const queue = new JobQueue(db, report);
  const runner = { atOnce: 3, run };
  await queue.start(
    { extractText: runner, readScans: runner, rebuildIndex: runner, removeFile: runner },
    { alone: false },
  );
  onTestFinished(() => queue.stop());
  return queue;
}

test('two servers run each job once between them', async () => {
  const keys = [...'abcdefghij'];
  for (const key of keys) await addJob(db, 'removeFile', key);
  const ran = [];
  const run = (claim) => (ran.push(claim.job.fileKey), claim.finish(db));
  await Promise.all([startQueue(run), startQueue(run)]);
  await expect.poll(waiting).toEqual([]);
  expect(ran.sort()).toEqual(keys);
});

test('a job that fails is reported and tried again', async () => {
  await addJob(db, 'extractText', 'book');
  const [report, failure] = [vi.fn(), new Error('The disk hiccuped')];
  await startQueue(
    (claim) => (claim.job.attempts === 1 ? Promise.reject(failure) : claim.finish(db)),
    report,
  );
  await expect.poll(waiting).toEqual([]);
  expect(report.mock.calls).toEqual([[failure]]);
});

test('a lapsed claim passes to another server, and the first can no longer finish', async () => {
  await addJob(db, 'readScans', 'book');
  const claims = [];
  const run = (claim) => (claims.push(claim), once(claim.signal, 'abort'));
  await Promise.all([startQueue(run), startQueue(run)]);
  // Again and again, since the holder may renew its claim first.
  const lapse = async () => {
    if (claims.length === 1)
      await db
        .updateTable('jobs')
        .set({ dueAt: inMs(-1) })
        .execute();
    return claims.length;
  };
  await expect.poll(lapse, { interval: 400 }).toBeGreaterThan(1);
  await expect(claims[0].finish(db)).rejects.toThrow();
});

test('neither an outage nor a shutdown uses up one of a job’s tries', async () => {
  await addJob(db, 'extractText', 'full');
  await addJob(db, 'readScans', 'long');
  const report = vi.fn();
  const queue = await startQueue(async ({ job, signal }) => {
    if (job.fileKey === 'full') throw new Outage('serverFull', 'No space');
    await once(signal, 'abort');
  }, report);
  await expect.poll(() => report).toHaveBeenCalled();
  await queue.stop();
  const untried = { claim: null, attempts: 0 };
  expect(await waiting()).toMatchObject([untried, untried]);
});
