import { startServer } from '../server';
import { defaultSettings, type Limits, type Settings } from '../settings';
import { createStorage } from './storage';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A server in this process. */
export async function startTestServer({
  limits,
  ...overrides
}: Partial<Omit<Settings, 'limits'>> & { limits?: Partial<Limits> } = {}) {
  const { remove, ...storage } = await createStorage();
  const settings = {
    ...defaultSettings,
    port: 0,
    logLevel: 'error',
    ...storage,
    ...overrides,
    limits: {
      ...defaultSettings.limits,
      requestsPerUserPerMinute: Infinity,
      sendsInBurst: 1e6,
      ...limits,
    },
  };
  let running = await startServer(settings);
  settings.port = Number(new URL(running.url).port);

  return {
    url: running.url,
    settings,
    get services() {
      return running.services;
    },
    /** Stops it and keeps its data. */
    stop: () => running.close(),
    /** Starts it again, on the same port and data. */
    async restart() {
      await running.close();
      running = await startServer(settings);
    },
    /** Stops it and removes its data. */
    async close() {
      await running.close();
      await remove();
    },
  };
}
