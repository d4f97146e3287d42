import { spawnCluster } from '../../apps/server/src/testing/cluster';
import { startBalancer, type Exchange } from './balancer';

/** Something that a person did on purpose in the browser: a write, or a download. */
function isDeed({ request: { method, url = '', headers }, status }: Exchange) {
  if (status >= 300 || !headers['user-agent']?.includes('Chrome')) return false;
  if (method === 'GET') return /^\/materials\/.*\/file/.test(url);
  return !/^\/(auth\/(login|refresh)|sync\/postViews|push-token)/.test(url);
}

export async function startTwoServers(store: { bucket: boolean }) {
  const { servers, close } = await spawnCluster(store);
  let armed = false;
  let killed: (typeof servers)[number] | undefined;

  const urls = servers.map(({ url }) => url);
  const balancer = await startBalancer(urls, async (exchange) => {
    if (!armed || !isDeed(exchange)) return;
    armed = false;
    killed = servers[exchange.server];
    await killed?.kill();
  });

  return {
    url: balancer.url,
    /** During `run`, the server that answers the first deed gets `kill -9` as it does so. */
    async withOneKilled(run: () => Promise<void>) {
      [armed, killed] = [true, undefined];
      await run();
      if (!killed) throw new Error('No server was killed');
      await killed.restart();
    },
    async close() {
      balancer.close();
      await close();
    },
  };
}
