/** An upright JPEG, written anew from the pixels, so that it has no location or other metadata. */
export interface Photo {
  uri: string;
  bytes(): Promise<Uint8Array>;
  release(): void;
}

/** About 190 dots an inch on A4, which is enough to read a scan of small print. */
const MAX_SIDE = 2200;
export const JPEG_QUALITY = 0.65;

interface Size {
  width: number;
  height: number;
}

/** In whole pixels, since iOS would fill a part of one with a transparent edge. */
export function shrunk({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_SIDE / Math.max(width, height));
  const side = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
  return { width: side(width), height: side(height) };
}
