import type { WebSocket } from '@fastify/websocket';
import { heartbeatIntervalMs, socketUnauthenticated, type Frame } from '@textbook/contract';
import type { AccessClaims } from '../tokens';
import type { BusEvent, BusListener } from './bus';

/** Standard close codes, after which a client reconnects. */
const SERVICE_RESTART = 1012;
export const TRY_AGAIN_LATER = 1013;

/** A socket this far behind is dropped. Its device catches up when it reconnects. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

const encode = (frame: Frame): Buffer => Buffer.from(JSON.stringify(frame));
const READY = encode({ type: 'ready' });
const HEARTBEAT = encode({ type: 'heartbeat' });

interface Connection extends AccessClaims {
  socket: WebSocket;
  ready: boolean;
  answeredPing: boolean;
  nextBeatAt: number;
}

function send({ socket, ready }: Connection, frame: Buffer): void {
  if (!ready || socket.readyState !== socket.OPEN) return;
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

/** The sockets of this process, by user. */
export class Hub implements BusListener {
  private readonly byUser = new Map<string, Set<Connection>>();
  private readonly connections = new Set<Connection>();
  private readonly socketsPerUser: number;

  constructor(socketsPerUser: number) {
    this.socketsPerUser = socketsPerUser;
  }

  /** From now on a sign-out closes the socket. It gets frames once the result is called. */
  add(socket: WebSocket, claims: AccessClaims): () => void {
    // A random first beat spreads those of sockets that all came back after a restart.
    const nextBeatAt = performance.now() + heartbeatIntervalMs * (0.2 + 0.8 * Math.random());
    // A leading spread would give each connection a hidden class of its own, and slow every loop.
    const connection = { socket, ready: false, answeredPing: true, nextBeatAt, ...claims };
    const own = this.byUser.get(claims.userId) ?? new Set();
    this.byUser.set(claims.userId, own.add(connection));
    this.connections.add(connection);
    socket.on('pong', () => (connection.answeredPing = true));
    socket.on('close', () => {
      this.connections.delete(connection);
      own.delete(connection);
      if (own.size === 0) this.byUser.delete(claims.userId);
    });
    if (own.size > this.socketsPerUser) socket.close(TRY_AGAIN_LATER);

    return () => {
      connection.ready = true;
      send(connection, READY);
    };
  }

  deliver(events: BusEvent[]): void {
    for (const event of events) {
      if ('frame' in event) this.broadcast(event.to, encode(event.frame));
      else this.disconnect(event.disconnect.userId, event.disconnect.sessionId);
    }
  }

  /** A sign-out may be among what was missed, so every socket must show its token again. */
  interrupted(): void {
    for (const { socket } of this.connections) socket.close(SERVICE_RESTART);
  }

  /** Sends heartbeats, and closes silent or expired sockets. Called often, each call is short. */
  sweep(): void {
    const [time, uptime] = [Date.now(), performance.now()];
    for (const connection of this.connections) {
      const { socket, expiresAt, nextBeatAt, answeredPing } = connection;
      if (time >= expiresAt) socket.close(socketUnauthenticated);
      else if (uptime < nextBeatAt) continue;
      else if (!answeredPing) socket.terminate();
      else {
        connection.answeredPing = false;
        connection.nextBeatAt += heartbeatIntervalMs;
        socket.ping();
        send(connection, HEARTBEAT);
      }
    }
  }

  private broadcast(userIds: string[], frame: Buffer): void {
    for (const userId of userIds) {
      for (const connection of this.byUser.get(userId) ?? []) send(connection, frame);
    }
  }

  private disconnect(userId: string, onlySessionId?: string): void {
    for (const { socket, sessionId } of this.byUser.get(userId) ?? []) {
      if (!onlySessionId || sessionId === onlySessionId) socket.close(socketUnauthenticated);
    }
  }
}
