import { BLOCK_KINDS, type Block, type Link, type Style } from '../page/structure';
import { PAGE_UNITS, type Rect } from '../page/types';
import { check, isCount, isIntegers, isList, readJson } from './read';

const FLAGS = { bold: 1, italic: 2, code: 4, math: 8, raised: 16, lowered: 32 };
/** A face is its size in tenths of a point times this, plus its flags. */
const SIZE_STEP = 64;
/** Blocks and links need less precision than letters, and fewer digits make a smaller index. */
export const RECT_UNITS = PAGE_UNITS / 4;

const isCounts = (value: unknown): value is number[] =>
  isIntegers(value) && value.every((number) => number >= 0);

/** Rounds outwards, so that the stored rectangle still holds all that the real one does. */
function writeRect({ x, y, w, h }: Rect): number[] {
  const scaled = (edge: number): number => Math.min(Math.max(edge, 0), 1) * RECT_UNITS;
  const [left, top] = [Math.floor(scaled(x)), Math.floor(scaled(y))];
  return [left, top, Math.ceil(scaled(x + w)) - left, Math.ceil(scaled(y + h)) - top];
}

function readRect([x, y, w, h]: unknown[], what: string): Rect {
  check(isCount(x) && isCount(y) && isCount(w) && isCount(h), what);
  return { x: x / RECT_UNITS, y: y / RECT_UNITS, w: w / RECT_UNITS, h: h / RECT_UNITS };
}

function readLists(json: string | undefined, what: string): unknown[][] {
  const lists = json === undefined ? [] : readJson(json, what);
  check(isList(lists) && lists.every(isList), what);
  return lists;
}

export function writeStyles(styles: readonly Style[]): string {
  const faces = new Map<number, number>();
  const stretches = styles.flatMap((style) => {
    const face =
      Math.round(style.size * 10) * SIZE_STEP +
      (style.bold ? FLAGS.bold : 0) +
      (style.italic ? FLAGS.italic : 0) +
      (style.code ? FLAGS.code : 0) +
      (style.math ? FLAGS.math : 0) +
      (style.raised ? FLAGS.raised : 0) +
      (style.lowered ? FLAGS.lowered : 0);
    if (!faces.has(face)) faces.set(face, faces.size);
    return [faces.get(face), style.end - style.start];
  });
  return JSON.stringify([[...faces.keys()], stretches]);
}

export function readStyles(json: string | undefined, textLength: number): Style[] {
  const [faces = [], stretches = []] = readLists(json, 'page style');
  check(isCounts(faces) && isCounts(stretches), 'page style');
  const styles: Style[] = [];
  for (let at = 0, start = 0; at < stretches.length; at += 2) {
    const [face, length] = [faces[stretches[at] ?? 0], stretches[at + 1]];
    check(face !== undefined && isCount(length, textLength - start), 'page style');
    styles.push({
      start,
      end: (start += length),
      size: Math.floor(face / SIZE_STEP) / 10,
      bold: (face & FLAGS.bold) !== 0,
      italic: (face & FLAGS.italic) !== 0,
      code: (face & FLAGS.code) !== 0,
      math: (face & FLAGS.math) !== 0,
      raised: (face & FLAGS.raised) !== 0,
      lowered: (face & FLAGS.lowered) !== 0,
    });
  }
  return styles;
}

export function writeBlocks(blocks: readonly Block[]): string {
  return JSON.stringify(
    blocks.map(({ kind, start, end, rect, parts = [] }, at) => [
      BLOCK_KINDS.indexOf(kind),
      start - (blocks[at - 1]?.end ?? 0),
      end - start,
      ...[rect, ...parts].flatMap(writeRect),
    ]),
  );
}

export function readBlocks(json: string | undefined, textLength: number): Block[] {
  let end = 0;
  return readLists(json, 'page block').map(([kind, gap, length, ...rect]) => {
    check(isCount(kind) && isCount(gap) && isCount(length, textLength - end - gap), 'page block');
    const start = end + gap;
    end = start + length;
    const parts = [];
    for (let at = 4; at < rect.length; at += 4) parts.push(readRect(rect.slice(at), 'page block'));
    return {
      kind: BLOCK_KINDS[kind] ?? 'paragraph',
      start,
      end,
      rect: readRect(rect, 'page block'),
      ...(parts.length > 0 && { parts }),
    };
  });
}

export function writeLinks(links: readonly Link[]): string {
  return JSON.stringify(
    links.map((link) => [
      ...writeRect(link.rect),
      ...('url' in link ? [link.url] : [link.page, Math.round(link.y * 100)]),
    ]),
  );
}

export function readLinks(json: string | undefined): Link[] {
  return readLists(json, 'link').map((fields) => {
    const rect = readRect(fields, 'link');
    const [target, percent] = fields.slice(4);
    if (typeof target === 'string') return { rect, url: target };
    check(isCount(target) && target > 0 && isCount(percent, 100), 'link');
    return { rect, page: target, y: percent / 100 };
  });
}
