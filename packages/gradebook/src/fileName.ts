import type { ExportOptions } from './options';
import type { GradeTable } from './table';

// Refused by Windows, read as part of a URL, or able to disguise the extension by reversing text.
const UNSAFE = /[\\/:*?"<>|#%[\]^`{}\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d) ?\./i;
/** File systems allow 255 bytes; this leaves room for two parts, a label and the date. */
const PART_BYTES = 100;

export function legalPart(text: string): string {
  const characters = [...text.replace(UNSAFE, ' ').replace(/^[\s.]+/, '')].slice(0, PART_BYTES);
  while (new TextEncoder().encode(characters.join('')).length > PART_BYTES) characters.pop();
  return characters.join('').replace(WINDOWS_DEVICE, '$1 ');
}

const stemOf = (...parts: string[]): string => parts.join(' ').replace(/\s+/g, ' ').trim();

/** Such as `Biology 2B grades 2027-01-06`, legal on every system once it has its extension. */
export function fileStem({ group, rows }: GradeTable, options: ExportOptions): string {
  const { content, labels, date } = options;
  const [only] = rows.length === 1 ? rows : [];
  const reports = only ? `${legalPart(only.name)} ${labels.reportFile}` : labels.reportsFile;
  return stemOf(legalPart(group.name), content === 'table' ? labels.gradesFile : reports, date);
}

export const allClassesStem = ({ labels, date }: ExportOptions): string =>
  stemOf(labels.allClassesFile, labels.gradesFile, date);
