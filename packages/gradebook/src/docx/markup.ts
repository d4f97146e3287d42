import { escapeMarkup } from '../text';

export const NAMESPACE = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';

/** Hebrew or Arabic words, with the spaces between them. */
const RIGHT_TO_LEFT =
  /([\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]+(?: [\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]+)*)/;

export const twips = (points: number): number => Math.round(points * 20);

/** Word drops the spaces at the ends of a text, unless told. */
const textXml = (text: string): string =>
  `<w:t${text.trim() === text ? '' : ' xml:space="preserve"'}>${escapeMarkup(text)}</w:t>`;

/** Word orders right-to-left words correctly only in a run that is marked so. */
export function runs(text: string): string {
  return text
    .split(RIGHT_TO_LEFT)
    .map((piece, index) => {
      if (piece === '') return '';
      const direction = index % 2 === 1 ? '<w:rPr><w:rtl/></w:rPr>' : '';
      return `<w:r>${direction}${piece.split('\n').map(textXml).join('<w:br/>')}</w:r>`;
    })
    .join('');
}

export const KEEP_NEXT = '<w:keepNext/>';

export function paragraph(style: string, content: string, properties = ''): string {
  return `<w:p><w:pPr><w:pStyle w:val="${style}"/>${properties}</w:pPr>${content}</w:p>`;
}

export const cell = (content: string, properties = ''): string =>
  `<w:tc>${properties && `<w:tcPr>${properties}</w:tcPr>`}${content}</w:tc>`;

export const row = (cells: string, properties = ''): string =>
  `<w:tr><w:trPr><w:cantSplit/>${properties}</w:trPr>${cells}</w:tr>`;

export const cellWidth = (points: number): string => `<w:tcW w:w="${twips(points)}" w:type="dxa"/>`;

export const shading = (fill: string): string =>
  `<w:shd w:val="clear" w:color="auto" w:fill="${fill}"/>`;

export const border = (side: string, color: string): string =>
  `<w:${side} w:val="single" w:sz="4" w:space="0" w:color="${color}"/>`;

/** A table of fixed columns. `look` is Word's mask of which parts of the style apply. */
export function table(style: string, widths: number[], rows: string, look = '0400'): string {
  const grid = widths.map((width) => `<w:gridCol w:w="${twips(width)}"/>`);
  const width = widths.reduce((sum, each) => sum + twips(each), 0);
  return (
    `<w:tbl><w:tblPr><w:tblStyle w:val="${style}"/><w:tblW w:w="${width}" w:type="dxa"/><w:tblLayout w:type="fixed"/><w:tblLook w:val="${look}"/></w:tblPr>` +
    `<w:tblGrid>${grid.join('')}</w:tblGrid>${rows}</w:tbl>`
  );
}
