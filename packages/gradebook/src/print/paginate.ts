import { lineCount } from './measure';
import {
  CELL_PADDING,
  contentWidth,
  FOOTER_HEIGHT,
  MARGIN,
  TYPE,
  type Line,
  type PrintColumn,
  type Printout,
  type Section,
} from './printout';

const RULE = 0.75;
/** A table does not start, or end, with fewer rows than this on a page. */
const LEAST_ROWS = 2;

function textHeight(text: string, style: keyof typeof TYPE, width: number): number {
  const { size, line, above, below } = TYPE[style];
  return above + lineCount(text, size, width) * line + below;
}

const inside = (column: PrintColumn): number => column.width - 2 * CELL_PADDING.x - RULE;
const padded = (heights: number[]): number => Math.max(...heights) + 2 * CELL_PADDING.y + RULE;

function rowHeight(cells: string[], columns: PrintColumn[]): number {
  return padded(
    columns.map((column, index) =>
      column.holds === 'text' ? textHeight(cells[index] ?? '', 'cell', inside(column)) : 0,
    ),
  );
}

function headHeight(lines: Line[], columns: PrintColumn[], width: number): number {
  const header = columns.map(
    (column) =>
      textHeight(column.heading, 'cell', inside(column)) +
      (column.detail ? textHeight(column.detail, 'small', inside(column)) : 0),
  );
  return lines.reduce(
    (sum, { text, style }) => sum + textHeight(text, style, width),
    padded(header),
  );
}

/**
 * Cuts the sections into pages. iOS does not repeat a table's header, and each engine breaks pages
 * elsewhere, so every page gets whole tables of its own.
 */
export function paginate({ page, sections }: Printout): Section[][] {
  const room = page.height - 2 * MARGIN - FOOTER_HEIGHT;
  const pages: Section[][] = [];
  let left = 0;

  for (const section of sections) {
    const { columns, rows, total, caption } = section;
    const heights = rows.map((row) => rowHeight(row, columns));
    const totalHeight = total ? rowHeight(total, columns) : 0;
    // The last rows and the total move to a new page together.
    const heightFrom = (index: number, count: number): number => {
      const end = rows.length - index <= LEAST_ROWS ? rows.length : index + count;
      const sum = heights.slice(index, end).reduce((a, b) => a + b, 0);
      return end === rows.length ? sum + totalHeight : sum;
    };

    let { lines } = section;
    for (let start = 0; start < rows.length;) {
      const head = headHeight(lines, columns, contentWidth(page));
      if (section.startsPage || start > 0 || head + heightFrom(0, LEAST_ROWS) > left) {
        pages.push([]);
        left = room;
      }
      left -= head;
      let end = start;
      do left -= heights[end++] ?? 0;
      while (end < rows.length && heightFrom(end, 1) <= left);

      const isLast = end === rows.length;
      if (isLast) left -= totalHeight;
      pages.at(-1)?.push({
        ...section,
        lines,
        rows: rows.slice(start, end),
        total: isLast ? total : undefined,
      });
      lines = [{ style: 'heading', text: caption }];
      start = end;
    }
  }
  return pages;
}
