import {
  pathOf,
  routes,
  tokenTransportHeader,
  type Call,
  type Reply,
  type Route,
  type RouteName,
} from '@textbook/contract';
import axios from 'axios';
import type { TokenVault } from '@/platform/tokenVault.types';
import { ApiError, errorFromReply } from './ApiError';

/** A `Call` to a route that is known only at run time. */
export interface AnyCall {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

export interface Http {
  send<Name extends RouteName>(
    name: Name,
    call: Call<Name> | AnyCall,
    options?: { token?: string; signal?: AbortSignal },
  ): Promise<Reply<Name>>;
  urlOf<Name extends RouteName>(name: Name, call: Call<Name>): string;
}

const TIMEOUT_MS = 30_000;

/** Checks a reply against the contract, so that nothing else's answer is taken for the server's. */
export function readReply<Name extends RouteName>(
  name: Name,
  status: number,
  body: unknown,
): Reply<Name> {
  if (status >= 300) throw errorFromReply(status, body);
  const { reply }: Route = routes[name];
  const parsed = reply?.safeParse(body) ?? { success: status === 204, data: undefined };
  if (!parsed.success) throw new ApiError('noConnection');
  return parsed.data as Reply<Name>;
}

export function createHttp(server: string, transport: TokenVault['transport']): Http {
  const client = axios.create({
    baseURL: server,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    headers: transport === 'cookie' ? { [tokenTransportHeader]: transport } : {},
  });
  return {
    async send(name, call, { token, signal } = {}) {
      const { params, query, body } = call as AnyCall;
      const { method } = routes[name];
      const response = await client
        .request<unknown>({
          method,
          url: pathOf(name, params),
          params: query,
          // Android adds a body of no known type to a write that has none.
          data: method === 'GET' || method === 'DELETE' ? undefined : (body ?? {}),
          headers: token ? { authorization: `Bearer ${token}` } : {},
          signal,
        })
        .catch(() => {
          throw new ApiError('noConnection');
        });
      return readReply(name, response.status, response.data);
    },
    urlOf(name, call) {
      const { params, query } = call as AnyCall;
      return client.getUri({ url: pathOf(name, params), params: query });
    },
  };
}
