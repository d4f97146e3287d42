import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { stale } from '../realtime/announcements';
import { localBus } from '../realtime/bus';
import { createStorage } from '../testing/storage';
import { DAY } from '../time';
import { openDatabase } from './open';
import { together } from './pipeline';
import { createWriter } from './writer';

const storage = await createStorage();
const db = await openDatabase(storage);
afterAll(() => db.destroy().then(storage.remove));
const deliver = vi.fn();
const transact = createWriter(db, localBus({ deliver, interrupted: vi.fn() }));
const stamp = () => transact(async (write) => write.stamp);

test('of writes that share a commit, one that fails is undone alone, and says nothing', async () => {
  const add = (key, after?) =>
    transact(async (write) => {
      write.announce(() => [{ to: { userId: key }, frame: stale }]);
      const insert = write.db.insertInto('throttles').values({ key, count: 1, resetAt: '' });
      await insert.execute();
      await after?.(insert);
    });
  const outcomes = await Promise.allSettled([
    add('first'),
    add('refused', () => Promise.reject(new Error('No'))),
    add('doubled', (insert) => insert.execute()),
    add('last'),
  ]);

  expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual([true, false, false, true]);
  const stored = await db.selectFrom('throttles').select('key').orderBy('key').execute();
  expect(stored).toEqual([{ key: 'first' }, { key: 'last' }]);
  expect(deliver.mock.calls).toEqual([[[{ to: ['first', 'last'], frame: { type: 'stale' } }]]]);
});

test('writes with different keys run at once, and one that fails is still undone alone', async () => {
  let [running, most] = [0, 0];
  const add = (key, keys, fails = false) =>
    transact(
      async ({ db, stamp }) => {
        most = Math.max(most, ++running);
        await db.insertInto('throttles').values({ key, count: 3, resetAt: stamp }).execute();
        running--;
        if (fails) throw new Error('No');
      },
      { keys },
    );
  const stored = async () => {
    const threes = db.selectFrom('throttles').select('key').where('count', '=', 3);
    return (await threes.orderBy('resetAt').execute()).map(({ key }) => key).join('');
  };

  await Promise.all([add('a', ['1']), add('b', ['1', '2']), add('c', ['3']), add('d', ['2'])]);
  expect([most, await stored()]).toEqual([2, 'acbd']);
  const outcomes = await Promise.allSettled([
    add('e', ['1']),
    add('f', ['2'], true),
    add('g', ['3']),
  ]);
  expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual([true, false, true]);
  expect(await stored()).toBe('acbdeg');
});

test('stamps rise strictly, even when the machine’s clock goes back', async () => {
  const stamps = await Promise.all(Array.from({ length: 100 }, stamp));
  onTestFinished(() => vi.useRealTimers());
  vi.setSystemTime(Date.now() - DAY);
  stamps.push(await stamp(), await stamp());
  expect([...new Set(stamps)].sort()).toEqual(stamps);
});

test('steps sent together run in their order, and all are undone if one fails', async () => {
  const insert = (db, key) =>
    db.insertInto('throttles').values({ key, count: 7, resetAt: '' }).execute();
  const sevens = (db) => db.selectFrom('throttles').select('key').where('count', '=', 7).execute();
  const [failed, saved] = await Promise.allSettled([
    transact(({ db }) =>
      together(
        Promise.reject(new Error('No')),
        insert(db, 'early').then(() => insert(db, 'late')),
      ),
    ),
    transact(({ db }) => together(insert(db, 'kept'), sevens(db))),
  ]);
  expect(failed.reason.message).toBe('No');
  expect(saved.value[1]).toEqual([{ key: 'kept' }]);
  expect(await sevens(db)).toEqual([{ key: 'kept' }]);
});
