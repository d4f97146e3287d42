import { groupBy, type PersonalCollection, type RecordOf } from '@textbook/contract';
import { PageLimit } from '../../db/paging';
import { together } from '../../db/pipeline';
import { countRows } from '../../db/rows';
import type { Write } from '../../db/writer';
import type { Context } from '../../http/handler';
import type { List } from '../../http/lists';
import { checkLimit } from '../../refusal';
import { isNews } from '../../sync/collection';
import { applyEdits } from '../../sync/offlineEdits';
import { limitPersonalBytes } from '../throttles';
import { personalCollections, rowsOf, toRow } from './collections';

type SyncContext = Context<PersonalCollection>;

/** The edits to each record, by its id. */
type Edits<Item> = Map<string, [Item, ...Item[]]>;

const RECORDS_PER_PAGE = 2000;
const MAX_CHARACTERS_PER_WRITE = 150_000;

/** A batch can be megabytes. Saved in parts, it holds up no other write for long. */
function* inParts<Item extends { id: string }>(batch: Item[]): Generator<Edits<Item>> {
  let [part, size]: [Edits<Item>, number] = [new Map(), 0];
  for (const [id, edits] of groupBy(batch, (edit) => edit.id)) {
    part.set(id, edits);
    size += JSON.stringify(edits).length;
    if (size < MAX_CHARACTERS_PER_WRITE) continue;
    yield part;
    [part, size] = [new Map(), 0];
  }
  if (part.size > 0) yield part;
}

/** A seen-mark has no fields, and so costs no query for its size. */
function liveBytes(rows: { fields: object; deleted: boolean }[]): number {
  const live = rows.filter(({ fields, deleted }) => !deleted && Object.keys(fields).length > 0);
  return live.reduce((sum, { fields }) => sum + Buffer.byteLength(JSON.stringify(fields)), 0);
}

/** Gives the record that then stands for each edit. */
async function saveEdits<Name extends PersonalCollection>(
  write: Write,
  name: Name,
  edits: Edits<RecordOf<Name>>,
  { viewer, settings }: SyncContext,
): Promise<RecordOf<Name>[]> {
  const collection = personalCollections[name];
  const own = rowsOf(write.db, viewer.id, name);
  const rows = await own
    .selectAll()
    .where('id', 'in', [...edits.keys()])
    .execute();
  const held = new Map(rows.map((row) => [row.id, collection.view(row)]));

  const merged = [...edits].map(([id, some]) => applyEdits(write, name, held.get(id), some));
  const changed = merged
    .filter((record) => record !== held.get(record.id))
    .map((record) => toRow(viewer.id, name, record));
  const replaced = rows.filter((row) => changed.some(({ id }) => id === row.id));
  const growth = liveBytes(changed) - liveBytes(replaced);
  const [, , count] = await together(
    limitPersonalBytes(write, viewer.id, growth, settings.limits),
    collection.putAll(write, changed),
    edits.size > held.size ? countRows(own) : 0,
  );
  checkLimit(count, settings.limits.personalRecordsPerUser, `${name} for one person`);
  for (const row of changed) held.set(row.id, collection.view({ ...row, stamp: write.stamp }));
  return [...held.values()];
}

/** The route has no cursor, so a page ends between two stamps, and the next starts at `since`. */
async function readChanges<Name extends PersonalCollection>(
  name: Name,
  { db, viewer, body: { since } }: SyncContext,
): Promise<List<RecordOf<Name>>> {
  const collection = personalCollections[name];
  const [read] = collection.readers(db, viewer.id, since);
  const page = await read?.({ limit: new PageLimit(RECORDS_PER_PAGE) });
  const [cut] = page?.next ?? [];
  if (!page || !cut) return { items: page?.items ?? [], since: viewer.asOf, next: null };

  const earlier = page.items.filter(({ stamp }) => stamp !== cut);
  const last = earlier.at(-1)?.stamp;
  if (last) return { items: earlier, since: last, next: last };
  const rows = await rowsOf(db, viewer.id, name).selectAll().where('stamp', '=', cut).execute();
  const items = rows.map(collection.view).filter((record) => isNews(record, since));
  return { items, since: cut, next: cut };
}

/** `onSaved` is given the records as they then stand, inside the write that saves them. */
export function sync<Name extends PersonalCollection>(
  name: Name,
  onSaved?: (write: Write, userId: string, records: RecordOf<Name>[]) => Promise<void>,
): (context: SyncContext) => Promise<List<RecordOf<Name>>> {
  return async (context) => {
    const saved: RecordOf<Name>[] = [];
    for (const edits of inParts(context.body.changes as RecordOf<Name>[])) {
      const records = await context.transact(
        async (write) => {
          const standing = await saveEdits(write, name, edits, context);
          await onSaved?.(write, context.viewer.id, standing);
          return standing;
        },
        { keys: [context.viewer.id] },
      );
      saved.push(...records);
    }
    const changed = await readChanges(name, context);
    const records = [...saved, ...changed.items];
    return { ...changed, items: [...new Map(records.map((one) => [one.id, one])).values()] };
  };
}
