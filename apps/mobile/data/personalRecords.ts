import {
  personalRoutes,
  type PersonalCollection,
  type RecordOf,
  type Routes,
} from '@textbook/contract';
import type { z } from 'zod';
import type { Clock } from './clock';
import type { QueuedWrite } from './outbox/entry';
import type { Outbox } from './outbox/outbox';
import { selectAllRecords, selectRecord } from './records/selectors';
import type { AccountStore } from './store';

/** A whole record, less what is filled in on saving. A stored record will do. */
type PersonalEdit<Name extends PersonalCollection> = Omit<
  z.input<Routes[Name]['body']>['changes'][number],
  'updatedAt'
> & { id: string };

/** Annotations, slots, subjects, placements and post views: saved here first, synced later. */
export interface PersonalRecords {
  /** Adds or changes records. Saving a removed record again brings it back. */
  save<Name extends PersonalCollection>(name: Name, ...edits: PersonalEdit<Name>[]): Promise<void>;
  remove<Name extends PersonalCollection>(name: Name, ...records: RecordOf<Name>[]): Promise<void>;
}

interface Options {
  userId: string;
  store: AccountStore;
  outbox: Outbox;
  clock: Clock;
}

interface RunningPersonalRecords extends PersonalRecords {
  /** Offers the server every record held, as it is. Where the server's is later, that one stays. */
  resend(): Promise<void>;
}

const personalCollections = Object.keys(personalRoutes) as PersonalCollection[];

export function createPersonalRecords(options: Options): RunningPersonalRecords {
  const { userId, store, outbox, clock } = options;

  function queued(name: PersonalCollection, edit: { id: string; updatedAt: string }): QueuedWrite {
    // Checked here, because one bad record would get its whole batch refused.
    const body = personalRoutes[name].body.parse({ changes: [edit] });
    const records = body.changes.map((change) => ({ ...change, userId, stamp: edit.updatedAt }));
    return {
      id: `${name}/${edit.id}`,
      kind: 'edit',
      lane: name,
      route: name,
      body,
      preview: { [name]: records },
    } as QueuedWrite;
  }

  function edited(name: PersonalCollection, edit: { id: string }, deleted: boolean): QueuedWrite {
    const previous = selectRecord(store.getState(), name, edit.id);
    const change = { ...edit, deleted, updatedAt: clock.editTime(previous?.updatedAt) };
    return queued(name, change);
  }

  return {
    save: async (name, ...edits) => outbox.add(...edits.map((edit) => edited(name, edit, false))),
    remove: async (name, ...records) =>
      outbox.add(...records.map((record) => edited(name, record, true))),
    async resend() {
      // What shows includes unsent edits, so none of those is replaced by an older version.
      for (const name of personalCollections) {
        const held = selectAllRecords(store.getState(), name);
        await outbox.add(...held.map((record) => queued(name, record)));
      }
    },
  };
}
