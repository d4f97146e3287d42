import type { PageSize, Rect } from '@textbook/book-text';
import { loadPage } from '../pdf/open';
import { renderColour } from '../pdf/render';
import { loadFilledPage } from '../pdf/typed-text';
import { toWebp } from './webp';

/** A book's first page as WebP. */
export interface Cover {
  /** For a list. */
  small: Uint8Array;
  /** Fills a phone's width. */
  large: Uint8Array;
  /** Its width over its height. */
  aspect: number;
}

/** A picture block to cut out. */
export interface Cut {
  rect: Rect;
  /** Whether it holds words, which have to stay readable. */
  hasText: boolean;
  /** The bytes that it should not exceed. */
  allowance: number;
}

const WHOLE_PAGE = { x: 0, y: 0, w: 1, h: 1 };
const COVER_PIXELS = { small: 360, large: 1440 };
const COVER_QUALITY = 60;

/** 216 dots an inch: a formula at the reader's size is sharp on a phone. */
const PIXELS_PER_POINT = 3;
const MAX_PIXELS = 1600;
const MAX_AREA = 1_200_000;
const QUALITY = { usual: 50, thrifty: 25 };
/** Type of 8 points is still read at this scale. */
const MIN_SCALE = { text: 1.4, other: 0.5 };
const MAX_SHRINKS = 3;

/** None for a page that cannot be loaded. */
export async function drawCover(document: number, size: PageSize): Promise<Cover | undefined> {
  // Filling a page in works only once, and its text is still to be read.
  const page = loadPage(document, 1);
  if (!page) return undefined;
  const draw = (pixels: number): Promise<Uint8Array> => {
    const scale = pixels / Math.max(size.width, size.height);
    return toWebp(renderColour(page, size, scale, WHOLE_PAGE), COVER_QUALITY);
  };
  return {
    large: await draw(COVER_PIXELS.large),
    small: await draw(COVER_PIXELS.small),
    aspect: size.width / size.height,
  };
}

/** As sharp as its allowance permits, but never too coarse to read. */
async function cutOut(page: number, size: PageSize, cut: Cut): Promise<Uint8Array> {
  const [width, height] = [cut.rect.w * size.width, cut.rect.h * size.height];
  let scale = Math.min(
    PIXELS_PER_POINT,
    MAX_PIXELS / Math.max(width, height),
    Math.sqrt(MAX_AREA / (width * height)),
  );
  const floor = Math.min(scale, cut.hasText ? MIN_SCALE.text : MIN_SCALE.other);
  let image = await toWebp(renderColour(page, size, scale, cut.rect), QUALITY.usual);
  for (let shrinks = 0; shrinks < MAX_SHRINKS && image.length > cut.allowance; shrinks++) {
    // The lower quality saves a quarter by itself, and bytes fall more slowly than the area does.
    const excess = (image.length / cut.allowance) * (shrinks === 0 ? 0.8 : 1.05);
    scale = Math.max(floor, scale / Math.max(1, excess) ** 0.7);
    image = await toWebp(renderColour(page, size, scale, cut.rect), QUALITY.thrifty);
    if (scale === floor) break;
  }
  return image;
}

/** An image for each cut, or none at all if the page cannot be loaded. */
export async function cutPage(
  document: number,
  number: number,
  size: PageSize,
  cuts: Cut[],
): Promise<Uint8Array[]> {
  const page = loadFilledPage(document, number);
  const images = [];
  if (page) for (const cut of cuts) images.push(await cutOut(page, size, cut));
  return images;
}
