import { once } from 'node:events';
import { createServer } from 'node:http';
import { contractVersion, contractVersionHeader } from '@textbook/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createHttp } from './http';

/** Asks a server that is silent for 20 seconds after each of `parts`. */
async function askSlowServer(parts: string[], { ends }: { ends: boolean }) {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  onTestFinished(() => {
    vi.useRealTimers();
    server.close().closeAllConnections();
  });

  const http = createHttp(`http://127.0.0.1:${server.address().port}`, 'body');
  const outcome = http.send('health', {}).catch(({ code }) => code);
  const [, response] = await once(server, 'request');
  response.writeHead(200, { [contractVersionHeader]: contractVersion });
  for (const part of parts) {
    const armed = vi.spyOn(globalThis, 'clearTimeout');
    response.write(part);
    // The limit is set anew once the part has crossed the socket.
    while (armed.mock.calls.length === 0) await new Promise(setImmediate);
    armed.mockRestore();
    vi.advanceTimersByTime(20_000);
  }
  if (ends) response.end();
  else vi.advanceTimersByTime(10_000);
  return outcome;
}

test('a reply may take minutes while bytes keep coming', async () => {
  expect(await askSlowServer([...'{"status":"ok"}'], { ends: true })).toEqual({ status: 'ok' });
});

test('30 seconds of silence end a request', async () => {
  expect(await askSlowServer(['{"status"'], { ends: false })).toBe('noConnection');
});
