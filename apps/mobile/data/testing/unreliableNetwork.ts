import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { contractVersionHeader, oldestAppVersion } from '@textbook/contract';

/** What becomes of a request on its way to the server and back. */
type Fate =
  'deliver' | 'loseRequest' | 'loseReply' | 'loginPage' | 'badGateway' | 'tooLarge' | 'olderApp';

/** A reply of the server, which a test can make into that of another version. */
interface Reply {
  status: number;
  headers: Record<string, string>;
  body?: Record<string, unknown>;
}

/** A loopback proxy between one device and the real server, which fails on demand. */
export async function startUnreliableNetwork(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const tunnels = new Set<import('node:stream').Duplex>();

  const proxy = createServer((request, response) => {
    const line = `${request.method} ${request.url}`;
    network.requests.push(line);
    const fate = network.fate(line);
    if (fate === 'loseRequest') return void response.destroy();
    if (fate === 'loginPage') return void response.end('<html>Welcome to School Wi-Fi</html>');
    if (fate === 'badGateway') return void response.writeHead(502).end('Bad Gateway');
    if (fate === 'tooLarge') return void response.writeHead(413).end('Content Too Large');
    const { method, url: path, headers } = request;
    if (fate === 'olderApp') headers[contractVersionHeader] = String(oldestAppVersion - 1);
    const { rewrite } = network;
    if (rewrite) delete headers['accept-encoding'];
    const onward = forward({ hostname, port, method, path, headers }, async (reply) => {
      if (fate === 'loseReply') return void reply.resume().on('end', () => response.destroy());
      if (!rewrite) return void reply.pipe(response.writeHead(reply.statusCode, reply.headers));
      const json = await text(reply).catch(() => '');
      const { 'content-length': length, ...headers } = reply.headers;
      const changed = {
        status: reply.statusCode,
        headers,
        body: json ? JSON.parse(json) : undefined,
      };
      await rewrite(line, changed);
      response.writeHead(changed.status, changed.headers).end(JSON.stringify(changed.body));
    });
    request.pipe(onward).on('error', () => response.destroy());
  });

  proxy.on('upgrade', (request, client) => {
    client.on('error', () => undefined);
    if (network.blocksSockets) return void client.destroy();
    const server = connect(Number(port), hostname).on('error', () => client.destroy());
    const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    server.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    client.pipe(server).pipe(client);
    tunnels.add(client);
    client.on('close', () => {
      tunnels.delete(client);
      server.destroy();
    });
  });

  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const network = {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** Each request seen, as "METHOD /path?query". */
    requests: [] as string[],
    fate: (() => 'deliver') as (request: string) => Fate,
    /** May change each reply, or hold it back. */
    rewrite: undefined as ((request: string, reply: Reply) => unknown) | undefined,
    blocksSockets: false,
    dropSockets: () => tunnels.forEach((tunnel) => tunnel.destroy()),
    close() {
      network.dropSockets();
      proxy.closeAllConnections();
      proxy.close();
    },
  };
  return network;
}
