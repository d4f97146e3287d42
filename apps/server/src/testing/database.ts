import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty PostgreSQL database on the server that `adminUrl` names. */
export async function createTestDatabase(adminUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(adminUrl, `create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(adminUrl, `drop database ${name} with (force)`) };
}

/** Somewhere for one school's data. An empty `adminUrl` means SQLite. */
export async function createStorage(adminUrl = process.env.DATABASE_URL) {
  const dataDir = await mkdtemp(join(tmpdir(), 'textbook-server-'));
  const database = adminUrl ? await createTestDatabase(adminUrl) : undefined;
  return {
    dataDir,
    databaseUrl: database?.url,
    async remove() {
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
