import { once } from 'node:events';
import { createServer, request as send, type IncomingMessage } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface Exchange {
  request: IncomingMessage;
  status: number;
  /** Which of the servers answered. */
  server: number;
}

function userOf({ headers, url = '' }: IncomingMessage): string | undefined {
  const token = headers.authorization ?? new URL(url, 'http://host').searchParams.get('token');
  const [, claims] = token?.split('.') ?? [];
  return claims && JSON.parse(Buffer.from(claims, 'base64url').toString()).sub;
}

async function forward(url: string, request: IncomingMessage, body: Buffer) {
  const { method, headers, url: path } = request;
  const onward = send(url, { method, headers, path, agent: false }).on('error', () => undefined);
  const [reply] = (await once(onward.end(body), 'response')) as [IncomingMessage];
  return { status: reply.statusCode ?? 0, headers: reply.headers, body: await buffer(reply) };
}

/**
 * A load balancer that sends teachers to the first server, students to the second, and anyone not
 * signed in to each in turn. What a server fails to answer goes to the other.
 */
export async function startBalancer(urls: string[], beforeReply: (done: Exchange) => unknown) {
  const roles = new Map<string | undefined, string>();
  let turn = 0;
  function serversFor(request: IncomingMessage) {
    const role = roles.get(userOf(request));
    const preferred = role ? Number(role === 'student') : turn++ % 2;
    return [preferred, 1 - preferred];
  }

  const front = createServer(async (request, response) => {
    const body = await buffer(request).catch(() => undefined);
    for (const server of body ? serversFor(request) : []) {
      const reply = await forward(urls[server]!, request, body!).catch(() => undefined);
      if (!reply) continue;
      if (request.url === '/auth/signup' && reply.status === 200) {
        const { user } = JSON.parse(reply.body.toString());
        roles.set(user.id, user.role);
      }
      await beforeReply({ request, status: reply.status, server });
      const { connection, ...headers } = reply.headers;
      return void response.writeHead(reply.status, headers).end(reply.body);
    }
    response.destroy();
  });

  // It shares a thread with the tests, so a busy spell would close a connection just as it is reused.
  front.keepAliveTimeout = 0;

  front.on('upgrade', async (request, near) => {
    near.on('error', () => undefined);
    for (const server of serversFor(request)) {
      const { hostname, port } = new URL(urls[server]!);
      const far = connect(Number(port), hostname).on('error', () => undefined);
      if (!(await once(far, 'connect').catch(() => false))) continue;
      const headers = Object.entries(request.headers).map((header) => header.join(': '));
      far.write([`GET ${request.url} HTTP/1.1`, ...headers, '\r\n'].join('\r\n'));
      near.pipe(far).pipe(near);
      near.on('close', () => far.destroy());
      return void far.on('close', () => near.destroy());
    }
    near.destroy();
  });

  await once(front.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(front.address() as AddressInfo).port}`,
    close: () => front.close().closeAllConnections(),
  };
}
