import {
  collectionNames,
  type Changes,
  type CollectionName,
  type RecordOf,
} from '@textbook/contract';

export type AnyRecord = RecordOf<CollectionName>;

/** Records by key. */
export type Bucket<R = AnyRecord> = Readonly<Record<string, R>>;

/** Collection, then parent, then key. A change copies one bucket and leaves the rest identical. */
export type Tables = Readonly<Record<CollectionName, Readonly<Record<string, Bucket>>>>;

export const emptyTables = Object.fromEntries(collectionNames.map((name) => [name, {}])) as Tables;

interface Layout<R> {
  key?: keyof R;
  parent?: keyof R;
  /** The parent's collection, if deleting the parent deletes these records. */
  parentIn?: CollectionName;
}

/** Collections not listed are keyed by `id`, in one bucket. */
const layouts = {
  members: { key: 'userId', parent: 'groupId', parentIn: 'groups' },
  posts: { parent: 'groupId', parentIn: 'groups' },
  comments: { parent: 'postId', parentIn: 'posts' },
  completions: { key: 'userId', parent: 'postId', parentIn: 'posts' },
  reports: { parent: 'groupId', parentIn: 'groups' },
  messages: { parent: 'threadId', parentIn: 'threads' },
  assessments: { parent: 'groupId', parentIn: 'groups' },
  grades: { key: 'studentId', parent: 'assessmentId', parentIn: 'assessments' },
  annotations: { parent: 'materialId' },
} as const satisfies { [Name in CollectionName]?: Layout<RecordOf<Name>> };

export type NestedCollection = keyof typeof layouts;

const layoutOf: Partial<Record<CollectionName, Layout<Record<string, unknown>>>> = layouts;

export const NO_PARENT = '';

export interface Address {
  collection: CollectionName;
  parent: string;
  key: string;
}

/** A record to put at an address, or `null` to empty it. */
export interface Write extends Address {
  record: AnyRecord | null;
}

export function writeOf(collection: CollectionName, record: AnyRecord): Write {
  const { key = 'id', parent } = layoutOf[collection] ?? {};
  const fields: Record<string, unknown> = record;
  return {
    collection,
    parent: parent ? String(fields[parent]) : NO_PARENT,
    key: String(fields[key]),
    record: record.deleted ? null : record,
  };
}

/** Each record with its collection, parents first. */
export function listChanges(changes: Changes): [CollectionName, AnyRecord][] {
  return collectionNames.flatMap((name) =>
    (changes[name] ?? []).map((record): [CollectionName, AnyRecord] => [name, record]),
  );
}

export function parentCollectionOf(collection: CollectionName): CollectionName | undefined {
  return layoutOf[collection]?.parentIn;
}

export function applyWrites(tables: Tables, writes: readonly Write[]): Tables {
  if (writes.length === 0) return tables;
  const next: Record<CollectionName, Record<string, Record<string, AnyRecord>>> = { ...tables };
  for (const { collection, parent, key, record } of writes) {
    if (next[collection] === tables[collection]) next[collection] = { ...tables[collection] };
    const table = next[collection];
    let bucket = table[parent];
    // With `{}`, V8 makes a hidden class for every id, which doubles this loop's time at a start.
    if (!bucket) bucket = table[parent] = Object.create(null) as Record<string, AnyRecord>;
    else if (bucket === tables[collection][parent]) bucket = table[parent] = { ...bucket };
    if (record) bucket[key] = record;
    else delete bucket[key];
  }
  return next;
}
