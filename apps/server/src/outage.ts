type OutageCode = 'serverFull' | 'unavailable';

/** The disk, the database or the file store is at fault, so the same work may succeed later. */
export class Outage extends Error {
  override readonly name = 'Outage';
  readonly code: OutageCode;

  constructor(code: OutageCode, message: string) {
    super(message);
    this.code = code;
  }
}

const OUT_OF_SPACE = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;

/** Network errors, and PostgreSQL's classes for lost connections, overload and shutdown. */
const UNREACHABLE =
  /^(ECONN\w+|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|SQLITE_BUSY|(08|53|57)...|25P03)$/;
/** The `pg` client gives these no code. */
const DISCONNECTED =
  /^Connection terminated|not queryable|^timeout (exceeded|expired)|^Query read timeout/;

export function outageOf(error: unknown): OutageCode | undefined {
  if (error instanceof Outage) return error.code;
  const { code = '', message = '' } = Object(error) as Partial<NodeJS.ErrnoException>;
  if (OUT_OF_SPACE.test(code)) return 'serverFull';
  return UNREACHABLE.test(code) || DISCONNECTED.test(message) ? 'unavailable' : undefined;
}
