import {
  completeMark,
  editableFields,
  editBetween,
  joinEdits,
  personalRoutes,
  type Dated,
  type Grade,
  type OfflineCollection,
  type PersonalCollection,
  type RecordOf,
  type Routes,
} from '@textbook/contract';
import type { z } from 'zod';
import type { Clock } from './clock';
import { contextOf } from './lostMarks/context';
import type { QueuedWrite } from './outbox/entry';
import type { Outbox } from './outbox/outbox';
import { selectAllRecords, selectRecord } from './records/selectors';
import type { AccountStore } from './store';

/** A whole record, less what is filled in on saving. A stored record will do. */
type Personal<Name extends PersonalCollection> = Omit<
  z.input<Routes[Name]['body']>['changes'][number],
  keyof Dated
> & { id: string };

export type GradeEdit = Pick<Grade, 'assessmentId' | 'studentId' | 'groupId'> &
  Partial<Pick<Grade, 'score' | 'status' | 'late' | 'comment'>>;

/** Edits that show at once and wait for a connection. For each field, the later change wins. */
export interface OfflineEdits {
  /** Adds personal records, or sets every field of those that exist. */
  save<Name extends PersonalCollection>(name: Name, ...records: Personal<Name>[]): Promise<void>;
  /** Changes the fields of `after` that differ from `before`, the record as the user saw it. */
  update<Name extends PersonalCollection>(
    name: Name,
    before: Personal<Name>,
    after: Partial<Personal<Name>>,
  ): Promise<void>;
  remove<Name extends PersonalCollection>(name: Name, ...records: RecordOf<Name>[]): Promise<void>;
  /** Undoes `remove`. */
  restore<Name extends PersonalCollection>(name: Name, ...records: RecordOf<Name>[]): Promise<void>;
  /** Sets the score or status, the late flag and the comment, whichever each edit gives. */
  saveGrades(...edits: GradeEdit[]): Promise<void>;
}

interface Options {
  userId: string;
  store: AccountStore;
  outbox: Outbox;
  clock: Clock;
}

interface RunningOfflineEdits extends OfflineEdits {
  /** Offers the server every personal record held, with the times of its fields. */
  resend(): Promise<void>;
}

type Values = Record<string, unknown>;

const personalCollections = Object.keys(personalRoutes) as PersonalCollection[];

/** The id of a grade's write in the outbox. */
export const gradeKey = (assessmentId: string, studentId: string): string =>
  `grade/${assessmentId}/${studentId}`;

export function createOfflineEdits(options: Options): RunningOfflineEdits {
  const { userId, store, outbox, clock } = options;

  const unsentBody = (id: string): unknown =>
    store.getState().outbox.find((entry) => entry.id === id)?.body;

  /**
   * Dates the `touched` fields, later than the record that shows, and adds those of an unsent edit
   * with their own times. If that one is in flight, sending its fields again changes nothing.
   */
  function dated(
    name: OfflineCollection,
    values: Values,
    touched: readonly string[],
    { shown, unsent }: { shown?: Dated; unsent?: Dated },
  ): Values & Dated {
    const previous = [shown, unsent].map((version) => version?.updatedAt ?? '');
    const updatedAt = clock.editTime(previous.sort().at(-1));
    const fieldTimes = Object.fromEntries(touched.map((field) => [field, updatedAt]));
    const edit: Values & Dated = { ...values, updatedAt, fieldTimes };
    return joinEdits<Values & Dated>(name, unsent as Values & Dated, edit);
  }

  function personalWrite(name: PersonalCollection, edit: Values): QueuedWrite {
    // Checked here, because one bad record would get its whole batch refused.
    const body = personalRoutes[name].body.parse({ changes: [edit] });
    const records = body.changes.map((change) => ({ ...change, userId, stamp: '' }));
    const id = `${name}/${String(edit.id)}`;
    const preview = { [name]: records };
    return { id, kind: 'edit', lane: name, route: name, body, preview } as QueuedWrite;
  }

  function personalEdit(
    name: PersonalCollection,
    record: { id: string },
    touched: readonly string[],
    deleted = false,
  ): QueuedWrite {
    const shown = selectRecord(store.getState(), name, record.id);
    const queued = unsentBody(`${name}/${record.id}`) as { changes: Dated[] } | undefined;
    // Parsed first, so that fields which were left out have their defaults.
    const [values] = personalRoutes[name].body.parse({
      changes: [{ ...record, deleted, updatedAt: clock.now().toISOString() }],
    }).changes;
    const earlier = { shown, unsent: queued?.changes[0] };
    return personalWrite(name, dated(name, { ...values }, [...touched, 'deleted'], earlier));
  }

  function gradeEdit({ assessmentId, studentId, groupId, ...given }: GradeEdit): QueuedWrite {
    const values = completeMark(given);
    const id = gradeKey(assessmentId, studentId);
    const body = dated('grades', values, Object.keys(values), {
      shown: selectRecord(store.getState(), 'grades', studentId, assessmentId),
      unsent: unsentBody(id) as Dated | undefined,
    });
    const blank = { assessmentId, studentId, groupId, score: null, comment: '', deleted: false };
    return {
      id,
      kind: 'edit',
      lane: assessmentId,
      route: 'putGrade',
      params: { id: assessmentId, studentId },
      body,
      preview: { grades: [{ ...blank, ...body, stamp: '' }] },
      context: contextOf(store.getState(), blank),
    } as QueuedWrite;
  }

  return {
    save: async (name, ...records) =>
      outbox.add(...records.map((record) => personalEdit(name, record, editableFields(name)))),
    async update(name, before, after) {
      const changed = editBetween<object>(before, after);
      const touched = editableFields(name).filter((field) => field in changed);
      if (touched.length > 0)
        await outbox.add(personalEdit(name, { ...before, ...after }, touched));
    },
    remove: async (name, ...records) =>
      outbox.add(...records.map((record) => personalEdit(name, record, [], true))),
    restore: async (name, ...records) =>
      outbox.add(...records.map((record) => personalEdit(name, record, []))),
    saveGrades: async (...edits) => outbox.add(...edits.map(gradeEdit)),
    async resend() {
      // What shows includes unsent edits, so none of those is replaced by an older version.
      for (const name of personalCollections) {
        const shown = selectAllRecords(store.getState(), name);
        // An earlier release took some texts that the server now refuses.
        const valid = shown.filter(
          (record) => personalRoutes[name].body.safeParse({ changes: [record] }).success,
        );
        await outbox.add(...valid.map((record) => personalWrite(name, record)));
      }
    },
  };
}
