import ExcelJS from 'exceljs';

export async function readWorkbook(bytes: Uint8Array) {
  return new ExcelJS.Workbook().xlsx.load(new Uint8Array(bytes).buffer);
}

/** Each sheet's rows, with formulas as their cached values and blanks as null. */
export async function readSheets(bytes: Uint8Array) {
  const sheets: Record<string, unknown[][]> = {};
  for (const sheet of (await readWorkbook(bytes)).worksheets) {
    sheets[sheet.name] = sheet.getRows(1, sheet.rowCount)!.map((row) =>
      Array.from({ length: sheet.getRow(1).cellCount }, (_, index) => {
        const cell = row.getCell(index + 1);
        const plain = cell.type === ExcelJS.ValueType.RichText ? cell.text : cell.value;
        const value = cell.formula ? cell.result : plain;
        return value === '' ? null : (value ?? null);
      }),
    );
  }
  return sheets;
}
