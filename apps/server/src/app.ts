import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance } from 'fastify';
import { accountHandlers } from './features/accounts';
import { changeHandlers } from './features/changes';
import { gradeHandlers } from './features/grades';
import { groupHandlers } from './features/groups';
import { libraryHandlers } from './features/library';
import { materialHandlers } from './features/materials';
import { messageHandlers } from './features/messages';
import { nextTermHandlers } from './features/nextTerm';
import { personalHandlers } from './features/personal';
import { wallHandlers } from './features/wall';
import { requireSignIn } from './http/authentication';
import { addContractRoutes } from './http/contractRoutes';
import { sendError } from './http/errors';
import type { Handlers } from './http/handler';
import { logSerializers, logStream } from './http/logging';
import { addOpenApi } from './http/openApi';
import { exchangeVersions } from './http/versions';
import { addWebApp } from './http/webApp';
import type { Hub } from './realtime/hub';
import { addSocketRoute } from './realtime/socketRoute';
import { refuse } from './refusal';
import type { Services } from './services';
import type { Settings } from './settings';
import { MINUTE } from './time';

const handlers: Handlers = {
  async health({ db }) {
    await db.selectFrom('clock').select('ms').execute();
    return { status: 'ok' };
  },
  ...accountHandlers,
  ...groupHandlers,
  ...nextTermHandlers,
  ...libraryHandlers,
  ...materialHandlers,
  ...wallHandlers,
  ...messageHandlers,
  ...gradeHandlers,
  ...personalHandlers,
  ...changeHandlers,
};

export function createApp({ logLevel, trustProxy }: Settings): FastifyInstance {
  return Fastify({
    logger: { level: logLevel, serializers: logSerializers, stream: logStream },
    trustProxy,
    // Long enough for 200 MB on a slow line, while a silent connection goes much sooner.
    requestTimeout: 120 * MINUTE,
    connectionTimeout: 3 * MINUTE,
    // Requests on open connections are still served, since the database closes last.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
}

export async function addRoutes(app: FastifyInstance, services: Services, hub: Hub): Promise<void> {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => refuse('notFound'));
  await addSocketRoute(app, services, hub);
  exchangeVersions(app);
  requireSignIn(app, services);
  await addOpenApi(app);
  await app.register(async (api) => {
    // Below the threshold, a reply fits a few packets as it is.
    await api.register(compress, {
      encodings: ['gzip'],
      threshold: 4096,
      zlibOptions: { level: 3 },
      globalDecompression: false,
    });
    await api.register(cookie);
    await api.register(multipart);
    addContractRoutes(api, handlers, services);
  });
  await addWebApp(app, services.settings.webDir);
}
