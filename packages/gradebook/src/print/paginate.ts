import { lineCount } from './measure';
import {
  CELL_PADDING,
  CHART,
  contentWidth,
  FOOTER_HEIGHT,
  MARGIN,
  NOTE_INDENT,
  sharedWidth,
  SIGNATURE_HEIGHT,
  TILE_PADDING,
  TYPE,
  type Block,
  type Chapter,
  type Line,
  type PageSize,
  type PrintColumn,
  type TableBlock,
} from './printout';

const RULE = 0.75;
/** A table does not start, or end, with fewer rows than this on a page. */
const MIN_ROWS = 2;

const sum = (heights: number[]): number => heights.reduce((a, b) => a + b, 0);

function textHeight(text: string, style: keyof typeof TYPE, width: number): number {
  const { size, line, above, below } = TYPE[style];
  return above + lineCount(text, size, width) * line + below;
}

const linesHeight = (lines: Line[], width: number): number =>
  sum(lines.map(({ text, style }) => textHeight(text, style, width)));

const inside = (width: number): number => width - 2 * CELL_PADDING.x - RULE;
const padded = (heights: number[]): number => Math.max(...heights) + 2 * CELL_PADDING.y + RULE;

function rowHeight(cells: string[], columns: PrintColumn[]): number {
  return padded(
    columns.map(({ holds, width }, index) =>
      holds === 'text' ? textHeight(cells[index] ?? '', 'cell', inside(width)) : 0,
    ),
  );
}

function headingsHeight(columns: PrintColumn[]): number {
  return padded(
    columns.map(
      ({ heading, detail, width }) =>
        textHeight(heading, 'cell', inside(width)) +
        (detail ? textHeight(detail, 'small', inside(width)) : 0),
    ),
  );
}

function bodyHeight(block: Exclude<Block, TableBlock>, width: number): number {
  switch (block.type) {
    case 'chart':
      return CHART.height;
    case 'tiles': {
      const room = sharedWidth(width, block.tiles.length) - 2 * TILE_PADDING.x;
      const heights = block.tiles.map(
        ({ label, value }) => textHeight(label, 'cell', room) + textHeight(value, 'tile', room),
      );
      return Math.max(...heights) + 2 * TILE_PADDING.y;
    }
    case 'signatures': {
      const room = sharedWidth(width, block.captions.length);
      const heights = block.captions.map((caption) => textHeight(caption, 'small', room));
      return SIGNATURE_HEIGHT + padded(heights);
    }
  }
}

/**
 * Cuts a chapter into pages. iOS does not repeat a table's header, and each engine breaks pages
 * elsewhere, so every page gets whole tables of its own.
 */
export function paginate({ header, blocks }: Chapter, page: PageSize): Block[][] {
  const width = contentWidth(page);
  const headerHeights = Object.values(header ?? {}).map((text) =>
    textHeight(text, 'header', sharedWidth(width, 2)),
  );
  const room = page.height - 2 * MARGIN - FOOTER_HEIGHT - Math.max(0, ...headerHeights);
  const pages: Block[][] = [];
  let left = 0;
  const turnPage = (): void => {
    pages.push([]);
    left = room;
  };

  function placeTable(table: TableBlock): void {
    const { columns, rows, notes, total, caption } = table;
    const heights = rows.map((row, index) => {
      const note = notes?.[index];
      return (
        rowHeight(row, columns) +
        (note ? padded([textHeight(note, 'cell', inside(width) - NOTE_INDENT)]) : 0)
      );
    });
    const totalHeight = total ? rowHeight(total, columns) : 0;
    // The last rows and the total move to a new page together.
    const heightFrom = (index: number, count: number): number => {
      const end = rows.length - index <= MIN_ROWS ? rows.length : index + count;
      return sum(heights.slice(index, end)) + (end === rows.length ? totalHeight : 0);
    };

    let { lines } = table;
    for (let start = 0; start < rows.length;) {
      const head = linesHeight(lines, width) + headingsHeight(columns);
      const opening = heightFrom(0, table.staysWhole ? rows.length : MIN_ROWS);
      if (table.startsPage || start > 0 || head + opening > left) turnPage();
      left -= head;
      let end = start;
      do left -= heights[end++] ?? 0;
      while (end < rows.length && heightFrom(end, 1) <= left);

      const isLast = end === rows.length;
      if (isLast) left -= totalHeight;
      pages.at(-1)?.push({
        ...table,
        lines,
        rows: rows.slice(start, end),
        notes: notes?.slice(start, end),
        total: isLast ? total : undefined,
      });
      lines = [{ style: 'heading', text: caption }];
      start = end;
    }
  }

  for (const block of blocks) {
    if (block.type === 'table') {
      placeTable(block);
      continue;
    }
    const height = linesHeight(block.lines, width) + bodyHeight(block, width);
    if (height > left) turnPage();
    left -= height;
    pages.at(-1)?.push(block);
  }
  return pages;
}
