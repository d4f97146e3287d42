import type { FastifyInstance } from 'fastify';
import { findViewer } from '../features/accounts';
import { refuse } from '../refusal';
import type { Services } from '../services';
import { MINUTE } from '../time';
import type { Viewer } from './handler';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | null;
  }
  interface FastifyContextConfig {
    /** Open without an access token. */
    public?: boolean;
  }
}

/** Counts in this process only: it stops a runaway client, and must cost no query. */
function rateLimit(perMinute: number): (userId: string) => void {
  const counts = new Map<string, number>();
  let resetAt = 0;
  return (userId) => {
    if (performance.now() >= resetAt) {
      counts.clear();
      resetAt = performance.now() + MINUTE;
    }
    const count = (counts.get(userId) ?? 0) + 1;
    counts.set(userId, count);
    if (count > perMinute) refuse('throttled');
  };
}

/** Every route needs an access token, unless its own config says that it is public. */
export function requireSignIn(app: FastifyInstance, { db, signer, settings }: Services): void {
  const count = rateLimit(settings.limits.requestsPerUserPerMinute);
  app.decorateRequest('viewer', null);
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const claims = signer.verify(token) ?? refuse('unauthenticated');
    count(claims.userId);
    request.viewer = (await findViewer(db, claims.sessionId)) ?? refuse('unauthenticated');
  });
}
