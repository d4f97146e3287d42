import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  errorReply,
  pathOf,
  routes,
  type Call,
  type ErrorCode,
  type Group,
  type Material,
  type Reply,
  type Role,
  type Route,
  type RouteName,
  type Tokens,
} from '@textbook/contract';
import { openSocket } from './socket';

export const PASSWORD = 'correct horse';

export class ApiRefusal extends Error {
  readonly status: number;
  readonly code: ErrorCode;

  constructor(status: number, body: unknown) {
    const { code, message } = errorReply.parse(body);
    super(message);
    this.status = status;
    this.code = code;
  }
}

interface Input {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
}

/** The bare reply of a route. */
export function send(url: string, name: RouteName, { params, query, body, headers }: Input = {}) {
  const target = new URL(pathOf(name, params), url);
  for (const [key, value] of Object.entries(query ?? {})) {
    if (value !== undefined && value !== null) target.searchParams.set(key, String(value));
  }
  const json = body !== undefined && !(body instanceof FormData);
  return fetch(target.href, {
    method: routes[name].method,
    headers: { ...(json && { 'content-type': 'application/json' }), ...headers },
    body: json ? JSON.stringify(body) : (body as FormData | undefined),
  });
}

/** Calls a route. It fails on a reply with any field that the contract lacks, or the reverse. */
export async function call<Name extends RouteName>(url: string, name: Name, input?: Input) {
  const response = await send(url, name, input);
  if (!response.ok) throw new ApiRefusal(response.status, await response.json());
  const { reply }: Route = routes[name];
  if (!reply) return void (await response.arrayBuffer()) as Reply<Name>;
  // Under Jest, `response.json()` gives objects of another realm, which never compare equal.
  const body = JSON.parse(await response.text());
  deepStrictEqual(body, reply.parse(body));
  return body as Reply<Name>;
}

export function uploadForm(pdf: Uint8Array, fields: Record<string, unknown> = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append('file', new Blob([pdf as Uint8Array<ArrayBuffer>]), 'book.pdf');
  return form;
}

/** One sign-in. Set `url` to talk to another server of the same school. */
export class TestUser {
  url: string;
  tokens: Tokens;
  readonly id: string;
  readonly email: string;
  readonly displayName: string;
  readonly password = PASSWORD;

  constructor(url: string, tokens: Tokens) {
    this.url = url;
    this.tokens = tokens;
    ({ id: this.id, email: this.email, displayName: this.displayName } = tokens.user);
  }

  private signed(input: Input = {}): Input {
    const authorization = `Bearer ${this.tokens.accessToken}`;
    return { ...input, headers: { authorization, ...input.headers } };
  }

  /** Gives the reply, or throws `ApiRefusal`. */
  call<Name extends RouteName>(name: Name, input?: Call<Name> | { body: FormData }) {
    return call(this.url, name, this.signed(input as Input));
  }

  /** Gives the `Response`, as for a download. */
  send(name: RouteName, input?: Input) {
    return send(this.url, name, this.signed(input));
  }

  /** Resolves once the socket is ready. */
  async listen() {
    const socket = openSocket(this.url, this.tokens.accessToken);
    await socket.next('ready');
    return socket;
  }

  createGroup(details: Partial<Pick<Group, 'name' | 'subject' | 'term'>> = {}) {
    const body = { name: 'Biology 2B', subject: 'Biology', term: 'Spring 2027', ...details };
    return this.call('createGroup', { body });
  }

  join(group: Group) {
    return this.call('joinGroup', { body: { code: group.joinCode ?? '' } });
  }

  async post(group: { id: string }, body: string, more: Partial<Call<'createPost'>['body']> = {}) {
    const posts = await this.call('createPost', { body: { body, groupIds: [group.id], ...more } });
    return posts.items[0]!;
  }

  comment(post: { id: string }, body: string, more: Partial<Call<'addComment'>['body']> = {}) {
    return this.call('addComment', { params: { id: post.id }, body: { body, ...more } });
  }

  /** Resolves as soon as the material is shared. Follow with `indexed` to search it. */
  upload(
    pdf: Uint8Array,
    details: Partial<Pick<Material, 'id' | 'title' | 'subject' | 'groupIds'>> = {},
  ) {
    const fields = { title: 'The Living World', subject: 'Biology', groupIds: [], ...details };
    return this.call('uploadMaterial', { body: uploadForm(pdf, fields) });
  }

  replaceFile({ id }: { id: string }, pdf: Uint8Array) {
    const input = this.signed({ params: { id }, body: uploadForm(pdf) });
    return call(this.url, 'replaceMaterialFile', input);
  }

  /** Waits until the material is no longer `pending`. */
  async indexed({ id }: { id: string }): Promise<Material> {
    const material = await this.call('getMaterial', { params: { id } });
    return material.processing === 'pending'
      ? sleep(50).then(() => this.indexed({ id }))
      : material;
  }
}

export async function signUp(
  url: string,
  role: Role,
  details: { displayName?: string; email?: string; teacherCode?: string } = {},
) {
  const displayName = role === 'teacher' ? 'Marta Ruiz' : 'Ana Díaz';
  const email = `${role}.${randomUUID().slice(0, 8)}@school.example`;
  const body = { role, displayName, email, password: PASSWORD, ...details };
  return new TestUser(url, await call(url, 'signUp', { body }));
}

/** Another device of the same user. */
export async function signIn(url: string, { email }: { email: string }, password = PASSWORD) {
  return new TestUser(url, await call(url, 'signIn', { body: { email, password } }));
}

/** A teacher, their group "Biology 2B", and students with these names in it. */
export async function seedClass(url: string, names = ['Ana Díaz', 'Ben Okafor']) {
  const teacher = await signUp(url, 'teacher');
  const group = await teacher.createGroup();
  const students: TestUser[] = [];
  for (const displayName of names) {
    const student = await signUp(url, 'student', { displayName });
    await student.join(group);
    students.push(student);
  }
  return { teacher, group, students };
}
