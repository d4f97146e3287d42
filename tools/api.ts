import { randomUUID } from 'node:crypto';
import {
  pathOf,
  routes,
  type Call,
  type Material,
  type MaterialDetails,
  type Reply,
  type RouteName,
} from '@textbook/contract';
import axios, { type AxiosRequestConfig } from 'axios';

/** A server's public API as one user, for seeding it. A refusal is thrown. */
export interface Api {
  call<Name extends RouteName>(route: Name, call?: Call<Name>): Promise<Reply<Name>>;
  upload(pdf: Uint8Array, details: MaterialDetails): Promise<Material>;
}

/** Written by hand, because under Jest `FormData` is React Native's. */
function multipart(fields: Record<string, string>, pdf: Uint8Array): AxiosRequestConfig {
  const boundary = randomUUID();
  const part = (name: string): string =>
    `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const texts = Object.entries(fields).map(([name, value]) => `${part(name)}\r\n\r\n${value}\r\n`);
  const head = `${texts.join('')}${part('file')}; filename="book.pdf"\r\nContent-Type: application/pdf\r\n\r\n`;
  return {
    data: Buffer.concat([Buffer.from(head), pdf, Buffer.from(`\r\n--${boundary}--\r\n`)]),
    headers: { 'content-type': `multipart/form-data; boundary=${boundary}` },
  };
}

export function connect(baseURL: string, accessToken?: string): Api {
  async function send<Result>(route: RouteName, request: AxiosRequestConfig): Promise<Result> {
    const { status, data } = await axios<Result>({
      baseURL,
      method: routes[route].method,
      url: routes[route].path,
      proxy: false,
      validateStatus: null,
      ...request,
      headers: {
        authorization: accessToken && `Bearer ${accessToken}`,
        'content-type': request.data ? 'application/json' : false,
        ...request.headers,
      },
    });
    if (status >= 400) throw new Error(`${route} answered ${status}: ${JSON.stringify(data)}`);
    return data;
  }

  return {
    call: (route, call) =>
      send(route, { url: pathOf(route, call?.params), params: call?.query, data: call?.body }),
    upload: (pdf, { groupIds, ...texts }) =>
      send('uploadMaterial', multipart({ ...texts, groupIds: JSON.stringify(groupIds) }, pdf)),
  };
}
