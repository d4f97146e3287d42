import { SCHEMAS } from '../ooxml/package';
import { labelInterval } from '../print/chart';
import { CHART, COLORS, TYPE, type ChartBlock } from '../print/printout';
import { escapeMarkup } from '../text';

const DRAWING = `${SCHEMAS}/drawingml/2006`;
const NAMESPACES = `xmlns:a="${DRAWING}/main" xmlns:c="${DRAWING}/chart"`;
const emus = (points: number): number => Math.round(points * 12_700);

const fill = (color: string): string => `<a:solidFill><a:srgbClr val="${color}"/></a:solidFill>`;
const RULE = `<c:spPr><a:ln w="${emus(0.5)}">${fill(COLORS.rule)}</a:ln></c:spPr>`;
const NO_OUTLINE = '<c:spPr><a:ln><a:noFill/></a:ln></c:spPr>';
const FONT = `<c:txPr><a:bodyPr/><a:p><a:pPr><a:defRPr sz="${TYPE.small.size * 100}">${fill(COLORS.quiet)}<a:latin typeface="Arial"/></a:defRPr></a:pPr></a:p></c:txPr>`;

/** Word and the standard disagree on the defaults of these, so each is given. */
const settings = (values: Record<string, string | number>): string =>
  Object.entries(values)
    .map(([name, value]) => `<c:${name} val="${value}"/>`)
    .join('');

const FIGURES =
  `<c:dLbls><c:numFmt formatCode="0.0" sourceLinked="0"/>${FONT}` +
  `${settings({ dLblPos: 'outEnd', showLegendKey: 0, showVal: 1, showCatName: 0, showSerName: 0, showPercent: 0, showBubbleSize: 0 })}</c:dLbls>`;

/** LibreOffice skips no labels: past this it cuts each to a letter, so they are left out. */
const MAX_LABEL_INTERVAL = 2;

const ticks = (hasLabels: boolean): string =>
  settings({
    majorTickMark: 'none',
    minorTickMark: 'none',
    tickLblPos: hasLabels ? 'nextTo' : 'none',
  });
const axes = (hasGrid: boolean, labelEvery: number): string =>
  `<c:catAx><c:axId val="1"/><c:scaling/>${settings({ delete: 0, axPos: 'b' })}${ticks(labelEvery <= MAX_LABEL_INTERVAL)}${RULE}${FONT}${settings({ crossAx: 2, tickLblSkip: labelEvery })}</c:catAx>` +
  `<c:valAx><c:axId val="2"/><c:scaling>${settings({ max: 100, min: 0 })}</c:scaling>${settings({ delete: 0, axPos: 'l' })}` +
  `${hasGrid ? `<c:majorGridlines>${RULE}</c:majorGridlines>` : ''}${ticks(true)}${NO_OUTLINE}${FONT}${settings({ crossAx: 1, crossBetween: 'between', majorUnit: 50 })}</c:valAx>`;

/** Leaves room above a full bar for its figure. */
const LAYOUT = `<c:layout><c:manualLayout>${settings({ layoutTarget: 'inner', xMode: 'edge', yMode: 'edge', x: 0.05, y: 0.16, w: 0.95, h: 0.65 })}</c:manualLayout></c:layout>`;

function points(values: string[]): string {
  const listed = values.map((value, index) => `<c:pt idx="${index}"><c:v>${value}</c:v></c:pt>`);
  return `<c:ptCount val="${values.length}"/>${listed.join('')}`;
}

/** A chart of Word's own, which stays sharp in print and needs no picture. */
export function chartPart({ bars }: ChartBlock, width: number): string {
  const labelled = bars.length <= CHART.maxLabelled;
  const series =
    `<c:ser>${settings({ idx: 0, order: 0 })}<c:spPr>${fill(COLORS.bar)}</c:spPr>${labelled ? FIGURES : ''}` +
    `<c:cat><c:strLit>${points(bars.map(({ label }) => escapeMarkup(label)))}</c:strLit></c:cat>` +
    `<c:val><c:numLit>${points(bars.map(({ percent }) => String(percent)))}</c:numLit></c:val></c:ser>`;
  // In percents of a bar's width, so that a few bars are not blocks.
  const gapWidth = Math.min(500, Math.max(65, Math.round(1400 / bars.length) - 100));
  return (
    `<c:chartSpace ${NAMESPACES}><c:roundedCorners val="0"/><c:chart><c:autoTitleDeleted val="1"/><c:plotArea>${LAYOUT}` +
    `<c:barChart>${settings({ barDir: 'col', grouping: 'clustered', varyColors: 0 })}${series}${settings({ gapWidth })}<c:axId val="1"/><c:axId val="2"/></c:barChart>` +
    `${axes(!labelled, labelInterval(bars, width))}</c:plotArea></c:chart>${NO_OUTLINE}</c:chartSpace>`
  );
}

/** The paragraph that shows a chart's part. `id` is a number that no other drawing has. */
export function chartXml(
  { description }: ChartBlock,
  width: number,
  relationship: string,
  id: number,
): string {
  return (
    `<w:p><w:r><w:drawing><wp:inline xmlns:wp="${DRAWING}/wordprocessingDrawing"><wp:extent cx="${emus(width)}" cy="${emus(CHART.height)}"/>` +
    `<wp:docPr id="${id}" name="Chart ${id}" descr="${escapeMarkup(description)}"/>` +
    `<a:graphic ${NAMESPACES}><a:graphicData uri="${DRAWING}/chart"><c:chart r:id="${relationship}"/></a:graphicData></a:graphic></wp:inline></w:drawing></w:r></w:p>`
  );
}
