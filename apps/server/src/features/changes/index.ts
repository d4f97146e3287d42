import type { Changes, CollectionName, Reply } from '@textbook/contract';
import { refuseCursor, type Page, type Range } from '../../db/paging';
import type { Handlers, Viewer } from '../../http/handler';
import { pagedList } from '../../http/lists';
import { now } from '../../time';
import { memberOf } from '../groups';
import { changedSources, groupSources, SOURCE_KEY, type Source } from './sources';

const RECORDS_PER_PAGE = 2000;

type Batch = [CollectionName, unknown[]];

/** Reads source after source until the page is full. A position is a source's key and its own. */
async function readSources(sources: Source[], { after, limit }: Range): Promise<Page<Batch>> {
  const [resumeKey = '', ...resumeAfter] = after ?? [];
  if (after && !SOURCE_KEY.test(resumeKey)) refuseCursor();
  const rest = sources.filter(({ key }) => key >= resumeKey);
  const items: Batch[] = [];

  for (const { key, collection, read } of rest.sort((a, b) => (a.key < b.key ? -1 : 1))) {
    if (limit.reached) return { items, next: [key] };
    const resumes = key === resumeKey && resumeAfter.length > 0;
    const page = await read({ after: resumes ? resumeAfter : undefined, limit });
    items.push([collection, page.items]);
    if (page.next) return { items, next: [key, ...page.next] };
  }
  return { items, next: null };
}

async function readChanges(
  viewer: Viewer,
  cursor: string | undefined,
  findSources: (startedAt: string) => Source[] | Promise<Source[]>,
): Promise<Reply<'getChanges'>> {
  const { items, since, next } = await pagedList(
    viewer,
    { cursor, size: RECORDS_PER_PAGE },
    async (range, startedAt) => readSources(await findSources(startedAt), range),
  );
  const changes: Partial<Record<CollectionName, unknown[]>> = {};
  for (const [collection, records] of items) {
    if (records.length > 0) (changes[collection] ??= []).push(...records);
  }
  return { since, next, now: now(), epoch: viewer.epoch, ...(changes as Changes) };
}

export const changeHandlers = {
  getChanges: ({ db, viewer, query: { since, cursor, backfill } }) =>
    readChanges(viewer, cursor, (startedAt) =>
      changedSources(db, viewer.id, { since, startedAt, backfill: backfill !== 'false' }),
    ),

  async getGroupContents({ db, viewer, params, query }) {
    const access = await memberOf(db, viewer.id, params.id);
    return readChanges(viewer, query.cursor, () => groupSources(db, access, undefined));
  },
} satisfies Partial<Handlers>;
