import { newId } from '@/platform/ids';
import { downloadBytes, packsOf, type PackCopy } from './copies';
import { checkFile, fetchFile, fetchIndex, fetchPack, type Job } from './fetchParts';

interface Watchers {
  /** With what is on the device, first from earlier tries and then as it grows. */
  onProgress(bytes: number, total: number): void;
  /** Awaited once the file and its index are here, before one is checked and the other stored. */
  onWhole: () => Promise<void>;
  /** Once the book is readable, and only its pictures are to come. */
  onReadable(): void;
}

/** One try at a book: the rest of its file, its index, and as many of its pictures as come. */
export async function downloadBook(job: Job, fileName: string, watch: Watchers): Promise<void> {
  const { store, material, signal } = job;
  const indexName = newId();
  const offered = packsOf(fileName, material);
  const release = store.hold({ fileName, indexName, packs: offered });
  let fetched = 0;
  const report = (bytes: number): void =>
    watch.onProgress(fetched + bytes, downloadBytes(material));
  try {
    await fetchFile(job, fileName, report);
    const indexBytes = await fetchIndex(job, indexName, watch.onWhole);
    // After the index, or a download that waits for it would hash the book at every try.
    await checkFile(job, fileName);
    watch.onReadable();

    fetched = material.sizeBytes;
    const packs: PackCopy[] = [];
    try {
      for (const pack of offered) {
        await fetchPack(job, pack, report);
        packs.push(pack);
        fetched += pack.bytes;
      }
    } catch {
      // The book reads without them, and a refresh fetches the rest.
    }
    if (signal.aborted) return;

    const { id: materialId, title, subject, createdAt, ownerId, cover } = material;
    const { version, sha256, sizeBytes, pageCount, indexVersion, processing } = material;
    await store.record({
      ...{ materialId, title, subject, createdAt, ownerId, cover },
      ...{ version, sha256, sizeBytes, pageCount, indexVersion, processing },
      ...{ fileName, indexName, indexBytes, packs },
    });
  } finally {
    await release();
  }
}
