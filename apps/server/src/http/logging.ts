import type { FastifyError, FastifyRequest } from 'fastify';

/** On a full disk this drops a line, where the logger's own stream would hang the process. */
export const logStream = process.stdout.on('error', () => undefined);

/** Lists what may be logged. A query string can hold a token, and a database error a whole row. */
export const logSerializers = {
  req: ({ method, url, ip }: FastifyRequest): Record<string, string | undefined> => ({
    method,
    path: url.split('?')[0],
    address: ip,
  }),
  err: ({
    name,
    message,
    code,
    stack = '',
  }: FastifyError): { type: string; message: string; code: string; stack: string } => ({
    type: name,
    message,
    code,
    stack,
  }),
};
