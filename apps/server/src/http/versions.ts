import { contractVersion, contractVersionHeader, oldestAppVersion } from '@textbook/contract';
import type { FastifyInstance } from 'fastify';
import { refuse } from '../refusal';

/** Every reply names the server's contract. A caller that names none of its own is served. */
export function exchangeVersions(app: FastifyInstance): void {
  app.addHook('onRequest', ({ headers }, reply, done) => {
    reply.header(contractVersionHeader, contractVersion);
    if (Number(headers[contractVersionHeader]) < oldestAppVersion) refuse('appTooOld');
    done();
  });
}
