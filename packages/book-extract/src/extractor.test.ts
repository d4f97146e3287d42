import { expect, test } from 'vitest';
import { createExtractor, indexFully, openIndex } from '.';
import { makeDamagedPdf, makeLockedPdf, makePdf, makeScannedPdf, withFile } from './testing';

test.each([
  ['not-pdf', async () => Buffer.from('hello')],
  ['damaged', makeDamagedPdf],
  ['password', makeLockedPdf],
])('refuses %s', async (reason, make) => {
  await expect(withFile(await make(), createExtractor().inspect)).rejects.toMatchObject({ reason });
});

test.each([makePdf, makeScannedPdf])('finds text', async (make) => {
  const { gzipped } = await withFile(
    await make(['Leaves make sugar by photosynthesis']),
    indexFully,
  );
  expect((await (await openIndex(gzipped)).search('photosynthesis')).count).toBe(1);
});
