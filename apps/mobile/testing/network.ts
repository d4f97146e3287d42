import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setConnected } from './native/@react-native-community/netinfo';

export const serverUrl = process.env.TEST_SERVER_URL!;

const sockets = new Set<Socket>();
let reachable = true;

interface HeldReply {
  deliver(): void;
  lose(): void;
}

let awaited: { request: RegExp; onReply(reply: HeldReply): void } | undefined;

/** Holds back the reply to the next request that starts so, such as `POST /posts`, once it is made. */
export function holdReply(start: string) {
  return new Promise<HeldReply>((onReply) => {
    awaited = { request: new RegExp(`^${start}`), onReply };
  });
}

/** The server acts on the next such request, and the phone never hears of it. */
export function loseReply(start: string) {
  void holdReply(start).then((reply) => reply.lose());
}

/** The phone reaches the server through this relay, so that its connection can really be cut. */
const relay = createServer((phone) => {
  if (!reachable) return void phone.destroy();
  const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
  sockets.add(phone);
  phone.on('data', (chunk) => {
    if (!awaited || !awaited.request.test(chunk.toString('latin1'))) return;
    const { onReply } = awaited;
    awaited = undefined;
    server.unpipe(phone);
    server.once('data', (reply) => {
      server.pause().unshift(reply);
      onReply({ deliver: () => void server.pipe(phone), lose: () => void phone.destroy() });
    });
    server.resume();
  });
  phone.pipe(server).pipe(phone);
  phone
    .on('error', () => undefined)
    .on('close', () => {
      sockets.delete(phone);
      server.destroy();
    });
  server.on('error', () => phone.destroy());
});

/** The address of the server, as the phone knows it. */
export async function relayUrl() {
  if (!relay.listening) await once(relay.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;
}

/** Cuts or mends the way to the server, while the phone still has a network. */
export function setServerReachable(value: boolean) {
  reachable = value;
  if (!value) for (const socket of sockets) socket.destroy();
}

/** Airplane mode, off or on. */
export function setOnline(online: boolean) {
  setServerReachable(online);
  setConnected(online);
}

export function closeRelay() {
  setServerReachable(false);
  relay.close();
}
