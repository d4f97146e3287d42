import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { CollectionName, RecordOf } from '@textbook/contract';
import { showsPreview } from '../outbox/entry';
import type { AccountState } from '../store';
import {
  applyWrites,
  listChanges,
  NO_PARENT,
  writeOf,
  type Bucket,
  type NestedCollection,
} from './tables';

/** Nested collections are read by parent: a group, post, thread, assessment or material. */
export type ParentOf<Name extends CollectionName> = Name extends NestedCollection
  ? [parent: string]
  : [];

const selectPreviews = createSelector([(state: AccountState) => state.outbox], (outbox) =>
  outbox
    .filter(showsPreview)
    .flatMap(({ preview }) => listChanges(preview ?? {}))
    .map(([collection, record]) => writeOf(collection, record)),
);

/** The server's records with the outbox's previews over them. */
const selectVisible = createSelector(
  [(state: AccountState) => state.records, selectPreviews],
  (records, previews) => applyWrites(records, previews),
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
