import { errorReply, fields, routes, type Route, type RouteName } from '@textbook/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from '../services';
import type { Handlers } from './handler';

const MIB = 1024 * 1024;

/** Replies and downloads hold what users wrote, so no browser may run, guess at or keep them. */
const DATA_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
};

function schemaOf(name: string, route: Route): FastifySchema {
  const params = route.path.match(/(?<=:)\w+/g)?.map((param) => [param, fields.id]);
  const file = route.download && {
    content: { [route.download]: { schema: z.string().meta({ format: 'binary' }) } },
  };
  const success = route.reply ?? file;
  return {
    operationId: name,
    summary: route.summary,
    ...(route.public && { security: [] }),
    ...(params && { params: z.object(Object.fromEntries(params)) }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { ...(success ? { 200: success } : { 204: z.undefined() }), default: errorReply },
  };
}

export function addContractRoutes(
  app: FastifyInstance,
  handlers: Handlers,
  services: Services,
): void {
  app.setValidatorCompiler(validatorCompiler);
  // Replies are typed by the contract and checked against it in tests, not again on each request.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));

  app.addHook('onRequest', ({ headers }, reply, done) => {
    // HTTP clients name a type for a body that they do not send, which Fastify would refuse.
    const hasBody = headers['transfer-encoding'] ?? Number(headers['content-length']);
    if (!hasBody) delete headers['content-type'];
    reply.headers(DATA_HEADERS);
    done();
  });
  app.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });

  for (const name of Object.keys(routes) as RouteName[]) {
    const route: Route = routes[name];
    const handle = handlers[name] as (context: object) => Promise<unknown>;
    app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(name, route),
      config: { public: route.public, upload: route.upload },
      ...(route.download && { compress: false }),
      bodyLimit: route.path.startsWith('/sync/') ? 8 * MIB : MIB,
      async handler(request, reply) {
        const { viewer, params, query, body } = request;
        const context = { viewer, params, query, body, request, reply, ...services };
        context.transact = (work, options) =>
          services.transact(work, { sessionId: viewer?.sessionId, ...options });
        const result = await handle(context);
        return route.reply || route.download ? reply.send(result) : reply.code(204).send();
      },
    });
  }
}
