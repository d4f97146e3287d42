import {
  pathOf,
  routes,
  type Call,
  type Material,
  type MaterialDetails,
  type Reply,
  type RouteName,
  type User,
} from '@textbook/contract';

/** The server's public API, as one user. */
export interface Api {
  call<Name extends RouteName>(name: Name, call: Call<Name>): Promise<Reply<Name>>;
  upload(details: MaterialDetails, pdf: Uint8Array): Promise<Material>;
}

export type Person = User & Api;

export function connect(address: string, accessToken = ''): Api {
  async function send<Result>(name: RouteName, path: string, body?: unknown): Promise<Result> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(new URL(path, address), {
      method: routes[name].method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!reply.ok) throw new Error(`${name} was refused: ${await reply.text()}`);
    return (reply.status === 204 ? undefined : await reply.json()) as Result;
  }

  return {
    call(name, { params, query, body }) {
      const search = new URLSearchParams(query as Record<string, string> | undefined);
      return send(name, `${pathOf(name, params)}?${search}`, body);
    },
    upload({ title, subject, groupIds }, pdf) {
      const form = new FormData();
      form.append('title', title);
      form.append('subject', subject);
      form.append('groupIds', JSON.stringify(groupIds));
      form.append('file', new Blob([new Uint8Array(pdf)]), 'material.pdf');
      return send('uploadMaterial', pathOf('uploadMaterial'), form);
    },
  };
}
