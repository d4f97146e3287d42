import type { ExportOptions } from '../options';
import { escapeMarkup } from '../text';
import { paginate } from './paginate';
import {
  CELL_PADDING,
  COLORS,
  MARGIN,
  TYPE,
  type PageSize,
  type PrintColumn,
  type Printout,
  type Section,
} from './printout';

const TAGS = { title: 'h1', subtitle: 'p', heading: 'h2', note: 'p' };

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
.note,.small{color:#${COLORS.quiet};font-weight:normal}
table{width:100%;table-layout:fixed;border-collapse:collapse}
th,td{padding:${CELL_PADDING.y}pt ${CELL_PADDING.x}pt;border:.5pt solid #${COLORS.rule};text-align:right;vertical-align:top;white-space:pre-line}
th{vertical-align:bottom}
thead,tfoot{display:table-row-group;background:#${COLORS.header};font-weight:bold}
tbody tr:nth-child(even){background:#${COLORS.stripe}}
.text,h1,h2{text-align:left;unicode-bidi:plaintext}
.average{font-weight:bold}
footer.small{position:absolute;left:${MARGIN}pt;right:${MARGIN}pt;top:${height - MARGIN - TYPE.small.line}pt;display:flex;justify-content:space-between}
footer span{flex:none;padding-left:12pt}`;
}

function row(cells: string[], columns: PrintColumn[]): string {
  const drawn = columns.map(({ holds }, index) => {
    const cell = cells[index] ?? '';
    if (holds === 'figure') return `<td>${cell}</td>`;
    return `<td class="${holds}">${escapeMarkup(cell)}</td>`;
  });
  return `<tr>${drawn.join('')}</tr>\n`;
}

function headerCell({ heading, detail, width, holds }: PrintColumn): string {
  const small = detail ? `<div class="small">${escapeMarkup(detail)}</div>` : '';
  return `<th scope="col" class="${holds}" style="width:${width}pt">${escapeMarkup(heading)}${small}</th>`;
}

function section({ lines, columns, rows, total }: Section): string {
  const text = lines.map(
    (line) =>
      `<${TAGS[line.style]} class="${line.style}">${escapeMarkup(line.text)}</${TAGS[line.style]}>`,
  );
  return `${text.join('')}
<table class="cell"><thead><tr>${columns.map(headerCell).join('')}</tr></thead>
<tbody>${rows.map((cells) => row(cells, columns)).join('')}</tbody>${total ? `<tfoot>${row(total, columns)}</tfoot>` : ''}</table>`;
}

/** The page that is printed to PDF. It loads nothing, and uses the system's fonts. */
export function writeHtml(printout: Printout, { labels, locale }: ExportOptions): string {
  const pages = paginate(printout).map((sections, index, all) => {
    const number = escapeMarkup(`${labels.page} ${index + 1} ${labels.of} ${all.length}`);
    const footer = `<footer class="small"><div>${escapeMarkup(printout.footer)}</div><span>${number}</span></footer>`;
    return `<section>${sections.map(section).join('')}${footer}</section>`;
  });
  return `<!DOCTYPE html>
<html lang="${escapeMarkup(locale)}"><head><meta charset="utf-8"><title>${escapeMarkup(printout.title)}</title>
<style>${styles(printout.page)}</style></head>
<body>${pages.join('\n')}</body></html>
`;
}
