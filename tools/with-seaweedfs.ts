// Runs a command beside a throwaway SeaweedFS, with the S3_ variables that give tests buckets in it:
//   npx tsx tools/with-seaweedfs.ts npx vitest run apps/server
// WEED names the program, if `weed` is not on the PATH.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { PutObjectCommand } from '@aws-sdk/client-s3';
import { s3Client } from '../apps/server/src/storage/s3Client';
import { createBucket } from '../apps/server/src/testing/bucket';

const HOST = '127.0.0.1';
const START_TRIES = 240;

async function freePorts(names: string[]): Promise<Record<string, number>> {
  const held = names.map((name) => ({ name, server: createServer().listen(0, HOST) }));
  await Promise.all(held.map(({ server }) => once(server, 'listening')));
  const ports = held.map(({ name, server }) => [name, (server.address() as AddressInfo).port]);
  await Promise.all(held.map(({ server }) => once(server.close(), 'close')));
  return Object.fromEntries(ports);
}

const folder = await mkdtemp(join(tmpdir(), 'seaweedfs-'));
const keys = { accessKey: 'tests', secretKey: randomUUID() };
const identities = [
  { name: 'tests', credentials: [keys], actions: ['Admin', 'Read', 'Write', 'List'] },
];
await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));

const parts = ['master', 'volume', 'filer', 's3'];
const ports = await freePorts(parts.flatMap((part) => [`${part}.port`, `${part}.port.grpc`]));
const flags = {
  ...ports,
  dir: folder,
  ip: HOST,
  'ip.bind': HOST,
  'master.telemetry': false,
  'master.volumeSizeLimitMB': 1024,
  // Each bucket takes several volumes.
  'volume.max': 2000,
  'volume.minFreeSpace': 0,
  'filer.localSocket': join(folder, 'filer.sock'),
  s3: true,
  's3.config': join(folder, 's3.json'),
  's3.localSocket': join(folder, 's3.sock'),
  's3.port.iceberg': 0,
};
const options = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
const weed = spawn(process.env.WEED ?? 'weed', ['server', ...options], {
  cwd: folder,
  stdio: ['ignore', 'ignore', 'pipe'],
});
let log = '';
weed.stderr.on('data', (chunk) => (log = (log + chunk).slice(-4000)));

const env = {
  ...process.env,
  S3_ENDPOINT: `http://${HOST}:${ports['s3.port']}`,
  S3_ACCESS_KEY_ID: keys.accessKey,
  S3_SECRET_ACCESS_KEY: keys.secretKey,
};

/** It makes buckets some time before it has a volume to keep a file in. */
async function storeAFile(): Promise<boolean> {
  const s3 = await createBucket(env);
  await s3Client(s3).send(new PutObjectCommand({ Bucket: s3.bucket, Key: 'ready', Body: 'yes' }));
  return true;
}

try {
  await once(weed, 'spawn');
  for (let tries = 1; !(await storeAFile().catch(() => false)); tries++) {
    if (tries === START_TRIES || weed.exitCode !== null) throw new Error(`No SeaweedFS:\n${log}`);
    await sleep(250);
  }
  const [program = '', ...parameters] = process.argv.slice(2);
  const command = spawn(program, parameters, { env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => command.kill());
  const [code] = await once(command, 'exit');
  process.exitCode = code ?? 1;
} finally {
  if (weed.kill('SIGKILL')) await once(weed, 'exit');
  await rm(folder, { recursive: true, force: true });
}
