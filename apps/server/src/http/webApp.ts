import { resolve } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { addSecurityHeaders } from './securityHeaders';

/** The build names these after their content. */
const HASHED = /[0-9a-f]{32}[^/]*\.\w+$/;
/** It answers for `/`, which is outside its own folder. */
const ROOT_WORKER = /root-worker\.js(\.gz|\.br)?$/;

/** Serves the web app under `/app/`. Any page there is one of the app's own screens. */
export async function addWebApp(app: FastifyInstance, folder: string): Promise<void> {
  for (const path of ['/', '/app']) {
    app.get(path, { config: { public: true } }, (_request, reply) => reply.redirect('/app/'));
  }

  await app.register(
    async (web) => {
      await addSecurityHeaders(web);
      await web.register(serveStatic, {
        root: resolve(folder),
        serve: false,
        preCompressed: true,
        cacheControl: false,
        setHeaders(reply, path) {
          const lasting = HASHED.test(path);
          reply.header('cache-control', lasting ? 'max-age=31536000, immutable' : 'no-cache');
          if (ROOT_WORKER.test(path)) reply.header('service-worker-allowed', '/');
        },
      });
      web.get<{ Params: { '*': string } }>('/*', { config: { public: true } }, (request, reply) => {
        const path = request.params['*'];
        // A browser that asks for a script of an older build must not be given a page.
        const wantsFile = /\.\w+$/.test(path) && !request.headers.accept?.includes('text/html');
        return reply.sendFile(wantsFile ? path : 'index.html');
      });
    },
    { prefix: '/app' },
  );
}
