import { randomUUID } from 'node:crypto';
import {
  pathOf,
  routes,
  type Call,
  type Group,
  type Material,
  type MaterialDetails,
  type Reply,
  type Role,
  type RouteName,
} from '@textbook/contract';
import axios, { type AxiosRequestConfig } from 'axios';

export const PASSWORD = 'correct horse battery';

/** Someone with an account, who acts through the real API. */
export interface Person {
  id: string;
  name: string;
  email: string;
  password: string;
  call<Name extends RouteName>(route: Name, call?: Call<Name>): Promise<Reply<Name>>;
  upload(pdf: Uint8Array, details?: Partial<MaterialDetails>): Promise<Material>;
}

/** Seeds a server. Every address is new, so tests share one server without meeting. */
export class School {
  url: string;

  constructor(url: string) {
    this.url = url;
  }

  newEmail() {
    return `${randomUUID().slice(0, 8)}@school.test`;
  }

  teacher(name = 'Marta Rivera') {
    return this.signUp('teacher', name);
  }

  student(name = 'Ana Ruiz') {
    return this.signUp('student', name);
  }

  /** A group that the members have joined. */
  async group(
    teacher: Person,
    members: Person[] = [],
    details: Partial<Pick<Group, 'name' | 'subject' | 'term'>> = {},
  ) {
    const body = { name: 'Biology 2B', subject: 'Biology', term: 'Spring', ...details };
    const group = await teacher.call('createGroup', { body });
    for (const member of members)
      await member.call('joinGroup', { body: { code: group.joinCode! } });
    return group;
  }

  private async signUp(role: Role, name: string): Promise<Person> {
    const credentials = { email: this.newEmail(), password: PASSWORD };
    const { user, accessToken } = await this.send('signUp', {
      data: { ...credentials, role, displayName: name },
    });
    const authorization = `Bearer ${accessToken}`;
    return {
      id: user.id,
      name,
      ...credentials,
      call: (route, { params, query, body } = {} as never) =>
        this.send(route, {
          url: pathOf(route, params),
          params: query,
          data: body,
          headers: { authorization },
        }),
      upload: (pdf, { title = 'Biology reader', subject = 'Biology', groupIds = [] } = {}) => {
        const { data, type } = multipart(
          { title, subject, groupIds: JSON.stringify(groupIds) },
          pdf,
        );
        return this.send('uploadMaterial', {
          data,
          headers: { authorization, 'content-type': type },
        });
      },
    };
  }

  private async send(route: RouteName, request: AxiosRequestConfig) {
    const { method, path } = routes[route];
    const { status, data } = await axios({
      baseURL: this.url,
      method,
      url: path,
      proxy: false,
      validateStatus: null,
      ...request,
      headers: { 'content-type': request.data ? 'application/json' : false, ...request.headers },
    });
    if (status >= 400) throw new Error(`${route} answered ${status}: ${JSON.stringify(data)}`);
    return data;
  }
}

/** Written by hand, because under Jest `FormData` is React Native's. */
function multipart(fields: Record<string, string>, pdf: Uint8Array) {
  const boundary = randomUUID();
  const part = (name: string) => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const texts = Object.entries(fields).map(([name, value]) => `${part(name)}\r\n\r\n${value}\r\n`);
  const head = `${texts.join('')}${part('file')}; filename="book.pdf"\r\nContent-Type: application/pdf\r\n\r\n`;
  return {
    data: Buffer.concat([Buffer.from(head), pdf, Buffer.from(`\r\n--${boundary}--\r\n`)]),
    type: `multipart/form-data; boundary=${boundary}`,
  };
}
