export { gradebookOf } from './gradebooks';
export { readDocxTables, readHtmlTables, readPart } from './readers';
export { readSheets, readWorkbook } from './workbook';
