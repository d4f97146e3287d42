import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { routes } from '@textbook/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { call, signUp } from '../testing/client';
import { outcome, serverForFile } from '../testing/suite';

const webDir = await mkdtemp(join(tmpdir(), 'textbook-web-'));
const script = `index-${'0a'.repeat(16)}.js`;
await writeFile(join(webDir, 'index.html'), '<title>App</title>');
await writeFile(join(webDir, script), 'run()');
await writeFile(join(webDir, `${script}.gz`), gzipSync('run()'));
await writeFile(join(webDir, `${script}.br`), brotliCompressSync('run()'));
afterAll(() => rm(webDir, { recursive: true }));

const { url } = await serverForFile({ webDir, limits: { requestsPerUserPerMinute: 20 } });

async function get(path: string, headers = {}) {
  const reply = await fetch(url + path, { headers, redirect: 'manual' });
  return { status: reply.status, ...Object.fromEntries(reply.headers), text: await reply.text() };
}

describe('the web app', () => {
  test.each(['/app/', '/app/groups/1', '/app/search/v1.2'])(
    '%s is its page, never cached',
    async (path) => {
      const page = await get(path, { accept: 'text/html' });
      expect(page).toMatchObject({
        status: 200,
        text: '<title>App</title>',
        'cache-control': 'no-cache',
      });
      expect(page['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
    },
  );

  test('the root leads to it', async () => {
    expect(await get('/')).toMatchObject({ status: 302, location: '/app/' });
  });

  test('a hashed script is compressed and cached, and a missing one is not a page', async () => {
    for (const [accepted, used] of [
      ['gzip, br', 'br'],
      ['gzip', 'gzip'],
    ]) {
      expect(await get(`/app/${script}`, { 'accept-encoding': accepted })).toMatchObject({
        text: 'run()',
        'content-encoding': used,
        vary: expect.stringMatching(/accept-encoding/i),
        'cache-control': 'max-age=31536000, immutable',
      });
    }
    expect((await get('/app/older.js')).status).toBe(404);
  });
});

describe('bad requests', () => {
  test('an invalid field is named', async () => {
    const body = {
      email: 'ana@school.example',
      password: 'short',
      displayName: 'A',
      role: 'student',
    };
    await expect(call(url, 'signUp', { body })).rejects.toThrow(
      'password: Use at least 8 characters',
    );
  });

  test.each([
    ['{"email":', 'invalid'],
    ['', 'invalid'],
    ['null', 'invalid'],
    [JSON.stringify({ email: 'x'.repeat(1_100_000) }), 'requestTooLarge'],
  ])('a malformed body gets the usual error (%#)', async (body, code) => {
    const headers = { 'content-type': 'application/json' };
    const reply = await fetch(`${url}/auth/login`, { method: 'POST', headers, body });
    expect(await reply.json()).toEqual({ code, message: expect.any(String) });
  });

  test('an id, a time or a cursor that is none is refused', async () => {
    const user = await signUp(url, 'student');
    expect(await outcome(user.call('listPosts', { params: { id: 'one' } }))).toBe('invalid');
    for (const query of [{ since: 'yesterday' }, { cursor: 'AAAA' }, { cursor: 'YQ' }]) {
      expect(await outcome(user.call('getChanges', { query }))).toBe('invalid');
      expect(await outcome(user.call('listThreads', { query }))).toBe('invalid');
    }
    expect(JSON.parse((await get('/nowhere')).text).code).toBe('notFound');
  });

  test('a runaway client is slowed, and nobody else', async () => {
    const [runaway, other] = [await signUp(url, 'student'), await signUp(url, 'student')];
    const outcomes = await Promise.all(
      Array.from({ length: 50 }, () => outcome(runaway.call('listGroups'))),
    );
    expect(outcomes).toContain('throttled');
    expect(await outcome(other.call('listGroups'))).toBe('ok');
  });
});

test('OpenAPI describes every route, uploads included', async () => {
  const { paths } = JSON.parse((await get('/openapi.json')).text);
  const operations = Object.values(paths).flatMap((path) => Object.values(path));
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(routes).sort(),
  );
  const { schema } = paths['/materials'].post.requestBody.content['multipart/form-data'];
  expect(schema.required).toEqual(['title', 'subject', 'groupIds', 'file']);
});
