import type { GradeTable } from '../table';
import { directoryOf } from './names';
import { joinOwnSheets } from './ownWorkbook';
import { widen } from './longTable';
import { importLimits, UnreadableSheet, type Sheet } from './sheet';
import { splitText } from './text';

/** How a zip (xlsx, ods) and an OLE file (xls, or an xlsx with a password) begin. */
const WORKBOOK_SIGNATURES = ['80,75,3,4', '208,207,17,224'];

function usable(sheets: Sheet[]): Sheet[] {
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new UnreadableSheet('empty');
  return filled.map(widen);
}

/** The one sheet in pasted cells. Throws `UnreadableSheet`. */
export const readPastedCells = (text: string, { rows }: GradeTable): Sheet[] =>
  usable([splitText(text, directoryOf(rows))]);

/** The sheets in a workbook or a CSV file. Throws `UnreadableSheet`. */
export async function readSheetFile(bytes: Uint8Array, table: GradeTable): Promise<Sheet[]> {
  if (bytes.length > importLimits.bytes) throw new UnreadableSheet('tooLarge');
  if (WORKBOOK_SIGNATURES.includes(bytes.subarray(0, 4).join())) {
    const { readWorkbook } = await import('./workbook');
    return usable(joinOwnSheets(readWorkbook(bytes)));
  }
  const { decodeText } = await import('./decode');
  const text = decodeText(bytes);
  if (text.includes('\0') || text.startsWith('%PDF')) throw new UnreadableSheet('notASheet');
  return readPastedCells(text, table);
}
