import type { Changes, CollectionName } from '@textbook/contract';
import { refuseCursor, type Page, type Range } from '../../db/paging';
import type { Handlers } from '../../http/handler';
import { pagedList } from '../../http/lists';
import { now } from '../../time';
import { sourcesFor, type Source } from './sources';

const PAGE_SIZE = 2000;

type Batch = [CollectionName, unknown[]];

/** Reads source after source until the page is full. A position is a source's key and its own. */
async function readSources(sources: Source[], { after, size }: Range): Promise<Page<Batch>> {
  const [resumeKey = '', ...resumeAfter] = after ?? [];
  if (after && !resumeKey) refuseCursor();
  const items: Batch[] = [];
  let room = size;

  for (const { key, collection, read } of sources.filter((source) => source.key >= resumeKey)) {
    if (room <= 0) return { items, next: [key] };
    const resumes = key === resumeKey && resumeAfter.length > 0;
    const page = await read({ after: resumes ? resumeAfter : undefined, size: room });
    items.push([collection, page.items]);
    if (page.next) return { items, next: [key, ...page.next] };
    room -= page.items.length;
  }
  return { items, next: null };
}

export const changeHandlers = {
  async getChanges({ db, viewer, query: { since, cursor } }) {
    const { items, ...paging } = await pagedList(
      viewer,
      { cursor, size: PAGE_SIZE },
      async (range, startedAt) =>
        readSources(await sourcesFor(db, viewer, since, startedAt), range),
    );
    const changes: Partial<Record<CollectionName, unknown[]>> = {};
    for (const [collection, records] of items) {
      if (records.length > 0) (changes[collection] ??= []).push(...records);
    }
    return {
      since: paging.since,
      next: paging.next,
      now: now(),
      epoch: viewer.epoch,
      ...(changes as Changes),
    };
  },
} satisfies Partial<Handlers>;
