import type { PageSize } from '@textbook/book-text';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import type { PdfRef } from 'react-native-pdf';
import { NativeView } from './pdf/NativeView';
import type { PdfAbilities, PdfPageProps } from './pdf/types';

export const pdfAbilities: PdfAbilities = { neighbours: false, closeUps: false };

/** A parent's transform blurs, so a page is laid out this wide and scaled down to its box. */
const SHEET_PIXELS = 2000;
/** The library says nothing when it is sent to the page it is on. */
const TURN_TIMEOUT_MS = 600;
/** Unmounting a view that is still rendering can crash Android. */
const REMOUNT_DELAY_MS = 250;

const isLike = (a: PageSize, b: PageSize): boolean =>
  Math.abs(a.width - b.width) < 1 && Math.abs(a.height - b.height) < 1;

/** A page on a phone. Mount it once for a file, and change `page`. */
export function PdfPage(props: PdfPageProps): ReactNode {
  const { sizes } = props;
  const mixed = useMemo(() => sizes.some((size) => !isLike(size, sizes[0] ?? size)), [sizes]);
  return Platform.OS === 'android' && mixed ? <ViewPerPage {...props} /> : <OneView {...props} />;
}

/** On iOS the view shows a single page. On Android it is a strip, and its box shows one page of it. */
function OneView({ file, sizes, page, frame, onPainted, onError }: PdfPageProps): ReactNode {
  const view = useRef<PdfRef>(null);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [shown, setShown] = useState<number | null>(null);
  const report = useEffectEvent((painted: boolean) => (painted ? onPainted : onError)(page));

  useEffect(() => {
    if (status === 'failed') report(false);
    if (status !== 'loaded') return;
    view.current?.setPage(page);
    const timeout = setTimeout(() => setShown(page), TURN_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [status, page]);

  useEffect(() => {
    if (shown === page) report(true);
  }, [shown, page]);

  // iOS fits the page that it is on to the view at each layout, and starts on the first. So the
  // layout follows the page shown, at one scale for all, and that scale is never left stale.
  const scale = useMemo(() => {
    const widths = sizes.map(({ width }) => width).sort((a, b) => a - b);
    return SHEET_PIXELS / PixelRatio.get() / (widths[widths.length >> 1] ?? 1);
  }, [sizes]);
  const size = sizes[(shown ?? 1) - 1] ?? frame;

  return (
    <Sheet size={size} scale={scale} frame={frame} visible={shown === page}>
      <NativeView
        ref={view}
        uri={file as string}
        firstPage={page}
        singlePage={Platform.OS === 'ios'}
        onLoad={() => setStatus('loaded')}
        onPageChanged={setShown}
        onError={() => setStatus('failed')}
      />
    </Sheet>
  );
}

/**
 * Android scales a strip against its largest page, so a book of mixed sizes is loaded a page at a
 * time. Such a view is right only on its first load, and it reloads when another screen has covered it.
 */
function ViewPerPage({ file, sizes, page, frame, focused, ...on }: PdfPageProps): ReactNode {
  const wanted = focused ? page : null;
  const [mounted, setMounted] = useState(wanted);
  const [outcome, setOutcome] = useState<{ page: number; painted: boolean } | null>(null);
  const report = useEffectEvent((ok: boolean) => (ok ? on.onPainted : on.onError)(page));

  useEffect(() => {
    const timeout = setTimeout(() => setMounted(wanted), REMOUNT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [wanted]);

  useEffect(() => {
    if (outcome?.page === page) report(outcome.painted);
  }, [outcome, page]);

  if (mounted === null) return null;
  const size = sizes[mounted - 1] ?? frame;
  const scale = SHEET_PIXELS / PixelRatio.get() / size.width;
  return (
    <Sheet key={mounted} size={size} scale={scale} frame={frame} visible={mounted === page}>
      <NativeView
        uri={file as string}
        firstPage={mounted}
        singlePage
        onLoad={() => setOutcome({ page: mounted, painted: true })}
        onError={() => setOutcome({ page: mounted, painted: false })}
      />
    </Sheet>
  );
}

interface SheetProps {
  size: PageSize;
  scale: number;
  frame: PageSize;
  visible: boolean;
  children: ReactNode;
}

function Sheet({ size, scale, frame, visible, children }: SheetProps): ReactNode {
  const [width, height] = [size.width * scale, size.height * scale];
  return (
    <View
      // Flattening would move the native view to another parent, which reloads it.
      collapsable={false}
      pointerEvents="none"
      aria-hidden
      style={{
        position: 'absolute',
        left: (frame.width - width) / 2,
        top: (frame.height - height) / 2,
        width,
        height,
        opacity: visible ? 1 : 0,
        transform: [{ scaleX: frame.width / width }, { scaleY: frame.height / height }],
      }}
    >
      {children}
    </View>
  );
}
