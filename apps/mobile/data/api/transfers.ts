import { routes, type Call, type RouteName } from '@textbook/contract';
import { StorageError, type Transfer, type TransferReply } from '@/platform/transfer';
import { ApiError } from './ApiError';
import type { Credentials } from './credentials';
import { versionHeader, type Http } from './http';
import { abortOnSilence } from './silence';

/** An upload is given longer, since after its last byte the server checks the file. */
const MAX_SILENCE_MS = { download: 30_000, upload: 120_000 };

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

export function createTransfers(http: Http, credentials: Credentials): Transfers {
  return (name, call, move) =>
    credentials.authorized(async (token) => {
      const request = {
        url: http.urlOf(name, call),
        headers: { ...versionHeader, authorization: `Bearer ${token}` },
      };
      const limit = MAX_SILENCE_MS[routes[name].method === 'GET' ? 'download' : 'upload'];
      const reply = await abortOnSilence(limit, call.signal, (signal, onProgress) =>
        move({
          ...request,
          signal,
          onProgress(bytes) {
            onProgress();
            call.onProgress(bytes);
          },
        }),
      ).catch((error: unknown) => {
        throw error instanceof StorageError ? error : new ApiError('noConnection');
      });
      if (reply.status === 401) throw new ApiError('unauthenticated');
      if (reply.status === 426) throw new ApiError('appTooOld');
      return reply;
    });
}
