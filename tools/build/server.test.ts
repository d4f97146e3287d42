import { readFile } from 'node:fs/promises';
import { makePdf } from '@textbook/book-extract/testing';
import { signUp, spawnTestServer } from '@textbook/server/testing';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { build } from '.';
import { bin } from '../../package.json';

beforeAll(() => build('server'));

// Every other test runs the server from source, and bundling can break a library.
test('the bundle signs a teacher up, indexes a book, and describes its API', async () => {
  const command = [process.execPath, bin['student-teacher-textbook']];
  const server = await spawnTestServer({}, { command });
  onTestFinished(server.close);

  const teacher = await signUp(server.url, 'teacher');
  const material = await teacher.upload(await makePdf(['Leaves make sugar']));
  expect(await teacher.indexed(material)).toMatchObject({ processing: 'ready' });
  expect(await (await fetch(`${server.url}/openapi.json`)).json()).toHaveProperty('paths');
});

test('the bundle comes with the licences of its libraries', async () => {
  const licences = await readFile('apps/server/dist/LICENSES.txt', 'utf8');
  expect(licences).toMatch(/^fastify \S+ \(MIT\)\s+MIT License/m);
});
