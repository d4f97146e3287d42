import { execFile } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { runCommandLine } from './admin/commandLine';
import { admin, newStorage } from './admin/testing/schools';
import { signUp, spawnTestServer, startTestServer } from './testing';
import { createTestDatabase } from './testing/database';
import { SERVER_COMMAND } from './testing/spawn';

const server = await spawnTestServer({ DATABASE_URL: '', S3_BUCKET: '' });
afterAll(() => server.close());
const elsewhere = (name: string) => join(server.dataDir, name);

/** The one line that the program fails with. */
async function failure(env: NodeJS.ProcessEnv, ...words: string[]) {
  const [program, ...parameters] = [...SERVER_COMMAND, ...words];
  const run = promisify(execFile)(program, parameters, {
    env: { PORT: '0', LOG_LEVEL: 'error', DATA_DIR: elsewhere('other'), ...env },
    timeout: 50_000,
  });
  const ended = await run.catch((error) => error);
  expect(ended).toMatchObject({ code: 1, stdout: '', stderr: expect.stringMatching(/^.+\n$/) });
  return ended.stderr;
}

test('help lists commands and settings, whatever the settings are', async () => {
  const help = await runCommandLine(['disable', '--help'], { PORT: 'wrong' });
  expect(help).toMatch(/^ {2}disable EMAIL +Sign an account out/m);
  expect(help).toMatch(/^ {2}PORT +The port to listen on \(4000\)$/m);
  expect(await runCommandLine(['--version'], {})).toMatch(/^\d+\.\d+\.\d+$/);
});

test.each([
  ['constructor', 'There is no command "constructor"'],
  ['--port 80', 'There is no command "--port"'],
  ['disable', 'Usage: student-teacher-textbook disable EMAIL'],
  ['disable --all', 'Usage: student-teacher-textbook disable EMAIL'],
  ['support me', 'Usage: student-teacher-textbook support'],
])('"%s" is refused', async (line, message) => {
  await expect(runCommandLine(line.split(' '), {})).rejects.toThrow(message);
});

test('a taken port is named', async () => {
  const { port } = new URL(server.url);
  expect(await failure({ PORT: port })).toMatch(new RegExp(`PORT ${port}.*already in use`));
});

test('a folder that cannot be written is named', async () => {
  const DATA_DIR = elsewhere('school.sqlite/data');
  await expect(runCommandLine([], { DATA_DIR })).rejects.toThrow(`Cannot use DATA_DIR ${DATA_DIR}`);
});

test('a SQLite binary that cannot be loaded is named', async () => {
  const failingLoad =
    "process.dlopen=(d=>(m,f)=>d(m,f.replace('better_sqlite3','gone')))(process.dlopen)";
  const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(failingLoad)}`;
  expect(await failure({ NODE_OPTIONS })).toMatch(/^SQLite is not built for Node .* Install/);
});

test('a database that is not there is named, and no password is shown', async () => {
  const DATABASE_URL = `postgres://school:hunter2@/school?host=${server.dataDir}`;
  const DATA_DIR = elsewhere('empty');
  expect(await failure({ DATABASE_URL, DATA_DIR })).toMatch(
    /^Cannot open .*DATABASE_URL(?!.*hunter2)/,
  );
  expect(await failure({}, DATABASE_URL)).toContain('postgres://school:…@/school');
});

test('PostgreSQL is refused while the folder holds a SQLite school', async () => {
  const DATABASE_URL = `postgres://school@/school?host=${server.dataDir}`;
  await expect(runCommandLine([], { DATABASE_URL, DATA_DIR: server.dataDir })).rejects.toThrow(
    /holds a SQLite school.*move-to-postgres/,
  );
});

test('a second server on a SQLite folder is refused, and a killed one leaves no lock', async () => {
  expect(await failure({ DATA_DIR: server.dataDir })).toContain('another server is running');
  const { email } = await signUp(server.url, 'student');
  expect(await runCommandLine(['disable', email], { DATA_DIR: server.dataDir })).toMatch(
    'disabled',
  );
  await server.restart();
  await signUp(server.url, 'student');
});

test('no other user can read what the server writes', () => {
  for (const name of ['school.sqlite', 'school.sqlite-wal', 'files']) {
    expect(statSync(elsewhere(name)).mode & 0o077).toBe(0);
  }
});

test('a command makes no school in a mistyped folder', async () => {
  for (const DATA_DIR of [elsewhere('mistyped'), elsewhere('files')]) {
    await expect(runCommandLine(['support'], { DATA_DIR })).rejects.toThrow('There is no school');
    expect(existsSync(join(DATA_DIR, 'school.sqlite'))).toBe(false);
  }
});

test('a database of a newer release is refused', async () => {
  const newer = await startTestServer();
  onTestFinished(() => newer.close());
  await sql`insert into kysely_migration values ('999-later', '2999')`.execute(newer.services.db);
  await newer.stop();
  const message = 'a newer release has written it';
  await expect(newer.restart()).rejects.toThrow(message);
  await expect(admin(newer.settings, 'support')).rejects.toThrow(message);
});

describe.runIf(process.env.DATABASE_URL)('on PostgreSQL', () => {
  test('a command makes no school in a mistyped database', async () => {
    await expect(admin(await newStorage(), 'support')).rejects.toThrow('it holds no school');
  });

  test('a database that cannot store every script is refused', async () => {
    const options = "encoding 'LATIN1' locale 'C' template template0";
    const { url, drop } = await createTestDatabase(process.env.DATABASE_URL, options);
    onTestFinished(drop);
    await expect(runCommandLine(['support'], { DATABASE_URL: url })).rejects.toThrow('not UTF8');
  });
});
