import type { PersonalCollection, RecordOf } from '@textbook/contract';
import { countRows } from '../../db/count';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Context, Viewer } from '../../http/handler';
import type { List } from '../../http/lists';
import { stale } from '../../realtime/announcements';
import { checkLimit } from '../../refusal';
import { earlier } from '../../time';
import { readPersonalChanges, rowsOf, toRecord, type PersonalRow, type Shelf } from './records';

type Edit = Context<PersonalCollection>['body']['changes'][number];

const PAGE_SIZE = 2000;

/** A batch can be megabytes, which would fill a slow socket. */
const MOST_IN_A_FRAME = 10;

/** What a tombstone keeps of the user's own words. */
const BLANKS: Record<PersonalCollection, object> = {
  annotations: { text: null, passage: null, rects: [] },
  slots: { subject: '', room: '' },
  subjects: { name: '' },
  placements: { subjectId: null },
  postViews: {},
};

/** Applies edits in their own order, and gives the record that then stands for each. */
async function merge(
  write: Write,
  shelf: Shelf,
  edits: Edit[],
  limit: number,
): Promise<PersonalRow[]> {
  const { db, stamp } = write;
  const ids = edits.map(({ id }) => id);
  const held = await rowsOf(db, shelf).selectAll().where('id', 'in', ids).execute();
  const winners = new Map(held.map((row) => [row.id, row]));

  for (const edit of edits.toSorted((a, b) => a.updatedAt.localeCompare(b.updatedAt))) {
    const { id, updatedAt: claimed, deleted, ...written } = edit;
    // A clock that runs ahead must not win for ever.
    const updatedAt = earlier(claimed, stamp);
    const rival = winners.get(id);
    if (rival && rival.stamp !== stamp && rival.updatedAt >= updatedAt) continue;
    const fields = deleted ? { ...written, ...BLANKS[shelf.collection] } : written;
    winners.set(id, { ...shelf, id, fields, updatedAt, stamp, deleted });
  }

  const won = [...winners.values()].filter((row) => row.stamp === stamp);
  if (won.length > 0) await store(write, shelf, won);
  if (winners.size > held.length) {
    checkLimit(await countRows(rowsOf(db, shelf)), limit, `${shelf.collection} for one person`);
  }
  return [...winners.values()];
}

async function store(write: Write, shelf: Shelf, rows: PersonalRow[]): Promise<void> {
  await write.db
    .insertInto('personalRecords')
    .values(rows.map((row) => ({ ...row, fields: JSON.stringify(row.fields) })))
    .onConflict((old) =>
      old.columns(['userId', 'collection', 'id']).doUpdateSet(({ ref }) => ({
        fields: ref('excluded.fields').$castTo<string>(),
        updatedAt: ref('excluded.updatedAt'),
        stamp: ref('excluded.stamp'),
        deleted: ref('excluded.deleted'),
      })),
    )
    .execute();
  const changes = { [shelf.collection]: rows.map(toRecord) };
  const frame = rows.length > MOST_IN_A_FRAME ? stale : ({ type: 'changed', changes } as const);
  write.tell({ userId: shelf.userId }, frame);
}

/** The route has no cursor, so a full page ends with a whole write, and `since` leads on. */
async function readChanges<Name extends PersonalCollection>(
  db: Db,
  viewer: Viewer,
  shelf: Shelf<Name>,
  since: string | undefined,
): Promise<List<RecordOf<Name>>> {
  const page = await readPersonalChanges(db, shelf, since, { size: PAGE_SIZE });
  const [cut] = page.next ?? [];
  const items = page.items.filter(({ stamp }) => stamp !== cut);
  const next = (cut && items.at(-1)?.stamp) ?? null;
  return { items, since: next ?? viewer.asOf, next };
}

export function sync<Name extends PersonalCollection>(
  collection: Name,
): (context: Context<PersonalCollection>) => Promise<List<RecordOf<Name>>> {
  return async ({ db, transact, settings, viewer, body: { changes, since } }) => {
    const shelf = { userId: viewer.id, collection };
    const limit = settings.limits.personalRecordsPerUser;
    const winners =
      changes.length > 0 ? await transact((write) => merge(write, shelf, changes, limit)) : [];
    const changed = await readChanges(db, viewer, shelf, since);
    const records = [...winners.map(toRecord<Name>), ...changed.items];
    return { ...changed, items: [...new Map(records.map((one) => [one.id, one])).values()] };
  };
}
