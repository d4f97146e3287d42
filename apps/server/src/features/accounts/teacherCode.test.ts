import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { call, PASSWORD, signUp, spawnTestServer } from '../../testing';
import { outcome, serverForFile } from '../../testing/suite';
import { alwaysNeedsTeacherCode } from './teacherCode';

const server = await serverForFile();
const configured = await serverForFile({ teacherCode: 'Oak Tree 7' });

function signUpThrough(url, headers, role = 'teacher', teacherCode = undefined) {
  const email = `${randomUUID()}@school.example`;
  const body = { email, password: PASSWORD, displayName: 'Marta', role, teacherCode };
  return outcome(call(url, 'signUp', { body, headers }));
}

test('on one’s own machine, anyone can be a teacher', async () => {
  expect(await signUpThrough(server.url, { origin: 'http://localhost:4000' })).toBe('ok');
});

test.each([
  { 'x-forwarded-for': '192.0.2.1' },
  { 'x-forwarded-for': '127.0.0.1' },
  { forwarded: 'for=192.0.2.1' },
  { 'x-real-ip': '192.0.2.1' },
  { origin: 'https://school.example' },
])('through a proxy that gives %j, it takes the code that a teacher reads', async (headers) => {
  const { url } = server;
  const { teacherCode } = await (await signUp(url, 'teacher')).call('getTeacherCode');
  expect(await signUpThrough(url, headers, 'student')).toBe('ok');
  expect(await signUpThrough(url, headers)).toBe('teacherCodeRequired');
  expect(await signUpThrough(url, headers, 'teacher', 'a guess')).toBe('teacherCodeWrong');
  expect(await signUpThrough(url, headers, 'teacher', ` ${teacherCode.toUpperCase()}`)).toBe('ok');
});

test.each([
  ['127.0.0.1', false],
  ['localhost', false],
  ['::1', false],
  ['0.0.0.0', true],
  ['::', true],
  ['192.168.1.20', true],
  ['127.0.0.1.school.example', true],
])('listening on %s, the code is always needed: %s', (host, needed) => {
  expect(alwaysNeedsTeacherCode({ ...server.settings, host })).toBe(needed);
});

test('the code is printed, differs between schools, and outlives a restart', async () => {
  const spawned = await spawnTestServer();
  onTestFinished(spawned.close);
  const codeOf = async ({ url }) =>
    (await (await signUp(url, 'teacher')).call('getTeacherCode')).teacherCode;
  const code = await codeOf(spawned);
  expect(spawned.output()).toContain(`teacher code ${code}`);
  expect(await codeOf(server)).not.toBe(code);
  await spawned.restart();
  await expect.poll(() => codeOf(spawned)).toBe(code);
});

test('a configured code is needed on any machine, and cannot be guessed at leisure', async () => {
  const { url } = configured;
  expect(await signUpThrough(url, {})).toBe('teacherCodeRequired');
  const teacher = await signUp(url, 'teacher', { teacherCode: ' oak tree 7 ' });
  expect(await teacher.call('getTeacherCode')).toEqual({ teacherCode: 'Oak Tree 7' });

  const guesses = Array.from({ length: 60 }, (_, i) =>
    signUpThrough(url, {}, 'teacher', `no ${i}`),
  );
  expect((await Promise.all(guesses)).sort()).toEqual([
    ...Array(50).fill('teacherCodeWrong'),
    ...Array(10).fill('throttled'),
  ]);
});
