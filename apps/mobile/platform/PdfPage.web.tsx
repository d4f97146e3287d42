import type { PageSize, Rect } from '@textbook/book-text';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { paintPage } from './pdf/painter';
import { Toned } from './pdf/Toned';
import type { PdfAbilities, PdfPageProps } from './pdf/types';

export const pdfAbilities: PdfAbilities = { neighbours: true, closeUps: true };

const WHOLE_PAGE: Rect = { x: 0, y: 0, w: 1, h: 1 };
/** Safari refuses a canvas of more than 4,096 squared, and sides are rounded up. */
const MAX_PIXELS = 4000 * 4000;

/** A page in a browser: one picture of all of it and, when magnified, one of the part in view. */
export function PdfPage({ closeUp, ...props }: PdfPageProps): ReactNode {
  return (
    <Toned tone={props.tone} style={{ flex: 1 }}>
      <Picture {...props} region={WHOLE_PAGE} zoom={1} />
      {closeUp && <Picture {...props} {...closeUp} />}
    </Toned>
  );
}

function pixelSize({ width, height }: PageSize, region: Rect, density: number): [number, number] {
  const limited = Math.min(density, Math.sqrt(MAX_PIXELS / (width * region.w * height * region.h)));
  return [Math.max(1, Math.round(width * limited)), Math.max(1, Math.round(height * limited))];
}

type PictureProps = Omit<PdfPageProps, 'closeUp'> & { region: Rect; zoom: number };

function Picture({ file, page, frame, region, zoom, ahead, ...on }: PictureProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const [pageWidth, pageHeight] = pixelSize(frame, region, zoom * useWindowDimensions().scale);
  const rank = useEffectEvent(() => (ahead < 0 ? 2 : ahead));
  const report = useEffectEvent((painted: boolean) => (painted ? on.onPainted : on.onError)(page));

  useEffect(() => {
    const [left, top] = [Math.floor(region.x * pageWidth), Math.floor(region.y * pageHeight)];
    const width = Math.max(1, Math.ceil(region.w * pageWidth));
    const height = Math.max(1, Math.ceil(region.h * pageHeight));
    const controller = new AbortController();
    paintPage({
      file: file as Blob,
      request: { page, pageWidth, pageHeight, left, top, width, height },
      rank: rank(),
      signal: controller.signal,
      onDone(bitmap) {
        // Placed together with its pixels, so the picture before it stays where it belongs till now.
        if (bitmap && canvas.current) {
          Object.assign(canvas.current, { width, height });
          canvas.current.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
          Object.assign(canvas.current.style, {
            left: `${(100 * left) / pageWidth}%`,
            top: `${(100 * top) / pageHeight}%`,
            width: `${(100 * width) / pageWidth}%`,
            height: `${(100 * height) / pageHeight}%`,
          });
        }
        report(bitmap !== null);
      },
    });
    return () => controller.abort();
  }, [file, page, pageWidth, pageHeight, region]);

  // Browsers are slow to collect a dropped canvas, and turning pages drops one each time.
  useEffect(() => {
    const context = canvas.current?.getContext('bitmaprenderer');
    return () => context?.transferFromImageBitmap(null);
  }, []);

  return <canvas ref={canvas} aria-hidden style={{ position: 'absolute', width: 0, height: 0 }} />;
}
