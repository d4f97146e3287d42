import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import JSZip from 'jszip';

const ALWAYS_RECALCULATE =
  '<oor:items xmlns:oor="http://openoffice.org/2001/registry"><item oor:path="/org.openoffice.Office.Calc/Formula/Load"><prop oor:name="OOXMLRecalcMode" oor:op="fuse"><value>0</value></prop></item></oor:items>';

/** Has LibreOffice open a file and save it in this format, all within `folder`. Gives its path. */
export async function convert(bytes: Uint8Array, from: string, to: string, folder: string) {
  const profile = join(folder, 'profile');
  mkdirSync(join(profile, 'user'), { recursive: true });
  writeFileSync(join(profile, 'user/registrymodifications.xcu'), ALWAYS_RECALCULATE);
  writeFileSync(join(folder, `opened.${from}`), bytes);
  await promisify(execFile)(
    'soffice',
    [
      `-env:UserInstallation=${pathToFileURL(profile)}`,
      '--headless',
      '--convert-to',
      to,
      '--outdir',
      'saved',
      `opened.${from}`,
    ],
    { cwd: folder },
  );
  return join(folder, `saved/opened.${to}`);
}

/** Spoils the cached values first, so that only a real recalculation can bring them back. */
export async function recalculate(xlsx: Uint8Array, folder: string) {
  const zip = await JSZip.loadAsync(xlsx);
  for (const sheet of zip.file(/^xl\/worksheets\/sheet/)) {
    const xml = new TextDecoder().decode(await sheet.async('uint8array'));
    zip.file(sheet.name, Buffer.from(xml.replace(/(<\/f>|<f [^>]*\/>)<v>[^<]*/g, '$1<v>-1')));
  }
  return readFileSync(
    await convert(await zip.generateAsync({ type: 'uint8array' }), 'xlsx', 'xlsx', folder),
  );
}
