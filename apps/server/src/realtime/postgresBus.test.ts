import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { seedClass } from '../testing/client';
import { startTestServer } from '../testing/start';
import { outcome } from '../testing/suite';

test.runIf(process.env.DATABASE_URL)(
  'when PostgreSQL drops every connection, sockets reconnect and events flow again',
  async () => {
    const server = await startTestServer({ logLevel: 'silent' });
    onTestFinished(() => server.close());
    const {
      teacher,
      group,
      students: [ana],
    } = await seedClass(server.url, ['Ana']);
    const before = await ana.listen();
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`.execute(server.services.db);

    expect(await before.closed).toBe(1012);
    await expect.poll(() => outcome(ana.call('listGroups'))).toBe('ok');
    const after = await ana.listen();
    await teacher.post(group, 'Back');
    expect((await after.next('post.new')).post.body).toBe('Back');
  },
);
