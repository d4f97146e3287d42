import { heartbeatIntervalMs, socketUnauthenticated, type Changes } from '@textbook/contract';
import { ApiError, mismatchOf } from '../api/ApiError';
import type { Credentials } from '../api/credentials';
import type { Environment } from '../environment';
import type { LinkStatus } from '../store';
import { changesIn, readFrame } from '@textbook/replica';

const SILENCE_MS = 2 * heartbeatIntervalMs + 10_000;

interface Options {
  server: string;
  environment: Environment;
  credentials: Credentials;
  signal: AbortSignal;
  apply(changes: Changes): Promise<void>;
  catchUp(): Promise<void>;
  onStatus(status: LinkStatus): void;
}

/**
 * Keeps a socket open while there is a network. Whatever goes wrong, the cure is the same: drop
 * the socket, wait, connect, and catch up.
 */
export function runLink(options: Options): void {
  const { server, environment, credentials, signal, apply, catchUp, onStatus } = options;
  let online: boolean | undefined;
  let failures = 0;
  let socket: WebSocket | undefined;
  /** The wait before reconnecting, or while connected the watch for silence. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** Rises with each disconnection, so that callbacks of an earlier socket do nothing. */
  let generation = 0;
  /** How catch-ups fare while sockets do not get through. */
  let polled: LinkStatus = 'unreachable';

  function after(delay: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function disconnect(): void {
    generation++;
    clearTimeout(timer);
    socket?.close();
    socket = undefined;
  }

  /** Some school networks block sockets. Each failed try then serves as a poll. */
  async function poll(): Promise<void> {
    const status = await catchUp().then(
      () => 'live' as const,
      (error: unknown) => mismatchOf(error) ?? ('unreachable' as const),
    );
    if (status === polled || signal.aborted || !online) return;
    polled = status;
    onStatus(status);
  }

  function connect(rejectedToken?: string): void {
    disconnect();
    if (signal.aborted || !online) return;
    const mine = generation;
    const current = (): boolean => mine === generation;
    let heard = false;

    function fail(error?: unknown, token?: string): void {
      if (!current()) return;
      // Not after a rejected token, which shows that sockets do get through.
      const polling = polled !== 'unreachable';
      if (polling || (socket && !heard && !token)) void poll();
      disconnect();
      if (error && !(error instanceof ApiError)) environment.report(error);
      // A token's routine expiry is no reason to wait or to tell the user.
      if (++failures === 1 && token) return connect(token);
      if (!polling) onStatus(mismatchOf(error) ?? (failures > 1 ? 'unreachable' : 'connecting'));
      after(environment.retryDelay(failures), () => connect(token));
    }

    async function receive(data: unknown): Promise<void> {
      after(SILENCE_MS, fail);
      const frame = readFrame(data);
      const changes = changesIn(frame);
      await (changes ? apply(changes) : catchUp());
      if (frame.type !== 'ready' || !current()) return;
      failures = 0;
      polled = 'unreachable';
      onStatus('live');
    }

    function listen(token: string): void {
      if (!current()) return;
      socket = environment.openSocket(`${server.replace(/^http/, 'ws')}/ws?token=${token}`);
      after(SILENCE_MS, fail);
      socket.onmessage = ({ data }) => {
        heard = true;
        if (current()) receive(data).catch(fail);
      };
      socket.onclose = ({ code }) =>
        fail(undefined, code === socketUnauthenticated ? token : undefined);
    }

    const token = rejectedToken ? credentials.renew(rejectedToken) : credentials.accessToken();
    token.then(listen).catch(fail);
  }

  function setOnline(connected: boolean): void {
    if (connected === online || signal.aborted) return;
    online = connected;
    failures = 0;
    polled = 'unreachable';
    onStatus(connected ? 'connecting' : 'offline');
    connect();
  }

  const stopNetwork = environment.watchNetwork(setOnline);
  const stopResume = environment.watchResume(() => {
    // A suspended phone's socket dies without a word.
    if (online !== false) return connect();
    // Nor does iOS tell of a network that came back meanwhile, so only trying shows it.
    catchUp().then(
      () => setOnline(true),
      () => undefined,
    );
  });

  signal.addEventListener('abort', () => {
    stopNetwork();
    stopResume();
    disconnect();
  });
}
