import {
  allClassesStem,
  exportClasses,
  exportOffice,
  exportPrint,
  exportReportsZip,
  fileStem,
  type ExportOptions,
  type GradeTable,
  type Printer,
} from '@textbook/gradebook';
import { printToBytes, sharePdf } from '@/platform/print';
import { shareFile } from '@/platform/share';
import { extensionOf, isAllClasses, isZip, type Choices } from './choices';

export interface ExportJob {
  table: GradeTable;
  choices: Choices;
  options: ExportOptions;
}

export const fileNameOf = ({ table, choices, options }: ExportJob): string =>
  `${isAllClasses(choices) ? allClassesStem(options) : fileStem(table, options)}.${extensionOf(choices)}`;

/** Prints one report after another, until the teacher leaves. */
const printer =
  (signal: AbortSignal): Printer =>
  (job) =>
    printToBytes && !signal.aborted ? printToBytes(job) : Promise.reject(new Error('Stopped.'));

/** Writes the file and opens the share sheet on it, unless the teacher has left meanwhile. */
export async function handOver(
  { table, choices, options }: ExportJob,
  allClasses: GradeTable[],
  signal: AbortSignal,
): Promise<void> {
  // Writing does not yield, so the button's spinner is painted first.
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  if (signal.aborted) return;
  const { format } = choices;
  let file;
  if (isZip(choices)) {
    file = await exportReportsZip(table, options, format === 'pdf' ? printer(signal) : undefined);
  } else if (format === 'pdf') {
    return sharePdf(exportPrint(table, options));
  } else if (isAllClasses(choices)) {
    file = await exportClasses(allClasses, options);
  } else {
    file = await exportOffice(table, format, options);
  }
  if (!signal.aborted) await shareFile(file);
}
