import {
  CELL_PADDING,
  COLORS,
  contentWidth,
  NOTE_INDENT,
  SIGNATURE_HEIGHT,
  TILE_PADDING,
  TYPE,
  type PageSize,
} from '../print/printout';
import { escapeMarkup } from '../text';
import { border, KEEP_NEXT, NAMESPACE, shading, twips } from './markup';

const BOLD = '<w:b/><w:bCs/>';
const LEFT = '<w:jc w:val="left"/>';
const RIGHT = '<w:jc w:val="right"/>';

interface ParagraphStyle {
  id: string;
  name?: string;
  type: keyof typeof TYPE;
  color?: string;
  bold?: boolean;
  italic?: boolean;
  /** In place of its type's space above. */
  above?: number;
  /** Paragraph properties that the schema puts before, and after, the spacing. */
  before?: string;
  after?: string;
}

const fontSize = (points: number): string =>
  `<w:sz w:val="${points * 2}"/><w:szCs w:val="${points * 2}"/>`;

function paragraphStyle(style: ParagraphStyle): string {
  const { id, name = id, color, bold, italic, before = '', after = '' } = style;
  const { size, line, above, below } = { ...TYPE[style.type], ...style };
  const spacing =
    style.type === 'cell'
      ? ''
      : `<w:spacing w:before="${twips(above)}" w:after="${twips(below)}" w:line="${twips(line)}" w:lineRule="atLeast"/>`;
  const font =
    (bold ? BOLD : '') +
    (italic ? '<w:i/><w:iCs/>' : '') +
    (color ? `<w:color w:val="${color}"/>` : '') +
    (size === TYPE.cell.size ? '' : fontSize(size));
  return (
    `<w:style w:type="paragraph" w:styleId="${id}"><w:name w:val="${name}"/><w:qFormat/>` +
    `<w:pPr>${before}${spacing}${after}</w:pPr>${font && `<w:rPr>${font}</w:rPr>`}</w:style>`
  );
}

function cellMargins({ x, y }: { x: number; y: number }): string {
  const margins = Object.entries({ top: y, left: x, bottom: y, right: x }).map(
    ([side, points]) => `<w:${side} w:w="${twips(points)}" w:type="dxa"/>`,
  );
  return `<w:tblCellMar>${margins.join('')}</w:tblCellMar>`;
}

const tableStyle = (id: string, properties: string): string =>
  `<w:style w:type="table" w:customStyle="1" w:styleId="${id}"><w:name w:val="${id}"/>${properties}</w:style>`;

/** It aligns to the right, so that a figure's own paragraph needs no properties. */
function gradesStyle(): string {
  const borders = ['top', 'left', 'bottom', 'right', 'insideH', 'insideV'].map((side) =>
    border(side, COLORS.rule),
  );
  return tableStyle(
    'Grades',
    `<w:pPr>${RIGHT}</w:pPr><w:tblPr><w:tblStyleRowBandSize w:val="1"/><w:tblBorders>${borders.join('')}</w:tblBorders>${cellMargins(CELL_PADDING)}</w:tblPr>` +
      `<w:tblStylePr w:type="band2Horz"><w:tcPr>${shading(COLORS.stripe)}</w:tcPr></w:tblStylePr>`,
  );
}

const TABLE_STYLES =
  gradesStyle() +
  tableStyle('Tiles', `<w:tblPr>${cellMargins(TILE_PADDING)}</w:tblPr>`) +
  tableStyle('Plain', `<w:tblPr>${cellMargins({ x: 0, y: 0 })}</w:tblPr>`);

/** Word needs a paragraph after a table. This one is too small to start a blank page. */
const CLOSING_STYLE =
  '<w:style w:type="paragraph" w:styleId="Closing"><w:name w:val="End"/><w:pPr><w:spacing w:line="20" w:lineRule="exact"/></w:pPr></w:style>';

export function stylesXml(page: PageSize, locale: string): string {
  const rightTab = `<w:tabs><w:tab w:val="right" w:pos="${twips(contentWidth(page))}"/></w:tabs>`;
  const { accent, quiet } = COLORS;
  const styles: ParagraphStyle[] = [
    {
      id: 'Title',
      type: 'title',
      bold: true,
      before: KEEP_NEXT,
      after: '<w:outlineLvl w:val="0"/>',
    },
    { id: 'Subtitle', type: 'subtitle', color: accent, before: KEEP_NEXT },
    {
      id: 'Heading1',
      name: 'heading 1',
      type: 'heading',
      color: accent,
      bold: true,
      before: KEEP_NEXT,
      after: '<w:outlineLvl w:val="0"/>',
    },
    { id: 'Note', type: 'note', color: quiet, before: KEEP_NEXT },
    { id: 'Body', name: 'Body Text', type: 'body', before: KEEP_NEXT },
    { id: 'Tile', type: 'tile', bold: true },
    { id: 'Cell', type: 'cell', after: LEFT },
    { id: 'CellBold', name: 'Cell Bold', type: 'cell', bold: true, after: LEFT },
    {
      id: 'Remark',
      type: 'cell',
      color: quiet,
      italic: true,
      after: `<w:ind w:left="${twips(NOTE_INDENT)}"/>${LEFT}`,
    },
    { id: 'Figure', type: 'cell', after: RIGHT },
    { id: 'FigureBold', name: 'Figure Bold', type: 'cell', bold: true, after: RIGHT },
    { id: 'Detail', type: 'small', color: quiet, after: RIGHT },
    {
      id: 'Signature',
      type: 'small',
      color: quiet,
      above: SIGNATURE_HEIGHT,
      before: `<w:pBdr>${border('top', COLORS.text)}</w:pBdr>`,
    },
    { id: 'Header', name: 'header', type: 'header', color: quiet, before: rightTab },
    { id: 'Footer', name: 'footer', type: 'small', color: quiet, before: rightTab },
  ];
  return (
    `<w:styles ${NAMESPACE}><w:docDefaults><w:rPrDefault><w:rPr><w:rFonts w:ascii="Arial" w:hAnsi="Arial" w:cs="Arial"/>` +
    `<w:color w:val="${COLORS.text}"/>${fontSize(TYPE.cell.size)}<w:lang w:val="${escapeMarkup(locale)}"/></w:rPr></w:rPrDefault>` +
    `<w:pPrDefault><w:pPr><w:spacing w:after="0" w:line="${twips(TYPE.cell.line)}" w:lineRule="atLeast"/></w:pPr></w:pPrDefault></w:docDefaults>` +
    '<w:style w:type="paragraph" w:default="1" w:styleId="Normal"><w:name w:val="Normal"/><w:qFormat/></w:style>' +
    `${styles.map(paragraphStyle).join('')}${CLOSING_STYLE}${TABLE_STYLES}</w:styles>`
  );
}
