export { gradebookOf } from './gradebooks';
export { readDocxTables, readHtmlTables, readPart, readSheets, readWorkbook } from './readers';
