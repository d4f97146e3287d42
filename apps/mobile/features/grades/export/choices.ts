import type { AssessmentKind, ExportOptions, Paper } from '@textbook/gradebook';
import { getLocales } from 'expo-localization';
import type { Selection } from '../useGradebook';

export interface Choices extends Pick<ExportOptions, 'content' | 'includeComments' | 'paper'> {
  format: 'xlsx' | 'docx' | 'pdf';
  /** Whose report. `null` is everyone's. */
  studentId: string | null;
  kind: AssessmentKind | 'all';
  byDate: boolean;
  from: string;
  to: string;
}

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const localPaper = (): Paper =>
  LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'letter' : 'a4';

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
    kind: 'all',
    byDate: false,
    from: '',
    to: '',
    paper: localPaper(),
  };
}

export function selectionOf({ content, studentId, kind, byDate, from, to }: Choices): Selection {
  return {
    ...(content === 'reports' && studentId && { studentId }),
    ...(kind !== 'all' && { kind }),
    ...(byDate && from && { from }),
    ...(byDate && to && { to }),
  };
}
