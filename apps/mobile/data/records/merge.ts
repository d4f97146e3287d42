import { collectionNames, type Changes, type CollectionName } from '@textbook/contract';
import {
  applyWrites,
  holderOf,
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

// Holders are named by their children's `parent` alone, and only two keys need theirs to be unique.
function nameOf({ collection, parent, key }: Address): string {
  const scoped = collection === 'members' || collection === 'grades';
  return `${collection}/${scoped ? parent : NO_PARENT}/${key}`;
}

function isOrphan(write: Write, record: AnyRecord, tombstones: Tombstones): boolean {
  const holder = holderOf(write.collection);
  if (!holder) return false;
  const gone = (collection: CollectionName, key: string): boolean =>
    tombstones.has(nameOf({ collection, parent: NO_PARENT, key }));
  return (
    gone(holder, write.parent) || ('groupId' in record && gone('groups', record.groupId ?? ''))
  );
}

/** Deletions of all that a deleted record held. */
function cascade(tables: Tables, { collection, key }: Address): Write[] {
  return collectionNames
    .filter((name) => holderOf(name) === collection)
    .flatMap((name) =>
      Object.keys(tables[name][key] ?? {}).flatMap((child) => {
        const write = { collection: name, parent: key, key: child, record: null };
        return [write, ...cascade(tables, write)];
      }),
    );
}

/**
 * What to write so that every record ends at its latest stamp, in whatever order replies and
 * frames arrive. It notes deletions in `tombstones`.
 */
export function merge(tables: Tables, tombstones: Tombstones, changes: Changes): Write[] {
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
    } else if (record.stamp > (held?.stamp ?? '') && record.stamp > deletedAt) {
      if (isOrphan(write, record, tombstones)) continue;
      tombstones.delete(name);
      writes.push(write);
    }
  }
  const deletions = writes.filter(({ record }) => !record);
  if (deletions.length === 0) return writes;
  const merged = applyWrites(tables, writes);
  return [...writes, ...deletions.flatMap((deletion) => cascade(merged, deletion))];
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
