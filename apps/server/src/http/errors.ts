import { describeProblem, errors, type ErrorReply } from '@textbook/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

const OUT_OF_SPACE = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;

/** Network errors, and PostgreSQL's classes for lost connections, overload and shutdown. */
const UNREACHABLE =
  /^(ECONN\w+|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|SQLITE_BUSY|(08|53|57)...|25P03)$/;
/** The `pg` client gives these no code. */
const DISCONNECTED =
  /^Connection terminated|not queryable|^timeout exceeded when trying to connect/;

/** Names the first field at fault, as in "password: Use at least 8 characters". */
export function invalidField(path: string, message: string): Refusal {
  return new Refusal('invalid', [path, describeProblem(message)].filter(Boolean).join(': '));
}

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const { validation: [issue] = [], code, statusCode = 500, message } = error;
  if (issue) {
    return invalidField(issue.instancePath.slice(1).replaceAll('/', '.'), issue.message ?? '');
  }
  if (statusCode === 413) return new Refusal('requestTooLarge');
  if (statusCode < 500) return new Refusal('invalid');
  if (OUT_OF_SPACE.test(code)) return new Refusal('serverFull');
  if (UNREACHABLE.test(code) || DISCONNECTED.test(message)) return new Refusal('unavailable');
  return new Refusal('internal');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = toRefusal(error);
  const { status } = errors[code];
  if (status >= 500) request.log.error({ err: error, req: request }, message);
  // A client that is still sending reads no reply until the rest of its upload has been taken.
  request.raw.unpipe().resume();
  reply.removeHeader('content-encoding').code(status).type('application/json');
  reply.send({ code, message } satisfies ErrorReply);
}
