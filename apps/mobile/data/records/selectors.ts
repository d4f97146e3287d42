import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  mergeEdit,
  withTimesUpTo,
  type CollectionName,
  type OfflineCollection,
  type RecordOf,
} from '@textbook/contract';
import {
  applyWrites,
  listChanges,
  NO_PARENT,
  writeOf,
  type AnyRecord,
  type Bucket,
  type NestedCollection,
  type Tables,
} from '@textbook/replica';
import { MAX_CLOCK_SKEW_MS } from '../clock';
import { showsPreview, type OutboxEntry } from '../outbox/entry';
import type { AccountState } from '../store';

/** Nested collections are read by parent: a group, post, thread, assessment or material. */
export type ParentOf<Name extends CollectionName> = Name extends NestedCollection
  ? [parent: string]
  : [];

const LONG_AGO = new Date(0).toISOString();

/** A record as it will be once the server has a queued write. Memoised, so that its row stays put. */
const overlay = weakMapMemoize(
  (name: CollectionName, held: AnyRecord | undefined, preview: AnyRecord, fields?: string[]) => {
    if (!held) return preview;
    if ('updatedAt' in held && 'updatedAt' in preview) {
      // As on the server, any edit beats a time that a fast clock gave.
      const limit = new Date(Date.parse(preview.updatedAt) + MAX_CLOCK_SKEW_MS).toISOString();
      return mergeEdit(name as OfflineCollection, withTimesUpTo(held, limit, LONG_AGO), preview);
    }
    if (!fields) return preview;
    const changed = Object.entries(preview).filter(([field]) => fields.includes(field));
    return { ...held, ...Object.fromEntries(changed) };
  },
);

function withPreviews(records: Tables, outbox: readonly OutboxEntry[]): Tables {
  const writes = outbox.filter(showsPreview).flatMap(({ preview = {}, fields }) =>
    listChanges(preview).map(([name, record]) => {
      const { parent, key } = writeOf(name, record);
      return writeOf(name, overlay(name, records[name][parent]?.[key], record, fields));
    }),
  );
  return applyWrites(records, writes);
}

/** The server's records with the outbox's previews over them. */
const selectVisible = createSelector(
  [(state: AccountState) => state.records, (state: AccountState) => state.outbox],
  withPreviews,
  { devModeChecks: { identityFunctionCheck: 'never', inputStabilityCheck: 'never' } },
);

const emptyBucket: Bucket<never> = {};
const valuesOf = weakMapMemoize((bucket: Bucket) => Object.values(bucket));
const allValuesOf = weakMapMemoize((table: Record<string, Bucket>) =>
  Object.values(table).flatMap((bucket) => valuesOf(bucket)),
);

/** Every bucket of a collection, by parent. */
export function selectTable<Name extends CollectionName>(
  state: AccountState,
  name: Name,
): Readonly<Record<string, Bucket<RecordOf<Name>>>> {
  return selectVisible(state)[name] as Record<string, Bucket<RecordOf<Name>>>;
}

export function selectByKey<Name extends CollectionName>(
  state: AccountState,
  name: Name,
  ...[parent]: ParentOf<Name>
): Bucket<RecordOf<Name>> {
  return selectTable(state, name)[parent ?? NO_PARENT] ?? emptyBucket;
}

export function selectRecords<Name extends CollectionName>(
  state: AccountState,
  name: Name,
  ...parent: ParentOf<Name>
): readonly RecordOf<Name>[] {
  return valuesOf(selectByKey(state, name, ...parent)) as RecordOf<Name>[];
}

export function selectAllRecords<Name extends CollectionName>(
  state: AccountState,
  name: Name,
): readonly RecordOf<Name>[] {
  return allValuesOf(selectTable(state, name)) as RecordOf<Name>[];
}

/** Without `parent` it looks under each, which suits all but members and grades. */
export function selectRecord<Name extends CollectionName>(
  state: AccountState,
  name: Name,
  key: string,
  parent?: string,
): RecordOf<Name> | undefined {
  const table = selectTable(state, name);
  const bucket = parent ? table[parent] : Object.values(table).find((each) => key in each);
  return bucket?.[key];
}
