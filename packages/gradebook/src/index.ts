export { percentOf, sumOf, type Percent } from './arithmetic';
export { parseMark, parseScore, type MarkReading, type ScoreProblem } from './entry/score';
export {
  exportClasses,
  exportOffice,
  exportPrint,
  exportReportsZip,
  missingFrom,
  type OfficeFormat,
  type Printer,
} from './export';
export { allClassesStem, fileStem, legalPart } from './fileName';
export type { AssessmentKind, Gradebook, Student } from './gradebook';
export * from './import';
export { englishLabels } from './labels';
export { notationFor, type MarkCodes, type Notation } from './notation';
export { PAPERS, type ExportOptions, type Paper } from './options';
export { layOut } from './print/layout';
export type { Block, TableBlock } from './print/printout';
export { textWidth } from './print/measure';
export { isActive, nameOf, rosterOf, type NameOrder, type RosterEntry } from './roster';
export { presetScales, type PresetScale } from './scales';
export { countExpected, distributionOf, statisticsOf } from './statistics';
export { buildTable, type Column, type GradeTable, type TableOptions } from './table';
export { gradingOf, type TermGrade, type TermPart } from './term';
export { escapeMarkup } from './text';
