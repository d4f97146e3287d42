import { flagsIn, shortKey } from '../key';
import { notationFor } from '../notation';
import { RELATIONSHIPS, relationshipId, zipOfficeFile } from '../ooxml/package';
import type { ExportOptions, Paper } from '../options';
import type { GradeTable } from '../table';
import { escapeMarkup } from '../text';
import { SharedStrings } from './sharedStrings';
import type { Sheet } from './sheet';
import { sheetsOf } from './sheets';
import { NAMESPACE, stylesXml } from './styles';
import { filterRange, printTitles, worksheetXml } from './worksheet';

function workbookXml(sheets: Sheet[], paper: Paper): string {
  const entries = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escapeMarkup(name)}" sheetId="${index + 1}" r:id="${relationshipId(index)}"/>`,
  );
  const names = sheets.map((sheet, index) => {
    const on = `'${escapeMarkup(sheet.name)}'!`;
    const filter = `<definedName name="_xlnm._FilterDatabase" localSheetId="${index}" hidden="1">${on}${filterRange(sheet, '$')}</definedName>`;
    const titles = printTitles(sheet, paper)
      .map((range) => on + range)
      .join();
    return (
      (sheet.sortable ? filter : '') +
      (titles &&
        `<definedName name="_xlnm.Print_Titles" localSheetId="${index}">${titles}</definedName>`)
    );
  });
  return (
    `<workbook ${NAMESPACE} xmlns:r="${RELATIONSHIPS}"><workbookPr/><bookViews><workbookView/></bookViews>` +
    `<sheets>${entries.join('')}</sheets><definedNames>${names.join('')}</definedNames></workbook>`
  );
}

export function writeXlsx(
  tables: readonly GradeTable[],
  title: string,
  options: ExportOptions,
): Promise<Uint8Array> {
  const sheets = sheetsOf(tables, options);
  const { codes } = notationFor(options.locale);
  const key = shortKey(flagsIn(tables.flatMap(({ rows }) => rows)), codes, options.labels);
  const strings = new SharedStrings();
  const worksheets = sheets.map((sheet, index) => ({
    name: `worksheets/sheet${index + 1}.xml`,
    role: 'worksheet',
    xml: worksheetXml(sheet, strings, key, options),
  }));
  return zipOfficeFile({
    title,
    family: 'spreadsheetml',
    folder: 'xl',
    main: { name: 'workbook.xml', role: 'sheet.main', xml: workbookXml(sheets, options.paper) },
    parts: [
      ...worksheets,
      { name: 'styles.xml', role: 'styles', xml: stylesXml(codes) },
      { name: 'sharedStrings.xml', role: 'sharedStrings', xml: strings.toXml() },
    ],
  });
}
