import { sheetOf, type Sheet } from './sheet';
import { termOf, type Term } from './vocabulary';

/** The tabs of an export that hold nothing to import, in either language. */
const WORKED_OUT = /^(grades|term grades|scale|key|escala|calificaciones|nota final|leyenda)$/i;

const isScores = ({ name, rows }: Sheet): boolean =>
  /(scores|notas)$/i.test(name) &&
  termOf(rows[0]?.[0] ?? '') === 'name' &&
  termOf(rows[1]?.[0] ?? '') === 'maximum';

/** In a workbook of several classes, each tab's name starts with its class. */
const classOf = (scores: Sheet): string => scores.name.replace(/\S+$/, '');

const startsWith = ({ rows: [headings = []] }: Sheet, ...terms: Term[]): boolean =>
  terms.every((term, column) => termOf(headings[column] ?? '') === term);

const isStatistics = (sheet: Sheet): boolean => startsWith(sheet, 'assessment', 'kind', 'date');
const isList = (sheet: Sheet): boolean => startsWith(sheet, 'name', 'assessment', 'date');
const isComments = (sheet: Sheet): boolean =>
  startsWith(sheet, 'name', 'assessment', 'date', 'comment');

const byMark = (list: Sheet | undefined): Map<string, string> =>
  new Map(list?.rows.slice(1).map(([name, title, , text = '']) => [`${name}\t${title}`, text]));

/** The scores, with the dates, kinds, late marks and comments that the other tabs hold. */
function join(scores: Sheet, statistics: Sheet, others: Sheet[]): Sheet {
  const [headings = [], ...rows] = scores.rows;
  const commentList = others.find(isComments);
  const comments = byMark(commentList);
  const late = byMark(others.find((sheet) => isList(sheet) && !isComments(sheet)));
  const commented = new Set(commentList?.rows.slice(1).map(([, title]) => title));
  const facts = new Map(statistics.rows.slice(1).map((row) => [row[0], row]));
  const factRow = (at: number): string[] =>
    headings.map(
      (title, column) => (column === 0 ? statistics.rows[0] : facts.get(title))?.[at] ?? '',
    );
  const commentHeading = commentList?.rows[0]?.[3] ?? '';

  const hasCategories = termOf(rows[1]?.[0] ?? '') === 'category';
  const terms = headings.flatMap((title, column): (Term | undefined)[] => {
    // Only an assessment has a maximum.
    if (column === 0 || !rows[0]?.[column]) return [termOf(title)];
    return commented.has(title) ? [undefined, 'comment'] : [undefined];
  });

  const sheet = sheetOf(
    scores.name,
    [headings, factRow(2), factRow(1), ...rows].map((row) =>
      headings.flatMap((title, column) => {
        const key = `${row[0]}\t${title}`;
        const mark = `${row[column]}${late.has(key) ? ' L' : ''}`;
        if (column === 0 || !rows[0]?.[column]) return row[column] ?? '';
        if (!commented.has(title)) return mark;
        return [mark, row === headings ? commentHeading : (comments.get(key) ?? '')];
      }),
    ),
  );
  const factRows = ['date', 'kind', 'maximum', 'category'] as const;
  return { ...sheet, known: { factRows: factRows.slice(0, hasCategories ? 4 : 3), terms } };
}

/** Makes one sheet of each class in a workbook that this app exported. Other tabs stay as they are. */
export function joinOwnSheets(sheets: Sheet[]): Sheet[] {
  const classes = sheets.filter(isScores).sort((a, b) => classOf(b).length - classOf(a).length);
  const ownerOf = (sheet: Sheet): Sheet | undefined =>
    classes.find((scores) => sheet.name.startsWith(classOf(scores)));
  const owners = new Map(sheets.map((sheet) => [sheet, ownerOf(sheet)]));
  return sheets.flatMap((sheet) => {
    const owner = owners.get(sheet);
    const tabs = sheets.filter((other) => owners.get(other) === owner);
    const statistics = tabs.find(isStatistics);
    if (!owner || !statistics) return sheet;
    if (sheet === owner) return join(sheet, statistics, tabs);
    const isOurs = WORKED_OUT.test(sheet.name.slice(classOf(owner).length));
    return isOurs || sheet === statistics || isList(sheet) ? [] : sheet;
  });
}
