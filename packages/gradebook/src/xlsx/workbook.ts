import { RELATIONSHIPS, relationshipId, zipOfficeFile } from '../ooxml/package';
import type { ExportOptions } from '../options';
import type { GradeTable } from '../table';
import { escapeMarkup } from '../text';
import { SharedStrings } from './sharedStrings';
import { sheetsOf } from './sheets';
import { NAMESPACE, stylesXml } from './styles';
import { filterRange, headerRowsOf, worksheetXml, type Sheet } from './worksheet';

/** Sheets are named by labels, never by users. This keeps a translation within Excel's rules. */
const legalName = ({ name }: Sheet): string =>
  escapeMarkup(
    name
      .replace(/[\\/?*[\]:']/g, ' ')
      .slice(0, 31)
      .trim(),
  );

function workbookXml(sheets: Sheet[]): string {
  const entries = sheets.map(
    (sheet, index) =>
      `<sheet name="${legalName(sheet)}" sheetId="${index + 1}" r:id="${relationshipId(index)}"/>`,
  );
  const names = sheets.map((sheet, index) => {
    const on = `'${legalName(sheet)}'!`;
    return (
      `<definedName name="_xlnm._FilterDatabase" localSheetId="${index}" hidden="1">${on}${filterRange(sheet, '$')}</definedName>` +
      `<definedName name="_xlnm.Print_Titles" localSheetId="${index}">${on}$A:$A,${on}$1:$${headerRowsOf(sheet)}</definedName>`
    );
  });
  return (
    `<workbook ${NAMESPACE} xmlns:r="${RELATIONSHIPS}"><workbookPr/><bookViews><workbookView/></bookViews>` +
    `<sheets>${entries.join('')}</sheets><definedNames>${names.join('')}</definedNames></workbook>`
  );
}

export function writeXlsx(table: GradeTable, options: ExportOptions): Promise<Uint8Array> {
  const title = table.group.name;
  const sheets = sheetsOf(table, options);
  const strings = new SharedStrings();
  const worksheets = sheets.map((sheet, index) => ({
    name: `worksheets/sheet${index + 1}.xml`,
    role: 'worksheet',
    xml: worksheetXml(sheet, strings, title, options),
  }));
  return zipOfficeFile({
    title,
    family: 'spreadsheetml',
    folder: 'xl',
    main: { name: 'workbook.xml', role: 'sheet.main', xml: workbookXml(sheets) },
    parts: [
      ...worksheets,
      { name: 'styles.xml', role: 'styles', xml: stylesXml() },
      { name: 'sharedStrings.xml', role: 'sharedStrings', xml: strings.toXml() },
    ],
  });
}
