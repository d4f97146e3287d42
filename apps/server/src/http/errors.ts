import { describeProblem, errors, type ErrorReply } from '@textbook/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { outageOf } from '../outage';
import { Refusal } from '../refusal';

/** Names the first field at fault, as in "password: Use at least 8 characters". */
export function invalidField(path: string, message: string): Refusal {
  return new Refusal('invalid', [path, describeProblem(message)].filter(Boolean).join(': '));
}

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const { validation: [issue] = [], statusCode = 500 } = error;
  if (issue) {
    return invalidField(issue.instancePath.slice(1).replaceAll('/', '.'), issue.message ?? '');
  }
  if (statusCode === 413) return new Refusal('requestTooLarge');
  if (statusCode < 500) return new Refusal('invalid');
  return new Refusal(outageOf(error) ?? 'internal');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = toRefusal(error);
  const { status } = errors[code];
  if (status >= 500) request.log.error({ err: error, req: request }, message);
  // A client that is still sending reads no reply until the rest of its upload has been taken.
  request.raw.unpipe().resume();
  reply.removeHeader('connection');
  reply.removeHeader('content-encoding').code(status).type('application/json');
  reply.send({ code, message } satisfies ErrorReply);
}
