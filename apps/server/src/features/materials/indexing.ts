import { buffer } from 'node:stream/consumers';
import { PdfRefusal, type BuiltIndex } from '@textbook/book-extract';
import type { Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import { addJob, type Claim } from '../../jobs/claim';
import type { JobRunners } from '../../jobs/queue';
import type { Services } from '../../services';
import { materials } from '../library';
import { packProgress, savePack, withStoredCover } from './pictures';
import { materialOf, withStoredIndex } from './storedFiles';

/** Tries in a row that saved nothing, crashes included, before a book is left as it is. */
const MAX_ATTEMPTS = 8;

/** A book with text of its own is ready at once. A scan is pending until its last page is read. */
async function saveIndex(services: Services, claim: Claim, index: BuiltIndex): Promise<void> {
  const { kind, fileKey } = claim.job;
  const settled = index.pagesToScan === 0 || (kind === 'extractText' && index.hasText);
  const processing = !settled ? undefined : index.hasText ? 'ready' : 'failed';

  const save = async (write: Write, files: Partial<Row<'materials'>>): Promise<void> => {
    const { db } = write;
    await (kind === 'readScans' && index.pagesToScan > 0 ? claim.progress(db) : claim.finish(db));
    const old = await materialOf(db, fileKey);
    await materials.update(write, old, {
      ...files,
      indexVersion: old.indexVersion + 1,
      processing,
    });
    await addJob(db, 'removeFile', old.textIndexKey);
    // Pictures come last, since reading a scan changes them.
    if (index.pagesToScan === 0) return addJob(db, 'cutPictures', fileKey);
    // A rebuild joins the end of the queue, so that a long scan holds up no other book.
    if (kind !== 'readScans')
      await addJob(db, kind === 'extractText' ? 'readScans' : kind, fileKey);
  };

  await withStoredIndex(services, index, (stored, commitIndex) =>
    withStoredCover(services, index.cover, (cover, commitCover) =>
      services.transact(async (write) => {
        await save(write, { ...stored, ...cover });
        await commitIndex(write.db);
        await commitCover(write.db);
      }),
    ),
  );
}

async function giveUp(write: Write, claim: Claim): Promise<void> {
  const { kind, fileKey } = claim.job;
  await claim.finish(write.db);
  if (kind === 'cutPictures') return;
  const material = await materialOf(write.db, fileKey);
  if (material.processing === 'pending')
    await materials.update(write, material, { processing: 'failed' });
  // The pages that were read still get theirs.
  await addJob(write.db, 'cutPictures', fileKey);
}

export function materialJobs(services: Services): JobRunners {
  const { db, files, extractor, transact } = services;

  async function storedIndex(claim: Claim): Promise<Buffer> {
    const stored = await files.read((await materialOf(db, claim.job.fileKey)).textIndexKey);
    if (!stored) throw new Error(`The index of ${claim.job.fileKey} is missing`);
    return buffer(stored);
  }

  const indexing =
    (step: (path: string, claim: Claim) => Promise<void>) =>
    async (claim: Claim): Promise<void> => {
      try {
        if (claim.job.attempts <= MAX_ATTEMPTS) {
          return await files.withPath(claim.job.fileKey, (path) => step(path, claim));
        }
      } catch (error) {
        if (!(error instanceof PdfRefusal)) throw error;
      }
      await transact((write) => giveUp(write, claim));
    };

  return {
    extractText: {
      atOnce: 4,
      run: indexing(async (path, claim) =>
        saveIndex(services, claim, await extractor.extractText(path, claim.signal)),
      ),
    },
    readScans: {
      atOnce: 8,
      run: indexing(async (path, claim) => {
        const stored = await storedIndex(claim);
        for await (const index of extractor.readScans(path, stored, claim.signal)) {
          await saveIndex(services, claim, index);
        }
      }),
    },
    rebuildIndex: {
      atOnce: 1,
      run: indexing(async (path, claim) => {
        const index = await extractor.rebuild(path, await storedIndex(claim), claim.signal);
        await saveIndex(services, claim, index);
      }),
    },
    cutPictures: {
      atOnce: 1,
      run: indexing(async (path, claim) => {
        const before = packProgress((await materialOf(db, claim.job.fileKey)).packs);
        const stored = await storedIndex(claim);
        const pack = await extractor.cutPictures(path, stored, before, claim.signal);
        await (pack ? savePack(services, claim, pack) : claim.finish(db));
      }),
    },
    removeFile: {
      atOnce: 16,
      async run(claim) {
        await files.remove(claim.job.fileKey);
        await claim.finish(db);
      },
    },
  };
}
