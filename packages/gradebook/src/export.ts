import JSZip from 'jszip';
import { docxOf } from './docx/document';
import { allClassesStem, fileStem } from './fileName';
import { zipOfficeFile, zipOfficeFiles } from './ooxml/package';
import type { ExportOptions } from './options';
import { writeHtml } from './print/html';
import { layOut } from './print/layout';
import type { PageSize, Printout } from './print/printout';
import type { GradeTable } from './table';
import { tellApart } from './text';
import { writeXlsx } from './xlsx/workbook';

export type OfficeFormat = 'xlsx' | 'docx';

export interface FileExport {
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

const officeFile = (stem: string, format: OfficeFormat, bytes: Uint8Array): FileExport => ({
  name: `${stem}.${format}`,
  mimeType: `application/vnd.openxmlformats-officedocument.${TYPES[format]}`,
  uti: `org.openxmlformats.${TYPES[format]}`,
  bytes,
});

/** Browsers name the saved PDF after the page's title. */
const printJob = (printout: Printout, stem: string, options: ExportOptions): PrintExport => ({
  name: `${stem}.pdf`,
  html: writeHtml({ ...printout, title: stem }, options),
  ...printout.page,
});

export async function exportOffice(
  table: GradeTable,
  format: OfficeFormat,
  options: ExportOptions,
): Promise<FileExport> {
  assertComplete(table);
  if (format === 'xlsx' && options.content === 'reports') {
    throw new Error('Student reports are written as docx or PDF, not xlsx.');
  }
  const bytes = await (format === 'xlsx'
    ? writeXlsx([table], table.group.name, options)
    : zipOfficeFile(docxOf(layOut(table, options), options)));
  return officeFile(fileStem(table, options), format, bytes);
}

/** One workbook, with the sheets of each class in turn. */
export async function exportClasses(
  tables: readonly GradeTable[],
  options: ExportOptions,
): Promise<FileExport> {
  if (tables.length === 0) throw new Error('There is nothing to export: there are no classes.');
  tables.forEach(assertComplete);
  const bytes = await writeXlsx(tables, options.labels.allClassesFile, options);
  return officeFile(allClassesStem(options), 'xlsx', bytes);
}

/** Turns HTML into a PDF, which only the platform can. */
export type Printer = (job: PrintExport) => Promise<Uint8Array>;

/** A zip with each student's report under their name: as docx or, given a printer, as PDF. */
export async function exportReportsZip(
  table: GradeTable,
  options: ExportOptions,
  print?: Printer,
): Promise<FileExport> {
  assertComplete(table);
  const asReports = { ...options, content: 'reports' } as const;
  const printout = layOut(table, asReports);
  // Two names may differ only in what a file's name cannot hold.
  const stems = tellApart(
    table.rows,
    (row) => fileStem({ ...table, rows: [row] }, asReports),
    () => null,
  ).map(({ label }) => label);
  const reports = printout.chapters.map((chapter) => ({ ...printout, chapters: [chapter] }));
  const files = print
    ? []
    : await zipOfficeFiles(reports.map((report) => docxOf(report, asReports)));
  if (print) {
    // One at a time, since each is drawn in a web view of its own.
    for (const report of reports)
      files.push(await print(printJob(report, stems[files.length] ?? '', asReports)));
  }
  const zip = new JSZip();
  files.forEach((bytes, index) => zip.file(`${stems[index]}.${print ? 'pdf' : 'docx'}`, bytes));
  return {
    name: `${fileStem(table, asReports)}.zip`,
    mimeType: 'application/zip',
    uti: 'public.zip-archive',
    // Each file is compressed already.
    bytes: await zip.generateAsync({ type: 'uint8array' }),
  };
}

export function exportPrint(table: GradeTable, options: ExportOptions): PrintExport {
  assertComplete(table);
  return printJob(layOut(table, options), fileStem(table, options), options);
}
