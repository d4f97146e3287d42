import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import type { PdfRef } from 'react-native-pdf';
import { NativeView } from './NativeView';
import { ScaledSheet, SHARP_PIXELS } from './ScaledSheet';
import type { PdfPageProps } from './types';

/** The library says nothing when it is sent to the page it is on. */
const TURN_TIMEOUT_MS = 600;

/** One view for the whole book, which is told to turn. */
export function IosPage({ file, sizes, page, frame, tone, ...on }: PdfPageProps): ReactNode {
  const view = useRef<PdfRef>(null);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [shown, setShown] = useState<number | null>(null);
  const report = useEffectEvent((painted: boolean) => (painted ? on.onPainted : on.onError)(page));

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
    return SHARP_PIXELS / PixelRatio.get() / (widths[widths.length >> 1] ?? 1);
  }, [sizes]);
  const { width, height } = sizes[(shown ?? 1) - 1] ?? frame;
  const size = { width: width * scale, height: height * scale };

  return (
    <ScaledSheet {...{ size, frame, tone }} visible={shown === page}>
      <NativeView
        ref={view}
        uri={file as string}
        firstPage={page}
        onLoad={() => setStatus('loaded')}
        onPageChanged={setShown}
        onError={() => setStatus('failed')}
      />
    </ScaledSheet>
  );
}
