import type { AssessmentKind, ExportOptions } from '@textbook/gradebook';
import { localPaper } from '@/locales/paper';
import { printToBytes } from '@/platform/print';
import type { Selection } from '../useGradebook';

export interface Choices extends Required<Omit<ExportOptions, 'date' | 'locale' | 'labels'>> {
  format: 'xlsx' | 'docx' | 'pdf';
  /** Whose report. `null` is everyone's. */
  studentId: string | null;
  /** These two are kept while they do not apply: see `isZip` and `isAllClasses`. */
  fileEach: boolean;
  allClasses: boolean;
  kind: AssessmentKind | 'all';
  byDate: boolean;
  from: string;
  to: string;
}

/**
 * What changes with the content. Comments stay out of the class table, which goes to the office,
 * unless asked for. A report is about one student, and is where their comments belong.
 */
export function withContent(
  content: Choices['content'],
  format: Choices['format'],
): Pick<Choices, 'content' | 'format' | 'includeComments'> {
  const isReport = content === 'reports';
  return {
    content,
    includeComments: isReport,
    format: isReport && format === 'xlsx' ? 'pdf' : format,
  };
}

export function initialChoices(studentId: string | undefined): Choices {
  return {
    ...withContent(studentId ? 'reports' : 'table', 'xlsx'),
    studentId: studentId ?? null,
    fileEach: false,
    allClasses: false,
    includeNumbers: false,
    includeEmails: false,
    kind: 'all',
    byDate: false,
    from: '',
    to: '',
    paper: localPaper(),
  };
}

export const canZip = ({ format }: Choices): boolean => format !== 'pdf' || !!printToBytes;

export const isZip = (choices: Choices): boolean =>
  choices.fileEach && choices.content === 'reports' && !choices.studentId && canZip(choices);

export const isAllClasses = ({ allClasses, format }: Choices): boolean =>
  allClasses && format === 'xlsx';

export const extensionOf = (choices: Choices): Choices['format'] | 'zip' =>
  isZip(choices) ? 'zip' : choices.format;

export function selectionOf({ content, studentId, kind, byDate, from, to }: Choices): Selection {
  return {
    ...(content === 'reports' && studentId && { studentId }),
    ...(kind !== 'all' && { kind }),
    ...(byDate && from && { from }),
    ...(byDate && to && { to }),
  };
}
