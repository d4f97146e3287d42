import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** The network between a server and the service at `target`, a URL on this machine. */
export async function startRelay(target: string) {
  const url = new URL(target);
  const destination = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let state: 'open' | 'cut' | 'silent' = 'open';

  const track = (socket: Socket) => {
    sockets.add(socket);
    return socket.on('error', () => undefined).on('close', () => sockets.delete(socket));
  };
  const relay = createServer({ noDelay: true }, (near) => {
    track(near);
    if (state === 'cut') near.resetAndDestroy();
    if (state !== 'open') return;
    const far = track(connect({ ...destination, noDelay: true }));
    near.pipe(far).pipe(near);
    near.on('close', () => far.destroy());
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

  function cut() {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }
  return {
    url: url.href,
    /** As when the service stops: connections end, and new ones are refused. */
    cut,
    /** As when a cable is pulled: nothing passes, nothing says so, and no connection recovers. */
    silence() {
      state = 'silent';
      for (const socket of sockets) socket.unpipe().resume();
    },
    restore() {
      state = 'open';
    },
    async close() {
      cut();
      await once(relay.close(), 'close');
    },
  };
}
