import type { PageSize } from '@textbook/book-text';
import type { ReactNode } from 'react';
import { Toned, type Tone } from './Toned';

/** How wide a page is laid out to stay sharp when magnified. Android draws at most 120 tiles of 256. */
export const SHARP_PIXELS = 2000;

interface Props {
  /** As it is laid out, in points. */
  size: PageSize;
  frame: PageSize;
  tone: Tone;
  visible: boolean;
  children: ReactNode;
}

/**
 * A parent's transform blurs a native view, so that is laid out large and scaled into the page's
 * box. It is toned at that size too, since Android filters a picture of the view.
 */
export function ScaledSheet({ size, frame, tone, visible, children }: Props): ReactNode {
  const { width, height } = size;
  return (
    <Toned
      tone={tone}
      pointerEvents="none"
      aria-hidden
      style={{
        position: 'absolute',
        left: (frame.width - width) / 2,
        top: (frame.height - height) / 2,
        width,
        height,
        backgroundColor: 'transparent',
        opacity: visible ? 1 : 0,
        transform: [{ scaleX: frame.width / width }, { scaleY: frame.height / height }],
      }}
    >
      {children}
    </Toned>
  );
}
