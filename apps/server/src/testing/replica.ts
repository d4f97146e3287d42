import { collectionNames, type Changes, type Frame } from '@textbook/contract';
import type { TestUser } from './client';

const keyOf = (record) =>
  record.id ?? `${record.groupId} ${record.assessmentId} ${record.userId ?? record.studentId}`;

/** The least that a device does with changes: the later stamp wins, and holders take their contents. */
export class Replica {
  since: string | undefined;
  pages = 0;
  private readonly user: TestUser;
  private readonly records = Object.fromEntries(collectionNames.map((name) => [name, new Map()]));

  constructor(user: TestUser) {
    this.user = user;
  }

  async catchUp(betweenPages?: () => Promise<unknown>) {
    for (let cursor; ;) {
      const page = await this.user.call('getChanges', { query: { since: this.since, cursor } });
      this.pages++;
      this.apply(page);
      if (!page.next) return ((this.since = page.since), this);
      cursor = page.next;
      await betweenPages?.();
    }
  }

  /** Gives whether the frame calls for a catch-up. */
  hear(frame: Frame) {
    if (frame.type === 'changed') this.apply(frame.changes);
    if ('post' in frame) this.apply({ posts: [frame.post] });
    if ('comment' in frame) this.apply({ comments: [frame.comment] });
    if ('message' in frame) this.apply({ threads: [frame.thread], messages: [frame.message] });
    return frame.type === 'stale' || frame.type === 'material.shared';
  }

  state() {
    const live = (name) => [...this.records[name]].filter(([, record]) => !record.deleted);
    return Object.fromEntries(
      collectionNames.map((name) => [name, Object.fromEntries(live(name))]),
    );
  }

  private apply(changes: Changes) {
    for (const name of collectionNames) {
      for (const record of changes[name] ?? []) {
        const held = this.records[name].get(keyOf(record));
        if (held?.stamp >= record.stamp) continue;
        this.records[name].set(keyOf(record), record);
        if (!record.deleted) continue;
        if (name === 'groups')
          this.drop('groupId', record.id, 'members posts comments assessments grades');
        if (name === 'posts') this.drop('postId', record.id, 'comments');
        if (name === 'assessments') this.drop('assessmentId', record.id, 'grades');
      }
    }
  }

  private drop(field: string, id: string, names: string) {
    for (const records of names.split(' ').map((name) => this.records[name])) {
      for (const [key, record] of records) if (record[field] === id) records.delete(key);
    }
  }
}

export const freshFetch = async (user: TestUser) => (await new Replica(user).catchUp()).state();
