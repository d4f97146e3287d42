import {
  contractVersion,
  contractVersionHeader,
  oldestServerVersion,
  pathOf,
  routes,
  tokenTransportHeader,
  type Call,
  type Reply,
  type RouteName,
} from '@textbook/contract';
import axios, { type AxiosResponse } from 'axios';
import type { TokenVault } from '@/platform/tokenVault.types';
import { ApiError } from './ApiError';
import { isJsonObject, readReply, type OnSkipped } from './readReply';
import { abortOnSilence } from './silence';

/** A `Call` to a route that is known only at run time. */
export interface AnyCall {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

interface SendOptions {
  token?: string;
  signal?: AbortSignal;
  onSkipped?: OnSkipped;
}

export interface Http {
  send<Name extends RouteName>(
    name: Name,
    call: Call<Name> | AnyCall,
    options?: SendOptions,
  ): Promise<Reply<Name>>;
  urlOf<Name extends RouteName>(name: Name, call: Call<Name>): string;
  /** The contract version of the server's last reply. */
  serverVersion(): number | undefined;
}

const MAX_SILENCE_MS = 30_000;

export const versionHeader = { [contractVersionHeader]: String(contractVersion) };

const versionOf = ({ headers }: AxiosResponse): number | undefined =>
  Number(headers[contractVersionHeader]) || undefined;

export function createHttp(server: string, vault: Pick<TokenVault, 'transport'>): Http {
  const client = axios.create({
    baseURL: server,
    validateStatus: null,
    headers: versionHeader,
  });
  let serverVersion: number | undefined;

  async function request(
    name: RouteName,
    call: AnyCall,
    { token, signal: outer }: SendOptions,
  ): Promise<AxiosResponse<unknown>> {
    const { method } = routes[name];
    // Android adds a body of no known type to a write that has none.
    const data = method === 'GET' || method === 'DELETE' ? undefined : (call.body ?? {});
    const response = await abortOnSilence(MAX_SILENCE_MS, outer, (signal, onProgress) =>
      client.request<unknown>({
        method,
        url: pathOf(name, call.params),
        params: call.query,
        data,
        headers: {
          ...(vault.transport !== 'body' && { [tokenTransportHeader]: vault.transport }),
          ...(token && { authorization: `Bearer ${token}` }),
        },
        signal,
        onUploadProgress: data === undefined ? undefined : onProgress,
        onDownloadProgress: onProgress,
      }),
    ).catch(() => {
      throw new ApiError('noConnection');
    });
    const version = versionOf(response);
    if (version && version < oldestServerVersion) throw new ApiError('serverTooOld');
    serverVersion = version ?? serverVersion;
    return response;
  }

  /** A version 1 server sends no version header, so `/health` tells it from a Wi-Fi login page. */
  async function checkServer(signal?: AbortSignal): Promise<void> {
    const response = await request('health', {}, { signal });
    if (versionOf(response)) return;
    serverVersion = undefined;
    const isOurs = routes.health.reply.safeParse(response.data).success;
    throw new ApiError(isOurs ? 'serverTooOld' : 'noConnection');
  }

  return {
    async send(name, call, options = {}) {
      // Before a write, since an old server would take an edit of one field for the whole record.
      if (!serverVersion && routes[name].method !== 'GET') await checkServer(options.signal);
      const response = await request(name, call as AnyCall, options);
      const { status, data } = response;
      if (!versionOf(response) && isJsonObject(data)) {
        await checkServer(options.signal);
        if (status < 300) throw new ApiError('noConnection');
      }
      return readReply(name, status, data, options.onSkipped);
    },
    urlOf(name, call) {
      const { params, query } = call as AnyCall;
      return client.getUri({ url: pathOf(name, params), params: query });
    },
    serverVersion: () => serverVersion,
  };
}
