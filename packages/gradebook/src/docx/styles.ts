import { CELL_PADDING, COLORS, contentWidth, TYPE, type PageSize } from '../print/printout';
import { escapeMarkup } from '../text';
import { NAMESPACE, twips } from './markup';

const BOLD = '<w:b/><w:bCs/>';
const RIGHT = '<w:jc w:val="right"/>';

interface ParagraphStyle {
  id: string;
  name?: string;
  type: keyof typeof TYPE;
  color?: string;
  bold?: boolean;
  /** Paragraph properties that the schema puts before, and after, the spacing. */
  before?: string;
  after?: string;
}

const fontSize = (points: number): string =>
  `<w:sz w:val="${points * 2}"/><w:szCs w:val="${points * 2}"/>`;

function paragraphStyle(style: ParagraphStyle): string {
  const { id, name = id, color = COLORS.text, bold, before = '', after = '' } = style;
  const { size, line, above, below } = TYPE[style.type];
  const spacing = `<w:spacing w:before="${twips(above)}" w:after="${twips(below)}" w:line="${twips(line)}" w:lineRule="atLeast"/>`;
  return (
    `<w:style w:type="paragraph" w:styleId="${id}"><w:name w:val="${name}"/><w:basedOn w:val="Normal"/><w:qFormat/>` +
    `<w:pPr>${before}${spacing}${after}</w:pPr><w:rPr>${bold ? BOLD : ''}<w:color w:val="${color}"/>${fontSize(size)}</w:rPr></w:style>`
  );
}

export const shading = (fill: string): string =>
  `<w:shd w:val="clear" w:color="auto" w:fill="${fill}"/>`;

function tableStyle(): string {
  const borders = ['top', 'left', 'bottom', 'right', 'insideH', 'insideV'].map(
    (side) => `<w:${side} w:val="single" w:sz="4" w:space="0" w:color="${COLORS.rule}"/>`,
  );
  const { x, y } = CELL_PADDING;
  const margins = Object.entries({ top: y, left: x, bottom: y, right: x }).map(
    ([side, points]) => `<w:${side} w:w="${twips(points)}" w:type="dxa"/>`,
  );
  return (
    '<w:style w:type="table" w:customStyle="1" w:styleId="GradeTable"><w:name w:val="Grade Table"/>' +
    `<w:tblPr><w:tblStyleRowBandSize w:val="1"/><w:tblBorders>${borders.join('')}</w:tblBorders><w:tblCellMar>${margins.join('')}</w:tblCellMar></w:tblPr>` +
    `<w:tblStylePr w:type="band2Horz"><w:tcPr>${shading(COLORS.stripe)}</w:tcPr></w:tblStylePr></w:style>`
  );
}

export function stylesXml(page: PageSize, locale: string): string {
  const keepNext = '<w:keepNext/>';
  const rightTab = `<w:tabs><w:tab w:val="right" w:pos="${twips(contentWidth(page))}"/></w:tabs>`;
  const { accent, quiet } = COLORS;
  const styles: ParagraphStyle[] = [
    {
      id: 'Title',
      type: 'title',
      bold: true,
      before: keepNext,
      after: '<w:outlineLvl w:val="0"/>',
    },
    { id: 'Subtitle', type: 'subtitle', color: accent, before: keepNext },
    {
      id: 'Heading1',
      name: 'heading 1',
      type: 'heading',
      color: accent,
      bold: true,
      before: keepNext,
      after: '<w:outlineLvl w:val="0"/>',
    },
    { id: 'Note', type: 'note', color: quiet, before: keepNext },
    { id: 'Cell', type: 'cell' },
    { id: 'CellBold', name: 'Cell Bold', type: 'cell', bold: true },
    { id: 'Figure', type: 'cell', after: RIGHT },
    { id: 'FigureBold', name: 'Figure Bold', type: 'cell', bold: true, after: RIGHT },
    { id: 'Detail', type: 'small', color: quiet, after: RIGHT },
    { id: 'Footer', name: 'footer', type: 'small', color: quiet, before: rightTab },
  ];
  return (
    `<w:styles ${NAMESPACE}><w:docDefaults><w:rPrDefault><w:rPr><w:rFonts w:ascii="Arial" w:hAnsi="Arial" w:cs="Arial"/>` +
    `${fontSize(TYPE.cell.size)}<w:lang w:val="${escapeMarkup(locale)}"/></w:rPr></w:rPrDefault></w:docDefaults>` +
    '<w:style w:type="paragraph" w:default="1" w:styleId="Normal"><w:name w:val="Normal"/><w:qFormat/></w:style>' +
    `${styles.map(paragraphStyle).join('')}${tableStyle()}</w:styles>`
  );
}
