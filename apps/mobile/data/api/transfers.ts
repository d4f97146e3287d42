import { routes, type Call, type RouteName } from '@textbook/contract';
import { StorageError, type Transfer, type TransferReply } from '@/platform/transfer';
import { ApiError } from './ApiError';
import type { Credentials } from './credentials';
import type { Http } from './http';

/** An upload is given longer, since after its last byte the server checks the file. */
const STALL_MS = { download: 30_000, upload: 120_000 };

type Watching = Pick<Transfer, 'signal' | 'onProgress'>;
type Move = (transfer: Transfer) => Promise<TransferReply>;

/**
 * Has the platform `move` a file to or from a route, with a valid token. It gives any other reply
 * as it came. No reply, or a stall, is `noConnection`.
 */
export type Transfers = <Name extends RouteName>(
  name: Name,
  call: Call<Name> & Watching,
  move: Move,
) => Promise<TransferReply>;

/** A large file may take hours, so the limit is on silence and not on the whole. */
async function untilStalled(transfer: Transfer, limit: number, move: Move): Promise<TransferReply> {
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  let timer = setTimeout(stop, limit);
  transfer.signal.addEventListener('abort', stop);
  if (transfer.signal.aborted) stop();

  function onProgress(bytes: number): void {
    clearTimeout(timer);
    timer = setTimeout(stop, limit);
    transfer.onProgress(bytes);
  }

  try {
    return await move({ ...transfer, signal: controller.signal, onProgress });
  } catch (error) {
    throw error instanceof StorageError ? error : new ApiError('noConnection');
  } finally {
    clearTimeout(timer);
    transfer.signal.removeEventListener('abort', stop);
  }
}

export function createTransfers(http: Http, credentials: Credentials): Transfers {
  return (name, call, move) =>
    credentials.authorized(async (token) => {
      const { signal, onProgress } = call;
      const request = {
        url: http.urlOf(name, call),
        headers: { authorization: `Bearer ${token}` },
      };
      const limit = STALL_MS[routes[name].method === 'GET' ? 'download' : 'upload'];
      const reply = await untilStalled({ ...request, signal, onProgress }, limit, move);
      if (reply.status === 401) throw new ApiError('unauthenticated');
      return reply;
    });
}
