import type { Cover, Pack, PackProgress } from '@textbook/book-extract';
import type { Material } from '@textbook/contract';
import type { Db, Row } from '../../db/schema';
import { addJob, type Claim } from '../../jobs/claim';
import type { Services } from '../../services';
import { materials } from '../library';
import { materialOf, withStoredBytes, type CommitFile } from './storedFiles';

type StoredCover = Pick<Row<'materials'>, 'cover' | 'pictureBytes'>;

/** What a new file starts with. */
export const NO_PICTURES = { cover: null, packs: [], pictureBytes: 0 };

/** Lends `use` the columns for a book's first cover. Without a cover there are none. */
export function withStoredCover<Result>(
  services: Services,
  cover: Cover | undefined,
  use: (stored: Partial<StoredCover>, commit: CommitFile) => Promise<Result>,
): Promise<Result> {
  if (!cover) return use({}, async () => undefined);
  return withStoredBytes(services, 'webp', cover.small, (small, commitSmall) =>
    withStoredBytes(services, 'webp', cover.large, (large, commitLarge) =>
      use(
        { cover: { small, large, aspect: cover.aspect }, pictureBytes: small.bytes + large.bytes },
        (db: Db) => commitSmall(db).then(() => commitLarge(db)),
      ),
    ),
  );
}

export function packProgress(packs: NonNullable<Material['packs']>): PackProgress {
  const bytes = packs.reduce((sum, pack) => sum + pack.bytes, 0);
  return { lastPage: packs.at(-1)?.lastPage ?? 0, bytes };
}

/** The rest of the book joins the end of the queue, so that a long one holds up no other. */
export function savePack(services: Services, claim: Claim, pack: Pack): Promise<void> {
  return withStoredBytes(services, 'pictures', pack.content, (stored, commit) =>
    services.transact(async (write) => {
      await claim.finish(write.db);
      await commit(write.db);
      const old = await materialOf(write.db, claim.job.fileKey);
      await materials.update(write, old, {
        packs: [...old.packs, { ...stored, lastPage: pack.lastPage }],
        pictureBytes: old.pictureBytes + stored.bytes,
      });
      if (!pack.final) await addJob(write.db, 'cutPictures', old.fileKey);
    }),
  );
}
