import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signIn } from '@textbook/server/testing/client';
import { expect, it, onTestFinished } from 'vitest';

const SIGN_IN = /is at (http\S+).*Student +(\S+).*Password +(\S+)\n/s;

/** Runs the demo, signs in as it says, and gives what the student has. */
async function visitDemo(env: Record<string, string>) {
  const demo = spawn(process.execPath, ['--import', 'tsx', 'tools/demo/main.ts'], {
    env: { ...env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(demo, 'exit');
  try {
    // Log lines may come first, such as the warning that the web app is not built.
    let output = '';
    for await (const chunk of demo.stdout.iterator({ destroyOnReturn: false })) {
      output += chunk;
      if (SIGN_IN.test(output)) break;
    }
    const [, url, email, password] = SIGN_IN.exec(output)!;
    const student = await signIn(url!, { email: email! }, password);
    return (await student.call('listLibrary')).items;
  } finally {
    demo.kill();
    await exited;
  }
}

it('seeds its own folder once, even after an interrupted run', { timeout: 180_000 }, async () => {
  const root = mkdtempSync(join(tmpdir(), 'textbook-demo-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const env = { DEMO_DIR: join(root, 'demo'), DATA_DIR: join(root, 'real-school') };
  mkdirSync(join(env.DEMO_DIR, 'unfinished'), { recursive: true });
  writeFileSync(join(env.DEMO_DIR, 'unfinished', 'files'), 'in the way');

  const first = await visitDemo(env);
  expect(first.map(({ material }) => material.pageCount)).toContain(40);
  const second = await visitDemo(env);
  expect(second.map(({ materialId }) => materialId).sort()).toEqual(
    first.map(({ materialId }) => materialId).sort(),
  );
  expect(readdirSync(root)).toEqual(['demo']);
});
