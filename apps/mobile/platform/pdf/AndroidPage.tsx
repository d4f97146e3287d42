import type { PageSize } from '@textbook/book-text';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { NativeView } from './NativeView';
import { ScaledSheet, SHARP_PIXELS } from './ScaledSheet';
import type { PdfPageProps } from './types';

/** Each tile of 256 pixels opens the page anew, and for a scan decodes its whole picture. */
const SCAN_PIXELS = 1080;
/** How far a picture may be stretched before a larger one is worth its time. */
const MAX_STRETCH = 1.25;
/** Keeps a tall page within the tiles that Android draws. */
const MAX_ASPECT = 1.75;
/** Pages that are leafed past faster than this are not loaded. */
const MIN_LOAD_GAP_MS = 250;

/**
 * A view for each page. One for the whole book would parse every page before it showed any, fail
 * with its first broken page, and scale all pages to its largest.
 */
export function AndroidPage(props: PdfPageProps): ReactNode {
  const loaded = useThrottled(props.page);
  const [focused, setFocused] = useState(props.focused);
  const [generation, setGeneration] = useState(0);
  // A view that comes back into the window loads again, and then shows the file's first page.
  const replace = (): void => setGeneration((count) => count + 1);
  if (focused !== props.focused) {
    setFocused(props.focused);
    if (props.focused) replace();
  }
  return (
    loaded === props.page && (
      <LoadedPage key={`${loaded} ${generation}`} {...props} onReload={replace} />
    )
  );
}

function useThrottled(page: number): number {
  const [passed, setPassed] = useState(page);
  const [resting, setResting] = useState(true);
  if (resting && passed !== page) {
    setPassed(page);
    setResting(false);
  }
  useEffect(() => {
    if (resting) return;
    const timeout = setTimeout(() => setResting(true), MIN_LOAD_GAP_MS);
    return () => clearTimeout(timeout);
  }, [resting, passed]);
  return passed;
}

/** As many pixels as the screen shows at first, and a sharper picture over that once it is magnified. */
function LoadedPage({ onReload, ...props }: PdfPageProps & { onReload: () => void }): ReactNode {
  const { file, sizes, page, frame, tone, scanned, closeUp } = props;
  const size = sizes[page - 1] ?? frame;
  const onScreen = frame.width * PixelRatio.get();
  const sharp = SHARP_PIXELS * Math.min(1, (MAX_ASPECT * size.width) / size.height);
  const [quick] = useState(Math.min(sharp, scanned ? SCAN_PIXELS : onScreen));
  const [opened] = useState(onScreen);
  const [painted, setPainted] = useState(false);
  const [magnified, setMagnified] = useState(false);
  if (!magnified && onScreen * (closeUp?.zoom ?? 1) > opened * MAX_STRETCH) setMagnified(true);

  const report = useEffectEvent((shown: boolean) => props.onPainted(shown ? page : null));
  useEffect(() => {
    if (!painted) return;
    report(true);
    return () => report(false);
  }, [painted]);

  const layered = painted && magnified && quick < sharp;
  const shared = { uri: file as string, page, size, frame, tone, onReload };
  return (
    <>
      <Picture
        {...shared}
        // Sepia is a film, and that of the upper picture lies over this one too.
        tone={layered && tone === 'sepia' ? 'white' : tone}
        pixels={quick}
        onLoad={() => setPainted(true)}
        onError={() => props.onError(page)}
      />
      {layered && <Picture {...shared} pixels={sharp} seeThrough />}
    </>
  );
}

interface PictureProps extends Pick<PdfPageProps, 'page' | 'frame' | 'tone'> {
  uri: string;
  size: PageSize;
  /** Its width, which must not change: a new size can reload the file. */
  pixels: number;
  seeThrough?: boolean;
  onLoad?: () => void;
  onReload: () => void;
  onError?: () => void;
}

function Picture({
  uri,
  page,
  size,
  pixels,
  frame,
  tone,
  seeThrough,
  ...on
}: PictureProps): ReactNode {
  const loads = useRef(0);
  const width = pixels / PixelRatio.get();
  return (
    <ScaledSheet
      size={{ width, height: (width * size.height) / size.width }}
      visible
      {...{ frame, tone }}
    >
      <NativeView
        uri={uri}
        firstPage={page}
        seeThrough={seeThrough}
        onLoad={() => (++loads.current === 1 ? on.onLoad?.() : on.onReload())}
        onError={on.onError}
      />
    </ScaledSheet>
  );
}
