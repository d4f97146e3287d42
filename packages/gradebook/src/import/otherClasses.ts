import type { GradeTable } from '../table';
import type { RowKind } from './sheet';
import { keyOf } from './words';

const CLASS = '(?:class|clase|form|curso|period|periodo|section|seccion)';
const YEAR_AND_LETTER = /\b(\d\d?) (?:o )?(?:eso )?([a-z])\b/;
const NUMBER_OR_LETTER = new RegExp(`\\b${CLASS} (\\d\\d?|[a-z])$`);
const MAX_DIVIDER_LENGTH = 60;

/** The "2c" in "Class 2C" or "2º C". "Group A" has none, as it may be a part of one class. */
function classCodeIn(text: string): string | undefined {
  const key = keyOf(text);
  return (YEAR_AND_LETTER.exec(key) ?? NUMBER_OR_LETTER.exec(key))?.slice(1).join('');
}

/** Sets aside the rows under another class's name, where a student's name is a namesake's. */
export function setAsideOtherClasses(
  rows: string[][],
  kinds: RowKind[],
  isStudents: boolean[],
  { name }: GradeTable['group'],
): RowKind[] {
  let section = { code: undefined as string | undefined, rows: [] as number[], students: 0 };
  const sections = [section];
  for (const [index, row] of rows.entries()) {
    const [text = '', second] = row.filter(Boolean);
    const isDivider = !isStudents[index] && !second && text.length <= MAX_DIVIDER_LENGTH;
    const code = isDivider && classCodeIn(text);
    if (code) {
      section = { code, rows: [], students: 0 };
      sections.push(section);
    } else if (text && kinds[index] === 'body') {
      section.rows.push(index);
      if (isStudents[index]) section.students++;
    }
  }
  const lists = sections.filter((list) => list.rows.length > 0);
  // Where the class's name does not tell, its list is the one with most of its students.
  const [fullest, next] = [...lists].sort((a, b) => b.students - a.students);
  const own = classCodeIn(name);
  const isOwn = (list: typeof section): boolean => {
    if (!list.code || list.code === own) return true;
    if (lists.length === 1) return !own || list.students * 2 > list.rows.length;
    const isNamed = lists.some(({ code }) => own && code === own);
    return !isNamed && list.code === fullest?.code && fullest.students > (next?.students ?? 0);
  };
  const others = new Set(lists.flatMap((list) => (isOwn(list) ? [] : list.rows)));
  return kinds.map((kind, index) => (others.has(index) ? 'otherTable' : kind));
}
