import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm, statfs, writeFile } from 'node:fs/promises';
import { makePdf } from '@textbook/book-extract/testing';
import { expect, onTestFinished, test } from 'vitest';
import { seedClass } from '../apps/server/src/testing/client';
import { downloaded, PATIENCE, unaccountedFiles } from '../apps/server/src/testing/faults';
import { follow } from '../apps/server/src/testing/follower';
import { SERVER_COMMAND, spawnTestServer } from '../apps/server/src/testing/spawn';
import { createStorage, environmentOf } from '../apps/server/src/testing/storage';
import { outcome } from '../apps/server/src/testing/suite';

/** Linux only, and some containers forbid it. */
const PRIVATE_MOUNTS = ['--map-root-user', '--mount'];

const MIB = 1024 * 1024;
const pdf = await makePdf(['Cells']);
const padded = (mebibytes) => Buffer.concat([pdf, Buffer.alloc(mebibytes * MIB, ' ')]);

/** A SQLite school on a real file system of 96 MB, mounted where only its server sees it. */
async function schoolOnSmallDisk() {
  const storage = await createStorage({ postgres: false, bucket: false });
  const script = 'mount -t tmpfs -o size=96m tmpfs "$0" && echo mounted && exec cat';
  const holder = spawn('unshare', [...PRIVATE_MOUNTS, 'sh', '-c', script, storage.dataDir]);
  onTestFinished(() => (holder.kill(), storage.remove()));
  const [said] = await Promise.race([once(holder.stdout, 'data'), once(holder.stderr, 'data')]);
  expect(String(said)).toBe('mounted\n');

  const inside = [
    'nsenter',
    `--target=${holder.pid}`,
    '--user',
    '--mount',
    '--preserve-credentials',
    `--wd=${process.cwd()}`,
  ];
  // Its log is on the same disk.
  const logged = ': > "$0"; tail -f --pid=$$ "$0" & exec "$@" >> "$0" 2>&1';
  const command = [...inside, 'sh', '-c', logged, `${storage.dataDir}/log`, ...SERVER_COMMAND];
  const server = await spawnTestServer(environmentOf(storage), { command });
  onTestFinished(server.close);
  const dataDir = `/proc/${holder.pid}/root${storage.dataDir}`;
  return { server, place: { dataDir }, ...(await seedClass(server.url)) };
}

test('a book that the disk has no room for is refused, and the school goes on', async () => {
  const { place, teacher, group } = await schoolOnSmallDisk();
  let leastFree = Infinity;
  const watch = setInterval(async () => {
    const disk = await statfs(place.dataDir).catch(() => undefined);
    if (disk) leastFree = Math.min(leastFree, disk.bavail * disk.bsize);
  }, 2);
  onTestFinished(() => clearInterval(watch));
  // The first would fit, but leave the database too little.
  for (const mebibytes of [60, 150]) {
    expect(await outcome(teacher.upload(padded(mebibytes)))).toBe('serverFull');
    expect(await unaccountedFiles(place, teacher)).toEqual([]);
    await teacher.post(group, 'Still here');
  }
  expect(leastFree).toBeGreaterThan(60 * MIB);
  expect((await teacher.indexed(await teacher.upload(pdf))).processing).toBe('ready');
});

test('on a full disk writes are refused and reads go on, and all resumes once there is room', async () => {
  const {
    server,
    place,
    teacher,
    group,
    students: [ana, ben],
  } = await schoolOnSmallDisk();
  const post = await teacher.post(group, 'Hello');
  const device = follow(ben);
  onTestFinished(device.stop);
  const book = await teacher.upload(pdf, { groupIds: [group.id] });
  const filler = `${place.dataDir}/filler`;
  await expect(writeFile(filler, Buffer.alloc(96 * MIB))).rejects.toThrow('ENOSPC');

  const saved = [];
  const comment = async () => {
    const id = randomUUID();
    const code = await outcome(teacher.comment(post, id, { id }));
    if (code === 'ok') saved.push(id);
    return code;
  };
  // The database has a little room of its own to use up.
  while ((await comment()) === 'ok');
  const together = await Promise.all(Array.from({ length: 20 }, comment));
  expect(new Set([...together, await comment()].filter((code) => code !== 'ok'))).toEqual(
    new Set(['serverFull']),
  );
  expect(await outcome(teacher.upload(pdf))).toBe('serverFull');
  expect(await downloaded(ana, book)).toEqual(pdf);
  await expect.poll(() => device.texts('comments'), PATIENCE).toEqual(saved.toSorted());

  await rm(filler);
  expect(await comment()).toBe('ok');
  expect((await ana.indexed(book)).processing).toBe('ready');
  await expect.poll(() => unaccountedFiles(place, teacher), PATIENCE).toEqual([]);

  await server.restart();
  const { items } = await ana.call('listComments', { params: post });
  expect(items.map(({ id }) => id).sort()).toEqual(saved.toSorted());
});
