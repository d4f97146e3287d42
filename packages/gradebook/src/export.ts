import { writeDocx } from './docx/document';
import { fileStem } from './fileName';
import type { ExportOptions } from './options';
import { writeHtml } from './print/html';
import { layOut } from './print/layout';
import type { PageSize } from './print/printout';
import type { GradeTable } from './table';
import { writeXlsx } from './xlsx/workbook';

export type OfficeFormat = 'xlsx' | 'docx';

export interface OfficeExport {
  name: string;
  mimeType: string;
  /** Apple's name for the type. */
  uti: string;
  bytes: Uint8Array;
}

/** HTML for the system to print as a PDF called `name`. The size is in points. */
export interface PrintExport extends PageSize {
  name: string;
  html: string;
}

const TYPES = { xlsx: 'spreadsheetml.sheet', docx: 'wordprocessingml.document' };

/** What a table lacks to be worth a file, if anything. */
export function missingFrom({ rows, columns }: GradeTable): 'students' | 'assessments' | null {
  if (rows.length === 0) return 'students';
  return columns.length === 0 ? 'assessments' : null;
}

function assertComplete(table: GradeTable): void {
  const missing = missingFrom(table);
  if (missing) throw new Error(`There is nothing to export: the group has no ${missing}.`);
}

export async function exportOffice(
  table: GradeTable,
  format: OfficeFormat,
  options: ExportOptions,
): Promise<OfficeExport> {
  assertComplete(table);
  if (format === 'xlsx' && options.content === 'reports') {
    throw new Error('Student reports are written as docx or PDF, not xlsx.');
  }
  return {
    name: `${fileStem(table, options)}.${format}`,
    mimeType: `application/vnd.openxmlformats-officedocument.${TYPES[format]}`,
    uti: `org.openxmlformats.${TYPES[format]}`,
    bytes: await (format === 'xlsx'
      ? writeXlsx(table, options)
      : writeDocx(layOut(table, options), options)),
  };
}

export function exportPrint(table: GradeTable, options: ExportOptions): PrintExport {
  assertComplete(table);
  const printout = layOut(table, options);
  // Browsers name the saved PDF after the page's title.
  const title = fileStem(table, options);
  return {
    name: `${title}.pdf`,
    html: writeHtml({ ...printout, title }, options),
    ...printout.page,
  };
}
