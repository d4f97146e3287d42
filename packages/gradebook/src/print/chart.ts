import { escapeMarkup } from '../text';
import { widest } from './measure';
import { CHART, COLORS, TYPE, type ChartBlock } from './printout';

/** Room for the axis at the left, a full bar's figure above, and the labels below. */
const INSET = { left: 24, top: 12, bottom: 15 };
const MAX_BAR_WIDTH = 36;

/** Every how many bars there is room for a label. */
export function labelInterval(bars: ChartBlock['bars'], width: number): number {
  const labels = bars.map(({ label }) => label);
  return Math.ceil((widest(labels, TYPE.small.size) * bars.length) / (width - INSET.left));
}

/** The chart as SVG, in points. */
export function chartSvg({ bars, description }: ChartBlock, width: number): string {
  const base = CHART.height - INSET.bottom;
  const yOf = (percent: number): number => base - (percent / 100) * (base - INSET.top);
  const text = (x: number, y: number, content: string, anchor = 'middle'): string =>
    `<text x="${x.toFixed(1)}" y="${y.toFixed(1)}" text-anchor="${anchor}">${escapeMarkup(content)}</text>`;

  const labelled = bars.length <= CHART.maxLabelled;
  const grid = [0, 50, 100].map(
    (percent) =>
      (labelled && percent > 0 ? '' : `<path d="M${INSET.left} ${yOf(percent)}H${width}"/>`) +
      text(INSET.left - 4, yOf(percent) + 3, String(percent), 'end'),
  );
  const slot = (width - INSET.left) / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.6);
  const labelEvery = labelInterval(bars, width);
  const drawn = bars.map(({ label, percent, figure }, index) => {
    const middle = INSET.left + (index + 0.5) * slot;
    const top = yOf(percent);
    return (
      `<rect x="${(middle - barWidth / 2).toFixed(1)}" y="${top.toFixed(1)}" width="${barWidth.toFixed(1)}" height="${(base - top).toFixed(1)}"/>` +
      (labelled ? text(middle, top - 3, figure) : '') +
      (index % labelEvery === 0 ? text(middle, CHART.height - 3, label) : '')
    );
  });
  return `<svg role="img" aria-label="${escapeMarkup(description)}" viewBox="0 0 ${width} ${CHART.height}">${grid.join('')}${drawn.join('')}</svg>`;
}

export const CHART_STYLES = `svg{display:block;width:100%;height:${CHART.height}pt;overflow:visible;font-size:${TYPE.small.size}px}
svg path{stroke:#${COLORS.rule};stroke-width:.5}
svg rect{fill:#${COLORS.bar}}
svg text{fill:#${COLORS.quiet}}`;
