import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The fields of a multipart body. It is streamed, so Fastify must not validate it. */
    upload?: z.ZodObject;
  }
}

const file = z.string().meta({ format: 'binary' });

export async function addOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Student Teacher Textbook', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
    transform(document) {
      const upload = document.route.config?.upload;
      const multipart = upload && {
        consumes: ['multipart/form-data'],
        body: upload.extend({ file }),
      };
      const schema = { ...document.schema, ...multipart, hide: !document.schema?.operationId };
      return jsonSchemaTransform({ ...document, schema });
    },
  });
  app.get('/openapi.json', { config: { public: true } }, async () => app.swagger());
}
