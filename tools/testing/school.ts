import { randomUUID } from 'node:crypto';
import type { Group, Material, MaterialDetails, Role } from '@textbook/contract';
import { connect, type Api } from '../api';

export const PASSWORD = 'correct horse battery';

/** Someone with an account, who acts through the real API. */
export interface Person {
  id: string;
  name: string;
  email: string;
  password: string;
  call: Api['call'];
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
    const body = { ...credentials, role, displayName: name };
    const { user, accessToken } = await connect(this.url).call('signUp', { body });
    const { call, upload } = connect(this.url, accessToken);
    const usual = { title: 'Biology reader', subject: 'Biology', groupIds: [] };
    return {
      id: user.id,
      name,
      ...credentials,
      call,
      upload: (pdf, details) => upload(pdf, { ...usual, ...details }),
    };
  }
}
