import websocket, { type WebSocket } from '@fastify/websocket';
import { socketUnauthenticated } from '@textbook/contract';
import type { FastifyInstance } from 'fastify';
import { findViewer } from '../features/accounts';
import type { Services } from '../services';
import { TRY_AGAIN_LATER, type Hub } from './hub';

/** Clients have nothing to say on the socket, and one that ignores a close is not waited for. */
const options = { maxPayload: 1024, closeTimeout: 2000 };

export async function addSocketRoute(
  app: FastifyInstance,
  { db, signer }: Services,
  hub: Hub,
): Promise<void> {
  async function admit(socket: WebSocket, token: unknown): Promise<void> {
    const claims = signer.verify(token);
    if (!claims) return socket.close(socketUnauthenticated);
    // Added before the sign-in is looked up, so that a sign-out cannot fall between the two.
    const start = hub.add(socket, claims);
    if ((await findViewer(db, claims.sessionId))?.id === claims.userId) start();
    else socket.close(socketUnauthenticated);
  }

  await app.register(websocket, {
    options,
    errorHandler: (_error, socket) => socket.terminate(),
    preClose: async () => hub.interrupted(),
  });

  // Public, since browsers cannot read the status of a refused upgrade, only a close code.
  app.get<{ Querystring: { token?: unknown } }>(
    '/ws',
    { websocket: true, config: { public: true } },
    (socket, request) =>
      admit(socket, request.query.token).catch(() => socket.close(TRY_AGAIN_LATER)),
  );
}
