import JSZip from 'jszip';
import { escapeMarkup } from '../text';

export const SCHEMAS = 'http://schemas.openxmlformats.org';
export const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

export interface Part {
  /** Its file name, in the main part's folder. */
  name: string;
  /** Names both its content type and its relationship, such as `styles`. */
  role: string;
  /** For a part that is not of its file's family, such as a chart. */
  family?: 'drawingml';
  xml: string;
}

export interface OfficeFile {
  title: string;
  family: 'spreadsheetml' | 'wordprocessingml';
  folder: string;
  main: Part;
  /** The main part refers to these by `relationshipId` of their index. */
  parts: Part[];
}

export const relationshipId = (index: number): string => `rId${index + 1}`;

function relationships(targets: [type: string, target: string][]): string {
  const links = targets.map(
    ([type, target], index) =>
      `<Relationship Id="${relationshipId(index)}" Type="${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links.join('')}</Relationships>`;
}

function contentTypes({ family, folder, main, parts }: OfficeFile): string {
  const overrides = [main, ...parts].map(
    (part) =>
      `<Override PartName="/${folder}/${part.name}" ContentType="application/vnd.openxmlformats-officedocument.${part.family ?? family}.${part.role}+xml"/>`,
  );
  return (
    `<Types xmlns="${SCHEMAS}/package/2006/content-types">` +
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
    '<Default Extension="xml" ContentType="application/xml"/>' +
    '<Override PartName="/docProps/core.xml" ContentType="application/vnd.openxmlformats-package.core-properties+xml"/>' +
    `${overrides.join('')}</Types>`
  );
}

/** The parts of an xlsx or docx file by their paths, with the indexes that both formats need. */
function entriesOf(file: OfficeFile): Map<string, string> {
  const { title, folder, main, parts } = file;
  return new Map([
    ['[Content_Types].xml', contentTypes(file)],
    [
      '_rels/.rels',
      relationships([
        [`${RELATIONSHIPS}/officeDocument`, `${folder}/${main.name}`],
        [`${SCHEMAS}/package/2006/relationships/metadata/core-properties`, 'docProps/core.xml'],
      ]),
    ],
    [
      `${folder}/_rels/${main.name}.rels`,
      relationships(parts.map(({ role, name }) => [`${RELATIONSHIPS}/${role}`, name])),
    ],
    ...[main, ...parts].map(({ name, xml }): [string, string] => [`${folder}/${name}`, xml]),
    [
      'docProps/core.xml',
      `<cp:coreProperties xmlns:cp="${SCHEMAS}/package/2006/metadata/core-properties" xmlns:dc="http://purl.org/dc/elements/1.1/"><dc:title>${escapeMarkup(title)}</dc:title></cp:coreProperties>`,
    ],
  ]);
}

/** Makes `zip`, which holds the entries `held`, hold `entries`, and gives its bytes. */
function update(
  zip: JSZip,
  held: Map<string, string>,
  entries: Map<string, string>,
): Promise<Uint8Array> {
  for (const path of held.keys()) if (!entries.has(path)) zip.remove(path);
  for (const [path, xml] of entries) {
    if (held.get(path) === xml) continue;
    // As bytes: given a string, JSZip corrupts an emoji that straddles two of its chunks.
    zip.file(path, new TextEncoder().encode(DECLARATION + xml), { createFolders: false });
  }
  return zip.generateAsync({
    type: 'uint8array',
    compression: 'DEFLATE',
    // Deflating is most of an export's time. Higher levels save a fifth, and take twice as long.
    compressionOptions: { level: 1 },
  });
}

export const zipOfficeFile = (file: OfficeFile): Promise<Uint8Array> =>
  update(new JSZip(), new Map(), entriesOf(file));

/** Files that share most parts. JSZip does not compress again what it has loaded from the first. */
export async function zipOfficeFiles([first, ...rest]: OfficeFile[]): Promise<Uint8Array[]> {
  if (!first) return [];
  const template = await zipOfficeFile(first);
  const zip = await JSZip.loadAsync(template);
  const files = [template];
  let held = entriesOf(first);
  for (const entries of rest.map(entriesOf)) {
    files.push(await update(zip, held, entries));
    held = entries;
  }
  return files;
}
