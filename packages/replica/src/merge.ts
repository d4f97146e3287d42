import {
  collectionNames,
  teacherCollections,
  type Changes,
  type CollectionName,
  type Group,
} from '@textbook/contract';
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

const groupIdOf = (record: AnyRecord): string => ('groupId' in record && record.groupId) || '';

function isOrphan(write: Write, record: AnyRecord, tombstones: Tombstones): boolean {
  const parents = parentCollectionOf(write.collection);
  if (!parents) return false;
  const gone = (collection: CollectionName, key: string): boolean =>
    tombstones.has(nameOf({ collection, parent: NO_PARENT, key }));
  return gone(parents, write.parent) || gone('groups', groupIdOf(record));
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
      .filter((record) => groupIdOf(record) === key)
      .map((record) => ({ ...writeOf(name, record), record: null }));
  });
}

const groupIn = (tables: Tables, id: string): Group | undefined =>
  tables.groups[NO_PARENT]?.[id] as Group | undefined;

/** Those of `groups` that the user has just come to teach, or no longer teaches. */
function changedHands(tables: Tables, groups: Group[] = []): Group[] {
  return groups.filter(({ id, stamp, teaches }) => {
    const held = groupIn(tables, id);
    return held && held.stamp < stamp && held.teaches !== teaches;
  });
}

/** Whether only its group's teacher is sent this record, or this much of it. */
function isTeachersView(collection: CollectionName, record: AnyRecord): boolean {
  if (collection === 'members') return 'status' in record;
  if (collection === 'posts') return 'scheduledFor' in record && record.scheduledFor !== null;
  return teacherCollections.some((name) => name === collection);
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
  // A group that changes hands is seen otherwise, so what was held of it goes, to be fetched again.
  const handed = changedHands(before, changes.groups);
  const outdated = handed.flatMap((group) => cascade(before, writeOf('groups', group)));
  const tables = applyWrites(before, outdated);
  const isMemberOf = (groupId: string): boolean =>
    (handed.find(({ id }) => id === groupId) ?? groupIn(tables, groupId))?.teaches === false;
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
      // A reply that was on its way during a hand-over.
      if (isTeachersView(collection, record) && isMemberOf(groupIdOf(record))) continue;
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
