import { BLOCK_KINDS, type Block, type Link, type Style } from '../page/structure';
import { PAGE_UNITS, type Rect } from '../page/types';
import { check, isCount, isIntegers, isList, readJson } from './read';

/** The bits of a style's flags, from the lowest. */
const FLAGS = ['bold', 'italic', 'code', 'math', 'raised', 'lowered'] as const;
/** Blocks and links need less precision than letters, and fewer digits make a smaller index. */
const RECT_UNITS = PAGE_UNITS / 4;

const isCounts = (value: unknown): value is number[] =>
  isIntegers(value) && value.every((number) => number >= 0);

/** Rounds outwards, so that the stored rectangle still holds all that the real one does. */
function writeRect({ x, y, w, h }: Rect): number[] {
  const scaled = (edge: number): number => Math.min(Math.max(edge, 0), 1) * RECT_UNITS;
  const [left, top] = [Math.floor(scaled(x)), Math.floor(scaled(y))];
  return [left, top, Math.ceil(scaled(x + w)) - left, Math.ceil(scaled(y + h)) - top];
}

function readRect(numbers: unknown[], what: string): Rect {
  check(numbers.length === 4 && isCounts(numbers), what);
  const [x = 0, y = 0, w = 0, h = 0] = numbers.map((units) => units / RECT_UNITS);
  return { x, y, w, h };
}

function readLists(json: string | undefined, what: string): unknown[][] {
  const lists = json === undefined ? [] : readJson(json, what);
  check(isList(lists) && lists.every(isList), what);
  return lists;
}

export function writeStyles(styles: readonly Style[]): string {
  const faces = new Map<number, number>();
  const stretches = styles.flatMap((style) => {
    const flags = FLAGS.reduce((bits, flag, bit) => bits | (Number(style[flag]) << bit), 0);
    const face = Math.round(style.size * 10) * 2 ** FLAGS.length + flags;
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
    const has = (flag: (typeof FLAGS)[number]): boolean => (face >> FLAGS.indexOf(flag)) % 2 === 1;
    styles.push({
      start,
      end: (start += length),
      size: (face >> FLAGS.length) / 10,
      bold: has('bold'),
      italic: has('italic'),
      code: has('code'),
      math: has('math'),
      raised: has('raised'),
      lowered: has('lowered'),
    });
  }
  return styles;
}

export function writeBlocks(blocks: readonly Block[]): string {
  return JSON.stringify(
    blocks.map(({ kind, start, end, rect }, at) => [
      BLOCK_KINDS.indexOf(kind),
      start - (blocks[at - 1]?.end ?? 0),
      end - start,
      ...writeRect(rect),
    ]),
  );
}

export function readBlocks(json: string | undefined, textLength: number): Block[] {
  let end = 0;
  return readLists(json, 'page block').map(([kind, gap, length, ...rect]) => {
    check(isCount(kind) && isCount(gap) && isCount(length, textLength - end - gap), 'page block');
    const start = end + gap;
    end = start + length;
    return {
      kind: BLOCK_KINDS[kind] ?? 'paragraph',
      start,
      end,
      rect: readRect(rect, 'page block'),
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
    const rect = readRect(fields.slice(0, 4), 'link');
    const [target, percent] = fields.slice(4);
    if (typeof target === 'string') return { rect, url: target };
    check(isCount(target) && target > 0 && isCount(percent, 100), 'link');
    return { rect, page: target, y: percent / 100 };
  });
}
