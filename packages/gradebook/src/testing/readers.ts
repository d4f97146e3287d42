import { DOMParser } from '@xmldom/xmldom';
import JSZip from 'jszip';

// Each reads a file back with a parser that shares no code with the writers.

export async function readPart(bytes: Uint8Array, path: string) {
  const part = await (await JSZip.loadAsync(bytes)).file(path)!.async('uint8array');
  return new TextDecoder().decode(part);
}

/** Each file's bytes, by its name. */
export async function readZip(bytes: Uint8Array) {
  const files: Record<string, Uint8Array> = {};
  for (const file of Object.values((await JSZip.loadAsync(bytes)).files)) {
    files[file.name] = await file.async('uint8array');
  }
  return files;
}

const all = (parent: Document | Element, tag: string) =>
  Array.from(parent.getElementsByTagName(tag));

function parse(markup: string, type: 'text/xml' | 'text/html') {
  const errorHandler = (_: string, message: string) => {
    throw new Error(message);
  };
  return new DOMParser({ errorHandler }).parseFromString(markup, type);
}

/** Tables as rows of cells. A header cell gives its heading, without the small print. */
export async function readDocxTables(bytes: Uint8Array) {
  const xml = (await readPart(bytes, 'word/document.xml')).replaceAll('<w:br/>', '\n');
  // The others only set boxes side by side.
  const isData = (table: Element) => all(table, 'w:tblHeader').length > 0;
  return all(parse(xml, 'text/xml'), 'w:tbl')
    .filter(isData)
    .map((table) =>
      all(table, 'w:tr').map((row) =>
        all(row, 'w:tc').map((cell) => all(cell, 'w:p')[0]!.textContent!),
      ),
    );
}

export function readHtmlTables(html: string) {
  return all(parse(html, 'text/html'), 'table').map((table) =>
    all(table, 'tr').map((row) =>
      [...all(row, 'th'), ...all(row, 'td')].map((cell) =>
        Array.from(cell.childNodes)
          .filter((node) => node.nodeType === node.TEXT_NODE)
          .map((node) => node.textContent)
          .join(''),
      ),
    ),
  );
}
