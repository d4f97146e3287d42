import type { StoredImage } from '@textbook/contract';
import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import {
  selectRecords,
  useAccount,
  useAccountState,
  useLocal,
  useRecord,
  type Account,
} from '@/data';
import { copies } from './copies';
import { fetchImage } from './fetchParts';
import { webpUri } from './pictures';

export type CoverSize = 'small' | 'large';

/** A long Library must not take the connection from a download. */
const fewAtOnce = pLimit(3);

async function storedCover({ database, key }: Account, name: string): Promise<string | undefined> {
  const sql = 'select uri from covers where account = ? and name = ?';
  return (await database.all<{ uri: string }>(sql, key, name))[0]?.uri;
}

/** Fetches a cover unless it is on the device, and keeps it there. */
export async function keepCover(
  account: Account,
  materialId: string,
  image: StoredImage,
): Promise<string> {
  const stored = await storedCover(account, image.key);
  if (stored) return stored;
  const uri = webpUri(await fewAtOnce(() => fetchImage(account, materialId, image)));
  // On a full disk it is still shown.
  await account.database
    .run('insert or replace into covers values (?, ?, ?)', account.key, image.key, uri)
    .catch(() => undefined);
  return uri;
}

/** Deletes the covers that no material and no copy has any more. */
export async function sweepCovers({ database, key, store, local }: Account): Promise<void> {
  const books = [
    ...selectRecords(store.getState(), 'materials'),
    ...Object.values(local.all(copies)),
  ];
  const wanted = books.flatMap(({ cover }) => (cover ? [cover.small.key, cover.large.key] : []));
  await database.run(
    'delete from covers where account = ? and name not in (select value from json_each(?))',
    key,
    JSON.stringify(wanted),
  );
}

export interface CoverImage {
  /** For an `Image`. Absent until the server has drawn the cover and the device has it. */
  uri: string | undefined;
  /** Its width over its height, known before the image is. */
  aspect: number | undefined;
}

/** A material's first page. Once seen it needs no connection. */
export function useCover(materialId: string, size: CoverSize): CoverImage {
  const account = useAccount();
  const status = useAccountState(({ sync }) => sync.status);
  const material = useRecord('materials', materialId);
  const copy = useLocal(copies, materialId);
  const cover = material?.cover ?? copy?.cover;
  const { key, bytes = 0 } = cover?.[size] ?? {};
  const smallKey = cover?.small.key;
  const [shown, setShown] = useState<{ key: string; uri: string | undefined }>();

  useEffect(() => {
    if (!key || !smallKey) return;
    let wanted = true;
    const finding =
      status !== 'offline'
        ? keepCover(account, materialId, { key, bytes }).catch(() => undefined)
        : storedCover(account, key);
    // A coarse cover is better than none.
    finding
      .then((uri) => uri ?? storedCover(account, smallKey))
      .then(
        (uri) => wanted && setShown({ key, uri }),
        () => undefined,
      );
    return () => {
      wanted = false;
    };
  }, [account, materialId, key, bytes, smallKey, status]);

  return { uri: shown?.key === key ? shown?.uri : undefined, aspect: cover?.aspect };
}
