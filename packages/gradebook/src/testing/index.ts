export { gradebookOf, options, weightedClass } from './gradebooks';
export { readDocxTables, readHtmlTables, readPart, readZip } from './readers';
export { readSheets, readWorkbook } from './workbook';
export { convert, recalculate } from './libreOffice';
