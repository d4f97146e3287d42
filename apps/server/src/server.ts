import type { AddressInfo } from 'node:net';
import { createExtractor } from '@textbook/book-extract';
import { addRoutes, createApp } from './app';
import { claimDataDir, refuseUnmovedSchool } from './dataDir';
import { isPostgres, openDatabase } from './db/open';
import { createWriter } from './db/writer';
import { attempt } from './failure';
import {
  expiryTime,
  forgetExpiredSessions,
  loadSecret,
  SWEEP_INTERVAL_MS,
} from './features/accounts';
import { materialJobs } from './features/materials';
import { forgetLapsedThrottles } from './features/throttles';
import { eraseClosedReports, eraseDeletedComments, publishDuePosts } from './features/wall';
import { givingWayTo } from './http/pacing';
import { JobQueue } from './jobs/queue';
import { repeat } from './jobs/repeat';
import { localBus } from './realtime/bus';
import { Hub } from './realtime/hub';
import { collectMail } from './realtime/mailbox';
import { postgresBus } from './realtime/postgresBus';
import type { Services } from './services';
import type { Settings } from './settings';
import { openFileStore } from './storage/open';
import { MINUTE } from './time';
import { createTokenSigner } from './tokens';

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests under way, hands back pending work, and closes the database. */
  close(): Promise<void>;
}

const SHUTDOWN_GRACE_MS = 10_000;

export async function startServer(settings: Settings): Promise<RunningServer> {
  const closers: (() => unknown)[] = [];
  const close = async (): Promise<void> => {
    for (const closer of closers.splice(0).reverse()) await closer();
  };

  try {
    closers.push(await claimDataDir(settings));
    refuseUnmovedSchool(settings);
    const app = createApp(settings);
    const report = (err: unknown): void => app.log.error({ err }, 'Background work failed');

    const db = await openDatabase(settings);
    closers.push(() => db.destroy());

    const { databaseUrl } = settings;
    const shared = isPostgres(databaseUrl);
    const files = await openFileStore(settings);
    const { secret, fingerprint } = await loadSecret(db, files, settings.tokenSecret);
    const hub = new Hub(settings.limits.socketsPerUser);
    const bus = shared
      ? await postgresBus({ databaseUrl, fingerprint }, hub, report)
      : localBus(hub);
    closers.push(() => bus.close());
    if (!shared) closers.push(repeat(1000, () => collectMail(db, hub), report));

    const write = createWriter(db, bus);
    const services: Services = {
      settings,
      db,
      transact: (work, options) => givingWayTo(write(work, options)),
      files,
      jobs: new JobQueue(db, report),
      extractor: createExtractor({ ocrFolder: settings.ocrDir }),
      signer: createTokenSigner(secret, settings.accessTokenSeconds),
    };

    // Even an empty write corrects the dates that a fast clock has left.
    await write(async () => undefined).catch(report);

    closers.push(() => services.jobs.stop());
    await services.jobs.start(materialJobs(services), { alone: !shared });
    closers.push(
      repeat(500, () => publishDuePosts(services), report),
      repeat(10 * MINUTE, async () => eraseDeletedComments(db, await expiryTime(db)), report),
      repeat(10 * MINUTE, async () => eraseClosedReports(services, await expiryTime(db)), report),
      repeat(SWEEP_INTERVAL_MS, () => forgetExpiredSessions(db), report),
      repeat(10 * MINUTE, () => forgetLapsedThrottles(db), report),
      repeat(200, () => hub.sweep(), report),
    );

    await addRoutes(app, services, hub);
    closers.push(async () => {
      const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      // A connection that is busy now would otherwise be kept alive until the deadline.
      const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
      await app.close().finally(() => [deadline, sweep].forEach(clearTimeout));
    });
    await attempt(`listen on HOST ${settings.host}, PORT ${settings.port}`, () =>
      app.listen({ host: settings.host, port: settings.port, backlog: 4096 }),
    );

    const { port } = app.server.address() as AddressInfo;
    const host = settings.host.includes(':') ? `[${settings.host}]` : settings.host;
    return { url: `http://${host}:${port}`, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
