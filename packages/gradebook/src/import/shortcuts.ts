import type { GradeTable } from '../table';
import { layOutSheet, type Layout } from './layout';
import { previewImport, type ImportChoices, type ImportPreview } from './preview';
import type { Sheet } from './sheet';
import { keyOf } from './words';

/** Our own tabs are like "Biology 2B Scores". A long name is cut, and equal ones are numbered. */
function isNamedAfter({ name, known }: Sheet, group: string): boolean {
  if (!known) return keyOf(name) === keyOf(group);
  const [start = '', end] = name
    .replace(/( \(\d+\))? ?\S+$/, '')
    .split('…')
    .map(keyOf);
  const key = keyOf(group);
  return end === undefined ? key === start : key.startsWith(start) && key.endsWith(end);
}

/** The tab of a workbook that is about this class. None if two of them mark the same work. */
export function findSheet(sheets: Sheet[], table: GradeTable, into?: string): Sheet | undefined {
  if (sheets.length === 1) return sheets[0];
  const read = sheets.map((sheet) => {
    const { rows, placements } = previewImport(layOutSheet(sheet, table, { into }), table);
    const marks = new Set(placements.map(({ studentId, assessment }) => studentId + assessment.id));
    return { sheet, marks, students: rows.filter(({ student }) => student).length };
  });
  const known = read.filter(({ students }) => students > 0);
  const named = known.filter(({ sheet }) => isNamedAfter(sheet, table.group.name));
  const [best, ...others] = (named.length > 0 ? named : known).sort(
    (a, b) => b.marks.size - a.marks.size || b.students - a.students,
  );
  const overlaps = others.some(({ marks }) => [...marks].some((mark) => best?.marks.has(mark)));
  return overlaps ? undefined : best?.sheet;
}

/** The rows that only one student resembles, who has no other row. */
export function likelyMatches({ rows }: ImportPreview): ImportChoices['rows'] {
  const claimed = rows.flatMap(
    ({ student, doubt, candidates }) => student ?? (doubt ? candidates : []),
  );
  return Object.fromEntries(
    rows.flatMap(({ index, doubt, candidates: [only, other] }) =>
      doubt === 'similarName' &&
      only &&
      !other &&
      claimed.indexOf(only) === claimed.lastIndexOf(only)
        ? [[index, only.student.id]]
        : [],
    ),
  );
}

/** For a sheet without names: each row, blank or not, for the next student. None if there are too many. */
export function matchesByOrder(
  { kinds }: Layout,
  table: GradeTable,
): ImportChoices['rows'] | undefined {
  const rows = kinds.flatMap((kind, index) => (kind === 'body' ? index : []));
  if (rows.length > table.rows.length) return undefined;
  return Object.fromEntries(rows.map((row, at) => [row, table.rows[at]?.student.id ?? null]));
}
