import type { ExportOptions } from '../options';
import { escapeMarkup } from '../text';
import { CHART_STYLES, chartSvg } from './chart';
import { paginate } from './paginate';
import {
  CELL_PADDING,
  COLORS,
  contentWidth,
  GAP,
  MARGIN,
  NOTE_INDENT,
  SIGNATURE_HEIGHT,
  TILE_PADDING,
  TYPE,
  type Block,
  type Chapter,
  type Line,
  type PageSize,
  type PrintColumn,
  type Printout,
  type TableBlock,
} from './printout';

const TAGS = { title: 'h1', subtitle: 'p', heading: 'h2', note: 'p', body: 'p' };

// The margins are the page's own padding: iOS ignores those of `@page` and Android those it is
// passed, and a browser prints its address and date in any that it finds. Each page is a little
// short, so that rounding never spills it on to a blank one.
function styles({ width, height }: PageSize): string {
  const type = Object.entries(TYPE).map(
    ([name, { size, line, above, below }]) =>
      `.${name}{font-size:${size}pt;line-height:${line}pt;margin:0;padding:${above}pt 0 ${below}pt}`,
  );
  return `@page{size:${width}pt ${height}pt;margin:0}
*{box-sizing:border-box}
html{-webkit-text-size-adjust:none;text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{margin:0;width:${width}pt;font-family:Helvetica,Arial,Roboto,sans-serif;color:#${COLORS.text};background:#fff;overflow-wrap:break-word}
section{position:relative;min-height:${height - 3}pt;padding:${MARGIN}pt}
section+section{page-break-before:always}
${type.join('\n')}
.subtitle,.heading{color:#${COLORS.accent}}
.note,.small,.header{color:#${COLORS.quiet};font-weight:normal}
table{width:100%;table-layout:fixed;border-collapse:collapse}
th,td{padding:${CELL_PADDING.y}pt ${CELL_PADDING.x}pt;border:.5pt solid #${COLORS.rule};text-align:right;vertical-align:top;white-space:pre-line}
th{vertical-align:bottom}
thead,tfoot{display:table-row-group;background:#${COLORS.header};font-weight:bold}
.striped tr:nth-child(even){background:#${COLORS.stripe}}
.text,.body,h1,h2{text-align:left;unicode-bidi:plaintext}
.body{white-space:pre-line}
.average,.tile{font-weight:bold}
.noted td{border-bottom:hidden}
.remark{padding-left:${CELL_PADDING.x + NOTE_INDENT}pt;font-style:italic;color:#${COLORS.quiet}}
.boxes{display:flex;gap:${GAP}pt}
.boxes>*{flex:1;min-width:0}
.header>:last-child{text-align:right}
.tiles>*{padding:${TILE_PADDING.y}pt ${TILE_PADDING.x}pt;background:#${COLORS.header}}
.signatures>*{margin-top:${SIGNATURE_HEIGHT}pt;padding-top:${CELL_PADDING.y}pt;border-top:.5pt solid #${COLORS.text}}
${CHART_STYLES}
footer.small{position:absolute;left:${MARGIN}pt;right:${MARGIN}pt;top:${height - MARGIN - TYPE.small.line}pt;display:flex;justify-content:space-between}
footer span{flex:none;padding-left:12pt}`;
}

const div = (style: string, text: string): string =>
  `<div class="${style}">${escapeMarkup(text)}</div>`;

function row(cells: string[], columns: PrintColumn[], attributes = ''): string {
  const drawn = columns.map(({ holds }, index) => {
    const cell = cells[index] ?? '';
    if (holds === 'figure') return `<td>${cell}</td>`;
    return `<td class="${holds}">${escapeMarkup(cell)}</td>`;
  });
  return `<tr${attributes}>${drawn.join('')}</tr>\n`;
}

function headerCell({ heading, detail, width, holds }: PrintColumn): string {
  const small = detail ? div('small', detail) : '';
  return `<th scope="col" class="${holds}" style="width:${width}pt">${escapeMarkup(heading)}${small}</th>`;
}

function table({ columns, rows, notes, total }: TableBlock): string {
  const drawn = rows.map((cells, index) => {
    const note = notes?.[index];
    return (
      row(cells, columns, note ? ' class="noted"' : '') +
      (note
        ? `<tr><td class="text remark" colspan="${columns.length}">${escapeMarkup(note)}</td></tr>`
        : '')
    );
  });
  return `<table class="cell"><thead><tr>${columns.map(headerCell).join('')}</tr></thead>
<tbody${notes ? '' : ' class="striped"'}>${drawn.join('')}</tbody>${total ? `<tfoot>${row(total, columns)}</tfoot>` : ''}</table>`;
}

function body(block: Block, width: number): string {
  switch (block.type) {
    case 'table':
      return table(block);
    case 'chart':
      return chartSvg(block, width);
    case 'tiles': {
      const tiles = block.tiles.map(
        ({ label, value }) => `<div>${div('cell', label)}${div('tile', value)}</div>`,
      );
      return `<div class="boxes tiles">${tiles.join('')}</div>`;
    }
    case 'signatures':
      return `<div class="boxes signatures">${block.captions.map((text) => div('small', text)).join('')}</div>`;
  }
}

const line = ({ style, text }: Line): string =>
  `<${TAGS[style]} class="${style}">${escapeMarkup(text)}</${TAGS[style]}>`;

function pagesOf(
  chapter: Chapter,
  { page, footer }: Printout,
  { labels }: ExportOptions,
): string[] {
  const { header } = chapter;
  const top = header
    ? `<header class="boxes header"><div>${escapeMarkup(header.left)}</div><div>${escapeMarkup(header.right)}</div></header>`
    : '';
  return paginate(chapter, page).map((blocks, index, all) => {
    const drawn = blocks.map(
      (block) => block.lines.map(line).join('') + body(block, contentWidth(page)),
    );
    const number = escapeMarkup(`${labels.page} ${index + 1} ${labels.of} ${all.length}`);
    const foot = `<footer class="small"><div>${escapeMarkup(footer)}</div><span>${number}</span></footer>`;
    return `<section>${top}${drawn.join('\n')}${foot}</section>`;
  });
}

/** The page that is printed to PDF. It loads nothing, and uses the system's fonts. */
export function writeHtml(printout: Printout, options: ExportOptions): string {
  const pages = printout.chapters.flatMap((chapter) => pagesOf(chapter, printout, options));
  return `<!DOCTYPE html>
<html lang="${escapeMarkup(options.locale)}"><head><meta charset="utf-8"><title>${escapeMarkup(printout.title)}</title>
<style>${styles(printout.page)}</style></head>
<body>${pages.join('\n')}</body></html>
`;
}
