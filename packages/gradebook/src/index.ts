export { averageOf, percentOf, type Percent } from './arithmetic';
export { planPaste, type PastePlan, type PasteProblem } from './entry/paste';
export { parseScore, type ScoreProblem, type ScoreReading } from './entry/score';
export { exportOffice, exportPrint, missingFrom, type OfficeFormat } from './export';
export { fileStem } from './fileName';
export type { Assessment, AssessmentKind, Grade, Gradebook, Student } from './gradebook';
export { englishLabels, type Labels } from './labels';
export { notationFor, type Notation } from './notation';
export type { ExportOptions, Paper } from './options';
export { layOut } from './print/layout';
export { paginate } from './print/paginate';
export type { Section } from './print/printout';
export { isActive, rosterOf, type NameOrder, type RosterEntry } from './roster';
export { distributionOf } from './statistics';
export {
  buildTable,
  percentsIn,
  type Column,
  type GradeTable,
  type Row,
  type TableOptions,
} from './table';
