import { collectionNames, type Changes, type CollectionName, type Group } from '@textbook/contract';
import {
  applyWrites,
  parentCollectionOf,
  listChanges,
  NO_PARENT,
  writeOf,
  type Address,
  type AnyRecord,
  type Tables,
  type Write,
} from './tables';

/**
 * The stamps of deletions, so that a slow reply cannot revive what a faster frame deleted.
 * Only requests in flight can be that late, so these need not outlive the process.
 */
export type Tombstones = Map<string, string>;

/** Names a tombstone. Ids are unique alone; a key that names a person is so only within its parent. */
function nameOf({ collection, parent, key }: Address): string {
  const scoped = ['members', 'grades', 'completions'].includes(collection);
  return `${collection}/${scoped ? parent : NO_PARENT}/${key}`;
}

function isOrphan(write: Write, record: AnyRecord, tombstones: Tombstones): boolean {
  const parents = parentCollectionOf(write.collection);
  if (!parents) return false;
  const gone = (collection: CollectionName, key: string): boolean =>
    tombstones.has(nameOf({ collection, parent: NO_PARENT, key }));
  return (
    gone(parents, write.parent) || ('groupId' in record && gone('groups', record.groupId ?? ''))
  );
}

/** Deletions of all that belongs to a deleted record. */
function cascade(tables: Tables, { collection, key }: Address): Write[] {
  return collectionNames.flatMap((name) => {
    const parents = parentCollectionOf(name);
    if (parents === collection)
      return Object.keys(tables[name][key] ?? {}).map((child) => ({
        collection: name,
        parent: key,
        key: child,
        record: null,
      }));
    if (collection !== 'groups' || !parents) return [];
    // By `groupId`, since a group that is held in part can have comments without their post.
    return Object.values(tables[name])
      .flatMap((bucket) => Object.values(bucket))
      .filter((record) => 'groupId' in record && record.groupId === key)
      .map((record) => ({ ...writeOf(name, record), record: null }));
  });
}

/** A group that changes hands is seen otherwise, so what was held of it goes, to be fetched again. */
function outdatedByHandOver(tables: Tables, { groups = [] }: Changes): Write[] {
  return groups.flatMap((group) => {
    const write = writeOf('groups', group);
    const held = tables.groups[NO_PARENT]?.[group.id] as Group | undefined;
    const changedHands = held && held.stamp < group.stamp && held.teaches !== group.teaches;
    return changedHands ? cascade(tables, write) : [];
  });
}

/**
 * What to write so that every record ends at its latest stamp, in whatever order replies and
 * frames arrive. It notes deletions in `tombstones`. With `replaceEqual` a record also replaces one
 * with the same stamp, which may lack the fields of a newer contract.
 */
export function merge(
  before: Tables,
  tombstones: Tombstones,
  changes: Changes,
  { replaceEqual = false } = {},
): Write[] {
  const outdated = outdatedByHandOver(before, changes);
  const tables = applyWrites(before, outdated);
  const writes: Write[] = [];
  for (const [collection, record] of listChanges(changes)) {
    const write = writeOf(collection, record);
    const name = nameOf(write);
    const held = tables[collection][write.parent]?.[write.key];
    const deletedAt = tombstones.get(name) ?? '';
    if (record.deleted) {
      if (held && held.stamp > record.stamp) continue;
      if (record.stamp > deletedAt) tombstones.set(name, record.stamp);
      writes.push(write);
    } else {
      const isNewer =
        record.stamp > (held?.stamp ?? '') || (replaceEqual && record.stamp === held?.stamp);
      if (!isNewer || record.stamp <= deletedAt || isOrphan(write, record, tombstones)) continue;
      tombstones.delete(name);
      writes.push(write);
    }
  }
  const deletions = writes.filter(({ record }) => !record);
  if (deletions.length === 0) return [...outdated, ...writes];
  const merged = applyWrites(tables, writes);
  return [...outdated, ...writes, ...deletions.flatMap((deletion) => cascade(merged, deletion))];
}

/** Empties each address that still holds the very record that it held in `earlier`. */
export function removalsOf(tables: Tables, earlier: Tables): Write[] {
  return collectionNames.flatMap((collection) =>
    Object.entries(earlier[collection]).flatMap(([parent, bucket]) =>
      Object.keys(bucket)
        .filter((key) => bucket[key] === tables[collection][parent]?.[key])
        .map((key) => ({ collection, parent, key, record: null })),
    ),
  );
}
