import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const self = "'self'";
const none = "'none'";

export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        // The device's database and the PDF renderer are WebAssembly, run in workers.
        scriptSrc: [self, "'wasm-unsafe-eval'"],
        workerSrc: [self, 'blob:'],
        // React Native for Web writes its styles into the page.
        styleSrc: [self, "'unsafe-inline'"],
        imgSrc: [self, 'blob:', 'data:'],
        fontSrc: [self, 'blob:', 'data:'],
        connectSrc: [self, 'blob:', 'data:'],
        // Exports are previewed and printed in a frame.
        frameSrc: [self, 'blob:'],
        frameAncestors: [self],
        formAction: [self],
        objectSrc: [none],
        baseUri: [none],
      },
    },
    // The school's other hosts are not ours to bind.
    strictTransportSecurity: { includeSubDomains: false },
  });
}
