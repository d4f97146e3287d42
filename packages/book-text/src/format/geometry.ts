import { PAGE_UNITS, type PageContent, type Run } from '../page/types';
import { check, isCount, isIntegers, isList, readJson } from './read';

// A letter is nearly always as wide as it was the last time it appeared on the page. So a run lists
// only the places where that guess is off by more than this, about a third of a PDF point.
const TOLERANCE = 2;

export function writeRuns({ text, runs }: PageContent): string {
  const widths = new Map<number, number>();
  let previousEnd = 0;
  const rows = runs.map(({ start, vertical, top, bottom, edges }) => {
    const length = edges.length - 1;
    let edge = Math.round(edges[0] ?? 0);
    const row = [start - previousEnd, length, +vertical, top, bottom - top, edge];
    let skipped = 0;
    for (let index = 0; index < length; index++) {
      const code = text.charCodeAt(start + index);
      const wanted = edges[index + 1] ?? 0;
      const guess = widths.get(code) ?? 0;
      const width = Math.round(wanted - (edges[index] ?? 0));
      if (Math.abs(edge + guess - wanted) <= TOLERANCE && (guess !== 0 || width === 0)) {
        edge += guess;
        skipped++;
      } else {
        row.push(skipped, width - guess, Math.round(wanted) - edge - width);
        widths.set(code, width);
        edge = Math.round(wanted);
        skipped = 0;
      }
    }
    previousEnd = start + length;
    return row;
  });
  return JSON.stringify(rows);
}

const onPage = (value: number): number => Math.min(Math.max(value, 0), PAGE_UNITS);

export function readRuns(json: string, text: string): Run[] {
  const rows = readJson(json, 'page geometry');
  check(isList(rows) && rows.every(isIntegers), 'page geometry');
  const widths = new Map<number, number>();
  let previousEnd = 0;
  return rows.map(([gap, length, vertical, top = 0, height = 0, origin = 0, ...corrections]) => {
    check(isCount(gap) && isCount(length, text.length - previousEnd - gap), 'page geometry');
    const start = previousEnd + gap;
    const edges = [onPage(origin)];
    let edge = origin;
    let next = 0;
    let skipped = 0;
    for (let index = 0; index < length; index++) {
      const code = text.charCodeAt(start + index);
      if (corrections[next] === skipped++) {
        widths.set(code, (widths.get(code) ?? 0) + (corrections[next + 1] ?? 0));
        edge += corrections[next + 2] ?? 0;
        next += 3;
        skipped = 0;
      }
      edge += widths.get(code) ?? 0;
      edges.push(onPage(edge));
    }
    previousEnd = start + length;
    return {
      start,
      vertical: vertical === 1,
      top: onPage(top),
      bottom: onPage(top + height),
      edges,
    };
  });
}
