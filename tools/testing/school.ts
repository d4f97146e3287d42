import { randomUUID } from 'node:crypto';
import type { Group, Role } from '@textbook/contract';
import { signUp, TestUser } from '@textbook/server/testing/client';

/** Someone with an account, who acts through the real API. */
export class Person extends TestUser {
  get name() {
    return this.displayName;
  }

  override upload(...[pdf, details]: Parameters<TestUser['upload']>) {
    return super.upload(pdf, { title: 'Biology reader', ...details });
  }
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
    const group = await teacher.createGroup({ term: 'Spring', ...details });
    for (const member of members) await member.join(group);
    return group;
  }

  private async signUp(role: Role, displayName: string) {
    const { tokens } = await signUp(this.url, role, { displayName, email: this.newEmail() });
    return new Person(this.url, tokens);
  }
}
