import { collectionNames, type Changes, type Frame } from '@textbook/contract';
import { applyWrites, changesIn, emptyTables, merge } from '@textbook/replica';
import type { TestUser } from './client';

const keyOf = (record) =>
  record.id ?? `${record.groupId} ${record.assessmentId} ${record.userId ?? record.studentId}`;

/** One user's records, merged by the app's own code. */
export class Replica {
  since: string | undefined;
  pages = 0;
  private readonly user: TestUser;
  private readonly tombstones = new Map();
  private tables = emptyTables;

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
    const changes = changesIn(frame);
    if (changes) this.apply(changes);
    return !changes && frame.type !== 'ready';
  }

  state() {
    const entries = (name) =>
      Object.values(this.tables[name])
        .flatMap((bucket) => Object.values(bucket))
        .map((record) => [keyOf(record), record]);
    return Object.fromEntries(
      collectionNames.map((name) => [name, Object.fromEntries(entries(name))]),
    );
  }

  private apply(changes: Changes) {
    this.tables = applyWrites(this.tables, merge(this.tables, this.tombstones, changes));
  }
}

export const freshFetch = async (user: TestUser) => (await new Replica(user).catchUp()).state();
